import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parse as parseYaml } from 'yaml';
import * as z from 'zod';

import { CONTENT_DIRECTORY } from '../paths';

/** `a, b c` gives `['a', 'b c']`. */
export const commaListSchema = z.string().transform((text) => text.split(/,\s+/));

/** Returns the non-blank lines of a text file under the content directory. */
export function readContentLines(relativePath: string): string[] {
  return readContentFile(relativePath)
    .split(/\r?\n/)
    .filter((line) => line !== '');
}

/** Reads a file in which a `[label]` heading labels the lines below it. Throws for one not in `labels`. */
export function readLabelledLines<Label extends string>(
  relativePath: string,
  labels: readonly Label[],
): { text: string; label: Label }[] {
  const labelledLines: { text: string; label: Label }[] = [];
  let label: Label | undefined;
  for (const line of readContentLines(relativePath)) {
    if (line.startsWith('[')) label = labels.find((candidate) => line === `[${candidate}]`);
    else if (label) labelledLines.push({ text: line, label });
    else throw new Error(`Line "${line}" of ${relativePath} has no valid heading`);
  }
  return labelledLines;
}

/** Throws when the YAML file under the content directory does not match `schema`. */
export function readContentYaml<Data>(relativePath: string, schema: z.ZodType<Data>): Data {
  return schema.parse(parseYaml(readContentFile(relativePath)));
}

export function readContentFile(relativePath: string): string {
  return readFileSync(path.join(CONTENT_DIRECTORY, relativePath), 'utf8');
}
