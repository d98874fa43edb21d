import type { CoachModelRequest, ToolOutput } from './coachModel';

const MAX_FIGURE_COUNT = 100;

export type ToolCall = {
  id: string;
  type: 'function';
  function: { name: string; arguments: string };
  /** Some servers refuse the next request unless this is returned unchanged. */
  extra_content?: unknown;
};

export type AssistantMessage = {
  role: 'assistant';
  content: string;
  tool_calls?: ToolCall[];
  /** Some servers need their reasoning back during a tool loop. */
  reasoning_content?: string;
};

export type CompletionMessage =
  | { role: 'system' | 'user'; content: string }
  | AssistantMessage
  | { role: 'tool'; tool_call_id: string; content: string };

/** One system message, then alternating roles: some chat templates accept nothing else. */
export function createInitialMessages(request: CoachModelRequest): CompletionMessage[] {
  const { systemPrompt, history, investorSummary, toolOutputs, question } = request;
  const data = delimitData({
    investor: investorSummary && compactToolOutput(investorSummary),
    tool_results: toolOutputs.map(compactToolOutput),
  });
  return [
    { role: 'system', content: systemPrompt },
    ...history.flatMap((exchange): CompletionMessage[] => [
      { role: 'user', content: exchange.question },
      { role: 'assistant', content: exchange.answer },
    ]),
    { role: 'user', content: `${data}\n\n${question}` },
  ];
}

export function createToolMessage(call: ToolCall, output: ToolOutput): CompletionMessage {
  return { role: 'tool', tool_call_id: call.id, content: delimitData(compactToolOutput(output)) };
}

function compactToolOutput({ text, figures }: ToolOutput): object {
  return {
    text,
    figures: figures
      .slice(0, MAX_FIGURE_COUNT)
      .map(({ subject, label, value, unit }) => [subject, label, Number(value.toFixed(4)), unit]),
  };
}

/** Escaping `<` keeps a headline or description from closing the delimiter. */
function delimitData(data: object): string {
  return `<data>${JSON.stringify(data).replaceAll('<', '\\u003c')}</data>`;
}
