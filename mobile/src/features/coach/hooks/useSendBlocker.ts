import { useIsOnline } from '@/api/connectivity';

import { useCoachStatus } from './useCoachStatus';

export type SendBlocker = 'offline' | 'dailyLimit';

/** Returns why no message can be sent now, or null when one can. */
export function useSendBlocker(): SendBlocker | null {
  const isOnline = useIsOnline();
  const status = useCoachStatus().data;
  if (!isOnline) return 'offline';
  return status?.remaining_message_count === 0 ? 'dailyLimit' : null;
}
