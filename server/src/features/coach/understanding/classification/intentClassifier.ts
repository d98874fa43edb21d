import { createLessonRequest } from '@keelson/core/lessons/lessonRequest';
import { clamp, maxBy, memoize } from 'es-toolkit';

import type { Features } from '../../../../text/softmaxClassifier';
import {
  createSpellingCorrector,
  type SpellingCorrector,
} from '../../../../text/spellingCorrector';
import { countOccurrences, splitWords } from '../../../../text/words';
import type { RetrievableLesson } from '../../../lessons/retrieval/lessonRetriever';
import {
  countLessonWords,
  listKeywords,
  listQuestionTexts,
  loadUncoveredSubjects,
} from '../../../lessons/retrieval/lessonVocabulary';
import { createEntityIndex } from '../parsing/entityIndex';
import { maskText } from '../parsing/maskText';
import type { DistressKind } from '../question';
import { countOwnWords } from '../references';
import { findDistressByPhrase, listDistressWords } from './distressPhrases';
import {
  CATEGORIES,
  DISTRESS_KINDS,
  type Label,
  type LabelledExample,
  LESSON_LABEL,
  loadExamples,
} from './examples';
import { createFeatureExtractor, type FeatureExtractor } from './features';
import { type IntentModels, trainIntentModels } from './intentModels';
import { createPlausibilityModel, type PlausibilityModel } from './plausibility';
import { type ReplyModel, type ReplyPrediction, trainReplyModel } from './replyModel';

/** `score` is about 1 for a sure match and 0 for none. */
export type ScoredLabel = Label & { score: number };

export type Classification = {
  label: ScoredLabel;
  /** The other intents, each with its most likely topic, best first. */
  alternatives: ScoredLabel[];
  /** True when the question is a labelled example or a lesson's own question, word for word. */
  isListed: boolean;
  /** True for a lesson's own question, even one that an example labels with another intent. */
  isLessonQuestion: boolean;
  distress: DistressKind | null;
  /** What the message would do after an answer about the user's own money, most likely first. */
  replyPredictions: ReplyPrediction[];
};

export type IntentClassifier = {
  /** `template` is a question whose names and figures `maskText` has replaced. */
  classifyIntent: (template: string) => Classification;
};

type TrainedState = IntentModels & {
  predictReplyKinds: ReplyModel;
  extractFeatures: FeatureExtractor;
  correctSpelling: SpellingCorrector;
  getPlausibility: PlausibilityModel;
  lessonQuestionTexts: ReadonlySet<string>;
  listingByText: ReadonlyMap<string, Pick<LabelledExample, 'label' | 'distress'>>;
};

const MIN_DISTRESS_SCORE = 0.45;

/** The score of the lesson intent is a weighted sum of two models. */
const LESSON_SCORE_WEIGHTS = { linear: 0.42, naiveBayes: 0.58 };

/** Long questions are mostly for lessons, so each word of its own in this range adds to that score. */
const LONG_QUESTION = { minWordCount: 4, maxWordCount: 9, gainPerWord: 0.08 };

/** Training takes seconds, so every server in a process shares the result. */
export const trainIntentClassifier = memoize(
  (lessons: readonly RetrievableLesson[]): IntentClassifier => {
    const state = trainOnContent(lessons);
    return { classifyIntent: (template) => classifyIntent(template, state) };
  },
);

function trainOnContent(lessons: readonly RetrievableLesson[]): TrainedState {
  const lessonCountByWord = countLessonWords(lessons);
  const isLessonWord = (word: string): boolean => lessonCountByWord.has(word);
  const entityIndex = createEntityIndex({ instruments: [], funds: [], isLessonWord });
  const convertToWords = (text: string): string[] =>
    splitWords(maskText(text, entityIndex).template);

  const examples = loadExamples().map((example) => ({
    ...example,
    words: convertToWords(example.text),
  }));
  const exampleWords = examples.flatMap(({ words }) => words);
  const extractFeatures = createFeatureExtractor(lessons, exampleWords);
  const offeredQuestions = lessons
    .flatMap(listOfferedQuestions)
    .map((text) => ({ words: convertToWords(text), label: LESSON_LABEL, distress: null }));
  const corpus = {
    examples,
    lessonQuestions: lessons.flatMap(listQuestionTexts).map(convertToWords),
    lessonKeywords: [...lessons.flatMap(listKeywords), ...loadUncoveredSubjects()].map(splitWords),
  };
  return {
    ...trainIntentModels(corpus, extractFeatures),
    predictReplyKinds: trainReplyModel(examples, convertToWords, extractFeatures),
    extractFeatures,
    correctSpelling: createSpellingCorrector([
      ...countOccurrences([...exampleWords, ...listDistressWords()]),
      ...lessonCountByWord,
    ]),
    getPlausibility: createPlausibilityModel(corpus),
    lessonQuestionTexts: new Set(offeredQuestions.map(({ words }) => words.join(' '))),
    listingByText: new Map(
      [...offeredQuestions, ...examples].map(({ words, label, distress }) => [
        words.join(' '),
        { label, distress },
      ]),
    ),
  };
}

/** The questions that the app offers as buttons for `lesson`. */
function listOfferedQuestions({ title, questions }: RetrievableLesson): string[] {
  return [createLessonRequest(title), ...questions.map(({ question }) => question)];
}

function classifyIntent(template: string, state: TrainedState): Classification {
  const words = splitWords(template).map(state.correctSpelling);
  const features = state.extractFeatures(words);
  const scores = state.scoreIntents(features);
  const labels = rankLabels(words, features, scores, state);
  const listing = state.listingByText.get(words.join(' '));
  const label = { score: 1, ...(listing?.label ?? labels[0] ?? LESSON_LABEL) };
  const distress = listing
    ? listing.distress
    : DISTRESS_KINDS.find((kind) => (scores[kind] ?? 0) >= MIN_DISTRESS_SCORE);
  const phraseDistress = findDistressByPhrase(words);
  return {
    label,
    alternatives: labels.filter(({ intent }) => intent !== label.intent),
    isListed: listing !== undefined,
    isLessonQuestion: state.lessonQuestionTexts.has(words.join(' ')),
    distress: DISTRESS_KINDS.find((kind) => kind === distress || kind === phraseDistress) ?? null,
    replyPredictions: state.predictReplyKinds(words),
  };
}

function rankLabels(
  words: string[],
  features: Features,
  linearScores: Record<string, number>,
  state: TrainedState,
): ScoredLabel[] {
  const lessonScore = computeLessonScore(words, linearScores.lesson ?? 0, state);
  return CATEGORIES.map((intent) => {
    const topicScores = Object.entries(state.scoreTopicsByIntent[intent](features));
    const [topic] = maxBy(topicScores, ([, score]) => score) ?? [];
    const label = { intent, topic } as Label;
    const score = intent === 'lesson' ? lessonScore : (linearScores[intent] ?? 0);
    return { ...label, score: score * state.getPlausibility(label, words) };
  }).sort((first, second) => second.score - first.score);
}

function computeLessonScore(words: string[], linearScore: number, state: TrainedState): number {
  const { minWordCount, maxWordCount, gainPerWord } = LONG_QUESTION;
  const extraWordCount = clamp(countOwnWords(words), minWordCount, maxWordCount) - minWordCount;
  const score =
    LESSON_SCORE_WEIGHTS.linear * linearScore +
    LESSON_SCORE_WEIGHTS.naiveBayes * state.getLessonLikelihood(words);
  return score * (1 + gainPerWord * extraWordCount);
}
