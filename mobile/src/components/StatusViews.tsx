import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeError } from '@/api/apiError';
import { spacing } from '@/theme/tokens';

import { Button, type Action } from './Button';
import { Illustration, type IllustrationName } from './Illustration';
import { Notice } from './Notice';
import { Text } from './Text';
import { useHasLargeText } from './useHasLargeText';
import { useIsNarrow } from './useIsNarrow';

type EmptyViewProps = {
  illustration: IllustrationName;
  title: string;
  message?: string;
  action?: Action & { variant?: 'primary' | 'secondary' | 'coach' };
  /** A smaller picture and less padding, for one section of a screen. */
  isCompact?: boolean;
};

type OfflineViewProps = {
  onRetry: () => void;
  /** A one-line banner, for one section of a screen. */
  isCompact?: boolean;
};

type ErrorViewProps = OfflineViewProps & { error: unknown };

/** A picture, one sentence and one action, centred in the free space. */
export function EmptyView({
  illustration,
  title,
  message,
  action,
  isCompact = false,
}: EmptyViewProps): ReactElement {
  const isNarrow = useIsNarrow();
  const hasLargeText = useHasLargeText();
  return (
    <View style={[styles.view, !isCompact && styles.fullView]}>
      {!hasLargeText && (
        <Illustration name={illustration} width={isCompact || isNarrow ? 128 : 184} />
      )}
      <Text role="heading" variant={isCompact ? 'subheading' : 'heading'} align="center">
        {title}
      </Text>
      {message !== undefined && (
        <Text variant="bodySmall" align="center" style={!hasLargeText && styles.message}>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

export function ErrorView({ error, onRetry, isCompact = false }: ErrorViewProps): ReactElement {
  const message = describeError(error);
  if (isCompact)
    return <Notice tone="loss" message={message} action={{ label: 'Retry', onPress: onRetry }} />;
  return (
    <EmptyView
      illustration="error"
      title="This didn’t load"
      message={message}
      action={createRetryAction(onRetry)}
    />
  );
}

export function OfflineView({ onRetry, isCompact = false }: OfflineViewProps): ReactElement {
  if (isCompact) {
    return (
      <Notice
        icon="offline"
        message="You’re offline. Connect to see this."
        action={{ label: 'Retry', onPress: onRetry }}
      />
    );
  }
  return (
    <EmptyView
      illustration="offline"
      title="You’re offline"
      message="This will load once you’re back online."
      action={createRetryAction(onRetry)}
    />
  );
}

export function createRetryAction(onRetry: () => void): EmptyViewProps['action'] {
  return { label: 'Retry', icon: 'refresh', variant: 'secondary', onPress: onRetry };
}

const styles = StyleSheet.create({
  view: { alignItems: 'center', justifyContent: 'center', gap: 6, paddingVertical: spacing.sm },
  fullView: { flexGrow: 1, paddingVertical: spacing.xl, paddingHorizontal: spacing.lg },
  message: { maxWidth: 296 },
  action: { minWidth: 168, marginTop: spacing.md },
});
