import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing } from '@/theme/tokens';
import { applyOpacity, getToneTint } from '@/theme/tones';

import { Column, Row } from '../Flex';
import { playSelectionHaptic } from '../haptics';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

type OptionCardProps = {
  label: string;
  description?: string;
  icon?: IconName;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  /** `tile` puts the icon above the label, for a grid. */
  layout?: 'row' | 'tile';
  /** The colour when selected; `gain` and `loss` mark a right and a wrong quiz answer. */
  tone?: 'primary' | 'gain' | 'loss';
  /** Blocks presses. A selected card keeps its full colour. */
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

const MARK_SIZE = 20;

export function OptionCard({
  label,
  description,
  icon,
  isSelected,
  onPress,
  role = 'radio',
  layout = 'row',
  tone = 'primary',
  isDisabled = false,
  style,
}: OptionCardProps): ReactElement {
  const selectedStyle = {
    opacity: 1,
    borderColor: colors[tone],
    backgroundColor: tone === 'primary' ? colors.primaryContainer : getToneTint(tone),
  };
  const text = (
    <Column gap="none" flex={layout === 'row' ? 1 : undefined}>
      <Text variant="bodyStrong">{label}</Text>
      {description !== undefined && <Text variant="caption">{description}</Text>}
    </Column>
  );

  function selectOption(): void {
    playSelectionHaptic();
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      disabled={isDisabled}
      style={[styles.card, styles[layout], isSelected && selectedStyle, style]}
      onPress={selectOption}
    >
      <Row gap="md" justify="space-between">
        {icon && <Icon name={icon} size={26} color={isSelected ? tone : 'textSecondary'} />}
        {layout === 'row' && text}
        <View style={styles.mark}>
          {isSelected ? (
            <Icon
              name={tone === 'loss' ? 'closeCircleFilled' : 'checkCircleFilled'}
              color={tone}
              size={MARK_SIZE}
            />
          ) : (
            <View style={styles.emptyMark} />
          )}
        </View>
      </Row>
      {layout === 'tile' && text}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.control },
  row: {
    minHeight: sizes.control,
    justifyContent: 'center',
    paddingVertical: spacing.md,
    paddingHorizontal: 14,
    borderRadius: radii.control,
  },
  tile: { gap: 14, padding: spacing.lg, borderRadius: radii.card },
  mark: { width: MARK_SIZE, height: MARK_SIZE },
  emptyMark: {
    flex: 1,
    margin: 1,
    borderWidth: 1.5,
    borderColor: applyOpacity(colors.textSecondary, 0.6),
    borderRadius: radii.pill,
  },
});
