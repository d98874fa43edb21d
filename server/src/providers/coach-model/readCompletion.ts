import { randomUUID } from 'node:crypto';

import type { AssistantMessage, ToolCall } from './chatMessages';
import { type CompletionChoice, CompletionError, type ToolCallFragment } from './completionChunks';

/** Bounds the reply of a server that ignores the token limit. */
const MAX_TEXT_LENGTH = 8000;
const THINK_START_TAG = '<think>';
const THINK_END_TAG = '</think>';

/** Yields the visible text of one completion, and returns the whole assistant message. */
export async function* readCompletion(
  choices: AsyncIterable<CompletionChoice>,
): AsyncGenerator<string, AssistantMessage> {
  const fragments: ToolCallFragment[] = [];
  let rawContent = '';
  let content = '';
  let reasoning = '';
  let finishReason: string | null | undefined;

  for await (const { delta, finish_reason } of choices) {
    finishReason ||= finish_reason;
    fragments.push(...(delta?.tool_calls ?? []));
    reasoning += delta?.reasoning_content ?? '';
    rawContent += delta?.content || delta?.refusal || '';
    const newText = removeThinkBlock(rawContent).slice(content.length);
    content += newText;
    if (newText) yield newText;
    if (content.length > MAX_TEXT_LENGTH) return { role: 'assistant', content };
  }

  // A truncated completion keeps its text and loses its partial tool calls.
  if (finishReason === 'length' && content) return { role: 'assistant', content };
  if (finishReason !== 'stop' && finishReason !== 'tool_calls') {
    throw new CompletionError(`the completion ended with finish_reason ${finishReason ?? 'unset'}`);
  }
  return {
    role: 'assistant',
    content,
    tool_calls: assembleToolCalls(fragments),
    reasoning_content: reasoning || undefined,
  };
}

/** Returns '' for as long as `content` may still be inside a leading `<think>` block. */
function removeThinkBlock(content: string): string {
  const text = content.trimStart();
  if (!THINK_START_TAG.startsWith(text.slice(0, THINK_START_TAG.length))) return text;
  const endIndex = text.indexOf(THINK_END_TAG);
  return endIndex === -1 ? '' : text.slice(endIndex + THINK_END_TAG.length).trimStart();
}

/** Servers omit or repeat `index`, so a new `id` starts a new call whatever the index is. */
function assembleToolCalls(fragments: ToolCallFragment[]): ToolCall[] {
  const calls: ToolCall[] = [];
  const callsByIndex = new Map<ToolCallFragment['index'], ToolCall>();
  for (const { index, id, function: part, extra_content } of fragments) {
    let call = typeof index === 'number' ? callsByIndex.get(index) : calls.at(-1);
    if (!call || (id && id !== call.id)) {
      call = { id: id || randomUUID(), type: 'function', function: { name: '', arguments: '' } };
      calls.push(call);
      callsByIndex.set(index, call);
    }
    call.function.name ||= part?.name ?? '';
    call.function.arguments += part?.arguments ?? '';
    call.extra_content ??= extra_content;
  }
  for (const call of calls) call.function.arguments ||= '{}';
  return calls;
}
