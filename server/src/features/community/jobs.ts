// SCAFFOLD(community)
import type { Job } from '../../jobs/jobQueue';
import type { Services } from '../../services';

export function createCommunityJobs(_services: Services): Job[] {
  return [];
}
