import type { Intent } from '@keelson/core/coach/intents';
import { compact, intersection, maxBy } from 'es-toolkit';

import type { Exchange } from '../../../providers/coach-model/coachModel';
import { splitWords } from '../../../text/words';
import { listContentTerms } from '../../lessons/retrieval/terms';
import type { ThreadHistory } from '../threads/threadHistory';
import { createTextResult } from '../tools/commonResults';
import type { ToolResult } from '../tools/tool';
import type { RoutedQuestion } from '../understanding/question';
import { countFigures } from '../understanding/routeSubjects';
import { splitSentences } from '../verification/splitSentences';
import type { AnsweredQuestion } from './prepareAnswer';

const DIRECT_ANSWER_PATTERN = /^\*\*[^*]+[.!?]\*\*/;
const UNFINISHED_STATEMENT_PATTERN = /“[^”]*$|\b(?:Jr|Inc|Co|Corp|Ltd|St|[A-Z]\.[A-Z])\. $/;
const REPHRASING_REQUEST = 'If you meant something else, tell me a little more.';

/** Their answers restate the same few facts, so a follow-up drops the sentences already given. */
const RESEARCH_INTENTS: Intent[] = [
  'market_overview',
  'quote',
  'news',
  'valuation',
  'comparison',
  'fund_activity',
];
const COMPARED_ANSWER_COUNT = 3;
/** Stale, delayed and missing data is named in every answer that rests on it. */
const DATA_WARNING_PATTERN = /I can’t (?:get|find)|I have no price|delayed|end-of-day/;

/** Shortens a `result` that would repeat recent answers, although the question differs. */
export function shortenRepeatedAnswer(
  { question, result }: AnsweredQuestion,
  { exchanges }: ThreadHistory,
): ToolResult {
  const lastExchange = exchanges.at(-1);
  if (!lastExchange || lastExchange.question === question.text) return result;
  const text =
    question.previous && RESEARCH_INTENTS.includes(question.intent) && result.cards.length > 0
      ? dropRepeatedSentences(result.text, exchanges.slice(-COMPARED_ANSWER_COUNT))
      : result.text;
  const isLessonFollowUp = question.intent === 'lesson' && question.previous !== null;
  if (isLessonFollowUp && isExcerptOf(lastExchange.answer, text))
    return reportNoFurtherDetail(result);
  if (!lastExchange.answer.startsWith(text)) return { ...result, text };
  const isComputed = result.cards.some((card) => card.type !== 'support');
  if (!getDirectAnswer(result.text) || !isComputed) return result;

  const hasNewInput = question.intent !== 'lesson' && countFigures(question) > 0;
  if (question.previous && !hasNewInput) return rewordForFollowUp(question, result);
  return {
    ...result,
    text: `${getDirectAnswer(result.text)} The reasons are the same as above. ${REPHRASING_REQUEST}`,
  };
}

/** Keeps bold text, lists and data warnings, and any other sentence that `exchanges` lack. */
function dropRepeatedSentences(text: string, exchanges: Exchange[]): string {
  const earlierText = exchanges.map(({ answer }) => answer.replaceAll('**', '')).join('\n');
  const isKept = (sentence: string): boolean =>
    DATA_WARNING_PATTERN.test(sentence) || !earlierText.includes(removePronoun(sentence.trim()));
  const paragraphs = text.split('\n\n').map((paragraph) => {
    if (paragraph.includes('\n')) return paragraph;
    const lead = getDirectAnswer(paragraph);
    const details = splitStatements(paragraph.slice(lead.length).trimStart())
      .filter(isKept)
      .join('');
    return `${lead} ${details}`.trim();
  });
  return compact(paragraphs).join('\n\n');
}

/** Like `splitSentences`, but a full stop inside a quotation or a name ends nothing. */
function splitStatements(text: string): string[] {
  return splitSentences(text).reduce<string[]>((statements, sentence) => {
    const last = statements.at(-1) ?? '';
    return UNFINISHED_STATEMENT_PATTERN.test(last)
      ? statements.with(-1, last + sentence)
      : [...statements, sentence];
  }, []);
}

/** An earlier answer may have stated "It …" with the subject's name, as its lead. */
function removePronoun(sentence: string): string {
  return sentence.replace(/^Its? /, '');
}

function rewordForFollowUp({ text, intent }: RoutedQuestion, result: ToolResult): ToolResult {
  const answer = result.text.replaceAll('**', '');
  const sentence = findAskedSentence(text, answer);
  if (sentence) return { ...result, text: `**${sentence}** ${REPHRASING_REQUEST}` };
  if (RESEARCH_INTENTS.includes(intent) || intent === 'calculation')
    return {
      ...result,
      cards: [],
      text: `${getDirectAnswer(result.text)} I have nothing more specific than that. ${REPHRASING_REQUEST}`,
    };
  // The tool made no use of the follow-up's words, so its answer is to a different question.
  return reportNoFurtherDetail(result);
}

/** Whether `answer` is one sentence that `rewordForFollowUp` extracted from `text`. */
function isExcerptOf(answer: string, text: string): boolean {
  const lead = getDirectAnswer(answer);
  return (
    answer.startsWith(`${lead} ${REPHRASING_REQUEST}`) &&
    text.replaceAll('**', '').includes(lead.replaceAll('**', ''))
  );
}

function reportNoFurtherDetail(result: ToolResult): ToolResult {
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
  const sentence = maxBy(splitStatements(answer), countSharedTerms) ?? '';
  return countSharedTerms(sentence) >= Math.max(1, askedTerms.length / 2)
    ? sentence.trim()
    : undefined;
}

function listKeyTerms(text: string): string[] {
  return [...listContentTerms(splitWords(text)), ...(text.match(/\b\d\d\b/g) ?? [])];
}

export function getDirectAnswer(text: string): string {
  return DIRECT_ANSWER_PATTERN.exec(text)?.[0] ?? '';
}
