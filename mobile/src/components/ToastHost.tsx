import { useEffect, useId, useLayoutEffect, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import ToastManager, { Toast } from 'toastify-react-native';
import { create } from 'zustand';

import { colors, radii, sizes, spacing } from '@/theme/tokens';
import { getToneColor } from '@/theme/tones';

import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { hideToast, useToastStore, type ToastContent } from './toast';

type ToastOverlayProps = { toast: ToastContent };

const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 7000;

const TOAST_CONFIG = {
  default: ({ props }: { props: ToastContent }): ReactElement => <ToastCard {...props} />,
};

const useHostStore = create<{ hostIds: string[] }>(() => ({ hostIds: [] }));

/**
 * A sheet is a window above the root view, so the root and each open sheet have a host. The one
 * that mounted last shows the toast.
 */
export function ToastHost(): ReactElement | null {
  const hostId = useId();
  const isTopmost = useHostStore(({ hostIds }) => hostIds.at(-1) === hostId);
  const toast = useToastStore((state) => state.toast);

  useEffect(() => registerHost(hostId), [hostId]);

  return isTopmost && toast ? <ToastOverlay key={toast.id} toast={toast} /> : null;
}

function registerHost(hostId: string): () => void {
  useHostStore.setState(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
  return () =>
    useHostStore.setState(({ hostIds }) => ({ hostIds: hostIds.filter((id) => id !== hostId) }));
}

/** Sits under the header, where the keyboard cannot cover it. */
function ToastOverlay({ toast }: ToastOverlayProps): ReactElement {
  const insets = useSafeAreaInsets();

  useLayoutEffect(() => {
    const visibilityTime = toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS;
    Toast.show({ props: toast, visibilityTime, onHide: hideToast });
    return Toast.hide;
  }, [toast]);

  const topOffset = insets.top + sizes.touchTarget + spacing.lg;
  const manager = (
    <ToastManager
      config={TOAST_CONFIG}
      useModal={false}
      showProgressBar={false}
      topOffset={topOffset}
    />
  );

  if (Platform.OS !== 'ios') return manager;
  // iOS presents modal screens above the root view, so the toast needs the window itself.
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {manager}
    </FullWindowOverlay>
  );
}

function ToastCard({
  message,
  tone = 'gain',
  icon = 'checkCircleFilled',
  action,
}: ToastContent): ReactElement {
  function runAction(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <View style={styles.card}>
      <Icon name={icon} color={getToneColor(tone)} />
      <Text role="status" variant="bodySmall" weight="medium" color="text" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button label={action.label} variant="text" style={styles.action} onPress={runAction} />
      )}
      <IconButton
        variant="bare"
        icon="close"
        color="textSecondary"
        label="Hide message"
        onPress={hideToast}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: spacing.gutter,
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderColor: colors.track,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 8px 24px ${colors.scrim}`,
  },
  message: { flex: 1, paddingVertical: 14, paddingLeft: spacing.sm },
  action: { paddingHorizontal: spacing.sm },
});
