import type { ServerResponse } from 'node:http';

import { createChunk } from '../support/completionServer';
import { startLocalHttpServer } from '../support/localHttpServer';

export const FIRST_SENTENCE = 'A bond is a loan.';

/** A Chat Completions server that can pause its answers after `FIRST_SENTENCE`. */
export async function startPausableModelServer() {
  const encodeEvent = (chunk: object) => `data: ${JSON.stringify(chunk)}\n\n`;
  const finishAnswer = (response: ServerResponse) =>
    response.end(`${encodeEvent(createChunk({ content: ' interest.' }, 'stop'))}data: [DONE]\n\n`);
  const pausedResponses: ServerResponse[] = [];
  let isPaused = false;

  const server = await startLocalHttpServer((_request, response) => {
    response.writeHead(200, { 'content-type': 'text/event-stream' });
    response.write(encodeEvent(createChunk({ content: `${FIRST_SENTENCE} The borrower pays` })));
    if (isPaused) pausedResponses.push(response);
    else finishAnswer(response);
  });
  return {
    ...server,
    pauseAnswers() {
      isPaused = true;
    },
    resumeAnswers() {
      isPaused = false;
      pausedResponses.splice(0).forEach(finishAnswer);
    },
  };
}
