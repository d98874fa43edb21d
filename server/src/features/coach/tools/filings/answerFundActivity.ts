import { escapeMarkdown } from '@keelson/core/formatting/markdown';
import { formatCountWithNoun } from '@keelson/core/formatting/text';
import { uniqBy } from 'es-toolkit';

import type { RoutedQuestion } from '../../understanding/question';
import { createTextResult, reportUnknownSymbols } from '../commonResults';
import type { ToolContext, ToolResult } from '../tool';
import { answerFund } from './answerFund';
import { answerFundHolders } from './answerFundHolders';
import { answerFundTrends } from './answerFundTrends';
import { resolveFunds, resolveSubjects, switchToListedFund } from './fundSubjects';
import { FILING_CAVEAT, joinNames, LESSON_FOLLOW_UP, TREND_FOLLOW_UPS } from './fundWording';
import { isAboutOwnHoldings } from './questionScope';

type Question = RoutedQuestion<'fund_activity'>;

const FUNDS_LINK = '[Funds](/community?section=funds)';

const FILING_CARD_TYPES = ['fund_positions', 'fund_holders', 'fund_trends'];

const FUND_LIST_PATTERN = /\b(you|we|app|i) (track|follow|cover)\b|whose portfolios/i;
const POLITICIAN_PATTERN = /politician|congress|senat|lawmaker|president|pelosi/i;
/** Tells a question about funds in general from one about an investor whom we do not track. */
const ALL_FUNDS_PATTERN =
  /funds|investors|managers|billionaires|institution|gurus|whales|\bpros\b|(smart|big) money|big (names|players)|guys|famous|legends|\bmost\b|popular|13fs?\b/i;

export async function answerFundActivity(
  routed: Question,
  context: ToolContext,
): Promise<ToolResult> {
  const question = resolveFunds(await switchToListedFund(routed, context), context.history);
  const result = await answerQuestion({ ...question, topic: selectTopic(question) }, context);
  const isCaveatRepeated = context.history.some(({ cards }) =>
    cards.some(({ type }) => FILING_CARD_TYPES.includes(type)),
  );
  return isCaveatRepeated ? { ...result, text: removeCaveat(result.text) } : result;
}

async function answerQuestion(question: Question, context: ToolContext): Promise<ToolResult> {
  if (POLITICIAN_PATTERN.test(question.text)) {
    return createTextResult(
      `**Politicians’ trades are coming later.** For now I follow well-known investors and hedge funds through their quarterly filings. You can browse them under ${FUNDS_LINK}.`,
      TREND_FOLLOW_UPS,
    );
  }

  const { overviews, symbols } = await resolveSubjects(question, context);
  const fundResults = [
    ...question.untrackedFundNames.slice(0, 1).map(reportUntrackedFund),
    ...overviews.map((overview) => answerFund(overview, { ...question, symbols }, context)),
  ];
  if (fundResults.length > 0) return mergeResults(fundResults);

  const { period, fund_count, is_sample } = await context.funds.getFundTrends();
  if (period === null) {
    const text =
      '**I have no fund filings yet.** They are still being read, so please ask again later.';
    return createTextResult(text, [LESSON_FOLLOW_UP]);
  }
  if (symbols.length > 0) {
    return mergeResults(symbols.map((symbol) => answerFundHolders(symbol, question, context)));
  }
  if (question.unknownSymbols.length > 0) return reportUnknownSymbols(question, TREND_FOLLOW_UPS);
  if (FUND_LIST_PATTERN.test(question.text)) return listTrackedFunds(context);
  if (
    question.previous?.intent === 'fund_activity' ||
    ALL_FUNDS_PATTERN.test(question.text) ||
    isAboutOwnHoldings(question)
  ) {
    return answerFundTrends({ period, fund_count, is_sample }, question, context);
  }
  return createTextResult(
    `**I don’t see an investor that we track in your question.** I have the quarterly filings of ${fund_count} well-known investors, listed under ${FUNDS_LINK}. Name one of them, or ask what they bought as a group.`,
    TREND_FOLLOW_UPS,
  );
}

/** Purchases and sales are opposite answers to similar words, so the verb settles which is meant. */
function selectTopic({ text, topic }: Question): Question['topic'] {
  const mentionsBuying = /\b((?<!best )buy|buys|buying|bought)\b/i.test(text);
  const mentionsSelling = /\b(sell|sells|selling|sold)\b/i.test(text);
  if (mentionsBuying) return mentionsSelling ? 'moves' : 'purchases';
  return mentionsSelling ? 'sales' : topic;
}

async function listTrackedFunds({ funds }: ToolContext): Promise<ToolResult> {
  const names = (await funds.listTrackedFunds()).map(({ name, manager }) => ({
    name: manager ?? name,
  }));
  return createTextResult(
    `**We track ${formatCountWithNoun(names.length, 'well-known investor')}, such as ${joinNames(names)}.** Their holdings come from the reports they file with the SEC each quarter. The full list is under ${FUNDS_LINK}.`,
    TREND_FOLLOW_UPS,
  );
}

function reportUntrackedFund(name: string): ToolResult {
  return createTextResult(
    `**We don’t track ${escapeMarkdown(name)}, so I have no filings to go on.** The investors we do follow are listed under ${FUNDS_LINK}. Name one of them, or ask what they bought as a group.`,
    TREND_FOLLOW_UPS,
  );
}

/** Joins one result per subject, with the caveat and the follow-ups of the last alone. */
async function mergeResults(
  pendingResults: (ToolResult | Promise<ToolResult>)[],
): Promise<ToolResult> {
  const results = await Promise.all(pendingResults);
  return results.reduce((merged, result) => ({
    text: `${removeCaveat(merged.text)}\n\n${result.text}`,
    figures: [...merged.figures, ...result.figures],
    cards: [...merged.cards, ...result.cards],
    sources: uniqBy([...merged.sources, ...result.sources], (source) => source.title),
    followUps: result.followUps,
  }));
}

function removeCaveat(text: string): string {
  return text.replace(FILING_CAVEAT, '').trim();
}
