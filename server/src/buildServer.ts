import type { ServerDependencies } from './dependencies';
import { registerAnalysisRoutes } from './features/analysis/routes';
import { registerAuthentication } from './features/auth/authentication';
import { createAuthJobs } from './features/auth/jobs';
import { registerAuthRoutes } from './features/auth/routes';
import { createCoachJobs } from './features/coach/jobs';
import { registerCoachRoutes } from './features/coach/routes';
import { createCommunityJobs } from './features/community/jobs';
import { registerCommunityRoutes } from './features/community/routes';
import { createFundsJobs } from './features/funds/jobs';
import { registerFundsRoutes } from './features/funds/routes';
import { registerLessonsRoutes } from './features/lessons/routes';
import { createMarketJobs } from './features/market/jobs';
import { registerMarketRoutes } from './features/market/routes';
import { registerPlanningRoutes } from './features/planning/routes';
import { createPortfolioJobs } from './features/portfolio/jobs';
import { registerPortfolioRoutes } from './features/portfolio/routes';
import { registerProfileRoutes } from './features/profile/routes';
import { registerValuationRoutes } from './features/valuation/routes';
import { createRouter } from './http/createRouter';
import type { Router } from './http/router';
import { registerServiceRoutes } from './http/serviceRoutes';
import type { Job } from './jobs/jobQueue';
import { createServices, type Services } from './services';

export type Server = { router: Router; services: Services; jobs: Job[] };

/** Assembles the API. It neither listens nor runs jobs: `startServer` does. */
export async function buildServer(dependencies: ServerDependencies): Promise<Server> {
  const services = createServices(dependencies);
  const router = await createRouter(dependencies.logger, dependencies.settings);

  registerAuthentication(router, services);
  registerServiceRoutes(router, dependencies.database);
  registerAuthRoutes(router, services);
  registerProfileRoutes(router, services);
  registerMarketRoutes(router, services);
  registerValuationRoutes(router, services);
  registerFundsRoutes(router, services);
  registerPortfolioRoutes(router, services);
  registerCommunityRoutes(router, services);
  registerPlanningRoutes(router, services);
  registerAnalysisRoutes(router, services);
  registerLessonsRoutes(router, services);
  registerCoachRoutes(router, services);

  const jobs = [
    ...createAuthJobs(dependencies),
    ...createMarketJobs(services),
    ...createFundsJobs(services),
    ...createPortfolioJobs(services),
    ...createCommunityJobs(services),
    ...createCoachJobs(services),
  ];
  return { router, services, jobs };
}
