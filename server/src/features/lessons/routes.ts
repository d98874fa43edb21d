import {
  glossaryEntrySchema,
  lessonParamsSchema,
  lessonProgressInputSchema,
  lessonProgressSchema,
  lessonSchema,
  lessonSearchQuerySchema,
  lessonSearchResultSchema,
  nextLessonSchema,
  trackSchema,
} from '@keelson/core/api/lessons';
import * as z from 'zod';

import type { Router } from '../../http/router';
import type { Services } from '../../services';

const SEARCHES_PER_MINUTE = 120;
const MAX_SEARCH_RESULT_COUNT = 12;

export function registerLessonsRoutes(router: Router, { lessons }: Services): void {
  router.get('/tracks', { schema: { response: { 200: z.array(trackSchema) } } }, () =>
    lessons.listTracks(),
  );

  router.get('/glossary', { schema: { response: { 200: z.array(glossaryEntrySchema) } } }, () =>
    lessons.listGlossary(),
  );

  router.get(
    '/lessons/search',
    {
      config: { rateLimit: { max: SEARCHES_PER_MINUTE } },
      schema: {
        querystring: lessonSearchQuerySchema,
        response: { 200: z.array(lessonSearchResultSchema) },
      },
    },
    ({ query }) => lessons.searchLessons(query.q).slice(0, MAX_SEARCH_RESULT_COUNT),
  );

  router.get(
    '/lessons/next',
    { schema: { response: { 200: nextLessonSchema } } },
    async ({ userId }) => ({ lesson: await lessons.findNextLesson(userId) }),
  );

  router.get(
    '/lessons/progress',
    { schema: { response: { 200: z.array(lessonProgressSchema) } } },
    ({ userId }) => lessons.listProgress(userId),
  );

  router.get(
    '/lessons/:slug',
    { schema: { params: lessonParamsSchema, response: { 200: lessonSchema } } },
    ({ params }) => lessons.getLesson(params.slug),
  );

  router.put(
    '/lessons/:slug/progress',
    {
      schema: {
        params: lessonParamsSchema,
        body: lessonProgressInputSchema,
        response: { 200: z.array(lessonProgressSchema) },
      },
    },
    ({ userId, params, body }) => lessons.saveProgress(userId, params.slug, body),
  );
}
