import type { Job } from '../../jobs/jobQueue';
import type { Services } from '../../services';
import { FOLLOW_REQUEST_PUSH_JOB, pushPayloadSchema } from './notificationService';

export function createCommunityJobs({ community }: Services): Job[] {
  return [
    {
      name: FOLLOW_REQUEST_PUSH_JOB,
      run: (payload) => community.sendFollowRequestPush(pushPayloadSchema.parse(payload)),
    },
  ];
}
