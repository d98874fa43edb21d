import type { StarterQuestion } from '@keelson/core/api/coach';
import { getUtcDate } from '@keelson/core/math/calendarDate';
import { DAY_MS } from '@keelson/core/math/timeUnits';

import type { Providers } from '../../dependencies';
import { deleteUsageBefore } from './access/accessQueries';
import { type AccessService, createAccessService } from './access/accessService';
import { createAnswerPipeline } from './pipeline/answerPipeline';
import { type AnswerService, createAnswerService } from './pipeline/answerService';
import type { PipelineDependencies } from './pipeline/prepareAnswer';
import { deleteEmptyThreads } from './threads/threadQueries';
import { createThreadService, type ThreadService } from './threads/threadService';
import { selectStarterQuestions } from './tools/conversation/starterQuestions';

export type CoachService = AccessService &
  ThreadService &
  AnswerService & {
    listStarterQuestions: (userId: string) => Promise<StarterQuestion[]>;
    /** Deletes past days' counters, and threads that never received a message. */
    deleteExpiredRows: () => Promise<void>;
  };

export function createCoachService(
  dependencies: PipelineDependencies & Pick<Providers, 'languageModel'>,
): CoachService {
  const { database, clock, planning } = dependencies;
  return {
    ...createAccessService(dependencies),
    ...createThreadService(dependencies),
    ...createAnswerService(dependencies, createAnswerPipeline(dependencies)),

    listStarterQuestions: async (userId) =>
      selectStarterQuestions(await planning.loadInvestor(userId)),

    async deleteExpiredRows() {
      const yesterday = new Date(clock.now().getTime() - DAY_MS);
      await deleteUsageBefore(database.system, getUtcDate(yesterday));
      await deleteEmptyThreads(database.system, yesterday);
    },
  };
}
