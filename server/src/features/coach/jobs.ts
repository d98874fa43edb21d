// SCAFFOLD(coach)
import type { Job } from '../../jobs/jobQueue';
import type { Services } from '../../services';

export function createCoachJobs(_services: Services): Job[] {
  return [];
}
