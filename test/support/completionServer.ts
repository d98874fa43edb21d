import assert from 'node:assert';
import type { ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';

import type { Environment } from '@keelson/server/config/environment';
import type {
  CoachModel,
  CoachModelRequest,
} from '@keelson/server/providers/coach-model/coachModel';
import { configureLanguageModel } from '@keelson/server/providers/coach-model/configure';
import { onTestFinished } from 'vitest';

import { startLocalHttpServer } from './localHttpServer';

type Reply = (response: ServerResponse) => unknown;

export function createChunk(delta: object, finishReason: string | null = null) {
  return { choices: [{ index: 0, delta, finish_reason: finishReason }] };
}

export function replyWithEvents(...events: object[]): Reply {
  const lines = [...events.map((event) => JSON.stringify(event)), '[DONE]'];
  return (response) =>
    response
      .writeHead(200, { 'content-type': 'text/event-stream' })
      .end(lines.map((line) => `data: ${line}\n\n`).join(''));
}

export function replyWithText(content: string): Reply {
  return replyWithEvents(createChunk({ content }), createChunk({}, 'stop'));
}

/** Points the real adapter at a loopback server that sends `replies` in turn and repeats the last. */
export async function startCompletionServer(replies: Reply[], environment: Environment = {}) {
  const { url, requests, stop } = await startLocalHttpServer((_request, response): unknown =>
    replies[Math.min(requests.length, replies.length) - 1]?.(response),
  );
  onTestFinished(stop);
  const model = configureLanguageModel({
    COACH_MODEL_URL: `${url}/v1/`,
    COACH_MODEL_NAME: 'test-model',
    ...environment,
  });
  assert(model);
  return { model, requests, getBody: (index: number) => JSON.parse(requests[index]?.body ?? '') };
}

export function createModelRequest(overrides: Partial<CoachModelRequest> = {}): CoachModelRequest {
  return {
    systemPrompt: 'You are a coach.',
    history: [],
    question: 'What is a bond?',
    investorSummary: null,
    toolOutputs: [],
    tools: [],
    signal: new AbortController().signal,
    ...overrides,
  };
}

export function readAnswer(model: CoachModel, overrides?: Partial<CoachModelRequest>) {
  return text(model.streamAnswer(createModelRequest(overrides)));
}
