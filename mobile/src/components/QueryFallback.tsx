import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { hasErrorCode } from '@/api/apiError';
import { spacing } from '@/theme/tokens';

import { Column } from './Flex';
import { ErrorView, OfflineView } from './StatusViews';
import { showToast } from './toast';

export type QueryFallbackProps = {
  query: Pick<UseQueryResult, 'error' | 'fetchStatus'> & { refetch: () => Promise<unknown> };
  /** Skeletons in the shape of the content. */
  skeleton: ReactNode;
  /** Shows errors as a one-line banner, for one section of a screen. */
  isCompact?: boolean;
  /** Pads the skeleton, directly inside a `fixed` Screen. */
  hasGutter?: boolean;
};

/** The loading, offline or error state of a query that has no data. */
export function QueryFallback({
  query,
  skeleton,
  isCompact = false,
  hasGutter = false,
}: QueryFallbackProps): ReactElement {
  const { error, fetchStatus } = query;

  if (fetchStatus === 'paused')
    return <OfflineView isCompact={isCompact} onRetry={reportStillOffline} />;

  if (error && fetchStatus === 'idle') {
    const retryQuery = (): void => void query.refetch();
    if (hasErrorCode(error, 'offline'))
      return <OfflineView isCompact={isCompact} onRetry={retryQuery} />;
    return <ErrorView error={error} isCompact={isCompact} onRetry={retryQuery} />;
  }

  return (
    <Column accessible role="progressbar" aria-label="Loading" style={hasGutter && styles.gutter}>
      {skeleton}
    </Column>
  );
}

/** A paused query resumes by itself, so Retry has only this to say. */
function reportStillOffline(): void {
  showToast('Still no connection', { icon: 'offline', tone: 'neutral' });
}

const styles = StyleSheet.create({
  gutter: {
    flex: 1,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.gutter,
    overflow: 'hidden',
  },
});
