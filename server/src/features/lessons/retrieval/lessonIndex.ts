import { uniq } from 'es-toolkit';
import MiniSearch from 'minisearch';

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

type TermStatistics = { documentCount: number; totalCount: number; countLogSum: number };

/** How many occurrences in the body one occurrence elsewhere is worth, as in BM25F. */
const OCCURRENCE_WEIGHTS = { wholeKeyword: 12, keyword: 3, question: 4 };
const BM25_PARAMETERS = { k: 6, b: 0.1, d: 0 };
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
  const index = new MiniSearch({
    fields: ['terms'],
    tokenize: (text) => text.split(' '),
    processTerm: (term) => term,
  });
  const statisticsByTerm = new Map<string, TermStatistics>();
  for (const lesson of lessons) {
    const terms = listWeightedTerms(lesson);
    index.add({ id: lesson.slug, terms: terms.join(' ') });
    for (const [term, count] of countOccurrences(terms)) {
      const statistics = statisticsByTerm.get(term);
      statisticsByTerm.set(term, {
        documentCount: (statistics?.documentCount ?? 0) + 1,
        totalCount: (statistics?.totalCount ?? 0) + count,
        countLogSum: (statistics?.countLogSum ?? 0) + count * Math.log(count),
      });
    }
  }

  // Most lessons mention "mortgage" or "dividend" in passing, so inverse document frequency rates
  // them as noise. This replaces it with an entropy weight, which sees where a term is concentrated.
  function getTermBoost(term: string): number {
    const statistics = statisticsByTerm.get(term);
    if (!statistics) return 1;
    const { documentCount, totalCount, countLogSum } = statistics;
    const entropy = Math.log(totalCount) - countLogSum / totalCount;
    const specificity = 1 - entropy / Math.log(lessons.length + SMOOTHING_DOCUMENT_COUNT);
    const reliability = totalCount / (totalCount + RARE_TERM_COUNT);
    const inverseDocumentFrequency = Math.log((lessons.length + 1) / (documentCount + 0.5));

    return (
      (getBaseWeight(term) * specificity * reliability) /
      inverseDocumentFrequency /
      (BM25_PARAMETERS.k + 1)
    );
  }

  function scoreLessons(stems: string[]): Map<string, number> {
    const query = uniq([...stems, ...listAdjacentPairs(stems)]).join(' ');
    const results = index.search(query, { bm25: BM25_PARAMETERS, boostTerm: getTermBoost });
    // MiniSearch multiplies by the number of matched terms, which favours incidental words.
    return new Map(results.map(({ id, score, queryTerms }) => [id, score / queryTerms.length]));
  }

  return { scoreLessons };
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
