import { once } from 'es-toolkit';
import * as z from 'zod';

import { readContentYaml } from '../../../../text/contentFiles';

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
export const loadNameLists = once(() => readContentYaml('coach/names.yaml', nameListsSchema));
