import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import ToastManager, { Toast } from 'toastify-react-native';

import { colors, radii, sizes, spacing } from '@/theme/tokens';
import { getToneColor } from '@/theme/tones';

import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import type { ToastOptions } from './toast';

type ToastCardProps = ToastOptions & { message: string };

const TOAST_CONFIG = {
  default: ({ text1, props }: { text1: string; props: ToastOptions }): ReactElement => (
    <ToastCard message={text1} {...props} />
  ),
};

/** Toasts appear under the header, where neither the keyboard nor a sheet covers them. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  const topOffset = insets.top + sizes.touchTarget + spacing.xl;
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
}: ToastCardProps): ReactElement {
  function runAction(): void {
    Toast.hide();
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
        onPress={Toast.hide}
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
