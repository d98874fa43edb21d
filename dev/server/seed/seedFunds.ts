import type { SeedContext } from './seedContext';

/** Real filings take minutes to import, so those are left to the job that runs at startup. */
export async function seedFunds({ filings, marketData, services }: SeedContext): Promise<void> {
  if (filings.isSampleData && marketData.isSampleData) await services.funds.syncActiveFunds();
}
