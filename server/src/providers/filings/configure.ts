import { trimEnd } from 'es-toolkit';
import * as z from 'zod';

import { type Environment, parseSettings } from '../../config/environment';
import type { Runtime } from '../../dependencies';
import {
  createEdgarAdapter,
  type EdgarAdapter,
  type EdgarConfig,
  SEC_WEBSITE_URL,
} from './edgarAdapter';

/** Half the SEC's limit of ten requests a second; clients just under the limit have been blocked. */
const REQUEST_INTERVAL_MS = 200;
const REQUEST_TIMEOUT_MS = 30_000;

const baseUrlSchema = z
  .url({ protocol: /^https?$/, error: 'an http or https address' })
  .transform((url) => trimEnd(url, '/'));

const edgarSettingsSchema = z.object({
  EDGAR_USER_AGENT: z
    .string('your organization and a contact email address, such as "Acme ops@acme.example"')
    .regex(/^[ -~]+@[ -~]+$/),
  EDGAR_DATA_URL: baseUrlSchema.default('https://data.sec.gov'),
  EDGAR_WWW_URL: baseUrlSchema.default(SEC_WEBSITE_URL),
  EDGAR_CIK_OVERRIDES: z
    .string('comma-separated pairs of a new and a former CIK, such as 2115436:34088')
    .regex(/^\d+:\d+(,\d+:\d+)*$/)
    .optional(),
});

export function readEdgarConfig(environment: Environment): EdgarConfig {
  const settings = parseSettings(edgarSettingsSchema, environment);
  return {
    userAgent: settings.EDGAR_USER_AGENT,
    dataUrl: settings.EDGAR_DATA_URL,
    wwwUrl: settings.EDGAR_WWW_URL,
    cikOverrides: new Map(settings.EDGAR_CIK_OVERRIDES?.split(',').map(parseCikPair)),
    requestIntervalMs: REQUEST_INTERVAL_MS,
    requestTimeoutMs: REQUEST_TIMEOUT_MS,
  };
}

export function configureFilings(environment: Environment, runtime: Runtime): EdgarAdapter {
  return createEdgarAdapter(readEdgarConfig(environment), runtime);
}

function parseCikPair(pair: string): [number, number] {
  const [newCik, formerCik] = pair.split(':');
  return [Number(newCik), Number(formerCik)];
}
