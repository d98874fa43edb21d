import { splitWords, stemWord } from '../../../text/words';
import { type LessonRanking, rankLessons, type RetrievalIndexes } from './lessonRanking';
import type { RetrievableLesson } from './lessonRetriever';
import { isSubjectWord, listSubjectStems } from './lessonVocabulary';

/** The most that a follow-up adds to the score of a lesson on the previous subject. */
const MAX_BONUSES = { subjectImplied: 0.35, subjectNotImplied: 0.2 };

export const PRONOUNS = new Set([
  'it',
  'its',
  'they',
  'them',
  'one',
  'that',
  'those',
  'these',
  'both',
]);

/** Nouns that are always a property of something else: "what are the risks?". */
const PROPERTY_STEMS = new Set(
  listSubjectStems(
    'advantages benefits best better catch cons costs downsides fees limits point pros risks rules taxes year',
  ),
);

/** A longer question has a subject of its own, which is what its pronouns refer to. */
const MAX_FOLLOW_UP_WORD_COUNT = 3;

export function rankFollowUp(
  words: string[],
  previousLesson: RetrievableLesson,
  indexes: RetrievalIndexes,
): LessonRanking {
  const subject = (previousLesson.aliases[0] ?? previousLesson.title).replace(/ vs .*/, '');
  const completedWords = insertImpliedSubject(words, splitWords(subject));
  const subjectScores = indexes.scoreDocuments(listSubjectStems(subject));
  const maxBonus = completedWords ? MAX_BONUSES.subjectImplied : MAX_BONUSES.subjectNotImplied;
  const scale = maxBonus / (subjectScores[0]?.score ?? 1);
  const bonusBySlug = new Map(subjectScores.map(({ id, score }) => [id, scale * score]));
  return rankLessons(completedWords ?? words, bonusBySlug, indexes);
}

/** "how are they taxed" gives "how are dividends taxed". Null when `words` have their own subject. */
function insertImpliedSubject(words: string[], subjectWords: string[]): string[] | null {
  const ownStems = words.filter(isSubjectWord).map(stemWord);
  const pronounIndex = words.findIndex((word) => PRONOUNS.has(word));
  // In "is it better to rent", "it" stands for the clause after it.
  const isDummyPronoun =
    words[pronounIndex] === 'it' && words[pronounIndex + 2] === 'to' && !words.includes('compare');
  if (pronounIndex !== -1 && !isDummyPronoun && ownStems.length <= MAX_FOLLOW_UP_WORD_COUNT) {
    return words.toSpliced(pronounIndex, 1, ...subjectWords);
  }
  return ownStems.every((stem) => PROPERTY_STEMS.has(stem)) ? [...words, ...subjectWords] : null;
}
