import { describe, expect, test } from 'vitest';

import {
  PRIVATE_HOLDING,
  queryAsUser,
  startSharingScenario,
} from '../../../../test/support/communityScenario';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';

/** `locked` finds the owner but no holdings; `hidden` does not find the owner. */
const EXPECTED_ACCESS = {
  owner: { private: 'open', shared: 'open', public: 'open' },
  accepted: { private: 'locked', shared: 'open', public: 'open' },
  pending: { private: 'locked', shared: 'locked', public: 'open' },
  none: { private: 'locked', shared: 'locked', public: 'open' },
  removed: { private: 'locked', shared: 'locked', public: 'open' },
  followed: { private: 'locked', shared: 'locked', public: 'open' },
  blocked: { private: 'hidden', shared: 'hidden', public: 'hidden' },
  blocking: { private: 'hidden', shared: 'hidden', public: 'hidden' },
};

const CASES = Object.entries(EXPECTED_ACCESS).flatMap(([relationship, accessByVisibility]) =>
  Object.entries(accessByVisibility).map(([visibility, access]) => ({
    visibility,
    relationship,
    access,
  })),
);

async function arrangeCase(server, visibility, relationship) {
  const { owner, viewer, requestFollow, acceptFollow } = await startSharingScenario(
    server,
    visibility,
  );
  const follow = [requestFollow, acceptFollow];
  // A public portfolio accepts at once, so only a direct update can leave its follow pending.
  const resetToPending = () =>
    server.queryRows(`update follows set status = 'pending' where follower_id = $1`, [viewer.id]);
  const steps = {
    owner: [],
    accepted: follow,
    pending: [requestFollow, resetToPending],
    none: [],
    removed: [...follow, () => owner.delete(`/followers/${viewer.id}`)],
    followed: [
      () => owner.post('/follows', { handle: viewer.handle }),
      () => viewer.put(`/followers/${owner.id}`, { status: 'accepted' }),
    ],
    blocked: [...follow, () => owner.put(`/blocks/${viewer.id}`)],
    blocking: [...follow, () => viewer.put(`/blocks/${owner.id}`)],
  };
  for (const runStep of steps[relationship]) await runStep();
  const [portfolio] = (await owner.get('/portfolios')).body;
  return { owner, viewer: relationship === 'owner' ? owner : viewer, portfolio };
}

function listKeys(value) {
  if (value === null || typeof value !== 'object') return [];
  return Object.entries(value).flatMap(([key, child]) => [key, ...listKeys(child)]);
}

describe.each([
  ['a superuser', await setUpTestServer()],
  ['a plain owner', await setUpTestServer({ hasPlainOwner: true })],
])('connected as %s', (_role, server) => {
  describe.each(CASES)(
    '$visibility portfolio, $relationship viewer',
    async ({ visibility, relationship, access }) => {
      const { owner, viewer, portfolio } = await arrangeCase(server, visibility, relationship);
      const queryAsViewer = (statement) => queryAsUser(server, viewer.id, statement);

      test(`the API answers ${access}`, async () => {
        const expectedReplies = {
          open: { status: 200, body: { holdings: [{ symbol: 'AAPL', weight_pct: 100 }] } },
          locked: {
            status: 200,
            body: { holdings: null, total_gain_pct: null, follower_count: null },
          },
          hidden: { status: 404 },
        };

        expect(await viewer.get(`/users/${owner.handle}/portfolio`)).toMatchObject(
          expectedReplies[access],
        );
      });

      test(`the views answer ${access}`, async () => {
        const [rowCounts] = await queryAsViewer(`select
        (select count(*)::int from investor_directory where id = '${owner.id}') as investors,
        (select count(*)::int from shared_portfolios, json_array_elements(holdings)
          where id = '${owner.id}') as holdings,
        (select count(total_gain_pct)::int from shared_portfolios where id = '${owner.id}') as gains`);

        expect(rowCounts).toEqual({
          investors: access === 'hidden' ? 0 : 1,
          holdings: access === 'open' ? 1 : 0,
          gains: access === 'open' ? 1 : 0,
        });
      });

      test('the tables answer only the owner', async () => {
        const rows = await queryAsViewer(`
        select from holdings where portfolio_id = '${portfolio.id}'
        union all select from value_snapshots where portfolio_id = '${portfolio.id}'
        union all select from portfolios where id = '${portfolio.id}'
        union all select from investor_profiles where user_id = '${owner.id}'
        union all select from users where id = '${owner.id}'`);

        expect(rows).toHaveLength(relationship === 'owner' ? 5 : 0);
      });

      test('the lists show holdings only of an open portfolio of another user', async () => {
        const summaries = [
          ...(await viewer.get('/follows')).body.items,
          ...(await viewer.get('/follows?status=pending')).body.items,
        ];

        const isListedWithHoldings = summaries.some(({ top_holdings }) => top_holdings.length > 0);

        expect(isListedWithHoldings).toBe(
          access === 'open' && ['accepted', 'pending'].includes(relationship),
        );
      });

      test('no reply holds a quantity, cost, value, note or name at any depth', async () => {
        const urls = [
          `/users/${owner.handle}/portfolio`,
          `/users?handle=${owner.handle}`,
          '/follows',
          '/follows?status=pending',
          '/followers',
          '/discover',
          '/blocks',
        ];
        const { quantity, avg_cost, note } = PRIVATE_HOLDING;

        const bodies = await Promise.all(urls.map(async (url) => (await viewer.get(url)).body));

        expect(listKeys(bodies).join()).not.toMatch(/quantity|cost|value|note|price|currency/);
        for (const secret of [quantity, avg_cost, note, portfolio.total_value, 'Test Investor']) {
          expect(JSON.stringify(bodies)).not.toContain(secret);
        }
      });
    },
  );
});
