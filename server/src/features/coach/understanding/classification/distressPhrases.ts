import { once } from 'es-toolkit';
import * as z from 'zod';

import { commaListSchema, readContentYaml } from '../../../../text/contentFiles';
import { splitWords, stemWord } from '../../../../text/words';
import { DISTRESS_KINDS, type DistressKind } from '../question';

const phraseListSchema = z.array(z.string().transform(splitWords));
const cueSchema = z.array(commaListSchema.pipe(phraseListSchema));

const loadPhraseLists = once(() =>
  readContentYaml(
    'coach/distress.yaml',
    z.object({
      self_harm_phrases: phraseListSchema,
      idioms: phraseListSchema,
      cues: z.record(z.enum(DISTRESS_KINDS), z.array(cueSchema)),
    }),
  ),
);

/** The classifier can miss a few words in a long message, so listed phrases are also searched for. */
export function findDistressByPhrase(words: string[]): DistressKind | undefined {
  const { self_harm_phrases, idioms, cues } = loadPhraseLists();
  const text = idioms.reduce(
    (result, idiom) => result.replaceAll(joinStems(idiom), ' | '),
    joinStems(words),
  );
  const hasAnyPhrase = (phrases: string[][]): boolean =>
    phrases.some((phrase) => text.includes(joinStems(phrase)));
  if (hasAnyPhrase(self_harm_phrases)) return 'self_harm';
  return DISTRESS_KINDS.find((kind) => cues[kind].some((cue) => cue.every(hasAnyPhrase)));
}

function joinStems(words: string[]): string {
  return ` ${words.map(stemWord).join(' ')} `;
}
