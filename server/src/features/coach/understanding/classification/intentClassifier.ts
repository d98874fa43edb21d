import { groupBy, mapValues, maxBy, memoize } from 'es-toolkit';

import { createSpellingCorrector } from '../../../../text/spellingCorrector';
import { countOccurrences, splitWords } from '../../../../text/words';
import type { RetrievableLesson } from '../../../lessons/retrieval/lessonRetriever';
import { countLessonWords, listQuestionTexts } from '../../../lessons/retrieval/lessonVocabulary';
import { createEntityIndex } from '../parsing/entityIndex';
import { maskText } from '../parsing/maskText';
import type { DistressKind } from '../question';
import {
  CATEGORIES,
  type Category,
  DISTRESS_KINDS,
  type Label,
  type LabelledExample,
  loadExamples,
} from './examples';
import { createFeatureExtractor, getSubject } from './features';
import { type LinearClassifier, trainLinearClassifier } from './linearClassifier';
import { hasSelfHarmPhrase, listSelfHarmWords } from './selfHarm';

/** `score` is about 1 for a sure match and 0 for none. */
export type ScoredLabel = Label & { score: number };

export type Classification = {
  label: ScoredLabel;
  /** The other intents, each with its most likely topic, best first. */
  alternatives: ScoredLabel[];
  /** True when the question is a labelled example or a lesson's own question, word for word. */
  isListed: boolean;
  distress: DistressKind | null;
};

export type IntentClassifier = {
  /** `template` is a question whose names and figures `maskText` has replaced. */
  classifyIntent: (template: string) => Classification;
};

type Models = {
  scoreIntents: LinearClassifier;
  topicClassifiers: Record<Category, LinearClassifier>;
};

const LESSON_LABEL: Label = { intent: 'lesson', topic: 'explanation' };
const MIN_DISTRESS_SCORE = 0.3;

/** Offsets the lessons' majority among the examples, except for an impersonal question. */
export const LESSON_SCORE_WEIGHTS = { general: 0.7, other: 0.5 };

/** Training takes about a second, so every server in a process shares the result. */
export const trainIntentClassifier = memoize(
  (lessons: readonly RetrievableLesson[]): IntentClassifier => {
    const lessonCountByWord = countLessonWords(lessons);
    const isLessonWord = (word: string): boolean => lessonCountByWord.has(word);
    const entityIndex = createEntityIndex({ instruments: [], funds: [], isLessonWord });
    const toWords = (text: string): string[] => splitWords(maskText(text, entityIndex).template);

    const examples = loadExamples().map((example) => ({
      ...example,
      words: toWords(example.text),
    }));
    const exampleWords = examples.flatMap(({ words }) => words);
    const extractFeatures = createFeatureExtractor(lessons, exampleWords);
    const models = trainModels([
      ...examples.map((example) => ({ ...example, features: extractFeatures(example.words) })),
      ...lessons.flatMap(listQuestionTexts).map((text) => ({
        label: LESSON_LABEL,
        distress: null,
        features: extractFeatures(toWords(text)),
      })),
    ]);
    const listedLabelByText = new Map<string, Label>([
      ...lessons
        .flatMap(listOfferedQuestions)
        .map((text) => [toWords(text).join(' '), LESSON_LABEL] as const),
      ...examples.map(({ words, label }) => [words.join(' '), label] as const),
    ]);
    const correctSpelling = createSpellingCorrector([
      ...countOccurrences([...exampleWords, ...listSelfHarmWords()]),
      ...lessonCountByWord,
    ]);

    function classifyIntent(template: string): Classification {
      const words = splitWords(template).map(correctSpelling);
      const features = extractFeatures(words);
      const scores = models.scoreIntents(features);
      const lessonWeight =
        LESSON_SCORE_WEIGHTS[getSubject(words) === 'general' ? 'general' : 'other'];
      const labels = rankLabels(
        { ...scores, lesson: lessonWeight * (scores.lesson ?? 0) },
        features,
        models,
      );
      const listedLabel = listedLabelByText.get(words.join(' '));
      const label = { score: 1, ...(listedLabel ?? labels[0] ?? LESSON_LABEL) };
      const distress = hasSelfHarmPhrase(words)
        ? 'self_harm'
        : DISTRESS_KINDS.find((kind) => (scores[kind] ?? 0) >= MIN_DISTRESS_SCORE);
      return {
        label,
        alternatives: labels.filter(({ intent }) => intent !== label.intent),
        isListed: listedLabel !== undefined,
        distress: distress ?? null,
      };
    }

    return { classifyIntent };
  },
);

/** The questions that the app offers as buttons for `lesson`. */
function listOfferedQuestions({ title, questions }: RetrievableLesson): string[] {
  return [`Teach me: ${title}`, ...questions.map(({ question }) => question)];
}

function trainModels(cases: (Omit<LabelledExample, 'text'> & { features: string[] })[]): Models {
  return {
    scoreIntents: trainLinearClassifier(
      cases.map(({ features, label, distress }) => ({
        features,
        labels: distress ? [label.intent, distress] : [label.intent],
      })),
    ),
    topicClassifiers: mapValues(
      // The lessons' own questions all have one topic, and would only slow the training.
      groupBy(
        cases.filter(({ label }, index) => label !== LESSON_LABEL || index % 8 === 0),
        ({ label }) => label.intent,
      ),
      (group) =>
        trainLinearClassifier(
          group.map(({ features, label }) => ({ features, labels: [label.topic] })),
        ),
    ),
  };
}

function rankLabels(
  scoreByIntent: Record<string, number>,
  features: string[],
  { topicClassifiers }: Models,
): ScoredLabel[] {
  return CATEGORIES.map((intent) => {
    const [topic] =
      maxBy(Object.entries(topicClassifiers[intent](features)), ([, score]) => score) ?? [];
    return { intent, topic, score: scoreByIntent[intent] ?? 0 } as ScoredLabel;
  }).sort((first, second) => second.score - first.score);
}
