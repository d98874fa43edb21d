import type { Lesson } from '@keelson/core/api/lessons';

import { listRouteLessonSlugs } from '../src/features/coach/tools/lessons/teaching/threadLesson';
import { advanceSalience } from '../src/features/coach/tools/lessons/teaching/threadFocus';
import { splitSentences } from '../src/features/coach/verification/splitSentences';
import {
  extractLessonFeatures,
  type SalienceBySlug,
  UNCOVERED_LABEL,
} from '../src/features/lessons/retrieval/lessonModel';
import { isSubjectWord, listKeywords } from '../src/features/lessons/retrieval/lessonVocabulary';
import { splitWords } from '../src/text/words';
import { type LabelledTurn, loadConversationTurns } from './conversations';
import { type Dataset, sampleItem, type TextCase } from './dataset';
import { type LessonWording, loadLessons, loadLessonWordings } from './lessonWordings';
import { addPleasantry } from './pleasantries';

/** An answer has its passage's vocabulary, but is not worded as a question. */
const ANSWER_WEIGHT = 0.7;

/** Uncovered questions are rarer in the training data than in use. */
const UNCOVERED_WEIGHT = 4;

export function createLessonDataset(): Dataset {
  const wordingCases = loadLessonWordings().map((wording, index) =>
    createCase(
      splitWords(addPleasantry(wording.text, index)),
      wording,
      sampleSalience(wording, index),
    ),
  );
  const conversationCases = loadConversationTurns().flatMap(({ turn: { text, slug }, history }) =>
    slug
      ? createCase(splitWords(text), { slug, passageLabel: null }, computeSalience(history))
      : [],
  );
  return {
    cases: [...wordingCases, ...conversationCases, ...loadLessons().flatMap(listLessonTextCases)],
    settings: {
      hiddenSize: 192,
      epochCount: 6,
      learningRates: { embeddings: 0.4, outputs: 0.02 },
      featureDropoutRate: 0.2,
      hiddenDropoutRate: 0.2,
      minPairCount: 6,
    },
  };
}

function listLessonTextCases(lesson: Lesson): TextCase[] {
  const { slug, questions } = lesson;
  const keywordCases = listKeywords(lesson).map((keyword) =>
    createCase(splitWords(keyword), { slug, passageLabel: null }),
  );
  const questionCases = questions.flatMap(({ question, answer }) => {
    const target = { slug, passageLabel: question };
    const answerCases = splitSentences(answer).map((sentence) => ({
      ...createCase(splitWords(sentence).filter(isSubjectWord), target),
      weight: ANSWER_WEIGHT,
    }));
    return [createCase(splitWords(question), target), ...answerCases];
  });
  return [...keywordCases, ...questionCases];
}

function createCase(
  words: string[],
  { slug, passageLabel }: Pick<LessonWording, 'slug' | 'passageLabel'>,
  salienceBySlug: SalienceBySlug = {},
): TextCase {
  return {
    words,
    features: extractLessonFeatures(words, salienceBySlug),
    labels: { lesson: slug, passage: passageLabel },
    weight: slug === UNCOVERED_LABEL ? UNCOVERED_WEIGHT : 1,
  };
}

/**
 * Of every eight complete questions, one follows its own lesson and two an unrelated one. That
 * teaches the model that a named subject outweighs the thread.
 */
function sampleSalience({ slug, precedingSlug }: LessonWording, index: number): SalienceBySlug {
  const unrelatedSlug = sampleItem(loadLessons(), Math.floor(index / 8))?.slug;
  const salientSlug = precedingSlug ?? [slug, unrelatedSlug, unrelatedSlug][index % 8];
  return salientSlug ? { [salientSlug]: 1 } : {};
}

function computeSalience(history: LabelledTurn[]): SalienceBySlug {
  return history.reduce<SalienceBySlug>((salienceBySlug, turn) => {
    const slugs = turn.slug ? [turn.slug] : listRouteLessonSlugs(turn);
    return advanceSalience(salienceBySlug, slugs, turn.isDependent || slugs.length === 0);
  }, {});
}
