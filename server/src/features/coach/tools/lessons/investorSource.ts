import { loadHoldingsSource, PROFILE_SOURCE } from '../sources';
import type { Source, ToolContext } from '../tool';

/** The part of the user's data that an answer used. */
export type InvestorDataKind = 'portfolio' | 'situation';

export async function loadInvestorSource(
  dataKind: InvestorDataKind,
  context: ToolContext,
): Promise<Source> {
  return dataKind === 'portfolio' ? loadHoldingsSource(context) : PROFILE_SOURCE;
}
