import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes, type ColorName } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type IconButtonProps = {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** `coach` is the round, filled send button. */
  variant?: 'bordered' | 'bare' | 'coach';
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  variant = 'bordered',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      style={[styles.button, styles[variant]]}
      onPress={() => onPress()}
    >
      <Icon name={icon} color={color} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  bordered: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.control,
  },
  bare: {},
  coach: { borderRadius: radii.pill, backgroundColor: colors.coachFill },
});
