import { describe, expect, test } from 'vitest';

import { setUpTestServer } from '../../../test/support/setUpTestServer';

const server = await setUpTestServer({ isSeeded: true });

describe.each(['beginner', 'mid-career', 'near-retiree'])('the %s login', async (identityToken) => {
  const user = await server.signIn(identityToken);

  test('follows portfolios that it can see', async () => {
    const { items } = (await user.get('/follows')).body;

    expect(items.filter(({ holding_count }) => holding_count > 0).length).toBeGreaterThan(1);
  });

  test('has a request to answer', async () => {
    expect((await user.get('/followers?status=pending')).body.total_count).toBeGreaterThan(0);
  });

  test('has portfolios to discover', async () => {
    expect((await user.get('/discover')).body.length).toBeGreaterThan(2);
  });
});
