import { maxBy, memoize, once } from 'es-toolkit';
import * as z from 'zod';

import { commaListSchema, readContentYaml } from '../../../text/contentFiles';
import { measureSimilarity } from '../../../text/similarity';
import { splitWords } from '../../../text/words';
import { extractTerms, getTermWeight } from '../../lessons/retrieval/followUpTerms';
import { type Label, loadExamples, TOPICS_BY_CATEGORY } from './classification/examples';

type RouteMatch = { route: Label; similarity: number };

const ROUTE_NAMES = Object.entries(TOPICS_BY_CATEGORY).flatMap(([intent, topics]) =>
  topics.map((topic) => `${intent}/${topic}`),
);

const labelledFollowUpsSchema = z.array(
  z.object({
    after: commaListSchema,
    route: z.enum(ROUTE_NAMES).transform((name) => {
      const [intent, topic] = name.split('/');
      return { intent, topic } as Label;
    }),
    wordings: commaListSchema.transform((texts) => texts.map(splitWords).map(extractTerms)),
  }),
);

export const loadLabelledRoutes = once(() =>
  readContentYaml('coach/follow-ups/routes.yaml', labelledFollowUpsSchema),
);

/** Returns the route of the follow-up most like `template`, among those labelled for `contextNames`. */
export function matchLabelledFollowUp(
  template: string,
  contextNames: string[],
): RouteMatch | undefined {
  const terms = extractTerms(splitWords(template));
  const matches = loadLabelledRoutes()
    .filter(({ after }) => after.some((name) => contextNames.includes(name)))
    .map(({ route, wordings }) => ({
      route,
      similarity: measureSimilarity(terms, wordings, getTermWeight),
    }));
  return maxBy(matches, ({ similarity }) => similarity);
}

const listExampleTerms = memoize((routeName: string) =>
  loadExamples()
    .filter(({ label }) => `${label.intent}/${label.topic}` === routeName)
    .map(({ text }) => extractTerms(splitWords(text).filter(isWording))),
);

/**
 * The similarity of `template` to the nearest single-question example of `label`. The classifier
 * can be sure of a route that no example supports, since it must choose one.
 */
export function measureExampleSupport(template: string, { intent, topic }: Label): number {
  return measureSimilarity(
    extractTerms(splitWords(template).filter(isWording)),
    listExampleTerms(`${intent}/${topic}`),
    getTermWeight,
  );
}

/** False for a name or a figure, which examples and templates write differently. */
function isWording(word: string): boolean {
  return /^[a-z]/.test(word);
}
