import {
  formatApproximateUsd,
  formatExactPct,
  formatPct,
  formatQuantity,
} from '@keelson/core/formatting/numbers';
import { formatShareCount } from '@keelson/core/formatting/text';
import { formatProportion } from '@keelson/core/funds/labels';
import { findCatalogEtf } from '@keelson/core/market/etfCatalog';
import type { Decimal } from '@keelson/core/math/decimal';
import { ALLOCATION_CLASSES, getClassWeights } from '@keelson/core/planning/allocation';
import type { Investor, InvestorHolding } from '@keelson/core/planning/investor';
import { FUND_ROLE_PHRASES } from '@keelson/core/planning/labels';
import { estimateShareCount } from '@keelson/core/planning/planSteps';
import { hasSizeLimit } from '@keelson/core/planning/positionLimits';
import type { Sale } from '@keelson/core/planning/sales';
import type { PurchaseSuitability, SaleSuitability } from '@keelson/core/planning/suitability';
import { DRIFT_THRESHOLD_PCT, SINGLE_STOCK_LIMIT_PCT } from '@keelson/core/planning/thresholds';
import { maxBy } from 'es-toolkit';

import type { PlanningContext } from '../planningContext';
import { citeProfile } from '../wording/composeSuggestion';
import { describeNeedSize, describeNeedSubject } from '../wording/situationSentences';

const LATER_GOAL_CONDITION = 'Your goal moves to three or more years away';
const BUSINESS_CONDITION = 'Your reason for owning it stops being true';

export type VerdictWording = {
  headline: string;
  reason: string;
  /** The answer to "how much?" or "how many shares?". */
  size?: string;
  /** The sale that the verdict suggests. */
  sale?: Sale;
  conditions: string[];
};

/** `amount` is 0 when the question names none. */
type PurchaseSubject = { symbol: string; weightPct: number; amount: Decimal; price: string | null };

export function describePurchaseVerdict(
  suitability: PurchaseSuitability,
  { symbol, weightPct, amount, price }: PurchaseSubject,
  context: PlanningContext,
): VerdictWording {
  const { investor } = context;
  const profile = citeProfile(context);
  const limit = formatSizeLimit(investor);
  switch (suitability.reason) {
    case 'leverage':
      return {
        headline: `No, I would skip ${symbol}.`,
        reason: `It multiplies each day’s move, so it can lose most of its value even when the market recovers. That doesn’t fit ${profile}.`,
        conditions: ['Nothing: I never suggest leveraged funds'],
      };
    case 'over_limit':
      return {
        headline: 'Not now.',
        reason: `${symbol} is already ${formatProportion(weightPct)} of your money, and my limit for one holding is ${limit} for ${profile}.`,
        size: `None for now: ${symbol} is already over your ${limit} limit.`,
        conditions: [`It falls below ${limit} of your portfolio as you add to other holdings`],
      };
    case 'funding_need': {
      const { need } = suitability;
      const subject = describeNeedSubject(need);
      const argument =
        need.kind === 'high_interest_debt'
          ? `Repaying it saves a sure ${formatExactPct(need.debt.apr_pct)} a year, which ${symbol} can’t promise.`
          : `It is ${describeNeedSize(need)}, and a surprise bill could force you to sell ${symbol} at a bad time.`;
      return {
        headline: `Not yet: your ${subject} comes first.`,
        reason: argument,
        size: `None until your ${subject} is taken care of.${findCatalogEtf(symbol)?.isBroad ? '' : ` After that, up to ${limit} of your money.`}`,
        conditions: [
          `Your ${subject} is ${need.kind === 'high_interest_debt' ? 'paid off' : 'complete'}`,
        ],
      };
    }
    case 'short_horizon':
      return {
        headline: 'Not with money you need this soon.',
        reason: `${symbol} would have no time to recover from a fall.`,
        conditions: [LATER_GOAL_CONDITION],
      };
    case 'overweight_class': {
      const { assetClass, currentPct, targetPct } = suitability;
      const className = FUND_ROLE_PHRASES[assetClass];
      return {
        headline:
          weightPct > 0
            ? `${symbol} is a sound fund to own, but you don’t need more right now.`
            : `${symbol} is a sound fund, but not what your mix needs next.`,
        reason: `You hold ${formatPct(currentPct, 0)} in ${className}, and the target is ${formatPct(targetPct, 0)} for ${profile}.`,
        conditions: [`Your share of ${className} falls below its target`],
      };
    }
    case 'size_limit': {
      const { maxAmount } = suitability;
      const size = maxAmount.gt(0)
        ? `about ${formatApproximateUsd(maxAmount)}`
        : `${limit} of what you invest`;
      return {
        headline:
          amount.gt(0) && amount.lte(maxAmount)
            ? `That much ${symbol} fits, as a small part of your money.`
            : `Only a little: up to ${size}${weightPct > 0 ? ' more' : ''} in ${symbol}.`,
        reason: `A single bet can fall much further than the market, so I cap it at ${limit} of the portfolio for ${profile}.`,
        size: maxAmount.gt(0) ? `At most ${describeTradeSize(maxAmount, price)}.` : undefined,
        conditions: [`It grows past ${limit} of your portfolio`, BUSINESS_CONDITION],
      };
    }
    case 'fits_target': {
      const className = FUND_ROLE_PHRASES[suitability.assetClass];
      return {
        headline: `Yes, ${symbol} fits your plan.`,
        reason: `It is a broad fund, and ${className} can be about ${formatPct(suitability.targetPct, 0)} of the mix for ${profile}.`,
        conditions: [
          `Your share of ${className} rises ${DRIFT_THRESHOLD_PCT} points over its target`,
        ],
      };
    }
  }
}

export function describeSaleVerdict(
  suitability: SaleSuitability,
  holding: InvestorHolding,
  context: PlanningContext,
): VerdictWording {
  const { symbol } = holding;
  const profile = citeProfile(context);
  const limit = formatSizeLimit(context.investor);
  const weight = formatProportion(holding.weight_pct ?? 0);
  if (suitability.verdict === 'hold') {
    return {
      headline: `Your plan gives no reason to sell ${symbol}.`,
      reason:
        holding.value === null
          ? `I have no price for it, so I can’t weigh it against the limits for ${profile}.`
          : `At ${weight} of your money it fits ${profile}, and a price move alone isn’t a reason to sell.`,
      conditions: hasSizeLimit(holding)
        ? [`It grows past ${limit} of your portfolio`, BUSINESS_CONDITION]
        : ['You need the money within three years'],
    };
  }

  const { sale } = suitability;
  const { amount } = sale;
  const headline = `Consider selling about ${formatApproximateUsd(amount)} of ${symbol}.`;
  const size = `Trim ${symbol} by ${describeTradeSize(amount, holding.price)} of your ${formatQuantity(holding.quantity)}.`;
  switch (suitability.reason) {
    case 'short_horizon':
      return {
        headline,
        reason: 'Money you need within three years belongs in cash or Treasury bills.',
        size,
        sale,
        conditions: [LATER_GOAL_CONDITION],
      };
    case 'over_limit':
      return {
        headline,
        reason: `It is ${weight} of your money, and my limit for one holding is ${limit} for ${profile}.`,
        size,
        sale,
        conditions: [`New money elsewhere brings it under ${limit} of your portfolio`],
      };
    case 'overweight_class':
      return {
        headline,
        reason: `That is about your mix, not a verdict on ${symbol}: you hold more in ${describeMainClass(holding)} than suits ${profile}.`,
        size,
        sale,
        conditions: [`Your mix comes within ${DRIFT_THRESHOLD_PCT} points of its target`],
      };
  }
}

/** `about $16,000, which is 86 shares` */
function describeTradeSize(amount: Decimal, price: string | null): string {
  const shareCount = estimateShareCount(amount, price);
  return `about ${formatApproximateUsd(amount)}${shareCount ? `, which is ${formatShareCount(shareCount)}` : ''}`;
}

function describeMainClass(holding: InvestorHolding): string {
  const weights = getClassWeights(holding);
  return FUND_ROLE_PHRASES[maxBy(ALLOCATION_CLASSES, (assetClass) => weights[assetClass] ?? 0)];
}

export function formatSizeLimit({ profile }: Investor): string {
  return formatExactPct(SINGLE_STOCK_LIMIT_PCT[profile.risk_band]);
}
