import type { ServerDependencies } from './dependencies';
import { type AnalysisService, createAnalysisService } from './features/analysis/service';
import { type AuthService, createAuthService } from './features/auth/service';
import { type CoachService, createCoachService } from './features/coach/service';
import { type CommunityService, createCommunityService } from './features/community/service';
import { createFundsService, type FundsService } from './features/funds/service';
import { createLessonsService, type LessonsService } from './features/lessons/service';
import { createMarketService, type MarketService } from './features/market/service';
import { createPlanningService, type PlanningService } from './features/planning/service';
import { createPortfolioService, type PortfolioService } from './features/portfolio/service';
import { createProfileService, type ProfileService } from './features/profile/service';
import { createValuationService, type ValuationService } from './features/valuation/service';

export type Services = {
  analysis: AnalysisService;
  auth: AuthService;
  coach: CoachService;
  community: CommunityService;
  funds: FundsService;
  lessons: LessonsService;
  market: MarketService;
  planning: PlanningService;
  portfolio: PortfolioService;
  profile: ProfileService;
  valuation: ValuationService;
};

/** A service receives the services that it builds on, so this is also the layering. */
export function createServices(dependencies: ServerDependencies): Services {
  const auth = createAuthService(dependencies);
  const profile = createProfileService(dependencies);
  const market = createMarketService(dependencies);
  const valuation = createValuationService({ ...dependencies, market });
  const funds = createFundsService({ ...dependencies, market });
  const portfolio = createPortfolioService({ ...dependencies, market });
  const community = createCommunityService({ ...dependencies, market });
  const planning = createPlanningService({ ...dependencies, portfolio, profile });
  const analysis = createAnalysisService({ ...dependencies, market, planning, portfolio });
  const lessons = createLessonsService({ ...dependencies, planning });
  const coach = createCoachService({
    ...dependencies,
    analysis,
    funds,
    lessons,
    market,
    planning,
    portfolio,
    valuation,
  });
  return {
    analysis,
    auth,
    coach,
    community,
    funds,
    lessons,
    market,
    planning,
    portfolio,
    profile,
    valuation,
  };
}
