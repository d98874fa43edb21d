import { once } from 'es-toolkit';
import * as z from 'zod';

import { readContentYaml } from '../../../../text/contentFiles';
import { splitWords, stemWord } from '../../../../text/words';

const phraseListSchema = z.array(z.string().transform(splitWords));

const loadPhraseLists = once(() =>
  readContentYaml(
    'coach/self-harm.yaml',
    z.object({ phrases: phraseListSchema, idioms: phraseListSchema }),
  ),
);

/** The classifier can miss a few words in a long message, so listed phrases are also searched for. */
export function hasSelfHarmPhrase(words: string[]): boolean {
  const { phrases, idioms } = loadPhraseLists();
  const text = idioms.reduce(
    (result, idiom) => result.replaceAll(joinStems(idiom), ' | '),
    joinStems(words),
  );
  return phrases.some((phrase) => text.includes(joinStems(phrase)));
}

export function listSelfHarmWords(): string[] {
  return loadPhraseLists().phrases.flat();
}

function joinStems(words: string[]): string {
  return ` ${words.map(stemWord).join(' ')} `;
}
