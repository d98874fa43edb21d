import type { ThreadHistory } from '../threads/threadHistory';
import type { ToolResult } from '../tools/tool';
import type { RoutedQuestion } from '../understanding/question';
import type { QuestionRouter } from '../understanding/questionRouter';
import type { Topic } from '../understanding/topics';
import type { Attempt } from './attempt';

const DIRECT_ANSWER_PATTERN = /^\*\*[^*]+[.!?]\*\*/;

/** The question names no security, and the answer singles one out. */
const SELECTING_TOPICS: Topic[] = [
  'best_performer',
  'worst_performer',
  'riskiest_holding',
  'concentration',
  'movers',
];

/** Returns the earlier questions, so that "it" after "What is my worst performer?" is the answer. */
export async function createRoutingHistory(
  { turns, exchanges }: ThreadHistory,
  parseText: QuestionRouter['parseText'],
): Promise<RoutedQuestion[]> {
  const questions = turns.map((turn) => turn.question);
  const lastQuestion = questions.at(-1);
  if (lastQuestion?.symbols.length !== 0 || !SELECTING_TOPICS.includes(lastQuestion.topic)) {
    return questions;
  }
  const { symbols } = await parseText(getDirectAnswer(exchanges.at(-1)?.answer ?? ''));
  return symbols.length === 1 ? questions.with(-1, { ...lastQuestion, symbols }) : questions;
}

/** Cuts a `result` that would repeat the last answer word for word, although the question differs. */
export function shortenRepeatedAnswer(
  result: ToolResult,
  { question, history }: Attempt,
): ToolResult {
  const lastExchange = history.exchanges.at(-1);
  const directAnswer = getDirectAnswer(result.text);
  const isRepeated = lastExchange?.answer === result.text && lastExchange.question !== question;
  const isComputed = result.cards.some((card) => card.type !== 'support');
  if (!isRepeated || !directAnswer || !isComputed) return result;
  return {
    ...result,
    text: `${directAnswer} The reasons are the same as above. If you meant something else, tell me a little more.`,
  };
}

function getDirectAnswer(text: string): string {
  return DIRECT_ANSWER_PATTERN.exec(text)?.[0] ?? '';
}
