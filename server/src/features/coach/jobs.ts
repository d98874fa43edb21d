import type { Job } from '../../jobs/jobQueue';
import type { Services } from '../../services';

export function createCoachJobs({ coach }: Services): Job[] {
  return [
    { name: 'delete_expired_coach_rows', schedule: '41 3 * * *', run: coach.deleteExpiredRows },
  ];
}
