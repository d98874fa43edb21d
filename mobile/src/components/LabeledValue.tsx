import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, type ColorName } from '@/theme/tokens';

import { FittedText } from './FittedText';
import { TERM_HINT, termUnderline } from './Term';
import { openTerm } from './termStore';
import { CompactTextScale, Text } from './Text';
import { Touchable } from './Touchable';

type LabeledValueProps = {
  label: string;
  value: string;
  valueColor?: ColorName;
  caption?: string;
  /** A glossary name; tapping the tile then opens its definition. */
  term?: string;
  onPress?: () => void;
};

/** A tile with an uppercase label over a figure. Lay tiles out with TileGrid. */
export function LabeledValue({
  label,
  value,
  valueColor,
  caption,
  term,
  onPress,
}: LabeledValueProps): ReactElement {
  const content = (
    <CompactTextScale>
      <Text variant="label" style={term !== undefined && termUnderline}>
        {label}
      </Text>
      <View>
        <FittedText variant="subheading" color={valueColor} isTabular>
          {value}
        </FittedText>
        {caption !== undefined && <Text variant="caption">{caption}</Text>}
      </View>
    </CompactTextScale>
  );
  const handlePress = term === undefined ? onPress : () => openTerm(term);

  if (!handlePress)
    return (
      <View accessible style={styles.tile}>
        {content}
      </View>
    );
  return (
    <Touchable
      accessibilityHint={term && TERM_HINT}
      style={styles.tile}
      onPress={() => handlePress()}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: 2,
    paddingVertical: spacing.sm + 1,
    paddingHorizontal: 10,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceRaised,
  },
});
