import type { Job } from '../../jobs/jobQueue';
import type { Services } from '../../services';

export function createFundsJobs({ funds }: Services): Job[] {
  return [
    {
      name: 'sync_funds',
      // Most 13Fs arrive just after the New York close, which the 22:40 run picks up.
      schedule: '40 4,10,16,22 * * *',
      runsAtStartup: true,
      run: funds.syncActiveFunds,
    },
  ];
}
