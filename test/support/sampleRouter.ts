import { getShortName } from '@keelson/core/market/instrumentNames';
import type { RoutedQuestion } from '@keelson/server/features/coach/understanding/question';
import { createQuestionRouter } from '@keelson/server/features/coach/understanding/questionRouter';
import { createLessonLibrary } from '@keelson/server/features/lessons/lessonLibrary';

import { SAMPLE_INSTRUMENTS } from '../../dev/server/sample-market/sampleInstruments';

/** A Wednesday. */
const clock = { now: () => new Date('2026-06-17T15:00:00Z') };

const FUNDS = [
  { id: 'berkshire', name: 'Berkshire Hathaway', manager: 'Warren Buffett', cik: '1067983' },
  { id: 'pershing', name: 'Pershing Square Inc.', manager: 'Bill Ackman', cik: '2026053' },
  { id: 'ark', name: 'ARK Investment Management', manager: 'Cathie Wood', cik: '1697748' },
];

/** The real router over the sample instruments and the stocks in `extraNameBySymbol`, without a database. */
export function createSampleRouter(extraNameBySymbol: Record<string, string> = {}) {
  const instruments = [
    ...[...SAMPLE_INSTRUMENTS.values()].map(({ profile }) => profile),
    ...Object.entries(extraNameBySymbol).map(([symbol, name]) => ({
      symbol,
      name,
      type: 'stock' as const,
    })),
  ].map(({ symbol, name, type }, index) => ({
    symbol,
    name,
    type,
    short_name: getShortName({ symbol, name, type }),
    logo_url: null,
    popularity_rank: index + 1,
  }));
  const lessons = createLessonLibrary(clock);
  const router = createQuestionRouter({
    clock,
    lessons,
    market: { listActiveInstruments: async () => instruments },
    funds: { listTrackedFunds: async () => FUNDS },
  });

  /** Sends `messages` in one thread and returns the last routed question. */
  async function routeThread(...messages: string[]) {
    const history: RoutedQuestion[] = [];
    for (const message of messages) history.push(...(await router.routeMessage(message, history)));
    return history[history.length - 1];
  }

  return { ...router, lessons, routeThread };
}
