// SCAFFOLD(filings)
import type { Job } from '../../jobs/jobQueue';
import type { Services } from '../../services';

export function createFundsJobs(_services: Services): Job[] {
  return [];
}
