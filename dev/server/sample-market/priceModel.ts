import { countDaysBetween } from '@keelson/core/math/calendarDate';
import type { TradingSession } from '@keelson/server/calendar/tradingSessions';

import { convertToYears, hashText, sampleBrownianPath } from './noise';

const MARKET_SEED = 8802;

/** The Monday on which each instrument closes at its `anchorPrice`. */
const ANCHOR_DATE = '2026-11-02';

const MAX_FUTURE_GROWTH_PCT = 8;

/** The share of a day's variance that falls between one close and the next open. */
const OVERNIGHT_FRACTION = 0.15;

/** Instruments that share a factor move together. */
export type FactorExposure = { seed: number; volatility: number };

export type PriceModel = {
  anchorPrice: number;
  /** The yearly trend up to the anchor date. */
  pastGrowthPct: number;
  exposures: FactorExposure[];
};

/** Takes each factor's annual volatility in percent, by factor name. */
export function createExposures(volatilityPcts: Record<string, number>): FactorExposure[] {
  return Object.entries(volatilityPcts).map(([factorName, volatilityPct]) => ({
    seed: getFactorSeed(factorName),
    volatility: volatilityPct / 100,
  }));
}

/** A factor's level at the close of `date`, in annual standard deviations. */
export function getFactorLevel(factorName: string, date: string): number {
  return sampleBrownianPath(getFactorSeed(factorName), getCloseTime(date));
}

/** Depends on nothing but its parameters, so past prices never change. A weekend gives Friday's. */
export function getClose(model: PriceModel, date: string): number {
  return getPrice(model, getCloseTime(date));
}

export function getIntradayPrice(
  model: PriceModel,
  session: TradingSession,
  timeMs: number,
): number {
  const durationMs = session.closesAt.getTime() - session.opensAt.getTime();
  const remainingFraction = Math.max(session.closesAt.getTime() - timeMs, 0) / durationMs;
  return getPrice(model, getCloseTime(session.date) - remainingFraction * (1 - OVERNIGHT_FRACTION));
}

function getPrice({ anchorPrice, pastGrowthPct, exposures }: PriceModel, time: number): number {
  const futureGrowthPct = Math.min(Math.max(pastGrowthPct, 0), MAX_FUTURE_GROWTH_PCT);
  let logReturn =
    Math.log1p((time < 0 ? pastGrowthPct : futureGrowthPct) / 100) * convertToYears(time);
  for (const { seed, volatility } of exposures) {
    logReturn += volatility * sampleBrownianPath(seed, time);
  }
  return Math.max(Math.round(anchorPrice * Math.exp(logReturn) * 100), 1) / 100;
}

/** Weekdays since the anchor date. */
function getCloseTime(date: string): number {
  const dayCount = countDaysBetween(ANCHOR_DATE, date);
  const weekCount = Math.floor(dayCount / 7);
  return weekCount * 5 + Math.min(dayCount - weekCount * 7, 4);
}

function getFactorSeed(factorName: string): number {
  return hashText(`${MARKET_SEED} ${factorName}`);
}
