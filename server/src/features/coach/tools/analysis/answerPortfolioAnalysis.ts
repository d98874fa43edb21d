import { listUnpricedSymbols } from '@keelson/core/analysis/analysisInput';
import { assessOverlap } from '@keelson/core/analysis/rules/overlap';
import { describeExclusion } from '@keelson/core/analysis/wording';
import type { MetricFormat } from '@keelson/core/api/analysis';
import { formatEasternInstant } from '@keelson/core/formatting/dates';
import { joinSentences } from '@keelson/core/formatting/text';
import type { Investor } from '@keelson/core/planning/investor';
import { describeAllocation } from '@keelson/core/planning/labels';
import { STRESS_YEAR_SOURCE } from '@keelson/core/planning/stressYears';
import { calculateTargetAllocation } from '@keelson/core/planning/targetAllocation';
import { describeInvestor } from '@keelson/core/profile/labels';

import type { RoutedQuestion, SuggestedQuestion } from '../../understanding/question';
import type { Topic } from '../../understanding/topics';
import { createTextResult, reportUnknownSymbols, requestPortfolioAccess } from '../commonResults';
import { answerFundActivity } from '../filings/answerFundActivity';
import { answerCalculation } from '../lessons/answerCalculation';
import { describePortfolioRisk } from '../planning/allocation/allocationComparison';
import { continuesTopic, listLastSymbols } from '../planning/planningContext';
import { findAskedDetail } from '../planning/wording/askedDetails';
import { loadHoldingsSource, PROFILE_SOURCE } from '../sources';
import type { Figure, ToolContext, ToolResult } from '../tool';
import {
  type AnalysisAnswer,
  type AnalysisRequest,
  asksForJudgment,
  presentAssessment,
  WHY_PATTERN,
} from './analysisAnswer';
import { answerDrawdown } from './drawdownAnswer';
import { answerAllocation, answerSectors } from './exposureAnswers';
import { listFollowUps, STARTING_QUESTIONS } from './followUps';
import { answerConcentration, answerPosition } from './holdingAnswers';
import { answerDividends, answerFees } from './incomeAnswers';
import { answerCostBasis, answerHoldings } from './inventoryAnswers';
import { answerBenchmark, answerPerformance, answerPerformer } from './performanceAnswers';
import { answerCorrelation, answerRiskiestHolding, answerVolatility } from './riskAnswers';
import { answerSituation } from './situationAnswer';
import { answerStressLoss } from './stressLossAnswer';
import { describeSuggestedRisk } from './suggestedRisk';
import {
  answerDiversification,
  answerOverview,
  answerRiskProfile,
  answerTotalValue,
} from './summaryAnswers';

type TopicAnswerer = (request: AnalysisRequest) => AnalysisAnswer | Promise<AnalysisAnswer>;

const ANSWERERS: Record<Topic<'portfolio_analysis'>, TopicAnswerer> = {
  overview: answerOverview,
  diversification: answerDiversification,
  concentration: answerConcentration,
  sectors: answerSectors,
  allocation: answerAllocation,
  overlap: ({ input }) => presentAssessment('overlap', assessOverlap(input)),
  volatility: answerVolatility,
  drawdown: answerDrawdown,
  correlation: answerCorrelation,
  benchmark: answerBenchmark,
  best_performer: (request) => answerPerformer(request, 'best'),
  worst_performer: (request) => answerPerformer(request, 'worst'),
  dividends: answerDividends,
  fees: answerFees,
  stress_loss: answerStressLoss,
  total_value: answerTotalValue,
  performance: answerPerformance,
  position: answerPosition,
  holdings: answerHoldings,
  cost_basis: answerCostBasis,
  riskiest_holding: answerRiskiestHolding,
  situation: ({ question, input }) => answerSituation(question.text, input.investor),
  risk_profile: ({ input }) => answerRiskProfile(input),
};

/** With a security named, these topics ask about that position instead of the whole portfolio. */
const WHOLE_PORTFOLIO_TOPICS: readonly Topic[] = [
  'overview',
  'total_value',
  'performance',
  'allocation',
  'diversification',
  'holdings',
  'cost_basis',
];

const SECURITY_PRONOUN_PATTERN =
  /\b(?:if|say) (?:it|that)\b(?! all)|\b(?:in|for|keep|has|did) it\b|\bit (?:drops|falls|do)\b|\bits (?:worst|biggest)\b/i;

const COMMON_HOLDINGS_PATTERN = /\b(?:the same (?:stocks|ones|companies|holdings)|in common)\b/i;

export async function answerPortfolioAnalysis(
  question: RoutedQuestion<'portfolio_analysis'>,
  context: ToolContext,
): Promise<ToolResult> {
  const { investor } = context;
  // "If my $20,000 drops 30%" needs no holdings.
  if (
    question.topic === 'stress_loss' &&
    question.amounts.length === 1 &&
    question.rates.length === 1
  )
    return answerCalculation(
      { ...question, intent: 'calculation', topic: 'percentage_gain' },
      context,
    );
  if (!investor) {
    const offer =
      'Turn it on and I’ll check how your money is spread, how far it could fall and what it costs you.';
    return requestPortfolioAccess(question, offer, STARTING_QUESTIONS);
  }
  // After an answer about a tracked fund, "the same stocks" are that fund's.
  const fundIds = context.history.at(-1)?.question.fundIds ?? [];
  if (
    fundIds.length > 0 &&
    question.symbols.length === 0 &&
    COMMON_HOLDINGS_PATTERN.test(question.text)
  )
    return answerFundActivity(
      { ...question, intent: 'fund_activity', topic: 'holdings', fundIds },
      context,
    );
  const suggestedRisk =
    question.topic === 'stress_loss' && describeSuggestedRisk(question, { ...context, investor });
  if (suggestedRisk) {
    const text = `**${suggestedRisk}** That goes by the worse of 2008 and 2022, and a future year could be worse.`;
    return {
      ...createTextResult(text, listFollowUps(question.topic, context.history)),
      sources: [STRESS_YEAR_SOURCE],
    };
  }
  const input = await context.analysis.loadAnalysisInput(investor);
  if (!input) return createResult(answerWithoutHoldings(question, investor), STARTING_QUESTIONS);

  const followUps = listFollowUps(question.topic, context.history);
  if (question.symbols.length === 0 && question.unknownSymbols.length > 0)
    return reportUnknownSymbols(question, followUps);
  const answerTopic = ANSWERERS[resolveTopic(question)];
  const answer = await answerTopic({ question: resolvePronoun(question), input, context });
  return createResult(
    {
      text: joinSentences(selectText(answer, question), describeDataGaps(investor)),
      card: answer.card,
      sources: [await loadHoldingsSource(context), ...(answer.sources ?? [])],
    },
    followUps,
  );
}

/** A follow-up gets the detail or the verdict that it asks for, without the rest again. */
function selectText(
  { text, verdict, details = [] }: AnalysisAnswer,
  question: RoutedQuestion,
): string {
  const isContinued = continuesTopic(question);
  if (verdict && isContinued && asksForJudgment(question)) return verdict;
  const [, headline, reason] = findAskedDetail(question.text, details) ?? [];
  if (!headline) return text;
  return joinSentences(`**${headline}**`, reason || (!isContinued && text.split('**')[1]));
}

/** "What if it halves?" is about the last security, whereas "what if stocks halve?" is not. */
function resolvePronoun(question: AnalysisRequest['question']): AnalysisRequest['question'] {
  const { topic, symbols, text } = question;
  const isAboutLastSecurity =
    (topic === 'stress_loss' || topic === 'drawdown') &&
    symbols.length === 0 &&
    SECURITY_PRONOUN_PATTERN.test(text);
  return isAboutLastSecurity ? { ...question, symbols: listLastSymbols(question) } : question;
}

function resolveTopic(question: AnalysisRequest['question']): Topic<'portfolio_analysis'> {
  const { topic, symbols, previous } = question;
  if (previous?.topic === 'stress_loss' && WHY_PATTERN.test(question.text)) return 'stress_loss';
  if (symbols.length > 0 && WHOLE_PORTFOLIO_TOPICS.includes(topic)) return 'position';
  if (topic === 'position' && /\b(?:income|dividends?)\b/i.test(question.text)) return 'dividends';
  if (topic === 'holdings' && /(?<!to )\bsmallest\b/i.test(question.text)) return 'concentration';
  // A return is good or bad only beside the market's.
  return topic === 'performance' && asksForJudgment(question) ? 'benchmark' : topic;
}

function answerWithoutHoldings(
  { topic, text }: RoutedQuestion,
  investor: Investor,
): AnalysisAnswer {
  if (topic === 'situation') return answerSituation(text, investor);
  const targetAllocation = calculateTargetAllocation(investor);
  const profileAnswer = answerRiskProfile({ investor, targetAllocation });
  if (topic === 'risk_profile') return profileAnswer;
  const reason =
    investor.portfolio.holdings.length === 0
      ? "**You haven't added any holdings yet.** [Add one](/holding-editor) or [import your broker's file](/import), and I'll go through them."
      : '**I have no prices for your holdings right now.** Ask me again in a little while.';
  return {
    ...profileAnswer,
    text: joinSentences(
      reason,
      `For ${describeInvestor(investor.profile)}, a good target is ${describeAllocation(targetAllocation)}.`,
      topic === 'stress_loss' && describePortfolioRisk(investor),
    ),
  };
}

function describeDataGaps(investor: Investor): string {
  const { freshness } = investor.portfolio;
  return joinSentences(
    describeExclusion(listUnpricedSymbols(investor), 'no price yet'),
    freshness?.is_stale &&
      `Some prices date from ${formatEasternInstant(freshness.as_of, 'monthDayTime')}.`,
  );
}

function createResult(
  { text, card, sources = [] }: AnalysisAnswer,
  followUps: SuggestedQuestion[],
): ToolResult {
  const hasCardContent = card.chart !== null || card.metrics.length > 0;
  return {
    text,
    figures: listCardFigures(card),
    cards: hasCardContent ? [{ type: 'portfolio_analysis', ...card }] : [],
    sources: [...sources, PROFILE_SOURCE],
    followUps,
  };
}

function listCardFigures({ title, metrics, chart }: AnalysisAnswer['card']): Figure[] {
  const metricFigures = metrics.flatMap(({ label, value, format }) =>
    value === null ? [] : [{ subject: 'user', label, value, unit: getUnit(format) }],
  );
  if (chart?.kind !== 'bars') return metricFigures;
  const rowFigures = chart.rows.map(({ symbol, label, value }) => ({
    subject: symbol ?? 'user',
    label: `${title}: ${label}`,
    value,
    unit: getUnit(chart.format),
  }));
  return [...metricFigures, ...rowFigures];
}

function getUnit(format: MetricFormat): Figure['unit'] {
  if (format.endsWith('usd')) return 'usd';
  return format.endsWith('pct') ? 'pct' : 'number';
}
