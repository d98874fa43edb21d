import { uniq } from 'es-toolkit';

import { interleaveItems } from '../../../text/trainingOrder';
import { countOccurrences, listAdjacentPairs, PAIR_SEPARATOR } from '../../../text/words';
import type { RetrievableLesson } from './lessonRetriever';
import { listKeywords, listQuestionTexts, listSubjectStems } from './lessonVocabulary';

export type LessonClassifier = {
  /** Returns the logit of each lesson by slug: 0 for no evidence, and about 6 for a sure match. */
  computeLogits: (stems: string[]) => Map<string, number>;
};

/** A term of one text: its value there, and the model's weight for it in each lesson. */
type TermInput = { value: number; weights: Float32Array };

const EPOCH_COUNT = 2;
const LEARNING_RATE = 3.5;
const PAIR_VALUE = 0.5;

/**
 * Trains a softmax regression on the lessons' keywords, questions and answers. Unlike BM25, it learns
 * which words tell similar lessons apart. NLP.js takes several seconds for this many labels.
 */
export function trainLessonClassifier(lessons: readonly RetrievableLesson[]): LessonClassifier {
  const cases = lessons.flatMap((lesson, lessonIndex) =>
    listTrainingTerms(lesson).map((terms) => ({ terms, lessonIndex })),
  );
  const weightsByTerm = new Map(
    [...countOccurrences(cases.flatMap(({ terms }) => terms))]
      .filter(([term, count]) => count > 1 || !term.includes(PAIR_SEPARATOR))
      .map(([term]) => [term, new Float32Array(lessons.length)]),
  );
  const orderedCases = interleaveItems(cases);
  const logits = new Float32Array(lessons.length);
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch += 1) {
    for (const { terms, lessonIndex } of orderedCases) {
      const inputs = createInputs(terms, weightsByTerm);
      writeLogits(inputs, logits);
      descendGradient(inputs, logits, lessonIndex);
    }
  }

  return {
    computeLogits(stems) {
      writeLogits(createInputs(listTerms(stems), weightsByTerm), logits);
      return new Map(lessons.map(({ slug }, index) => [slug, logits[index] ?? 0]));
    },
  };
}

function listTrainingTerms(lesson: RetrievableLesson): string[][] {
  return [
    ...[...listKeywords(lesson), ...listQuestionTexts(lesson)].map(listSubjectStems).map(listTerms),
    ...lesson.questions.map(({ answer }) => uniq(listSubjectStems(answer))),
  ];
}

function listTerms(stems: string[]): string[] {
  return uniq([...stems, ...listAdjacentPairs(stems)]);
}

/** Drops unknown terms and scales the rest to a vector of length 1. */
function createInputs(
  terms: string[],
  weightsByTerm: ReadonlyMap<string, Float32Array>,
): TermInput[] {
  const inputs: TermInput[] = [];
  for (const term of terms) {
    const weights = weightsByTerm.get(term);
    if (weights) inputs.push({ weights, value: term.includes(PAIR_SEPARATOR) ? PAIR_VALUE : 1 });
  }
  const length = Math.hypot(...inputs.map(({ value }) => value));
  return inputs.map(({ weights, value }) => ({ weights, value: value / length }));
}

function writeLogits(inputs: TermInput[], logits: Float32Array): void {
  logits.fill(0);
  for (const { weights, value } of inputs) addScaled(logits, weights, value);
}

/** Overwrites `logits`, which saves an allocation for each case. */
function descendGradient(inputs: TermInput[], logits: Float32Array, lessonIndex: number): void {
  let total = 0;
  for (let index = 0; index < logits.length; index += 1) {
    const odds = Math.exp(logits[index] ?? 0);
    logits[index] = odds;
    total += odds;
  }
  // Divided by `total`, this is now each lesson's probability less its target of 0 or 1.
  logits[lessonIndex] = (logits[lessonIndex] ?? 0) - total;
  for (const { weights, value } of inputs)
    addScaled(weights, logits, (-LEARNING_RATE * value) / total);
}

function addScaled(target: Float32Array, source: Float32Array, scale: number): void {
  for (let index = 0; index < target.length; index += 1) {
    target[index] = (target[index] ?? 0) + scale * (source[index] ?? 0);
  }
}
