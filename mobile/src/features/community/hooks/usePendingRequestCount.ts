import { useFollowers } from './communityQueries';

/** The number on the Community tab. */
export function usePendingRequestCount(): number {
  return useFollowers('pending').data?.totalCount ?? 0;
}
