import { DAILY_LIMIT_MESSAGE } from '@keelson/core/api/coach';
import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';

import type { SendBlocker } from '../hooks/useSendBlocker';

type SendBlockerNoticeProps = { blocker: SendBlocker };

export function SendBlockerNotice({ blocker }: SendBlockerNoticeProps): ReactElement {
  if (blocker === 'offline') {
    return <Notice tone="neutral" icon="offline" message="Coach needs a connection" />;
  }
  return <Notice tone="warning" icon="hourglass" message={DAILY_LIMIT_MESSAGE} />;
}
