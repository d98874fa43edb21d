import type { Visibility } from '@keelson/core/api/portfolio';

import { seedAccount } from './seedAccounts';
import type { SeedContext } from './seedContext';

/** Sample prices move every day, so a holding is given by its weight and gain today. */
type HoldingPlans = Record<string, [weightPct: number, gainPct: number]>;
type SampleInvestor = { handle: string; visibility: Visibility; holdings: HoldingPlans };

const PORTFOLIO_VALUE = 60_000;

const SAMPLE_INVESTORS: SampleInvestor[] = [
  {
    handle: 'priya_indexes',
    visibility: 'public',
    holdings: { VTI: [54, 41], VXUS: [26, 14], BND: [15, -2], VNQ: [5, 6] },
  },
  {
    handle: 'dividend_walt',
    visibility: 'public',
    holdings: {
      SCHD: [24, 33],
      JNJ: [15, 18],
      KO: [14, 27],
      PG: [13, 22],
      O: [12, -7],
      XOM: [12, 46],
      VZ: [10, -12],
    },
  },
  {
    handle: 'kenji_chips',
    visibility: 'public',
    holdings: {
      NVDA: [31, 148],
      AMZN: [18, 37],
      GOOGL: [17, 52],
      TSM: [14, 66],
      QQQ: [12, 29],
      AMD: [8, -9],
    },
  },
  {
    handle: 'amara_value',
    visibility: 'public',
    holdings: {
      'BRK.B': [28, 35],
      CVX: [18, 8],
      JPM: [16, 58],
      MRK: [15, -6],
      DE: [13, 19],
      TGT: [10, -24],
    },
  },
  {
    handle: 'leo_learns',
    visibility: 'public',
    holdings: { VOO: [42, 5], TSLA: [24, -14], DIS: [19, -8], SOFI: [15, 3] },
  },
  {
    handle: 'sofia',
    visibility: 'shared',
    holdings: { VT: [70, 21], BND: [20, 1], COST: [10, 44] },
  },
  { handle: 'tom_okafor', visibility: 'private', holdings: { VOO: [100, 9] } },
];

/** By follower. A follow of a portfolio that is not public starts as a request. */
const FOLLOWEES = {
  maya: ['daniel', 'priya_indexes', 'ruth'],
  daniel: ['ruth', 'priya_indexes', 'kenji_chips', 'sofia'],
  ruth: ['daniel', 'dividend_walt'],
  priya_indexes: ['dividend_walt', 'amara_value', 'daniel'],
  dividend_walt: ['priya_indexes', 'amara_value', 'ruth'],
  leo_learns: ['priya_indexes', 'kenji_chips', 'dividend_walt', 'maya'],
  tom_okafor: ['daniel', 'priya_indexes'],
};

const APPROVED_FOLLOWERS = { daniel: ['maya', 'ruth', 'priya_indexes'], ruth: ['daniel'] };

export async function seedCommunity(context: SeedContext): Promise<void> {
  const { community } = context.services;
  const { beginner: maya, 'mid-career': daniel, 'near-retiree': ruth } = context.userIds;
  const userIds = new Map(Object.entries({ maya, daniel, ruth }));
  for (const investor of SAMPLE_INVESTORS) {
    userIds.set(investor.handle, await seedInvestor(context, investor));
  }
  await setVisibility(context, daniel, 'shared');
  await setVisibility(context, ruth, 'shared');

  function getUserId(handle: string): string {
    const userId = userIds.get(handle);
    if (!userId) throw new Error(`no seeded user has the handle "${handle}"`);
    return userId;
  }

  for (const [follower, followees] of Object.entries(FOLLOWEES)) {
    for (const followee of followees) await community.followInvestor(getUserId(follower), followee);
  }
  for (const [owner, followers] of Object.entries(APPROVED_FOLLOWERS)) {
    for (const follower of followers) {
      await community.acceptFollower(getUserId(owner), getUserId(follower));
    }
  }
}

async function seedInvestor(
  context: SeedContext,
  { handle, visibility, holdings }: SampleInvestor,
): Promise<string> {
  const { market, portfolio } = context.services;
  const userId = await seedAccount(context, handle, {
    display_name: handle,
    handle,
    goals: ['growth'],
    horizon_years: 20,
    risk_answers: [3, 3, 3, 3, 3],
  });
  const quotes = await market.getQuotes(Object.keys(holdings));
  const rows = Object.entries(holdings).flatMap(([symbol, [weightPct, gainPct]]) => {
    const price = Number(quotes.get(symbol)?.price);
    if (!price) return [];
    const quantity = ((PORTFOLIO_VALUE * weightPct) / 100 / price).toFixed(0);
    return {
      symbol,
      quantity,
      avg_cost: (price / (1 + gainPct / 100)).toFixed(2),
      currency: 'USD',
    };
  });
  await portfolio.applyImport(userId, rows);
  await setVisibility(context, userId, visibility);
  return userId;
}

async function setVisibility(
  { services: { portfolio } }: SeedContext,
  userId: string,
  visibility: Visibility,
): Promise<void> {
  const { id } = await portfolio.getPortfolio(userId);
  await portfolio.setVisibility(userId, id, visibility);
}
