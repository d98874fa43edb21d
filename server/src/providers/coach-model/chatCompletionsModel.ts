import { setTimeout as delay } from 'node:timers/promises';

import { attempt } from 'es-toolkit';

import {
  type CompletionMessage,
  createInitialMessages,
  createToolMessage,
  type ToolCall,
} from './chatMessages';
import type { CoachModel, ModelTool, ToolOutput } from './coachModel';
import {
  type CompletionChoice,
  type CompletionEndpoint,
  CompletionError,
  requestChoices,
} from './completionChunks';
import { readCompletion } from './readCompletion';

const MAX_TOOL_ROUND_COUNT = 4;
const MAX_CALLS_PER_ROUND = 4;
const MAX_RETRY_COUNT = 2;
const RETRY_BASE_DELAY_MS = 250;
/** Past this wait, the built-in model's immediate answer serves the user better. */
const MAX_RETRY_DELAY_MS = 3000;

type ChatCompletionsOptions = CompletionEndpoint & {
  providerName: string;
  /** The fields that every request has, such as `model`. */
  baseBody: Record<string, unknown>;
};

export function createChatCompletionsModel(options: ChatCompletionsOptions): CoachModel {
  return {
    providerName: options.providerName,

    async *streamAnswer(request) {
      const messages = createInitialMessages(request);
      for (let roundIndex = 0; roundIndex <= MAX_TOOL_ROUND_COUNT; roundIndex++) {
        // The last request offers no tools, so that the model has to answer.
        const tools = roundIndex < MAX_TOOL_ROUND_COUNT ? request.tools : [];
        const body = createBody(options.baseBody, messages, tools);
        const reply = yield* readCompletion(requestWithRetries(options, body, request.signal));
        const calls = reply.tool_calls?.slice(0, MAX_CALLS_PER_ROUND) ?? [];
        if (calls.length === 0) return;

        if (reply.content) yield '\n\n';
        messages.push({ ...reply, tool_calls: calls });
        for (const call of calls) {
          messages.push(createToolMessage(call, await runToolCall(call, tools)));
        }
      }
      throw new CompletionError(`the model called tools for over ${MAX_TOOL_ROUND_COUNT} rounds`);
    },
  };
}

function createBody(baseBody: object, messages: CompletionMessage[], tools: ModelTool[]): object {
  const definitions = tools.map(({ name, description, parameters }) => ({
    type: 'function',
    function: { name, description, parameters },
  }));
  return { ...baseBody, stream: true, messages, tools: tools.length > 0 ? definitions : undefined };
}

/** Retries only until the first chunk arrives, so no text is ever repeated. */
async function* requestWithRetries(
  endpoint: CompletionEndpoint,
  body: object,
  signal: AbortSignal,
): AsyncGenerator<CompletionChoice> {
  let hasStarted = false;
  for (let retryCount = 0; ; retryCount++) {
    try {
      for await (const choice of requestChoices(endpoint, body, signal)) {
        hasStarted = true;
        yield choice;
      }
      return;
    } catch (error) {
      const delayMs = getRetryDelayMs(error, retryCount);
      if (hasStarted || retryCount === MAX_RETRY_COUNT || delayMs > MAX_RETRY_DELAY_MS) throw error;
      await delay(delayMs, undefined, { signal });
    }
  }
}

/** Returns Infinity for an error that a retry would not cure. */
function getRetryDelayMs(error: unknown, retryCount: number): number {
  const backoffMs = RETRY_BASE_DELAY_MS * 2 ** retryCount;
  // fetch() reports a failed connection as a TypeError.
  if (error instanceof TypeError) return backoffMs;
  const isRetryable = error instanceof CompletionError && error.isRetryable;
  return isRetryable ? Math.max(backoffMs, error.retryAfterMs) : Infinity;
}

async function runToolCall(call: ToolCall, tools: ModelTool[]): Promise<ToolOutput> {
  const tool = tools.find(({ name }) => name === call.function.name);
  if (!tool) return { text: 'Error: no tool has that name.', figures: [] };
  const [syntaxError, toolArguments] = attempt(() => JSON.parse(call.function.arguments));
  if (syntaxError) return { text: 'Error: the arguments are not valid JSON.', figures: [] };
  return tool.run(toolArguments);
}
