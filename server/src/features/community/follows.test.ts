import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import {
  createInvestor,
  setVisibility,
  startSharingScenario,
} from '../../../../test/support/communityScenario';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { FOLLOWS_PER_MINUTE } from './followRoutes';

const server = await setUpTestServer();

const OPEN = { follow_status: 'accepted', holdings: [{ symbol: 'AAPL' }] };
const WAITING = { follow_status: 'pending', holdings: null };

describe('a follow', () => {
  test.each([
    ['public', 'accepted'],
    ['shared', 'pending'],
    ['private', 'pending'],
  ])('of a %s portfolio starts as %s', async (visibility, expectedStatus) => {
    const { requestFollow } = await startSharingScenario(server, visibility);

    expect((await requestFollow()).body).toEqual({ status: expectedStatus });
  });

  test('keeps its approval when it is repeated', async () => {
    const { requestFollow, acceptFollow } = await startSharingScenario(server, 'shared');
    await requestFollow();
    await acceptFollow();

    expect((await requestFollow()).body).toEqual({ status: 'accepted' });
  });

  test('sent twice at once is stored once', async () => {
    const { owner, requestFollow } = await startSharingScenario(server, 'shared');

    const responses = await Promise.all([requestFollow(), requestFollow()]);

    expect(responses).toMatchObject([{ status: 200 }, { status: 200 }]);
    expect((await owner.get('/followers?status=pending')).body.total_count).toBe(1);
  });

  test('can be declined by the owner', async () => {
    const { owner, viewer, requestFollow, viewPortfolio } = await startSharingScenario(
      server,
      'shared',
    );
    await requestFollow();

    await owner.delete(`/followers/${viewer.id}`);

    expect((await viewPortfolio()).body.follow_status).toBe('none');
  });

  test('cannot be accepted after the follower cancels it', async () => {
    const { owner, viewer, requestFollow, acceptFollow } = await startSharingScenario(
      server,
      'shared',
    );
    await requestFollow();

    await viewer.delete(`/follows/${owner.id}`);

    expect((await acceptFollow()).status).toBe(404);
  });

  test('cannot be accepted by the follower', async () => {
    const { owner, viewer, requestFollow, viewPortfolio } = await startSharingScenario(
      server,
      'shared',
    );
    await requestFollow();

    await viewer.put(`/followers/${viewer.id}`, { status: 'accepted' });
    await viewer.put(`/followers/${owner.id}`, { status: 'accepted' });

    expect((await viewPortfolio()).body).toMatchObject(WAITING);
  });

  test('of oneself is refused', async () => {
    const user = await createInvestor(server);

    expect((await user.post('/follows', { handle: user.handle })).body.code).toBe('self_target');
  });

  test('of an unknown handle is 404', async () => {
    const user = await createInvestor(server);

    expect((await user.post('/follows', { handle: 'nobody' })).status).toBe(404);
  });

  test('before onboarding is refused', async () => {
    const { owner } = await startSharingScenario(server, 'public');
    const newUser = await server.signIn();

    expect((await newUser.post('/follows', { handle: owner.handle })).body.code).toBe(
      'profile_not_found',
    );
  });

  test('past the rate limit is refused with the limit', async () => {
    const { requestFollow } = await startSharingScenario(server, 'public');
    await Promise.all(range(FOLLOWS_PER_MINUTE).map(requestFollow));

    expect(await requestFollow()).toMatchObject({
      status: 429,
      body: { message: expect.stringContaining(`${FOLLOWS_PER_MINUTE} a minute`) },
    });
  });
});

describe('a change of visibility', () => {
  test('from public to shared returns automatic follows to pending', async () => {
    const { owner, requestFollow, viewPortfolio } = await startSharingScenario(server, 'public');
    await requestFollow();

    await setVisibility(owner, 'shared');

    expect((await viewPortfolio()).body).toMatchObject(WAITING);
  });

  test('from public through private to shared does the same', async () => {
    const { owner, requestFollow, viewPortfolio } = await startSharingScenario(server, 'public');
    await requestFollow();

    await setVisibility(owner, 'private');
    await setVisibility(owner, 'shared');

    expect((await viewPortfolio()).body).toMatchObject(WAITING);
  });

  test('from public to shared keeps follows that the owner approved', async () => {
    const { owner, requestFollow, acceptFollow, viewPortfolio } = await startSharingScenario(
      server,
      'shared',
    );
    await requestFollow();
    await acceptFollow();

    await setVisibility(owner, 'public');
    await setVisibility(owner, 'shared');

    expect((await viewPortfolio()).body).toMatchObject(OPEN);
  });

  test('from public to shared leaves no concurrent follow accepted', async () => {
    const { owner } = await startSharingScenario(server, 'public');
    const followers = await Promise.all(range(8).map(() => createInvestor(server)));

    await Promise.all([
      ...followers.map((follower) => follower.post('/follows', { handle: owner.handle })),
      setVisibility(owner, 'shared'),
    ]);

    expect((await owner.get('/followers?status=pending')).body.total_count).toBe(8);
  });

  test('to private stops access at once and keeps the follow', async () => {
    const { owner, requestFollow, viewPortfolio } = await startSharingScenario(server, 'public');
    await requestFollow();
    await viewPortfolio();

    await setVisibility(owner, 'private');

    expect((await viewPortfolio()).body).toMatchObject({
      follow_status: 'accepted',
      holdings: null,
    });
  });

  test('from private to shared gives approved followers access', async () => {
    const { owner, requestFollow, acceptFollow, viewPortfolio } = await startSharingScenario(
      server,
      'private',
    );
    await requestFollow();
    await acceptFollow();

    await setVisibility(owner, 'shared');

    expect((await viewPortfolio()).body).toMatchObject(OPEN);
  });

  test('to public accepts pending requests', async () => {
    const { owner, requestFollow, viewPortfolio } = await startSharingScenario(server, 'shared');
    await requestFollow();

    await setVisibility(owner, 'public');

    expect((await viewPortfolio()).body).toMatchObject(OPEN);
  });

  test("of the follower's own portfolio accepts nothing", async () => {
    const { viewer, requestFollow, viewPortfolio } = await startSharingScenario(server, 'shared');
    await requestFollow();

    await setVisibility(viewer, 'public');

    expect((await viewPortfolio()).body).toMatchObject(WAITING);
  });
});

describe('a block', () => {
  async function startBlockScenario() {
    const {
      owner: blocker,
      viewer: blocked,
      requestFollow,
    } = await startSharingScenario(server, 'public');
    await requestFollow();
    await blocker.post('/follows', { handle: blocked.handle });
    await blocker.put(`/blocks/${blocked.id}`);
    return { blocker, blocked };
  }

  const searchUser = async (user, { handle }) => (await user.get(`/users?handle=${handle}`)).body;

  test('hides each user from the search of the other', async () => {
    const { blocker, blocked } = await startBlockScenario();

    expect(await searchUser(blocker, blocked)).toEqual([]);
    expect(await searchUser(blocked, blocker)).toEqual([]);
  });

  test('deletes the follows in both directions permanently', async () => {
    const { blocker, blocked } = await startBlockScenario();

    await blocker.delete(`/blocks/${blocked.id}`);

    expect(await searchUser(blocker, blocked)).toMatchObject([{ follow_status: 'none' }]);
    expect(await searchUser(blocked, blocker)).toMatchObject([{ follow_status: 'none' }]);
  });

  test('answers a new follow like an unknown handle', async () => {
    const { blocker, blocked } = await startBlockScenario();
    const expected = await blocked.post('/follows', { handle: 'nobody' });

    expect((await blocked.post('/follows', { handle: blocker.handle })).body).toEqual(
      expected.body,
    );
  });

  test('is listed for the blocker only', async () => {
    const { blocker, blocked } = await startBlockScenario();

    expect((await blocker.get('/blocks')).body).toEqual([
      { id: blocked.id, handle: blocked.handle },
    ]);
    expect((await blocked.get('/blocks')).body).toEqual([]);
  });

  test('of an unknown user is 404', async () => {
    const user = await createInvestor(server);

    expect((await user.put(`/blocks/${randomUUID()}`)).status).toBe(404);
  });

  test('of oneself is refused, whatever the case of the ID', async () => {
    const user = await createInvestor(server);

    expect((await user.put(`/blocks/${user.id.toUpperCase()}`)).body.code).toBe('self_target');
  });
});
