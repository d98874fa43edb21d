import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parse as parseYaml } from 'yaml';
import type * as z from 'zod';

import { CONTENT_DIRECTORY } from '../paths';

/** Returns the non-blank lines of a text file under the content directory. */
export function readContentLines(relativePath: string): string[] {
  return readContentFile(relativePath)
    .split(/\r?\n/)
    .filter((line) => line !== '');
}

/** Throws when the YAML file under the content directory does not match `schema`. */
export function readContentYaml<Data>(relativePath: string, schema: z.ZodType<Data>): Data {
  return schema.parse(parseYaml(readContentFile(relativePath)));
}

export function readContentFile(relativePath: string): string {
  return readFileSync(path.join(CONTENT_DIRECTORY, relativePath), 'utf8');
}
