import { maxBy, memoize, sumBy, uniq } from 'es-toolkit';

import { measureSimilarity, sumSharedWeights } from '../../../text/similarity';
import { countOccurrences, splitWords, stemWord } from '../../../text/words';
import type { Passage, RetrievableLesson } from './lessonRetriever';
import { isSubjectWord, listSubjectStems } from './lessonVocabulary';

export type ScoredPassage = {
  passage: Passage;
  /** The cosine similarity of the question to the nearest wording of the passage, from 0 to 1. */
  similarity: number;
};

export type PassageIndex = {
  /** Returns the passage of the lesson `slug` that best answers a question made of `words`. */
  findBestPassage: (slug: string, words: string[]) => ScoredPassage;
  listPassages: (slug: string) => Passage[];
};

type IndexedPassage = {
  passage: Passage;
  /** The stems of each way to ask for the passage. */
  wordings: string[][];
  textStems: string[];
};

/** "Why", "when" and "should" help to tell a lesson's questions apart, though less than nouns do. */
const FUNCTION_WORD_MARK = '~';
const FUNCTION_WORD_WEIGHT = 0.5;
const TEXT_OVERLAP_WEIGHT = 0.35;

/** Below this, the summary is a safer answer than the nearest question. */
const MIN_SPECIFIC_PASSAGE_SCORE = 0.3;

/** Titles and terms match easily because they are short. A paragraph has no wording to match. */
const PRIOR_BY_KIND: Record<Passage['kind'], number> = {
  summary: -0.12,
  question: 0,
  paragraph: 0.02,
  term: -0.4,
};

// Memoized, so that thousands of wordings share one string for each function word.
const markFunctionWord = memoize((word: string) => FUNCTION_WORD_MARK + word);

export function createPassageIndex(lessons: readonly RetrievableLesson[]): PassageIndex {
  const passagesBySlug = new Map(lessons.map((lesson) => [lesson.slug, indexPassages(lesson)]));
  const allWordings = [...passagesBySlug.values()].flat().flatMap(({ wordings }) => wordings);
  const wordingCountByStem = countOccurrences(allWordings.flat());

  function getGlobalWeight(stem: string): number {
    const rarity = Math.log(allWordings.length / (2 + (wordingCountByStem.get(stem) ?? 0)));
    return (stem.startsWith(FUNCTION_WORD_MARK) ? FUNCTION_WORD_WEIGHT * rarity : rarity) ** 2;
  }

  function findBestPassage(slug: string, words: string[]): ScoredPassage {
    const passages = passagesBySlug.get(slug) ?? [];
    const stems = createWordingStems(words);
    const subjectStems = uniq(words.filter(isSubjectWord).map(stemWord));
    // A stem in every passage names the lesson, so it says little about which passage is meant.
    const localWeights = new Map(
      subjectStems.map((stem) => {
        const passageCount = passages.filter(({ textStems }) => textStems.includes(stem)).length;
        return [stem, getGlobalWeight(stem) * (1 - (0.8 * passageCount) / passages.length)];
      }),
    );
    const getLocalWeight = (stem: string): number =>
      localWeights.get(stem) ?? getGlobalWeight(stem);
    const subjectWeight = sumBy(subjectStems, getLocalWeight) || 1;

    const best = maxBy(passages, ({ passage, wordings, textStems }) => {
      const textOverlap = sumSharedWeights(subjectStems, textStems, getLocalWeight) / subjectWeight;
      const similarity = measureSimilarity(stems, wordings, getLocalWeight);
      const score = similarity + TEXT_OVERLAP_WEIGHT * textOverlap + PRIOR_BY_KIND[passage.kind];
      return passage.kind === 'summary' ? Math.max(score, MIN_SPECIFIC_PASSAGE_SCORE) : score;
    });
    if (!best) throw new Error(`no lesson has the slug "${slug}"`);
    return {
      passage: best.passage,
      similarity: measureSimilarity(stems, best.wordings, getGlobalWeight),
    };
  }

  return {
    findBestPassage,
    listPassages: (slug) => (passagesBySlug.get(slug) ?? []).map(({ passage }) => passage),
  };
}

export function getSummaryPassage({ title, summary }: RetrievableLesson): Passage {
  return { kind: 'summary', heading: title, text: summary };
}

export function getTermPassage({ term, definition }: RetrievableLesson['terms'][number]): Passage {
  return { kind: 'term', heading: term, text: definition };
}

function indexPassages(lesson: RetrievableLesson): IndexedPassage[] {
  return [
    indexPassage(getSummaryPassage(lesson), [lesson.title]),
    ...lesson.questions.map(({ question, phrasings, answer }) =>
      indexPassage({ kind: 'question', heading: question, text: answer }, [question, ...phrasings]),
    ),
    ...lesson.terms.map((term) => indexPassage(getTermPassage(term), [term.term, ...term.aliases])),
    // A list stays with the paragraph that introduces it.
    ...lesson.explanation
      .split(/\n\n(?!-|\d\.)/)
      .map((text) => indexPassage({ kind: 'paragraph', heading: null, text }, [])),
  ];
}

function indexPassage(passage: Passage, wordings: string[]): IndexedPassage {
  return {
    passage,
    wordings: wordings.map((wording) => createWordingStems(splitWords(wording))),
    textStems: uniq(listSubjectStems(passage.text)),
  };
}

function createWordingStems(words: string[]): string[] {
  return uniq(words.map((word) => (isSubjectWord(word) ? stemWord(word) : markFunctionWord(word))));
}
