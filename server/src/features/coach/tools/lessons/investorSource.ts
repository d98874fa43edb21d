import type { Source, ToolContext } from '../tool';

/** The part of the user's data that an answer used. */
export type InvestorDataKind = 'portfolio' | 'situation';

export async function loadInvestorSource(
  dataKind: InvestorDataKind,
  { investor, market }: ToolContext,
): Promise<Source> {
  if (dataKind === 'situation') {
    return { title: 'Your profile and financial situation', as_of: null, url: null };
  }
  const { is_sample_data } = await market.getStatus();
  return {
    title: is_sample_data ? 'Your holdings, at sample prices' : 'Your holdings',
    as_of: investor?.portfolio.freshness?.as_of ?? null,
    url: null,
  };
}
