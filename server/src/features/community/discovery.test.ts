import { range } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';

import { createInvestor } from '../../../../test/support/communityScenario';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { CANDIDATE_COUNT, CANDIDATE_PERIOD_MS } from './discovery';

const server = await setUpTestServer();

/** None has a follower, so they rank in this order. */
const HANDLES = range(CANDIDATE_COUNT + 20).map((index) => `owner_${1000 + index}`);

let viewer;

const discoverHandles = async () =>
  (await viewer.get('/discover')).body.map(({ handle }) => handle);

const setVisibilities = (handles, visibility) =>
  server.queryRows(
    'update portfolios set visibility = $2 from users where users.id = owner_id and handle = any($1)',
    [handles, visibility],
  );

const insertPublicPortfolios = (handles) =>
  server.queryRows(
    `with new_users as (
       insert into users (auth_subject, handle, created_at)
       select handle, handle, $2 from unnest($1::text[]) handle returning id
     ), new_portfolios as (
       insert into portfolios (owner_id, visibility, created_at)
       select id, 'public', $2 from new_users returning id
     )
     insert into holdings (portfolio_id, symbol, asset_type, quantity, avg_cost, currency,
       split_adjusted_through, created_at, updated_at)
     select id, 'AAPL', 'stock', 1, 100, 'USD', $2::timestamptz, $2, $2 from new_portfolios`,
    [handles, server.clock.now()],
  );

async function refreshCandidates() {
  server.clock.advanceTime(CANDIDATE_PERIOD_MS);
  await discoverHandles();
}

beforeEach(async () => {
  await server.queryRows('delete from users');
  await insertPublicPortfolios(HANDLES);
  viewer = await createInvestor(server);
  await refreshCandidates();
});

test('a cached candidate that turns private disappears at once', async () => {
  await setVisibilities([HANDLES[0]], 'private');

  expect(await discoverHandles()).toEqual(HANDLES.slice(1, 11));
});

test('a cached candidate that turns public appears at once', async () => {
  await setVisibilities([HANDLES[0]], 'private');
  await refreshCandidates();

  await setVisibilities([HANDLES[0]], 'public');

  expect(await discoverHandles()).toEqual(HANDLES.slice(0, 10));
});

test('a cached candidate that blocks the viewer disappears at once', async () => {
  await server.queryRows(
    `insert into blocks (blocker_id, blocked_id, created_at)
     select blocker.id, blocked.id, $3 from users blocker, users blocked
     where blocker.handle = $1 and blocked.handle = $2`,
    [HANDLES[0], viewer.handle, server.clock.now()],
  );

  expect(await discoverHandles()).toEqual(HANDLES.slice(1, 11));
});

test('other portfolios fill the list when too few candidates qualify', async () => {
  const privateCount = CANDIDATE_COUNT - 5;

  await setVisibilities(HANDLES.slice(0, privateCount), 'private');

  expect(await discoverHandles()).toEqual(HANDLES.slice(privateCount, privateCount + 10));
});

test('a user who gains a follower becomes a candidate in the next period', async () => {
  await server.queryRows(
    `insert into follows (follower_id, followee_id, status, created_at)
     select follower.id, followee.id, 'accepted', $3 from users follower, users followee
     where follower.handle = $1 and followee.handle = $2`,
    [HANDLES[0], HANDLES.at(-1), server.clock.now()],
  );

  await refreshCandidates();

  expect((await discoverHandles())[0]).toBe(HANDLES.at(-1));
});
