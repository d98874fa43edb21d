import { range } from 'es-toolkit';
import { beforeEach, describe, expect, test } from 'vitest';

import {
  createInvestor,
  setVisibility,
  startSharingScenario,
} from '../../../../test/support/communityScenario';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { FOLLOWEE_PAGE_SIZE } from './directoryService';
import { SEARCHES_PER_MINUTE } from './routes';

const server = await setUpTestServer({
  environment: { PUBLIC_URL: 'https://keelson.example', SUPPORT_EMAIL: 'help@keelson.example' },
});

const listHandles = (investors) => investors.map(({ handle }) => handle);

beforeEach(async () => {
  await server.queryRows('delete from users');
});

describe('search', () => {
  async function searchHandles(searchText, existingHandles) {
    for (const handle of existingHandles) await server.createUser({ handle });
    const viewer = await createInvestor(server);
    return listHandles((await viewer.get(`/users?handle=${encodeURIComponent(searchText)}`)).body);
  }

  test('matches a prefix, with the exact handle first', async () => {
    expect(await searchHandles('ann', ['ann_b', 'anne', 'ann', 'joann'])).toEqual([
      'ann',
      'anne',
      'ann_b',
    ]);
  });

  test('ignores case, spaces and a leading @', async () => {
    expect(await searchHandles(' @Ann ', ['ann'])).toEqual(['ann']);
  });

  test.each(['%', 'a_n', "' or true --"])('treats %s as text', async (searchText) => {
    expect(await searchHandles(searchText, ['ann'])).toEqual([]);
  });

  test.each(['', '%40', '%00', 'a'.repeat(21)])('refuses the handle "%s"', async (handle) => {
    const viewer = await createInvestor(server);

    expect((await viewer.get(`/users?handle=${handle}`)).status).toBe(400);
  });

  test('is rate-limited for each user', async () => {
    const { owner, viewer } = await startSharingScenario(server, 'public');
    await Promise.all(range(SEARCHES_PER_MINUTE).map(() => viewer.get('/users?handle=a')));

    expect((await viewer.get('/users?handle=a')).status).toBe(429);
    expect((await owner.get('/users?handle=a')).status).toBe(200);
  });
});

describe('discovery', () => {
  const discoverHandles = async (user) => listHandles((await user.get('/discover')).body);

  test('lists only public portfolios that have holdings', async () => {
    await startSharingScenario(server, 'private');
    await startSharingScenario(server, 'shared');
    await setVisibility(await createInvestor(server), 'public');
    const { owner, viewer } = await startSharingScenario(server, 'public');

    expect(await discoverHandles(viewer)).toEqual([owner.handle]);
  });

  test('puts the most followed first', async () => {
    const unfollowed = await startSharingScenario(server, 'public');
    const followed = await startSharingScenario(server, 'public');
    await followed.requestFollow();

    expect(await discoverHandles(unfollowed.viewer)).toEqual([
      followed.owner.handle,
      unfollowed.owner.handle,
    ]);
  });

  test("omits the viewer's own portfolio and those that they follow", async () => {
    const { owner, viewer, requestFollow } = await startSharingScenario(server, 'public');
    await requestFollow();

    expect([await discoverHandles(owner), await discoverHandles(viewer)]).toEqual([[], []]);
  });

  test('omits an owner who blocked the viewer', async () => {
    const { owner, viewer } = await startSharingScenario(server, 'public');
    await owner.put(`/blocks/${viewer.id}`);

    expect(await discoverHandles(viewer)).toEqual([]);
  });
});

describe('the list of followed portfolios', () => {
  test('summarizes each by allocation, top weights and gain', async () => {
    const owner = await createInvestor(server);
    const viewer = await createInvestor(server);
    for (const [symbol, quantity] of Object.entries({
      VTI: 40,
      MSFT: 30,
      BND: 20,
      JPM: 6,
      XOM: 4,
    })) {
      server.marketData.setQuote(symbol, { price: 110 });
      await owner.post('/holdings', { symbol, quantity, avg_cost: 100 });
    }
    await setVisibility(owner, 'public');
    await viewer.post('/follows', { handle: owner.handle });

    expect((await viewer.get('/follows')).body.items).toMatchObject([
      {
        holding_count: 5,
        follower_count: 1,
        total_gain_pct: 10,
        top_holdings: [{ symbol: 'VTI', weight_pct: 40 }, { symbol: 'MSFT' }, { symbol: 'BND' }],
        allocation: [
          { label: 'Broad funds', weight_pct: 40 },
          { label: 'Technology', weight_pct: 30 },
          { label: 'Bonds', weight_pct: 20 },
          { label: 'The rest', weight_pct: 10 },
        ],
      },
    ]);
  });

  test('continues on a second page without a gap or a repeat', async () => {
    const viewer = await createInvestor(server);
    const owners = await Promise.all(
      range(FOLLOWEE_PAGE_SIZE + 1).map(() => createInvestor(server)),
    );
    for (const { handle } of owners) await viewer.post('/follows', { handle });

    const firstPage = (await viewer.get('/follows?status=pending')).body;
    const lastPage = (await viewer.get(`/follows?status=pending&cursor=${firstPage.next_cursor}`))
      .body;

    expect(listHandles([...firstPage.items, ...lastPage.items])).toEqual(listHandles(owners));
    expect(lastPage).toMatchObject({ total_count: owners.length, next_cursor: null });
  });
});

describe('the invite page', () => {
  test('links into the app without a session', async () => {
    const { headers, body } = await server.anonymous.get('/invite/daniel');

    expect(headers['content-type']).toContain('text/html');
    expect(body).toContain('href="keelson://users/daniel"');
  });

  test('does not reveal whether the handle exists', async () => {
    const expected = (await server.anonymous.get('/invite/daniel')).body;
    await server.createUser({ handle: 'daniel' });

    expect((await server.anonymous.get('/invite/daniel')).body).toBe(expected);
  });

  test('refuses markup in the handle', async () => {
    expect((await server.anonymous.get('/invite/%3Cb%3Ename')).status).toBe(400);
  });

  test('grants nothing', async () => {
    const { owner, viewer, viewPortfolio } = await startSharingScenario(server, 'shared');

    await viewer.get(`/invite/${owner.handle}`);

    expect((await viewPortfolio()).body).toMatchObject({ follow_status: 'none', holdings: null });
  });
});

test("the app receives the operator's address and contact", async () => {
  const user = await createInvestor(server);

  expect((await user.get('/operator')).body).toEqual({
    public_url: 'https://keelson.example',
    support_email: 'help@keelson.example',
  });
});
