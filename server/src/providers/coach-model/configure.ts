import { attempt, isPlainObject } from 'es-toolkit';
import * as z from 'zod';

import { type Environment, parseSettings } from '../../config/environment';
import { createChatCompletionsModel } from './chatCompletionsModel';
import type { CoachModel } from './coachModel';

/** Reasoning tokens count toward the limit, so it is far above an answer's length. */
const TOKEN_LIMIT = 2048;

const settingsSchema = z.object({
  COACH_MODEL_URL: z.url({
    protocol: /^https?$/,
    error: 'the base address of a Chat Completions server, such as http://localhost:8080/v1',
  }),
  COACH_MODEL_NAME: z.string('the name of the model on the server in COACH_MODEL_URL'),
  COACH_MODEL_KEY: z.string().optional(),
  COACH_MODEL_PROVIDER: z.string().optional(),
  COACH_MODEL_TIMEOUT_SECONDS: z.coerce
    .number('a number of seconds above 0 and up to 120')
    .positive()
    .max(120)
    .default(20),
  COACH_MODEL_TOKEN_LIMIT_FIELD: z
    .enum(['max_completion_tokens', 'max_tokens'], 'max_completion_tokens or max_tokens')
    .default('max_completion_tokens'),
  COACH_MODEL_EXTRA_BODY: z
    .string()
    .default('{}')
    .transform((json): object => attempt(() => JSON.parse(json))[1])
    .refine(isPlainObject, 'a JSON object, such as {"temperature":0.3}'),
});

/** Returns null when `COACH_MODEL_URL` is unset: the built-in model then writes every answer. */
export function configureLanguageModel(environment: Environment): CoachModel | null {
  if (!environment.COACH_MODEL_URL) return null;
  const settings = parseSettings(settingsSchema, environment);
  const url = new URL(settings.COACH_MODEL_URL);
  url.pathname = `${url.pathname.replace(/\/$/, '')}/chat/completions`;

  return createChatCompletionsModel({
    url: url.href,
    apiKey: settings.COACH_MODEL_KEY,
    idleTimeoutMs: settings.COACH_MODEL_TIMEOUT_SECONDS * 1000,
    providerName: settings.COACH_MODEL_PROVIDER ?? url.hostname,
    baseBody: {
      model: settings.COACH_MODEL_NAME,
      [settings.COACH_MODEL_TOKEN_LIMIT_FIELD]: TOKEN_LIMIT,
      ...settings.COACH_MODEL_EXTRA_BODY,
    },
  });
}
