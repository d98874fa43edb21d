import { isEqual } from 'es-toolkit';

import { getNewYorkDate } from '../../../calendar/newYorkTime';
import type { Clock } from '../../../clock';
import type { FundReader } from '../../funds/service';
import type { LessonLibrary } from '../../lessons/lessonLibrary';
import { createLessonRetriever } from '../../lessons/retrieval/lessonRetriever';
import { collectLessonWords } from '../../lessons/retrieval/lessonVocabulary';
import type { MarketReader } from '../../market/marketReader';
import { createIntentClassifier } from './classification/intentClassifier';
import { createEntityIndex, type EntityIndex, type EntitySources } from './parsing/entityIndex';
import { maskText } from './parsing/maskText';
import { parseQuestion } from './parsing/parseQuestion';
import type { ParsedQuestion, RoutedQuestion } from './question';
import { routeQuestion } from './routeQuestion';
import { routeAsTwoQuestions } from './twoQuestions';

export type QuestionRouter = {
  /**
   * Returns one question, or two when the message holds two. `history` is oldest first,
   * and `lessonSlug` is the lesson that its latest teaching answer quoted.
   */
  routeMessage: (
    message: string,
    history: RoutedQuestion[],
    lessonSlug?: string,
  ) => Promise<RoutedQuestion[]>;
  /** Reads the names and figures of any text, without classifying it. */
  parseText: (text: string) => Promise<ParsedQuestion>;
};

type QuestionRouterDependencies = {
  clock: Clock;
  market: Pick<MarketReader, 'listActiveInstruments'>;
  funds: Pick<FundReader, 'listTrackedFunds'>;
  lessons: Pick<LessonLibrary, 'listLessons' | 'getLesson' | 'retrieveLessons'>;
};

/** Loads the models and builds the lesson indexes, which the first question would otherwise wait for. */
export function prepareQuestionRouting(lessons: Pick<LessonLibrary, 'listLessons'>): void {
  createIntentClassifier(lessons.listLessons());
  createLessonRetriever(lessons.listLessons());
}

export function createQuestionRouter(dependencies: QuestionRouterDependencies): QuestionRouter {
  const { clock, lessons } = dependencies;
  const loadEntityIndex = createEntityIndexLoader(dependencies);

  async function routeMessage(
    message: string,
    history: RoutedQuestion[],
    lessonSlug?: string,
  ): Promise<RoutedQuestion[]> {
    const context = {
      ...createIntentClassifier(lessons.listLessons()),
      entityIndex: await loadEntityIndex(),
      lessons,
      lessonSlug,
      today: getNewYorkDate(clock.now()),
    };
    const question = routeQuestion(message, history, context);
    return question.distress
      ? [question]
      : (routeAsTwoQuestions(message, history, context) ?? [question]);
  }

  async function parseText(text: string): Promise<ParsedQuestion> {
    const maskedText = maskText(text, await loadEntityIndex());
    return parseQuestion(text, maskedText, getNewYorkDate(clock.now()));
  }

  return { routeMessage, parseText };
}

/** The returned function rebuilds the index only when the instruments or the funds have changed. */
function createEntityIndexLoader(
  dependencies: QuestionRouterDependencies,
): () => Promise<EntityIndex> {
  let latest: (Omit<EntitySources, 'isLessonWord'> & { index: EntityIndex }) | undefined;

  return async () => {
    const [instruments, funds] = await Promise.all([
      dependencies.market.listActiveInstruments(),
      dependencies.funds.listTrackedFunds(),
    ]);
    if (latest?.instruments !== instruments || !isEqual(latest.funds, funds)) {
      const lessonWords = collectLessonWords(dependencies.lessons.listLessons());
      const isLessonWord = (word: string): boolean => lessonWords.has(word);
      latest = {
        instruments,
        funds,
        index: createEntityIndex({ instruments, funds, isLessonWord }),
      };
    }
    return latest.index;
  };
}
