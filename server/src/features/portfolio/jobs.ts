import type { Job } from '../../jobs/jobQueue';
import type { Services } from '../../services';

export function createPortfolioJobs({ portfolio }: Services): Job[] {
  return [
    {
      name: 'delete_expired_edit_records',
      schedule: '41 7 * * *',
      run: portfolio.deleteExpiredEditRecords,
    },
  ];
}
