import { sortBy } from 'es-toolkit';

import { computeLinearScore } from '../../../text/linearScore';
import { splitWords } from '../../../text/words';
import { findComparedConcepts } from './comparedConcepts';
import type { ConceptMention } from './conceptIndex';
import type { FollowUpCandidate } from './followUpIndex';
import { PRONOUNS } from './followUpRanking';
import { extractTerms, listContentTerms, listNamingTerms } from './followUpTerms';
import { type LessonRanking, rankLessons, type RetrievalIndexes } from './lessonRanking';
import type { LessonMatch } from './lessonRetriever';

export type LessonThread = {
  /** How strongly each recently discussed lesson bears on the next message, from 0 to 1. */
  salienceBySlug: Record<string, number>;
  /** The message that named the current subject. */
  subjectText: string;
};

/** `score` is the log odds that the passage answers the message. */
export type FollowUpMatch = LessonMatch & { score: number };

type FollowUpQuery = Pick<LessonThread, 'salienceBySlug'> & {
  hasPronoun: boolean;
  ownSubjects: ConceptMention[];
  threadStems: string[];
  /** The ranking of the message with the thread's subject appended. */
  completedMatches: LessonRanking['matches'];
};

/** Fitted by multinomial logistic regression on model-labelled conversations. */
const WEIGHTS = {
  bias: -11.0,
  similarity: 4.8,
  matchedWeight: 3.9,
  isInThread: 2.5,
  linkSalience: 1.1,
  relatedSalience: 1.5,
  threadSubjectShare: 0.5,
  lacksOwnSubject: -2.5,
  hasPronoun: 1.3,
  completedScore: 1.5,
  isCompletedPassage: 0.5,
};

const MATCH_COUNT = 3;
const COMPLETED_PASSAGE_COUNT = 2;
const MAX_COMPLETED_SCORE = 2;

/** A longer message says enough to be ranked alone. */
const MAX_CONTENT_TERM_COUNT = 5;

const DEFINITION_REQUEST_PATTERN =
  /\b(?:what (?:\w+ )?(?:is|are)|how (?:do|does)|explain) (?!(?:the|it|that|they|i)\b)/;

/** Returns the lesson questions that `words` most likely ask in `thread`, or null for a complete question. */
export function retrieveFollowUp(
  words: string[],
  thread: LessonThread,
  indexes: RetrievalIndexes,
): FollowUpMatch[] | null {
  if (isCompleteQuestion(words, indexes)) return null;
  const query = createQuery(words, thread, indexes);
  const matches = indexes.findFollowUpCandidates(words, query.threadStems).map((candidate) => ({
    slug: candidate.slug,
    passage: candidate.passage,
    score: computeLinearScore(WEIGHTS, collectEvidence(candidate, query)),
  }));
  return sortBy(matches, [({ score }) => -score]).slice(0, MATCH_COUNT);
}

/** The concepts in `words`, except those that are a property of something else, such as "fees". */
export function listSubjectMentions(words: string[], indexes: RetrievalIndexes): ConceptMention[] {
  const namingTerms = listNamingTerms(extractTerms(words));
  return indexes
    .findConceptMentions(words)
    .filter(({ stems }) => stems.some((stem) => namingTerms.includes(stem)));
}

function isCompleteQuestion(words: string[], indexes: RetrievalIndexes): boolean {
  return (
    listContentTerms(extractTerms(words)).length > MAX_CONTENT_TERM_COUNT ||
    (DEFINITION_REQUEST_PATTERN.test(words.join(' ')) &&
      indexes.findSoleConcept(words) !== undefined) ||
    indexes.findListedQuestions(words).length > 0 ||
    findComparedConcepts(words, indexes) !== null
  );
}

function createQuery(
  words: string[],
  { salienceBySlug, subjectText }: LessonThread,
  indexes: RetrievalIndexes,
): FollowUpQuery {
  const threadWords = splitWords(subjectText);
  const threadSubjects = listSubjectMentions(threadWords, indexes);
  const subjectWords = threadSubjects.flatMap(({ startIndex, endIndex }) =>
    threadWords.slice(startIndex, endIndex),
  );
  return {
    salienceBySlug,
    hasPronoun: words.some((word) => PRONOUNS.has(word)),
    ownSubjects: listSubjectMentions(words, indexes),
    threadStems: threadSubjects.flatMap(({ stems }) => stems),
    completedMatches: rankLessons([...words, ...subjectWords], new Map(), indexes).matches,
  };
}

function collectEvidence(
  {
    slug,
    passage,
    terms,
    precedingSlugs,
    relatedSlugs,
    similarity,
    matchedWeight,
  }: FollowUpCandidate,
  { salienceBySlug, hasPronoun, ownSubjects, threadStems, completedMatches }: FollowUpQuery,
): Record<keyof typeof WEIGHTS, number | boolean> {
  const getSalience = (slugs: string[]): number =>
    Math.max(0, ...slugs.map((threadSlug) => salienceBySlug[threadSlug] ?? 0));
  const hasStem = (stem: string): boolean => terms.has(stem);
  const completedScore = completedMatches.find((match) => match.slug === slug)?.score ?? 0;
  return {
    bias: 1,
    similarity,
    matchedWeight,
    isInThread: getSalience([slug, ...precedingSlugs]) > 0,
    linkSalience: getSalience(precedingSlugs),
    relatedSalience: getSalience([slug, ...precedingSlugs, ...relatedSlugs]),
    threadSubjectShare: threadStems.filter(hasStem).length / (threadStems.length || 1),
    lacksOwnSubject: ownSubjects.some(({ stems }) => !stems.some(hasStem)),
    hasPronoun,
    completedScore: Math.min(completedScore, MAX_COMPLETED_SCORE),
    isCompletedPassage: completedMatches
      .slice(0, COMPLETED_PASSAGE_COUNT)
      .some((match) => match.passage.heading === passage.heading),
  };
}
