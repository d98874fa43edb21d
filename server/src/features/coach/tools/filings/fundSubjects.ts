import { compact, pick } from 'es-toolkit';

import type { FundOverview } from '../../../funds/service';
import type { RoutedQuestion } from '../../understanding/question';
import { listContinuedQuestions } from '../continuedQuestions';
import type { ToolContext, Turn } from '../tool';

type Question = RoutedQuestion<'fund_activity'>;

const MAX_SUBJECT_COUNT = 3;

const OTHER_HOLDERS_PATTERN = /\b(who|anyone|anybody) else\b/i;
const RANKING_REQUEST_PATTERN = /\bwhat\b|which (?:stocks?|compan)|popular/i;
const NAME_ONLY_PATTERN = /^(?:and|(?:what|how) about)(?: \w+){1,2}\W*$/i;

/** After a question about a fund, "what about Berkshire?" names another fund and not its stock. */
export async function switchToListedFund(
  question: Question,
  { funds, market }: ToolContext,
): Promise<Question> {
  const { text, symbols, previous } = question;
  if (!previous?.fundIds.length || !NAME_ONLY_PATTERN.test(text)) return question;
  const [company] = (await market.getInstruments(symbols)).values();
  const fund = (await funds.listTrackedFunds()).find(
    ({ cik }) => Number(cik) === Number(company?.cik),
  );
  return fund ? { ...question, fundIds: [fund.id], symbols: previous.symbols } : question;
}

/** "Who else?" means every fund, "that fund" the top holder, and "he" the last one named. */
export function resolveFunds(question: Question, history: Turn[]): Question {
  const { text, fundIds, untrackedFundNames } = question;
  if (OTHER_HOLDERS_PATTERN.test(text)) return { ...question, fundIds: [], untrackedFundNames: [] };
  const [card] = history.at(-1)?.cards ?? [];
  const [holder] = card?.type === 'fund_holders' ? card.holders : [];
  if (holder && /\bthat fund\b|\bthe first one\b/i.test(text))
    return { ...question, fundIds: [holder.fund.id], symbols: [] };
  if (fundIds.length + untrackedFundNames.length > 0 || !/\b(?:s?he|his|her|him)\b/i.test(text))
    return question;
  const lastFundTurn = history.findLast(
    (turn) => turn.question.fundIds.length + turn.question.untrackedFundNames.length > 0,
  );
  return lastFundTurn
    ? { ...question, ...pick(lastFundTurn.question, ['fundIds', 'untrackedFundNames']) }
    : question;
}

/** "Berkshire" names both a fund and a stock. It is the stock only in "who owns Berkshire?". */
export async function resolveSubjects(
  question: Question,
  { funds, market }: ToolContext,
): Promise<{ overviews: FundOverview[]; symbols: string[] }> {
  const { fundIds, symbols, topic } = question;
  const namedSymbols = symbols.slice(0, MAX_SUBJECT_COUNT);
  const instruments = await market.getInstruments(namedSymbols);
  const overviews = compact(
    await Promise.all(fundIds.slice(0, MAX_SUBJECT_COUNT).map(funds.getFundOverview)),
  );
  const otherSymbols = namedSymbols.filter(
    (symbol) => !overviews.some(({ cik }) => Number(cik) === Number(instruments.get(symbol)?.cik)),
  );
  if (otherSymbols.length > 0) return { overviews, symbols: otherSymbols };
  const earlierSymbols = listEarlierSymbols(question).filter(
    (symbol) => !namedSymbols.includes(symbol),
  );
  const isAboutFundStock =
    topic === 'holders' && namedSymbols.length > 0 && earlierSymbols.length === 0;
  return isAboutFundStock
    ? { overviews: [], symbols: namedSymbols }
    : { overviews, symbols: earlierSymbols };
}

/** "Who sold?" and "does Ackman own it?" are about the stock of the question before. */
function listEarlierSymbols({ text, fundIds, previous }: Question): string[] {
  const refersBack =
    !RANKING_REQUEST_PATTERN.test(text) &&
    (fundIds.length === 0 || /\b(?:it|that|them|those|either)\b/i.test(text));
  const earlier =
    previous && listContinuedQuestions(previous).findLast(({ symbols }) => symbols.length > 0);
  return refersBack && earlier ? earlier.symbols.slice(0, MAX_SUBJECT_COUNT) : [];
}
