import { isSubset } from 'es-toolkit';

import { splitWords, stemWord } from '../../../text/words';
import { findComparedConcepts } from './comparedConcepts';
import type { Concept } from './conceptIndex';
import type { RankedLesson, RetrievalIndexes } from './lessonRanking';
import type { LessonMatch } from './lessonRetriever';
import { listSubjectStems } from './lessonVocabulary';

/** A less likely lesson is about something else, even if one of its titles names both sides. */
const MIN_LESSON_PROBABILITY = 0.01;

/** For "X vs Y", returns the passage that compares the two, or else a definition of each side. */
export function findComparison(
  words: string[],
  lessons: RankedLesson[],
  indexes: RetrievalIndexes,
): LessonMatch | { sides: [LessonMatch, LessonMatch] } | null {
  const concepts = findComparedConcepts(words, indexes);
  const passages = lessons
    .filter(({ probability }) => probability >= MIN_LESSON_PROBABILITY)
    .flatMap((lesson) => lesson.passages);
  const [best] = passages;
  if (!concepts || !best) return null;

  const { heading, text } = best.passage;
  if (namesBothSides(`${heading} ${text}`, concepts)) return best;
  const titledMatch = passages.find(({ passage }) => namesBothSides(passage.heading, concepts));
  if (titledMatch) return titledMatch;

  // A third lesson that outranks both sides is about the choice itself: "mortgage or stocks".
  if (concepts.every(({ slug }) => slug !== best.slug)) return null;
  const [left, right] = concepts.map((concept) => defineConcept(concept, indexes));
  return left && right && left.passage.text !== right.passage.text
    ? { sides: [left, right] }
    : null;
}

/** "Roth 401(k)" is one thing, so it does not compare a Roth with a 401(k). */
function namesBothSides(text: string, concepts: Concept[]): boolean {
  const conceptStems = concepts.flatMap(({ stems }) => stems);
  const stemmedText = splitWords(text.replaceAll(',', ' and')).map(stemWord).join(' ');
  return (
    isSubset(listSubjectStems(text), conceptStems) && !stemmedText.includes(conceptStems.join(' '))
  );
}

function defineConcept(
  { slug, definition }: Concept,
  { passagesBySlug }: RetrievalIndexes,
): LessonMatch | undefined {
  if (definition) return { slug, passage: definition };
  return passagesBySlug[slug]?.find(({ passage }) => passage.kind === 'summary');
}
