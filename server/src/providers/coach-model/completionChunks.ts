import { EventSourceParserStream } from 'eventsource-parser/stream';
import * as z from 'zod';

const toolCallFragmentSchema = z.object({
  index: z.number().nullish(),
  id: z.string().nullish(),
  function: z.object({ name: z.string().nullish(), arguments: z.string().nullish() }).nullish(),
  extra_content: z.unknown().optional(),
});
export type ToolCallFragment = z.infer<typeof toolCallFragmentSchema>;

const choiceSchema = z.object({
  delta: z
    .object({
      content: z.string().nullish(),
      refusal: z.string().nullish(),
      reasoning_content: z.string().nullish(),
      tool_calls: z.array(toolCallFragmentSchema).nullish(),
    })
    .nullish(),
  finish_reason: z.string().nullish(),
});
export type CompletionChoice = z.infer<typeof choiceSchema>;

const chunkSchema = z.object({
  error: z.unknown().optional(),
  choices: z.array(choiceSchema).nullish(),
});

export type CompletionEndpoint = { url: string; apiKey: string | undefined; idleTimeoutMs: number };

/** The message never quotes the server's reply, which can repeat the user's text. */
export class CompletionError extends Error {
  constructor(
    message: string,
    readonly isRetryable = false,
    readonly retryAfterMs = 0,
  ) {
    super(message);
  }
}

/** Posts `body` and yields the choice of each streamed chunk. Any chunk resets the idle timeout. */
export async function* requestChoices(
  { url, apiKey, idleTimeoutMs }: CompletionEndpoint,
  body: object,
  signal: AbortSignal,
): AsyncGenerator<CompletionChoice> {
  const controller = new AbortController();
  const idleTimer = setTimeout(
    () => controller.abort(new CompletionError(`no chunk arrived for ${idleTimeoutMs} ms`)),
    idleTimeoutMs,
  );
  try {
    const response = await fetch(url, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        ...(apiKey && { authorization: `Bearer ${apiKey}` }),
      },
      body: JSON.stringify(body),
      // With 'error', Node's fetch stops observing `signal` once its Request is garbage-collected.
      redirect: 'manual',
      signal: AbortSignal.any([signal, controller.signal]),
    });
    if (!response.ok || !response.body) throw createStatusError(response);

    const events = response.body
      .pipeThrough(new TextDecoderStream())
      .pipeThrough(new EventSourceParserStream());
    for await (const { data } of events) {
      if (data === '[DONE]') return;
      idleTimer.refresh();
      const choice = parseChoice(data);
      if (choice) yield choice;
    }
  } finally {
    clearTimeout(idleTimer);
    controller.abort();
  }
}

function createStatusError({ status, headers }: Response): CompletionError {
  const retryAfterMs = 1000 * (Number(headers.get('retry-after')) || 0);
  const isRetryable = status === 429 || status >= 500;
  return new CompletionError(
    `POST /chat/completions returned ${status}`,
    isRetryable,
    retryAfterMs,
  );
}

function parseChoice(data: string): CompletionChoice | undefined {
  let chunk: z.infer<typeof chunkSchema>;
  try {
    chunk = chunkSchema.parse(JSON.parse(data));
  } catch {
    throw new CompletionError('the stream holds an event that is not a completion chunk');
  }
  if (chunk.error) throw new CompletionError('the stream holds an error event');
  return chunk.choices?.[0];
}
