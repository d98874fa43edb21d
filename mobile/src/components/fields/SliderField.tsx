import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '@/theme/tokens';

import { Row } from '../Flex';
import { playSelectionHaptic } from '../haptics';
import { Icon } from '../Icon';
import { Term } from '../Term';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

type SliderFieldProps = {
  label: string;
  /** A glossary name; the label then opens its definition. */
  term?: string;
  value: number;
  /** `value` as the user reads it, such as "25 years". */
  valueText: string;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
  /** Makes `valueText` a button, for typing an exact value. */
  onValuePress?: () => void;
};

export function SliderField({
  label,
  term,
  value,
  valueText,
  min,
  max,
  step = 1,
  onChange,
  onValuePress,
}: SliderFieldProps): ReactElement {
  function changeValue(sliderValue: number): void {
    const nextValue = roundSliderValue(sliderValue);
    if (nextValue === value) return;
    playSelectionHaptic();
    onChange(nextValue);
  }

  function stepValue(increment: number): void {
    onChange(roundSliderValue(Math.min(Math.max(value + increment, min), max)));
  }

  const valueLabel = (
    <Text variant="bodyStrong" weight="bold" isTabular>
      {valueText}
    </Text>
  );

  return (
    <View>
      <Row isWrapping>
        <Text variant="caption" style={styles.label}>
          {term === undefined ? label : <Term name={term}>{label}</Term>}
        </Text>
        {onValuePress ? (
          <Touchable
            aria-label={`Type ${label}`}
            hitSlop={spacing.md}
            style={styles.valueButton}
            onPress={() => onValuePress()}
          >
            {valueLabel}
            <Icon name="edit" size={14} />
          </Touchable>
        ) : (
          valueLabel
        )}
      </Row>
      {/* The native slider would announce a percentage instead of `valueText`. */}
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuetext={valueText}
        style={styles.track}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          stepValue(nativeEvent.actionName === 'increment' ? step : -step)
        }
      >
        <View aria-hidden>
          <Slider
            testID={`${label} slider`}
            value={value}
            minimumValue={min}
            maximumValue={max}
            step={step}
            tapToSeek
            minimumTrackTintColor={colors.primary}
            maximumTrackTintColor={colors.track}
            thumbTintColor={colors.text}
            style={styles.slider}
            onValueChange={changeValue}
          />
        </View>
      </View>
    </View>
  );
}

/** The iOS slider holds a 32-bit float, so a step of 0.1 arrives as 0.10000000149. */
function roundSliderValue(value: number): number {
  return Number(value.toPrecision(7));
}

const styles = StyleSheet.create({
  label: { flex: 1, minWidth: '35%' },
  valueButton: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  track: { marginTop: -spacing.xs, marginBottom: -spacing.sm },
  slider: {
    height: sizes.touchTarget,
    // Android pads the track by the thumb's width.
    marginHorizontal: Platform.OS === 'android' ? -spacing.md : 0,
  },
});
