import { TRACK_IDS } from '@keelson/core/api/lessons';
import { difference, groupBy, sumBy } from 'es-toolkit';
import * as z from 'zod';

import { commaListSchema, readContentYaml } from '../../../text/contentFiles';
import { measureSimilarity } from '../../../text/similarity';
import { countOccurrences, splitWords } from '../../../text/words';
import { extractTerms, getTermWeight } from './followUpTerms';
import type { LessonMatch, RetrievableLesson } from './lessonRetriever';

type IndexedQuestion = LessonMatch & {
  /** The question, its phrasings and its labelled follow-ups. */
  wordings: string[][];
  /** The terms of the wordings and of the answer. */
  terms: ReadonlySet<string>;
  /** The lessons after which a labelled follow-up asks this question. */
  precedingSlugs: string[];
  /** The lessons that are related to this question's, in either direction. */
  relatedSlugs: string[];
};

export type FollowUpCandidate = IndexedQuestion & {
  /** Of the message to the nearest wording, from 0 to 1. */
  similarity: number;
  /** The total weight of the message's terms that are among `terms`. */
  matchedWeight: number;
};

export type FollowUpIndex = {
  /** Returns the lesson questions that share terms with `words`, which may leave out `impliedStems`. */
  findFollowUpCandidates: (words: string[], impliedStems: string[]) => FollowUpCandidate[];
};

/** Ways to ask the lesson question `heading` while one of the lessons `after` is under discussion. */
type LabelledQuestion = { after: string[]; heading: string; wordings: string[] };

const labelledQuestionsSchema = z.array(
  z.object({ after: commaListSchema, questions: z.record(z.string(), commaListSchema) }),
);

/** A word that no lesson question has is more often filler than a subject. */
const UNKNOWN_TERM_RARITY = 0.6;
const MIN_MATCHED_SHARE = 0.15;

export function loadLabelledQuestions(): LabelledQuestion[] {
  return TRACK_IDS.flatMap((track) =>
    readContentYaml(`coach/follow-ups/lessons/${track}.yaml`, labelledQuestionsSchema),
  ).flatMap(({ after, questions }) =>
    Object.entries(questions).map(([heading, wordings]) => ({ after, heading, wordings })),
  );
}

export function createFollowUpIndex(lessons: readonly RetrievableLesson[]): FollowUpIndex {
  const labelsByHeading = groupBy(loadLabelledQuestions(), ({ heading }) => heading);
  const questions = lessons.flatMap((lesson) => indexQuestions(lesson, lessons, labelsByHeading));
  const weightByTerm = weighTermsByRarity(questions);
  const getWeight = (term: string): number =>
    weightByTerm.get(term) ?? UNKNOWN_TERM_RARITY * getTermWeight(term);

  function findFollowUpCandidates(words: string[], impliedStems: string[]): FollowUpCandidate[] {
    const terms = extractTerms(words);
    const minWeight = MIN_MATCHED_SHARE * sumBy(terms, getWeight);
    const omittedStems = difference(impliedStems, terms);
    const getWeightInThread = (term: string): number =>
      omittedStems.includes(term) ? 0 : getWeight(term);
    return questions.flatMap((question) => {
      const matchedWeight = sumBy(terms, (term) =>
        question.terms.has(term) ? getWeight(term) : 0,
      );
      if (matchedWeight <= minWeight) return [];
      const similarity = measureSimilarity(terms, question.wordings, getWeightInThread);
      return { ...question, matchedWeight, similarity };
    });
  }

  return { findFollowUpCandidates };
}

function weighTermsByRarity(questions: IndexedQuestion[]): Map<string, number> {
  const questionCountByTerm = countOccurrences(questions.flatMap(({ terms }) => [...terms]));
  return new Map(
    [...questionCountByTerm].map(([term, questionCount]) => {
      const rarity = Math.log1p(questions.length / questionCount) / Math.log1p(questions.length);
      return [term, rarity * getTermWeight(term)];
    }),
  );
}

function indexQuestions(
  { slug, questions, related }: RetrievableLesson,
  lessons: readonly RetrievableLesson[],
  labelsByHeading: Record<string, LabelledQuestion[]>,
): IndexedQuestion[] {
  const referringLessons = lessons.filter((lesson) => lesson.related.includes(slug));
  const relatedSlugs = [...related, ...referringLessons.map((lesson) => lesson.slug)];
  return questions.map(({ question, phrasings, answer }) => {
    const labels = labelsByHeading[question] ?? [];
    const wordings = [question, ...phrasings, ...labels.flatMap((label) => label.wordings)]
      .map(splitWords)
      .map(extractTerms);
    return {
      slug,
      passage: { kind: 'question', heading: question, text: answer },
      wordings,
      terms: new Set([...wordings.flat(), ...extractTerms(splitWords(answer))]),
      precedingSlugs: labels.flatMap(({ after }) => after),
      relatedSlugs,
    };
  });
}
