import type {
  LessonProgress,
  LessonProgressInput,
  RecommendedLesson,
} from '@keelson/core/api/lessons';
import { recommendLessons } from '@keelson/core/lessons/lessonRecommendations';
import { countCorrectAnswers } from '@keelson/core/lessons/quiz';

import type { Runtime } from '../../dependencies';
import type { PlanningService } from '../planning/service';
import { createLessonLibrary, type LessonLibrary } from './lessonLibrary';
import { selectProgress, upsertProgress } from './queries';

export type { LessonLibrary };

export type LessonsService = LessonLibrary & {
  listProgress: (userId: string) => Promise<LessonProgress[]>;
  listCompletedSlugs: (userId: string) => Promise<string[]>;
  /** Returns the user's progress in every lesson. */
  saveProgress: (
    userId: string,
    slug: string,
    input: LessonProgressInput,
  ) => Promise<LessonProgress[]>;
  findNextLesson: (userId: string) => Promise<RecommendedLesson | null>;
};

export function createLessonsService({
  database,
  clock,
  planning,
}: Runtime & { planning: PlanningService }): LessonsService {
  const library = createLessonLibrary(clock);
  // An invalid lesson file must fail at startup rather than in a request.
  library.listLessons();

  function listProgress(userId: string): Promise<LessonProgress[]> {
    return database.runAsUser(userId, (executor) => selectProgress(executor, userId));
  }

  async function listCompletedSlugs(userId: string): Promise<string[]> {
    const progress = await listProgress(userId);
    return progress.filter(({ completed_at }) => completed_at !== null).map(({ slug }) => slug);
  }

  return {
    ...library,
    listProgress,
    listCompletedSlugs,

    async saveProgress(userId, slug, { quiz_answers }) {
      const { quiz } = library.getLesson(slug);
      const now = clock.now();
      const completion = quiz_answers && {
        completed_at: now,
        correct_answer_count: countCorrectAnswers(quiz, quiz_answers),
      };
      return database.runAsUser(userId, async (executor) => {
        await upsertProgress(executor, {
          user_id: userId,
          slug,
          last_opened_at: now,
          ...completion,
        });
        return selectProgress(executor, userId);
      });
    },

    async findNextLesson(userId) {
      const [investor, completedSlugs] = await Promise.all([
        planning.loadInvestor(userId),
        listCompletedSlugs(userId),
      ]);
      return recommendLessons(library.listLessons(), investor, completedSlugs)[0] ?? null;
    },
  };
}
