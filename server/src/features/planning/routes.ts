import { financialPlanSchema, recommendationSchema } from '@keelson/core/api/planning';
import { situationSchema, situationUpdateSchema } from '@keelson/core/api/situation';

import type { Router } from '../../http/router';
import type { Services } from '../../services';

export function registerPlanningRoutes(router: Router, { planning }: Services): void {
  router.get('/profile/situation', { schema: { response: { 200: situationSchema } } }, (request) =>
    planning.getSituation(request.userId),
  );

  router.put(
    '/profile/situation',
    { schema: { body: situationUpdateSchema, response: { 200: situationSchema } } },
    (request) => planning.saveSituation(request.userId, request.body),
  );

  router.get('/plan', { schema: { response: { 200: financialPlanSchema } } }, (request) =>
    planning.getPlan(request.userId),
  );

  router.get(
    '/plan/top-recommendation',
    { schema: { response: { 200: recommendationSchema } } },
    (request) => planning.getTopRecommendation(request.userId),
  );
}
