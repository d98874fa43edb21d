import dotenv from 'dotenv';
import { pickBy } from 'es-toolkit';
import type * as z from 'zod';

export type Environment = Record<string, string | undefined>;

/** A setting that is missing or wrong. Entry points print its message without a stack trace. */
export class ConfigurationError extends Error {}

/** Returns the process environment over `.env`. An empty value counts as unset. */
export function loadEnvironment(): Environment {
  dotenv.config({ quiet: true });
  return pickBy(process.env, (value) => value !== '');
}

/** Each schema message completes the sentence "Set NAME to …". Values are never echoed. */
export function parseSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    const problem = environment[name] === undefined ? 'is not set' : 'is invalid';
    return `${name} ${problem}. Set it to ${issue.message}.`;
  });
  throw new ConfigurationError(lines.join('\n'));
}

/** Runs every reader, so that one `ConfigurationError` names all the settings to correct. */
export function validateSettings(
  environment: Environment,
  readers: ((environment: Environment) => unknown)[],
): void {
  const messages: string[] = [];
  for (const readSettings of readers) {
    try {
      readSettings(environment);
    } catch (error) {
      if (!(error instanceof ConfigurationError)) throw error;
      messages.push(error.message);
    }
  }
  if (messages.length > 0) throw new ConfigurationError(messages.join('\n'));
}

/** Runs an entry point, and exits with one message if it fails with a `ConfigurationError`. */
export async function runEntryPoint(
  main: (environment: Environment) => Promise<void>,
): Promise<void> {
  try {
    await main(loadEnvironment());
  } catch (error) {
    if (!(error instanceof ConfigurationError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
