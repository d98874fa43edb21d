import * as z from 'zod';

import { type Environment, parseSettings } from './environment';

const serverSettingsSchema = z.object({
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number('a port from 0 to 65535').int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], 'debug, info, warn, error or silent')
    .default('info'),
  TRUSTED_PROXIES: z.string().optional(),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: "this server's public address" }).optional(),
  SUPPORT_EMAIL: z.email("the operator's contact email address").optional(),
});
export type ServerSettings = z.infer<typeof serverSettingsSchema>;

const databaseSettingsSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'an address such as postgres://user:password@host:5432/keelson',
  }),
});

export function readServerSettings(environment: Environment): ServerSettings {
  return parseSettings(serverSettingsSchema, environment);
}

export function readDatabaseUrl(environment: Environment): string {
  return parseSettings(databaseSettingsSchema, environment).DATABASE_URL;
}
