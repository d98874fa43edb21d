import { intersection, maxBy } from 'es-toolkit';

import { splitWords } from '../../../text/words';
import { extractTerms, listContentTerms } from '../../lessons/retrieval/followUpTerms';
import type { ThreadHistory } from '../threads/threadHistory';
import { createTextResult } from '../tools/commonResults';
import type { ToolResult } from '../tools/tool';
import type { RoutedQuestion } from '../understanding/question';
import type { QuestionRouter } from '../understanding/questionRouter';
import { countFigures } from '../understanding/routeSubjects';
import type { Topic } from '../understanding/topics';
import { splitSentences } from '../verification/splitSentences';
import type { AnsweredQuestion, PreparedAnswer } from './prepareAnswer';

const DIRECT_ANSWER_PATTERN = /^\*\*[^*]+[.!?]\*\*/;
const REPHRASING_REQUEST = 'If you meant something else, tell me a little more.';

/** The question names no security, and the answer singles one out. */
const SELECTING_TOPICS: Topic[] = [
  'best_performer',
  'worst_performer',
  'riskiest_holding',
  'concentration',
  'movers',
  'dividends',
  'sell_security',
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

/** A lesson's calculator answers "what if I save 150 a month?", so later turns continue a calculation. */
export function applyAnsweredRoute(
  question: RoutedQuestion,
  { answeredQuestions }: PreparedAnswer,
): RoutedQuestion {
  const card = answeredQuestions.find((answered) => answered.question === question)?.result
    .cards[0];
  return question.intent === 'lesson' && card?.type === 'calculator'
    ? { ...question, intent: 'calculation', topic: card.calculator }
    : question;
}

/** Rewords a `result` that would repeat the last answer word for word, although the question differs. */
export function shortenRepeatedAnswer(
  { question, result }: AnsweredQuestion,
  { exchanges }: ThreadHistory,
): ToolResult {
  const lastExchange = exchanges.at(-1);
  const isRepeated =
    lastExchange?.answer.startsWith(result.text) && lastExchange.question !== question.text;
  const isComputed = result.cards.some((card) => card.type !== 'support');
  if (!isRepeated || !getDirectAnswer(result.text) || !isComputed) return result;

  const hasNewInput = question.intent !== 'lesson' && countFigures(question) > 0;
  if (question.previous && !hasNewInput) return rewordForFollowUp(question, result);
  return {
    ...result,
    text: `${getDirectAnswer(result.text)} The reasons are the same as above. ${REPHRASING_REQUEST}`,
  };
}

function rewordForFollowUp({ text, intent }: RoutedQuestion, result: ToolResult): ToolResult {
  const answer = result.text.replaceAll('**', '');
  const sentence = findAskedSentence(text, answer);
  if (sentence) return { ...result, text: `**${sentence}** ${REPHRASING_REQUEST}` };
  if (intent === 'lesson')
    return { ...result, text: `**The closest I have is what I just said.** ${answer}` };
  // The tool made no use of the follow-up's words, so its answer is to a different question.
  return createTextResult(
    `**I don't have more on that than my last answer.** ${REPHRASING_REQUEST}`,
    result.followUps,
  );
}

/** Returns the sentence of `answer` with the most terms of `message`, if it has at least half of them. */
function findAskedSentence(message: string, answer: string): string | undefined {
  const askedTerms = listKeyTerms(message);
  const countSharedTerms = (text: string): number =>
    intersection(askedTerms, listKeyTerms(text)).length;
  const sentence = maxBy(splitSentences(answer), countSharedTerms) ?? '';
  return countSharedTerms(sentence) >= Math.max(1, askedTerms.length / 2)
    ? sentence.trim()
    : undefined;
}

function listKeyTerms(text: string): string[] {
  return [...listContentTerms(extractTerms(splitWords(text))), ...(text.match(/\b\d\d\b/g) ?? [])];
}

function getDirectAnswer(text: string): string {
  return DIRECT_ANSWER_PATTERN.exec(text)?.[0] ?? '';
}
