import { groupBy, mapValues, maxBy, memoize } from 'es-toolkit';

import { createSpellingCorrector } from '../../../../text/spellingCorrector';
import { splitWords, stemWord } from '../../../../text/words';
import type { RetrievableLesson } from '../../../lessons/retrieval/lessonRetriever';
import { countLessonWords } from '../../../lessons/retrieval/lessonVocabulary';
import { createEntityIndex } from '../parsing/entityIndex';
import { maskText } from '../parsing/maskText';
import type { DistressKind } from '../question';
import {
  CATEGORIES,
  DISTRESS_KINDS,
  type Label,
  type LabelledExample,
  loadExamples,
  readContentLines,
} from './examples';
import { createFeatureExtractor } from './features';
import { trainLinearClassifier } from './linearClassifier';

export type ScoredLabel = Label & { score: number };

export type Classification = {
  /** Every intent with its most likely topic, best first. */
  labels: ScoredLabel[];
  distress: DistressKind | null;
};

export type IntentClassifier = {
  /** `template` is a question whose names and figures `maskText` has replaced. */
  classifyIntent: (template: string) => Classification;
};

const LESSON_LABEL: Label = { intent: 'lesson', topic: 'explanation' };
const MIN_DISTRESS_SCORE = 0.35;

/** Training takes about a second, so every server in a process shares the result. */
export const trainIntentClassifier = memoize(
  (lessons: readonly RetrievableLesson[]): IntentClassifier => {
    const lessonCountByWord = countLessonWords(lessons);
    const entityIndex = createEntityIndex({
      instruments: [],
      funds: [],
      isLessonWord: (word) => lessonCountByWord.has(word),
    });
    const addWords = (example: LabelledExample): LabelledExample & { words: string[] } => ({
      ...example,
      words: splitWords(maskText(example.text, entityIndex).template),
    });
    const ownExamples = loadExamples().map(addWords);
    const exampleWords = ownExamples.flatMap(({ words }) => words);
    const extractFeatures = createFeatureExtractor(lessons, exampleWords);
    const examples = [...listLessonExamples(lessons).map(addWords), ...ownExamples].map(
      (example) => ({ ...example, features: extractFeatures(example.words) }),
    );

    const scoreIntents = trainLinearClassifier(
      examples.map(({ features, label, distress }) => ({
        features,
        labels: distress ? [label.intent, distress] : [label.intent],
      })),
    );
    const topicClassifiers = mapValues(
      groupBy(examples, ({ label }) => label.intent),
      (group) =>
        trainLinearClassifier(
          group.map(({ features, label }) => ({ features, labels: [label.topic] })),
        ),
    );
    const labelByText = new Map(ownExamples.map(({ words, label }) => [words.join(' '), label]));
    const selfHarmPhrases = readContentLines('self-harm-phrases.txt').map(splitWords);
    const correctSpelling = createSpellingCorrector([
      ...[...exampleWords, ...selfHarmPhrases.flat()].map((word) => [word, 1] as const),
      ...lessonCountByWord,
    ]);
    const selfHarmTexts = selfHarmPhrases.map(joinStems);

    function classifyIntent(template: string): Classification {
      const words = splitWords(template).map(correctSpelling);
      const features = extractFeatures(words);
      const scores = scoreIntents(features);
      const exactLabel = labelByText.get(words.join(' '));
      const labels = CATEGORIES.map((intent) => {
        if (intent === exactLabel?.intent) return { ...exactLabel, score: Infinity };
        const [topic] =
          maxBy(Object.entries(topicClassifiers[intent](features)), ([, score]) => score) ?? [];
        return { intent, topic, score: scores[intent] ?? 0 } as ScoredLabel;
      }).sort((first, second) => second.score - first.score);
      const stemText = joinStems(words);
      const distress = selfHarmTexts.some((text) => stemText.includes(text))
        ? 'self_harm'
        : DISTRESS_KINDS.find((kind) => (scores[kind] ?? 0) >= MIN_DISTRESS_SCORE);
      return { labels, distress: distress ?? null };
    }

    return { classifyIntent };
  },
);

function listLessonExamples(lessons: readonly RetrievableLesson[]): LabelledExample[] {
  return lessons
    .flatMap(({ questions }) => questions)
    .flatMap(({ question, phrasings }) => [question, ...phrasings])
    .map((text) => ({ text, label: LESSON_LABEL, distress: null }));
}

function joinStems(words: string[]): string {
  return ` ${words.map(stemWord).join(' ')} `;
}
