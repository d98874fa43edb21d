import { MAX_WATCH_ITEM_COUNT } from '@keelson/core/api/market';
import { expect, test } from 'vitest';

import { setUpTestServer } from '../../../../../test/support/setUpTestServer';
import { watchItems } from '../../../database/schema/market';
import { REFRESH_INSTRUMENTS_JOB } from '../jobs';

const server = await setUpTestServer();

const listSymbols = async (user) => (await user.get('/watch')).body.map(({ symbol }) => symbol);

async function createWatcher(...symbols) {
  const user = await server.createUser();
  for (const symbol of symbols) {
    server.clock.advanceTime(1);
    await user.post('/watch', { symbol });
  }
  return user;
}

test('the watchlist is priced, newest first', async () => {
  server.marketData.setQuote('KO', { price: 70 });
  const user = await createWatcher('brk-b', 'KO');

  expect((await user.get('/watch')).body).toMatchObject([
    { symbol: 'KO', short_name: 'Coca-Cola', quote: { price: '70' } },
    { symbol: 'BRK.B' },
  ]);
});

test('adding a symbol twice keeps one item', async () => {
  expect(await listSymbols(await createWatcher('VTI', 'vti'))).toEqual(['VTI']);
});

test('an unknown symbol is refused', async () => {
  const user = await createWatcher();

  expect((await user.post('/watch', { symbol: 'NOSUCH' })).body.code).toBe('unknown_symbol');
});

test("removing an item leaves another user's alone", async () => {
  const [user, otherUser] = [await createWatcher('VTI'), await createWatcher('VTI')];
  await user.delete('/watch/VTI');

  expect([await listSymbols(user), await listSymbols(otherUser)]).toEqual([[], ['VTI']]);
});

test("row-level security hides other users' items", async () => {
  await createWatcher('VTI');
  const user = await createWatcher();

  expect(
    await server.database.runAsUser(user.id, (executor) => executor.select().from(watchItems)),
  ).toEqual([]);
});

test('parallel additions stop at the limit, which the refusal names', async () => {
  const symbols = Array.from({ length: MAX_WATCH_ITEM_COUNT - 1 }, (_, index) => `W${index}`);
  server.marketData.addInstruments(symbols.map((symbol) => ({ symbol })));
  await server.runJob(REFRESH_INSTRUMENTS_JOB);
  const user = await createWatcher();
  await server.queryRows('insert into watch_items select $1, unnest($2::text[]), now()', [
    user.id,
    symbols,
  ]);
  const replies = await Promise.all(
    ['AAPL', 'MSFT', 'VTI'].map((symbol) => user.post('/watch', { symbol })),
  );

  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  expect(replies.find(({ status }) => status === 409).body.message).toContain('500');
});
