import type { Instrument } from '@keelson/core/api/market';
import { escapeMarkdown } from '@keelson/core/formatting/markdown';
import { formatApproximateUsd } from '@keelson/core/formatting/numbers';
import { joinList } from '@keelson/core/formatting/text';
import { findCatalogEtf } from '@keelson/core/market/etfCatalog';
import { Decimal } from '@keelson/core/math/decimal';
import { applyAllocation } from '@keelson/core/planning/allocation';
import { ALL_STOCKS } from '@keelson/core/planning/allocationTables';
import { calculateSizeLimit } from '@keelson/core/planning/positionLimits';
import { NOTABLE_YIELD_PCT } from '@keelson/core/planning/securityPoints';
import { diversifiesPortfolio, selectStockIdeas } from '@keelson/core/planning/stockIdeas';
import { STRESS_YEAR_SOURCE } from '@keelson/core/planning/stressYears';
import { calculateTargetAllocation } from '@keelson/core/planning/targetAllocation';
import { SINGLE_STOCK_LIMIT_PCT } from '@keelson/core/planning/thresholds';
import { difference, groupBy, uniq } from 'es-toolkit';

import type { RoutedQuestion } from '../../../understanding/question';
import type { ToolResult } from '../../tool';
import { suggestFunds } from '../allocation/suggestFunds';
import { createSuggestionFollowUp, FOLLOW_UPS } from '../followUps';
import { suggestMoneyPlan } from '../money/suggestMoneyPlan';
import { hasAnsweredTopic, type PlanningContext } from '../planningContext';
import { citeProfile, composeSuggestion } from '../wording/composeSuggestion';
import { describeStressLoss } from '../wording/riskSentences';
import { describePrerequisite } from '../wording/situationSentences';
import { loadSecurityEvidence } from './securityEvidence';
import { formatSizeLimit } from './verdictSentences';

// Each candidate costs upstream calls when it is first read, so the pool is kept small.
const POPULAR_STOCK_COUNT = 40;
const MAX_CANDIDATES_PER_SECTOR = 2;

const DIVIDEND_PATTERN = /\b(?:dividend|income|yield)/i;

export async function suggestStockIdeas(
  question: RoutedQuestion,
  context: PlanningContext,
): Promise<ToolResult> {
  const { investor } = context;
  if (calculateTargetAllocation(investor).cash === 100) return suggestMoneyPlan(question, context);

  const { evidence, sources } = await loadSecurityEvidence(
    await listCandidates(question, context),
    context,
  );
  const minYieldPct = DIVIDEND_PATTERN.test(question.text) ? NOTABLE_YIELD_PCT : 0;
  const ideas = selectStockIdeas(
    investor,
    evidence.filter(({ dividendYieldPct }) => (dividendYieldPct ?? 0) >= minYieldPct),
  );
  const [firstIdea] = ideas;
  if (!firstIdea) {
    const result = suggestFunds(question, context);
    const opening = 'I found no such stock that suits your risk level and fills a gap. ';
    return { ...result, text: result.text.replace('**', `**${opening}`) };
  }

  const sizeLimit = calculateSizeLimit(investor);
  const positionValue = sizeLimit.gte(1) ? sizeLimit : new Decimal(100);
  const text = composeSuggestion(
    {
      headline: `${joinList(ideas.map(({ name }) => escapeMarkdown(name)))} may be worth researching.`,
      reasons: [hasAnsweredTopic(question, context) && 'The points for and against are below.'],
      background: [
        `These are starting points, not tips. Keep each under ${formatSizeLimit(investor)} of your money, my limit for ${citeProfile(context)}.`,
      ],
      risk: describeStressLoss(
        `${formatApproximateUsd(positionValue)} in one stock`,
        applyAllocation(ALL_STOCKS, positionValue),
      ),
      notes: [describePrerequisite(context)],
    },
    question,
    context,
  );
  const limitPct = SINGLE_STOCK_LIMIT_PCT[investor.profile.risk_band];
  return {
    text,
    figures: [],
    cards: [{ type: 'stock_ideas', limit_pct: limitPct, ideas }],
    sources: [...sources, STRESS_YEAR_SOURCE],
    followUps: [
      createSuggestionFollowUp(`Should I buy ${firstIdea.symbol}?`, 'buy_security'),
      FOLLOW_UPS.targetAllocation,
    ],
  };
}

/** The best-known stocks and those that tracked funds hold most, a few from each open sector. */
async function listCandidates(
  { proxySymbols }: RoutedQuestion,
  { investor, market, funds, history }: PlanningContext,
): Promise<Instrument[]> {
  const offeredSymbols = history
    .flatMap(({ cards }) => cards)
    .flatMap((card) => (card.type === 'stock_ideas' ? card.ideas : []))
    .map(({ symbol }) => symbol);
  const namedSector = proxySymbols.map((symbol) => findCatalogEtf(symbol)?.sector).find(Boolean);
  const [listed, trends] = await Promise.all([
    market.listActiveInstruments(),
    funds.getFundTrends(),
  ]);
  const popularStocks = listed.filter(({ type }) => type === 'stock').slice(0, POPULAR_STOCK_COUNT);
  const symbols = uniq([...trends.most_held, ...popularStocks].map(({ symbol }) => symbol));
  const instruments = await market.getInstruments(symbols);
  const candidates = difference(symbols, offeredSymbols)
    .flatMap((symbol) => instruments.get(symbol) ?? [])
    .filter(({ sector }) => sector === (namedSector ?? sector))
    .filter((instrument) => instrument.is_active && diversifiesPortfolio(investor, instrument));
  return Object.values(groupBy(candidates, ({ sector }) => String(sector))).flatMap(
    (sectorStocks) => sectorStocks.slice(0, MAX_CANDIDATES_PER_SECTOR),
  );
}
