import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

import { expect, onTestFinished, test } from 'vitest';

import { startLocalHttpServer } from '../../../../test/support/localHttpServer';
import { requestChoices } from './completionChunks';

async function requestFirstChoice(handleRequest, idleTimeoutMs) {
  const server = await startLocalHttpServer(handleRequest);
  onTestFinished(server.stop);
  const endpoint = { url: server.url, apiKey: undefined, idleTimeoutMs };
  return requestChoices(endpoint, {}, new AbortController().signal).next();
}

test('a stalled stream times out after a garbage collection', async () => {
  setFlagsFromString('--expose-gc');
  const collectionTimer = setInterval(runInNewContext('gc'), 100);
  onTestFinished(() => clearInterval(collectionTimer));

  const choice = requestFirstChoice((_request, response) => response.write(': comment\n\n'), 1000);

  await expect(choice).rejects.toThrow('no chunk arrived');
});

test('a redirect is not followed', async () => {
  const choice = requestFirstChoice(
    (_request, response) => response.writeHead(307, { location: '/other' }).end(),
    30_000,
  );

  await expect(choice).rejects.toThrow('returned 307');
});
