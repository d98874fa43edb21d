// SCAFFOLD(portfolio)
import type { Job } from '../../jobs/jobQueue';
import type { Services } from '../../services';

export function createPortfolioJobs(_services: Services): Job[] {
  return [];
}
