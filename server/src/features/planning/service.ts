import type { FinancialPlan, Recommendation } from '@keelson/core/api/planning';
import type { Situation, SituationUpdate } from '@keelson/core/api/situation';
import { buildFinancialPlan } from '@keelson/core/planning/financialPlan';
import { createInvestor, type Investor } from '@keelson/core/planning/investor';
import { listRecommendations } from '@keelson/core/planning/recommendations';
import { findYearErrors } from '@keelson/core/planning/situation';
import { listTargetedGoals } from '@keelson/core/planning/typedFacts';

import type { Runtime } from '../../dependencies';
import { ValidationError } from '../../http/httpError';
import type { PortfolioService } from '../portfolio/service';
import type { ProfileService } from '../profile/service';
import { addProfileGoal, findSituation, updateSituation } from './queries';

export type PlanningService = {
  /** Rejects with a 404 until onboarding is finished. */
  loadInvestor: (userId: string) => Promise<Investor>;
  getSituation: (userId: string) => Promise<Situation>;
  /** A goal that `update` gives an amount or a year also joins the profile's goals. */
  saveSituation: (userId: string, update: SituationUpdate) => Promise<Situation>;
  getPlan: (userId: string) => Promise<FinancialPlan>;
  getTopRecommendation: (userId: string) => Promise<Recommendation>;
};

type PlanningDependencies = Runtime & { portfolio: PortfolioService; profile: ProfileService };

export function createPlanningService(dependencies: PlanningDependencies): PlanningService {
  const { database, clock } = dependencies;

  function getSituation(userId: string): Promise<Situation> {
    return database.runAsUser(userId, (executor) => findSituation(executor, userId));
  }

  async function loadInvestor(userId: string): Promise<Investor> {
    const [profile, situation, portfolio] = await Promise.all([
      dependencies.profile.getProfile(userId),
      getSituation(userId),
      dependencies.portfolio.getPortfolio(userId),
    ]);
    return createInvestor(profile, situation, portfolio, clock.now().getUTCFullYear());
  }

  return {
    loadInvestor,
    getSituation,
    getPlan: async (userId) => buildFinancialPlan(await loadInvestor(userId)),
    getTopRecommendation: async (userId) => listRecommendations(await loadInvestor(userId))[0],

    async saveSituation(userId, update) {
      const now = clock.now();
      const yearErrors = findYearErrors(update, now.getUTCFullYear());
      if (Object.keys(yearErrors).length > 0) throw new ValidationError(yearErrors);
      return database.runAsUser(userId, async (executor) => {
        await updateSituation(executor, userId, update, now);
        for (const goal of listTargetedGoals(update)) await addProfileGoal(executor, userId, goal);
        return findSituation(executor, userId);
      });
    },
  };
}
