import type { Visibility } from '@keelson/core/api/portfolio';
import { sql } from 'drizzle-orm';

import type { TestUser } from './testClient';
import type { TestServer } from './testServer';

let handleCount = 0;

/** No handle is a prefix of another, so a search for one finds at most that user. */
export function createInvestor(server: TestServer) {
  return server.createUser({ handle: `investor_${String((handleCount += 1)).padStart(4, '0')}` });
}

export async function setVisibility(owner: TestUser, visibility: Visibility) {
  const [portfolio] = (await owner.get('/portfolios')).body;
  await owner.put(`/portfolios/${portfolio.id}`, { visibility });
}

export const PRIVATE_HOLDING = {
  symbol: 'AAPL',
  quantity: '731.250917',
  avg_cost: '187.6543',
  note: 'Inherited from Grandma',
};

/** An owner with one holding, and a viewer who has no relationship with them yet. */
export async function startSharingScenario(server: TestServer, visibility: Visibility) {
  const owner = await createInvestor(server);
  const viewer = await createInvestor(server);
  await owner.post('/holdings', PRIVATE_HOLDING);
  await setVisibility(owner, visibility);
  return {
    owner,
    viewer,
    requestFollow: () => viewer.post('/follows', { handle: owner.handle }),
    acceptFollow: () => owner.put(`/followers/${viewer.id}`, { status: 'accepted' }),
    viewPortfolio: () => viewer.get(`/users/${owner.handle}/portfolio`),
  };
}

/** Runs SQL under the app role, and rejects with PostgreSQL's own error. */
export async function queryAsUser(server: TestServer, userId: string, statement: string) {
  const { rows } = await server.database
    .runAsUser(userId, (executor) => executor.execute(sql.raw(statement)))
    .catch((error) => Promise.reject(error.cause));
  return rows;
}
