import { randomUUID } from 'node:crypto';

import { Command } from 'commander';
import { range } from 'es-toolkit';
import { beforeEach, describe, expect, test, vi } from 'vitest';

import { startSharingScenario } from '../../../../test/support/communityScenario';
import { setUpTestServer } from '../../../../test/support/setUpTestServer';
import { addCommunityCommands } from './commands';
import { REPORTS_PER_MINUTE } from './moderationRoutes';

const server = await setUpTestServer();

/** Returns what the command printed. */
async function runOperator(...commandArguments) {
  const program = new Command().exitOverride();
  addCommunityCommands(program, { DATABASE_URL: server.databaseUrl, LOG_LEVEL: 'silent' });
  const log = vi.spyOn(console, 'log').mockImplementation(() => undefined);
  try {
    await program.parseAsync(commandArguments, { from: 'user' });
    return log.mock.calls.join('\n');
  } finally {
    log.mockRestore();
  }
}

async function startReportScenario() {
  const scenario = await startSharingScenario(server, 'public');
  const { owner, viewer } = scenario;
  const sendReport = (fields = {}) =>
    viewer.post('/reports', { target_user_id: owner.id, reason: 'Spam', ...fields });
  return { ...scenario, sendReport };
}

beforeEach(async () => {
  await server.queryRows('delete from users');
});

describe('a report', () => {
  test('reaches "reports list" with both handles and the reason', async () => {
    const { owner, viewer, sendReport } = await startReportScenario();

    await sendReport();

    expect(await runOperator('reports', 'list')).toContain(
      `@${owner.handle}, reported by @${viewer.handle}\n  Spam`,
    );
  });

  test('is printed without control characters', async () => {
    const { sendReport } = await startReportScenario();

    await sendReport({ reason: 'first\n\u001b[2Jsecond' });

    expect(await runOperator('reports', 'list')).toContain('first [2Jsecond');
  });

  test('is listed only with --all once it is closed', async () => {
    const { sendReport } = await startReportScenario();
    await sendReport();
    const [reportId] = (await runOperator('reports', 'list')).split(' ');

    await runOperator('reports', 'close', reportId);

    expect(await runOperator('reports', 'list')).toBe('No reports.');
    expect(await runOperator('reports', 'list', '--all')).toContain(`${reportId}  closed`);
  });

  test('can be filed against a user who blocked the reporter', async () => {
    const { owner, viewer, sendReport } = await startReportScenario();
    await owner.put(`/blocks/${viewer.id}`);

    expect((await sendReport()).status).toBe(204);
  });

  test.each([
    ['a blank reason', { reason: ' ' }, 400],
    ['a reason of 501 characters', { reason: 'a'.repeat(501) }, 400],
    ['an unknown target', { target_user_id: randomUUID() }, 404],
  ])('with %s is refused', async (_description, fields, expectedStatus) => {
    const { sendReport } = await startReportScenario();

    expect((await sendReport(fields)).status).toBe(expectedStatus);
  });

  test('past the rate limit is refused', async () => {
    const { sendReport } = await startReportScenario();
    await Promise.all(range(REPORTS_PER_MINUTE).map(() => sendReport()));

    expect((await sendReport()).status).toBe(429);
  });
});

describe('a suspended user', () => {
  test('is hidden from profiles, search and lists', async () => {
    const { owner, viewer, requestFollow, viewPortfolio } = await startReportScenario();
    await requestFollow();
    await owner.post('/follows', { handle: viewer.handle });

    await runOperator('users', 'suspend', `@${owner.handle}`);

    expect((await viewPortfolio()).status).toBe(404);
    expect((await viewer.get(`/users?handle=${owner.handle}`)).body).toEqual([]);
    expect((await viewer.get('/follows')).body.total_count).toBe(0);
    expect((await viewer.get('/followers?status=pending')).body.total_count).toBe(0);
  });

  test('is not counted as a follower', async () => {
    const { owner, viewer, requestFollow } = await startReportScenario();
    await requestFollow();

    await runOperator('users', 'suspend', viewer.handle);

    expect((await owner.get(`/users/${owner.handle}/portfolio`)).body.follower_count).toBe(0);
  });

  test('is signed out', async () => {
    const { owner } = await startReportScenario();

    await runOperator('users', 'suspend', owner.handle);

    expect((await owner.get('/profile')).status).toBe(401);
  });

  test('cannot sign in', async () => {
    const { owner } = await startReportScenario();

    await runOperator('users', 'suspend', owner.handle);

    await expect(server.signIn(owner.identityToken)).rejects.toThrow('account_suspended');
  });

  test('returns with holdings and follows after "users restore"', async () => {
    const { owner, requestFollow, viewPortfolio } = await startReportScenario();
    await requestFollow();
    await runOperator('users', 'suspend', owner.handle);

    await runOperator('users', 'restore', owner.handle);

    expect((await viewPortfolio()).body).toMatchObject({
      follow_status: 'accepted',
      holdings: [{ symbol: 'AAPL' }],
    });
  });
});

test('suspending an unknown handle fails and names it', async () => {
  await expect(runOperator('users', 'suspend', 'nobody')).rejects.toThrow('"nobody"');
});

test('closing an unknown report fails and names its ID', async () => {
  const reportId = randomUUID();

  await expect(runOperator('reports', 'close', reportId)).rejects.toThrow(reportId);
});
