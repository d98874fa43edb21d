import { getNewYorkDate } from '../../../calendar/newYorkTime';
import type { Clock } from '../../../clock';
import type { FundReader } from '../../funds/service';
import type { LessonLibrary } from '../../lessons/lessonLibrary';
import { countLessonWords } from '../../lessons/retrieval/lessonVocabulary';
import type { MarketReader } from '../../market/marketReader';
import { trainIntentClassifier } from './classification/intentClassifier';
import { getRoute, routeContinuation } from './continuations';
import { inheritSubjects, routeFollowUp } from './followUps';
import { createEntityIndex, type EntityIndex } from './parsing/entityIndex';
import { maskText } from './parsing/maskText';
import { parseQuestion } from './parsing/parseQuestion';
import type { ParsedQuestion, RoutedQuestion } from './question';
import { isSmallTalk } from './routeSubjects';

export type QuestionRouter = {
  /** Returns one question, or two when the message holds two. `history` is oldest first. */
  routeMessage: (message: string, history: RoutedQuestion[]) => Promise<RoutedQuestion[]>;
  /** Reads the names and figures of any text, without classifying it. */
  parseText: (text: string) => Promise<ParsedQuestion>;
};

export type QuestionRouterDependencies = {
  clock: Clock;
  market: Pick<MarketReader, 'listActiveInstruments'>;
  funds: Pick<FundReader, 'listTrackedFunds'>;
  lessons: Pick<LessonLibrary, 'listLessons' | 'retrieveLessons'>;
};

export function createQuestionRouter(dependencies: QuestionRouterDependencies): QuestionRouter {
  const { clock, market, funds, lessons } = dependencies;
  let cached: { instruments: unknown; fundKey: string; index: EntityIndex } | null = null;

  async function loadEntityIndex(): Promise<EntityIndex> {
    const [instruments, trackedFunds] = await Promise.all([
      market.listActiveInstruments(),
      funds.listTrackedFunds(),
    ]);
    const fundKey = trackedFunds.map(({ id }) => id).join();
    if (cached?.instruments !== instruments || cached.fundKey !== fundKey) {
      const words = countLessonWords(lessons.listLessons());
      const index = createEntityIndex({
        instruments,
        funds: trackedFunds,
        isLessonWord: (word) => words.has(word),
      });
      cached = { instruments, fundKey, index };
    }
    return cached.index;
  }

  return {
    parseText: async (text) =>
      parseQuestion(text, maskText(text, await loadEntityIndex()), getNewYorkDate(clock.now())),
    async routeMessage(text, history) {
      const classifier = trainIntentClassifier(lessons.listLessons());
      const masked = maskText(text, await loadEntityIndex());
      const question = parseQuestion(text, masked, getNewYorkDate(clock.now()));
      const { labels, distress } = classifier.classifyIntent(masked.template);
      const [label] = labels;
      if (!label) throw new Error('classifyIntent returned no label');
      const previous = history.findLast((turn) => !isSmallTalk(turn)) ?? null;
      const followUpRoute =
        previous &&
        routeFollowUp({ question, template: masked.template, label }, previous, classifier);
      if (previous && followUpRoute) {
        return [
          {
            ...inheritSubjects(question, followUpRoute, previous),
            ...followUpRoute,
            previous,
            distress,
            clarificationChoices: [],
          },
        ];
      }
      const route =
        label.intent === 'continuation'
          ? routeContinuation(label.topic, question, null)
          : getRoute(label);
      return [
        {
          ...question,
          ...route,
          symbols: isSmallTalk(route) ? [] : question.symbols,
          previous: null,
          distress,
          clarificationChoices: [],
        },
      ];
    },
  };
}
