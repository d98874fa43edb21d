import { meanBy, sumBy, uniq } from 'es-toolkit';

import {
  countOccurrences,
  listAdjacentPairs,
  PAIR_SEPARATOR,
  splitWords,
} from '../../../text/words';
import type { RetrievableLesson } from './lessonRetriever';
import {
  listBodyTexts,
  listKeywords,
  listQuestionTexts,
  listSubjectStems,
} from './lessonVocabulary';

export type LessonIndex = {
  /** Returns the score, by slug, of each lesson that shares a term with `stems`. */
  scoreLessons: (stems: string[]) => Map<string, number>;
};

/** One lesson that has a term. `frequency` is BM25's saturated `count`, from 0 to 1. */
type Posting = { slug: string; count: number; frequency: number };

/** Parallel arrays, which take less memory than one object for each posting. */
type TermScores = { slugs: string[]; scores: number[] };

/** How many occurrences in the body one occurrence elsewhere is worth, as in BM25F. */
const OCCURRENCE_WEIGHTS = { wholeKeyword: 12, keyword: 3, question: 4 };
const BM25_PARAMETERS = { k: 6, b: 0.1 };
/** Leaves a little weight to a term that is spread evenly over all documents. */
const SMOOTHING_DOCUMENT_COUNT = 12;
/** A term with this many occurrences gets half its weight, since its concentration may be chance. */
const RARE_TERM_COUNT = 5;

const PAIR_WEIGHT = 0.5;

/** Words that are common in questions on any subject, though the lessons seldom use them. */
const GENERIC_STEMS = new Set(
  listSubjectStems(`able advantages advice affect always bad based basics benefits best better certain
    commonly cons consider determine difference disadvantages duplicate effect factors find generally given good
    happen help idea implications important instead issues keep know make need new normally one part people
    person possible pros purpose question reason recommended requirements right sense take typical
    use usually want way without`),
);
const GENERIC_STEM_WEIGHT = 0.25;

/**
 * Indexes stems and pairs of adjacent stems. A score counts telling terms: one that is frequent in
 * the document and absent from all others adds about 1.
 */
export function createLessonIndex(lessons: readonly RetrievableLesson[]): LessonIndex {
  const scoresByTerm = new Map<string, TermScores>();
  for (const [term, postings] of groupPostingsByTerm(lessons)) {
    const weight = getBaseWeight(term) * calculateEntropyWeight(postings, lessons.length);
    scoresByTerm.set(term, {
      slugs: postings.map(({ slug }) => slug),
      scores: postings.map(({ frequency }) => weight * frequency),
    });
  }

  function scoreLessons(stems: string[]): Map<string, number> {
    const scoreBySlug = new Map<string, number>();
    for (const term of uniq([...stems, ...listAdjacentPairs(stems)])) {
      const { slugs = [], scores = [] } = scoresByTerm.get(term) ?? {};
      for (const [index, slug] of slugs.entries()) {
        scoreBySlug.set(slug, (scoreBySlug.get(slug) ?? 0) + (scores[index] ?? 0));
      }
    }
    return scoreBySlug;
  }

  return { scoreLessons };
}

function groupPostingsByTerm(lessons: readonly RetrievableLesson[]): Map<string, Posting[]> {
  const { k, b } = BM25_PARAMETERS;
  const documents = lessons.map((lesson) => ({
    slug: lesson.slug,
    countByTerm: countOccurrences(listWeightedTerms(lesson)),
  }));
  const meanTermCount = meanBy(documents, ({ countByTerm }) => countByTerm.size);
  const postingsByTerm = new Map<string, Posting[]>();
  for (const { slug, countByTerm } of documents) {
    const saturationCount = k * (1 - b + (b * countByTerm.size) / meanTermCount);
    for (const [term, count] of countByTerm) {
      const postings = postingsByTerm.get(term) ?? [];
      postings.push({ slug, count, frequency: count / (count + saturationCount) });
      postingsByTerm.set(term, postings);
    }
  }
  return postingsByTerm;
}

/**
 * Most lessons mention "mortgage" or "dividend" in passing, so inverse document frequency rates
 * them as noise. This weight replaces it, and measures how concentrated a term is.
 */
function calculateEntropyWeight(postings: Posting[], lessonCount: number): number {
  const totalCount = sumBy(postings, ({ count }) => count);
  const countLogSum = sumBy(postings, ({ count }) => count * Math.log(count));
  const entropy = Math.log(totalCount) - countLogSum / totalCount;
  const specificity = 1 - entropy / Math.log(lessonCount + SMOOTHING_DOCUMENT_COUNT);
  const reliability = totalCount / (totalCount + RARE_TERM_COUNT);
  return specificity * reliability;
}

function getBaseWeight(term: string): number {
  if (GENERIC_STEMS.has(term)) return GENERIC_STEM_WEIGHT;
  return term.includes(PAIR_SEPARATOR) ? PAIR_WEIGHT : 1;
}

function listWeightedTerms(lesson: RetrievableLesson): string[] {
  const keywords = listKeywords(lesson);
  return [
    ...keywords.flatMap(listWholeKeywordTerms),
    ...repeatTerms(keywords.flatMap(listSubjectStems), OCCURRENCE_WEIGHTS.keyword),
    ...repeatTerms(
      listQuestionTexts(lesson).flatMap(listSubjectStems),
      OCCURRENCE_WEIGHTS.question,
    ),
    ...listBodyTexts(lesson).flatMap(listSubjectStems),
  ];
}

function listWholeKeywordTerms(keyword: string): string[] {
  const stems = listSubjectStems(keyword);
  // "In the money" has one stem too, but "money" alone is not that keyword.
  const terms = splitWords(keyword).length === 1 ? stems : listAdjacentPairs(stems);
  return repeatTerms(terms, Math.ceil(OCCURRENCE_WEIGHTS.wholeKeyword / Math.max(1, terms.length)));
}

function repeatTerms(terms: string[], repeatCount: number): string[] {
  return Array.from({ length: repeatCount }, () => terms).flat();
}
