// SCAFFOLD(market)
import type { Job } from '../../jobs/jobQueue';
import type { Services } from '../../services';

export function createMarketJobs(_services: Services): Job[] {
  return [];
}
