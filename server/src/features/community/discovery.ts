import type { Investor } from '@keelson/core/api/community';
import { MINUTE_MS } from '@keelson/core/math/timeUnits';
import { LRUCache } from 'lru-cache';

import type { Runtime } from '../../dependencies';
import {
  DISCOVERY_RESULT_COUNT,
  listDiscoverableInvestors,
  listMostFollowedUsers,
} from './discoveryQueries';

export const CANDIDATE_COUNT = 100;
export const CANDIDATE_PERIOD_MS = 5 * MINUTE_MS;

type Discovery = { discoverInvestors: (viewerId: string) => Promise<Investor[]> };

/**
 * Caches only the IDs of the most followed users. Each request reads their visibility, blocks and
 * follower counts anew.
 */
export function createDiscovery({ database, clock }: Runtime): Discovery {
  const candidatesByPeriod = new LRUCache<number, { id: string }[]>({
    // With one entry, the start of a period would abort a pending fetch of the previous one.
    max: 2,
    fetchMethod: () => listMostFollowedUsers(database.system, CANDIDATE_COUNT),
  });

  return {
    async discoverInvestors(viewerId) {
      const periodIndex = Math.floor(clock.now().getTime() / CANDIDATE_PERIOD_MS);
      const candidates = await candidatesByPeriod.forceFetch(periodIndex);
      return database.runAsUser(viewerId, async (executor) => {
        // A small community is quick to rank in full, and its new users then appear at once.
        if (candidates.length < CANDIDATE_COUNT) return listDiscoverableInvestors(executor);
        const investors = await listDiscoverableInvestors(executor, candidates);
        const isFull = investors.length === DISCOVERY_RESULT_COUNT;
        return isFull ? investors : listDiscoverableInvestors(executor);
      });
    },
  };
}
