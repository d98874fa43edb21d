import type { Job } from '../../jobs/jobQueue';
import type { Services } from '../../services';

export const REFRESH_INSTRUMENTS_JOB = 'refresh_instruments';

export function createMarketJobs({ market }: Services): Job[] {
  return [
    {
      // It downloads the list only if the stored one is out of date, so a restart costs no calls.
      name: 'load_instruments',
      runsAtStartup: true,
      run: async () => void (await market.listActiveInstruments()),
    },
    { name: REFRESH_INSTRUMENTS_JOB, schedule: '0 11 * * *', run: market.refreshInstruments },
    {
      name: 'delete_unused_market_documents',
      schedule: '30 7 * * *',
      run: market.deleteUnusedDocuments,
    },
  ];
}
