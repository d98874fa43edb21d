/**
 * US federal limits and brackets in whole dollars, as of 2027-01-08. They were taken from press
 * reports and public tax software that cite the IRS documents below, so text that shows one says
 * "about" and names the year.
 */
export type TaxLimits = {
  taxYear: number;
  irsDocuments: string[];
  workplaceDeferralLimit: number;
  workplaceCatchUp: number;
  /** Replaces `workplaceCatchUp` at these ages. */
  workplaceCatchUp60To63: number;
  /** Employee plus employer contributions. */
  workplaceTotalLimit: number;
  /** Prior-year wages above which a workplace catch-up contribution must be Roth. */
  rothCatchUpWageThreshold: number;
  iraLimit: number;
  iraCatchUp: number;
  hsaSelfLimit: number;
  hsaFamilyLimit: number;
  hsaCatchUp: number;
  byFilingStatus: Record<FilingStatus, FilingStatusLimits>;
};

export const FILING_STATUSES = ['single', 'joint'] as const;
export type FilingStatus = (typeof FILING_STATUSES)[number];

type FilingStatusLimits = {
  standardDeduction: number;
  rothPhaseOut: { start: number; end: number };
  /** The highest taxable income of each band, by rate in percent. 20% applies above. */
  capitalGainsTops: Record<0 | 15, number>;
  /** The highest taxable income of each band, by rate in percent. 37% applies above. */
  bracketTops: Record<10 | 12 | 22 | 24 | 32 | 35, number>;
};

export const IRS_GUIDANCE_URL = 'https://www.irs.gov/irb';

const LIMITS_2026: TaxLimits = {
  taxYear: 2026,
  irsDocuments: ['Notice 2025-67', 'Rev. Proc. 2025-19', 'Rev. Proc. 2025-32'],
  workplaceDeferralLimit: 24_500,
  workplaceCatchUp: 8_000,
  workplaceCatchUp60To63: 11_250,
  workplaceTotalLimit: 72_000,
  rothCatchUpWageThreshold: 150_000,
  iraLimit: 7_500,
  iraCatchUp: 1_100,
  hsaSelfLimit: 4_400,
  hsaFamilyLimit: 8_750,
  hsaCatchUp: 1_000,
  byFilingStatus: {
    single: {
      standardDeduction: 16_100,
      rothPhaseOut: { start: 153_000, end: 168_000 },
      capitalGainsTops: { 0: 49_450, 15: 545_500 },
      bracketTops: { 10: 12_400, 12: 50_400, 22: 105_700, 24: 201_775, 32: 256_225, 35: 640_600 },
    },
    joint: {
      standardDeduction: 32_200,
      rothPhaseOut: { start: 242_000, end: 252_000 },
      capitalGainsTops: { 0: 98_900, 15: 613_700 },
      bracketTops: { 10: 24_800, 12: 100_800, 22: 211_400, 24: 403_550, 32: 512_450, 35: 768_700 },
    },
  },
};

const LIMITS_2027: TaxLimits = {
  taxYear: 2027,
  irsDocuments: ['Notice 2026-66', 'Rev. Proc. 2026-24', 'Rev. Proc. 2026-35'],
  workplaceDeferralLimit: 25_500,
  workplaceCatchUp: 8_500,
  workplaceCatchUp60To63: 11_750,
  workplaceTotalLimit: 75_000,
  rothCatchUpWageThreshold: 155_000,
  iraLimit: 7_500,
  iraCatchUp: 1_100,
  hsaSelfLimit: 4_500,
  hsaFamilyLimit: 9_000,
  hsaCatchUp: 1_000,
  byFilingStatus: {
    single: {
      standardDeduction: 16_600,
      rothPhaseOut: { start: 158_000, end: 173_000 },
      capitalGainsTops: { 0: 51_050, 15: 563_200 },
      bracketTops: { 10: 12_800, 12: 52_025, 22: 109_125, 24: 208_325, 32: 264_550, 35: 661_375 },
    },
    joint: {
      standardDeduction: 33_200,
      rothPhaseOut: { start: 250_000, end: 260_000 },
      capitalGainsTops: { 0: 102_100, 15: 633_600 },
      bracketTops: { 10: 25_600, 12: 104_050, 22: 218_250, 24: 416_650, 32: 529_100, 35: 793_650 },
    },
  },
};

const LIMITS_NEWEST_FIRST = [LIMITS_2027, LIMITS_2026];

/** Returns the recorded year nearest to `calendarYear`. Show its `taxYear` beside each figure. */
export function getTaxLimits(calendarYear: number): TaxLimits {
  return LIMITS_NEWEST_FIRST.find(({ taxYear }) => taxYear <= calendarYear) ?? LIMITS_2026;
}
