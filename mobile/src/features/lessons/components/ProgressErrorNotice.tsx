import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';

import { useLessonProgress } from '../hooks/useLessonProgress';

/** Without it, progress that failed to load would look like no progress. */
export function ProgressErrorNotice(): ReactElement | null {
  const { isLoadingError, refetch } = useLessonProgress();
  if (!isLoadingError) return null;
  return (
    <Notice
      tone="warning"
      message="We couldn’t load your progress."
      action={{ label: 'Retry', onPress: () => void refetch() }}
    />
  );
}
