import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DonutChart as KitDonutChart } from 'react-native-chart-kit/v2';

import { colors, sizes, spacing } from '@/theme/tokens';
import { applyOpacity } from '@/theme/tones';

import { FittedText } from '../FittedText';
import { Row } from '../Flex';
import { playSelectionHaptic } from '../haptics';
import { ChoiceSheet } from '../sheets/ChoiceSheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useIsNarrow } from '../useIsNarrow';
import { AxisLabel } from './AxisLabel';
import { CHART_THEME } from './chartKit';
import { LegendMarker } from './Legend';

type DonutSlice = {
  label: string;
  /** Replaces `label` in the legend of a narrow screen. */
  shortLabel: string;
  value: number;
  /** Shown in the legend, such as "44%". */
  valueText: string;
  color: string;
};

type DonutChartProps = {
  /** What the chart shows, in a sentence, for screen readers. */
  summary: string;
  slices: readonly DonutSlice[];
  /** The centre's figure and caption while no slice is selected. */
  centerValue: string;
  centerLabel: string;
  /** The label of the selected slice, if there is one. */
  selectedLabel: string | undefined;
  onSelect: (index: number | null) => void;
};

const REGULAR_LAYOUT = { ringSize: 120, minLegendWidth: 150, gap: 'lg' } as const;
const NARROW_LAYOUT = { ringSize: 92, minLegendWidth: 130, gap: 'xs' } as const;
// chart-kit keeps this much around the ring.
const KIT_PADDING = 10;

/** For a Card. The legend moves under the ring when the two do not fit side by side. */
export function DonutChart({
  summary,
  slices,
  centerValue,
  centerLabel,
  selectedLabel,
  onSelect,
}: DonutChartProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrow();
  const { ringSize, minLegendWidth, gap } =
    isNarrow && fontScale <= 1 ? NARROW_LAYOUT : REGULAR_LAYOUT;
  const [isChoosing, setIsChoosing] = useState(false);
  const selectedIndex = slices.findIndex(({ label }) => label === selectedLabel);
  const selectedSlice = slices[selectedIndex];

  function toggleSlice(index: number): void {
    playSelectionHaptic();
    onSelect(index === selectedIndex ? null : index);
  }

  function getSliceColor(slice: DonutSlice): string {
    return selectedSlice && slice !== selectedSlice ? applyOpacity(slice.color, 0.25) : slice.color;
  }

  return (
    <Row gap={gap} justify="center" isWrapping>
      <View
        accessible
        role="img"
        aria-label={summary}
        style={[styles.ring, { width: ringSize, height: ringSize }]}
      >
        <View aria-hidden style={styles.plot}>
          <KitDonutChart
            data={slices.map(({ label, value }) => ({ label, value }))}
            valueKey="value"
            labelKey="label"
            colors={slices.map(getSliceColor)}
            width={ringSize + KIT_PADDING * 2}
            height={ringSize + KIT_PADDING * 2}
            theme={CHART_THEME}
            innerRadiusRatio={0.68}
            legend={false}
            sliceSeparator={{ visible: slices.length > 1, color: colors.surface, width: 2.5 }}
            activeSlice={{ activeOffset: 0, activeScale: 1, inactiveOpacity: 1, strokeWidth: 0 }}
            interaction={{ mode: 'tap', onSelect: ({ index }) => toggleSlice(index) }}
          />
        </View>
        <View style={[styles.center, { width: ringSize * 0.6 }]}>
          <FittedText variant="heading" align="center">
            {selectedSlice?.valueText ?? centerValue}
          </FittedText>
          <AxisLabel align="center">{selectedSlice ? 'of total' : centerLabel}</AxisLabel>
        </View>
      </View>
      {/* One row is too low for a finger, so the whole legend is the touch target. */}
      <Touchable
        accessibilityHint="Filters by one of these"
        style={[styles.legend, { flexBasis: minLegendWidth * fontScale }]}
        onPress={() => setIsChoosing(true)}
      >
        {slices.map((slice) => (
          <Row key={slice.label} style={styles.legendRow}>
            <LegendMarker color={getSliceColor(slice)} />
            <Text
              variant="bodySmall"
              color={selectedSlice && slice !== selectedSlice ? 'textSecondary' : 'text'}
              style={styles.legendLabel}
            >
              {isNarrow ? slice.shortLabel : slice.label}
            </Text>
            <Text variant="bodySmall" weight="semibold" color="text" isTabular>
              {slice.valueText}
            </Text>
          </Row>
        ))}
      </Touchable>
      <ChoiceSheet
        isVisible={isChoosing}
        title="Filter"
        choices={[
          { value: null, label: 'Everything', leading: <LegendMarker color={colors.text} /> },
          ...slices.map(({ label, valueText, color }, value) => ({
            value,
            label,
            description: `${valueText} of total`,
            leading: <LegendMarker color={color} />,
          })),
        ]}
        value={selectedSlice ? selectedIndex : null}
        onChange={onSelect}
        onClose={() => setIsChoosing(false)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: spacing.sm,
  },
  plot: { position: 'absolute', top: -KIT_PADDING, left: -KIT_PADDING },
  center: { pointerEvents: 'none' },
  legend: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  legendRow: { paddingVertical: spacing.xs },
  legendLabel: { flex: 1 },
});
