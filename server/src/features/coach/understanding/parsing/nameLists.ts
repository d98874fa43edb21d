import { readFileSync } from 'node:fs';
import path from 'node:path';

import { once } from 'es-toolkit';
import { parse as parseYaml } from 'yaml';
import * as z from 'zod';

import { CONTENT_DIRECTORY } from '../../../../paths';

const namesBySymbolSchema = z.record(z.string(), z.array(z.string()));
const wordSetSchema = z.string().transform((text) => new Set(text.split(/\s+/)));

const nameListsSchema = z.object({
  nicknames: namesBySymbolSchema,
  indexes: namesBySymbolSchema,
  sectors: namesBySymbolSchema,
  assets: namesBySymbolSchema,
  investors: z.array(z.tuple([z.string()], z.string())),
  abbreviations: wordSetSchema,
  ambiguous_names: wordSetSchema,
  service_brands: z.array(z.string()),
});

/** content/coach/names.yaml describes each list. */
export const loadNameLists = once((): z.infer<typeof nameListsSchema> =>
  nameListsSchema.parse(
    parseYaml(readFileSync(path.join(CONTENT_DIRECTORY, 'coach/names.yaml'), 'utf8')),
  ),
);
