import { describe, expect, test } from 'vitest';

import {
  createInvestor,
  queryAsUser,
  startSharingScenario,
} from '../../../../test/support/communityScenario';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';

describe.each([
  ['a superuser', await setUpTestServer()],
  ['a plain owner', await setUpTestServer({ hasPlainOwner: true })],
])('the app role, connected as %s', (_role, server) => {
  const insertAcceptedFollow = (user, follower, followee) =>
    queryAsUser(
      server,
      user.id,
      `insert into follows (follower_id, followee_id, status, is_auto_accepted, created_at)
       values ('${follower.id}', '${followee.id}', 'accepted', false, now())
       returning status, is_auto_accepted`,
    );

  test('a follower cannot accept their own request', async () => {
    const { viewer, requestFollow, viewPortfolio } = await startSharingScenario(server, 'shared');
    await requestFollow();

    await queryAsUser(server, viewer.id, `update follows set status = 'accepted'`);

    expect((await viewPortfolio()).body).toMatchObject({
      follow_status: 'pending',
      holdings: null,
    });
  });

  test('a follower cannot accept their own request with an upsert', async () => {
    const { owner, viewer, requestFollow } = await startSharingScenario(server, 'shared');
    await requestFollow();

    const upsert = queryAsUser(
      server,
      viewer.id,
      `insert into follows (follower_id, followee_id, created_at)
       values ('${viewer.id}', '${owner.id}', now())
       on conflict (follower_id, followee_id) do update set status = 'accepted'`,
    );

    await expect(upsert).rejects.toThrow('row-level security');
  });

  test('a follow inserted as accepted is stored as pending', async () => {
    const { owner, viewer } = await startSharingScenario(server, 'shared');

    expect(await insertAcceptedFollow(viewer, viewer, owner)).toMatchObject([
      { status: 'pending' },
    ]);
  });

  test("a follow of a public portfolio cannot claim the owner's approval", async () => {
    const { owner, viewer } = await startSharingScenario(server, 'public');

    expect(await insertAcceptedFollow(viewer, viewer, owner)).toMatchObject([
      { is_auto_accepted: true },
    ]);
  });

  test('a user cannot insert a follow for another user', async () => {
    const { owner, viewer } = await startSharingScenario(server, 'public');

    await expect(insertAcceptedFollow(owner, viewer, owner)).rejects.toThrow('row-level security');
  });

  test('a followee cannot point a follow at another user', async () => {
    const { owner, requestFollow } = await startSharingScenario(server, 'public');
    const thirdUser = await createInvestor(server);
    await requestFollow();

    const update = queryAsUser(
      server,
      owner.id,
      `update follows set follower_id = '${thirdUser.id}'`,
    );

    await expect(update).rejects.toThrow('permission denied');
  });

  test('a blocked user cannot insert a follow', async () => {
    const { owner, viewer } = await startSharingScenario(server, 'public');
    await owner.put(`/blocks/${viewer.id}`);

    expect(await insertAcceptedFollow(viewer, viewer, owner)).toEqual([]);
  });

  test('a blocked user cannot delete the block', async () => {
    const { owner, viewer, viewPortfolio } = await startSharingScenario(server, 'public');
    await owner.put(`/blocks/${viewer.id}`);

    await queryAsUser(server, viewer.id, 'delete from blocks');

    expect((await viewPortfolio()).status).toBe(404);
  });

  test('a reported user cannot read the report', async () => {
    const { owner, viewer } = await startSharingScenario(server, 'public');
    await viewer.post('/reports', { target_user_id: owner.id, reason: 'Spam' });

    expect(await queryAsUser(server, owner.id, 'select * from reports')).toEqual([]);
  });

  test('a viewer cannot change the prices behind the restricted view', async () => {
    const { viewer } = await startSharingScenario(server, 'public');

    expect(
      await queryAsUser(server, viewer.id, 'update quotes set price = 1 returning symbol'),
    ).toEqual([]);
  });

  test('without a user, even a public portfolio is invisible', async () => {
    await startSharingScenario(server, 'public');

    expect(await queryAsUser(server, '', 'select * from shared_portfolios')).toEqual([]);
  });

  test('the restricted view has only the rounded figures and their market data', async () => {
    const { viewer } = await startSharingScenario(server, 'public');

    const [{ holdings, ...portfolio }] = await queryAsUser(
      server,
      viewer.id,
      'select * from shared_portfolios where json_array_length(holdings) > 0',
    );

    expect([portfolio, holdings[0]].map((row) => Object.keys(row).join(' '))).toEqual([
      'id handle visibility follow_status is_self can_view follower_count total_gain_pct',
      'symbol weight_pct gain_pct price currency usd_rate split_count',
    ]);
  });

  test('every view is a read-only security barrier', async () => {
    const unsafeViews = await server.queryRows(`
      select relname from pg_class
      where relkind = 'v' and relnamespace = 'public'::regnamespace
        and (reloptions is distinct from '{security_barrier=true}'
          or has_table_privilege('keelson_app', oid, 'insert, update, delete'))`);

    expect(unsafeViews).toEqual([]);
  });
});
