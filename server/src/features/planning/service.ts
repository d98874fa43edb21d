import type { Situation, SituationUpdate } from '@keelson/core/api/situation';
import { createInvestor, type Investor } from '@keelson/core/planning/investor';
import { findYearErrors } from '@keelson/core/planning/situation';

import type { Runtime } from '../../dependencies';
import { ValidationError } from '../../http/httpError';
import type { PortfolioService } from '../portfolio/service';
import type { ProfileService } from '../profile/service';
import { findSituation, updateSituation } from './queries';

export type PlanningService = {
  /** Rejects with a 404 until onboarding is finished. */
  loadInvestor: (userId: string) => Promise<Investor>;
  getSituation: (userId: string) => Promise<Situation>;
  saveSituation: (userId: string, update: SituationUpdate) => Promise<Situation>;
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

    async saveSituation(userId, update) {
      const now = clock.now();
      const yearErrors = findYearErrors(update, now.getUTCFullYear());
      if (Object.keys(yearErrors).length > 0) throw new ValidationError(yearErrors);
      return database.runAsUser(userId, async (executor) => {
        await updateSituation(executor, userId, update, now);
        return findSituation(executor, userId);
      });
    },
  };
}
