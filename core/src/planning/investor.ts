import type { Portfolio, PricedHolding } from '../api/portfolio';
import type { Profile } from '../api/profile';
import type { Situation } from '../api/situation';

export type InvestorProfile = Pick<Profile, 'goals' | 'horizon_years' | 'risk_score' | 'risk_band'>;

export type InvestorHolding = Omit<PricedHolding, 'id' | 'note' | 'version' | 'split_notice'>;

export type InvestorPortfolio = Omit<
  Portfolio,
  'id' | 'name' | 'visibility' | 'base_currency' | 'holdings'
> & {
  /** Largest value first. */
  holdings: InvestorHolding[];
};

/** One user's profile, situation and priced holdings, without name, handle, IDs or notes. */
export type Investor = {
  profile: InvestorProfile;
  situation: Situation;
  portfolio: InvestorPortfolio;
  /** The year from which ages and horizons are counted. */
  currentYear: number;
};

export function createInvestor(
  { goals, horizon_years, risk_score, risk_band }: Profile,
  situation: Situation,
  { id, name, visibility, base_currency, holdings, ...figures }: Portfolio,
  currentYear: number,
): Investor {
  return {
    profile: { goals, horizon_years, risk_score, risk_band },
    situation,
    portfolio: {
      ...figures,
      holdings: holdings.map(({ id, note, version, split_notice, ...holding }) => holding),
    },
    currentYear,
  };
}
