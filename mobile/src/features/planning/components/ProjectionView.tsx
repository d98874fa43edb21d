import type { GoalProjection } from '@keelson/core/api/planning';
import { formatAbbreviatedUsd } from '@keelson/core/formatting/numbers';
import { formatProbability } from '@keelson/core/planning/successProbability';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { LineChart } from '@/components/charts/LineChart';
import { Row } from '@/components/Flex';
import { LabeledValue } from '@/components/LabeledValue';
import { Text } from '@/components/Text';
import { TileGrid } from '@/components/TileGrid';
import { useIsNarrow } from '@/components/useIsNarrow';
import { colors, spacing } from '@/theme/tokens';
import { maxFontScales } from '@/theme/typography';

import { interpolateYearly, listAxisYears } from '../projectionChart';

type ProjectionViewProps = {
  projection: GoalProjection;
  /** Replaces the words beside the success probability. */
  probabilityCaption?: string;
  /** Sits between the chart and the outcome tiles. */
  children?: ReactNode;
};

const CHART_HEIGHT = 112;

/** A goal's headline figure, percentile chart and outcomes. All three follow a finger on the chart. */
export function ProjectionView({
  projection: { years, scenario, target_amount, target_year },
  probabilityCaption = 'chance of reaching your goal',
  children,
}: ProjectionViewProps): ReactElement {
  const [scrubIndex, setScrubIndex] = useState<number | null>(null);
  const runSuffix = useIsNarrow() ? '' : ' run';
  const expandSeries = (values: number[]): number[] => interpolateYearly(years, values);
  const percentile10 = expandSeries(scenario.percentile10);
  const median = expandSeries(scenario.median);
  const percentile90 = expandSeries(scenario.percentile90);

  const firstYear = target_year - (median.length - 1);
  const selectedIndex = scrubIndex ?? median.length - 1;
  const formatSelected = (values: number[]): string =>
    formatAbbreviatedUsd(Math.round(values[selectedIndex] ?? 0));
  const probabilityPct = scrubIndex === null ? scenario.success_probability_pct : null;

  return (
    <>
      <Row align="flex-end">
        <Text variant="hero" isTabular>
          {probabilityPct === null ? formatSelected(median) : formatProbability(probabilityPct)}
        </Text>
        <Text
          variant="bodySmall"
          maxFontSizeMultiplier={maxFontScales.compact}
          style={styles.caption}
        >
          {probabilityPct === null ? `typical by ${firstYear + selectedIndex}` : probabilityCaption}
        </Text>
      </Row>
      <LineChart
        summary={`Projected value in ${firstYear + selectedIndex}: ${formatSelected(percentile10)} in a poor run, ${formatSelected(median)} in a typical run and ${formatSelected(percentile90)} in a strong run`}
        series={[{ values: median, color: colors.primary, variant: 'line' }]}
        bands={[
          { lower: percentile10, upper: percentile90, color: colors.primary },
          {
            lower: expandSeries(scenario.percentile25),
            upper: expandSeries(scenario.percentile75),
            color: colors.primary,
          },
        ]}
        referenceLine={
          target_amount === null
            ? undefined
            : { value: Number(target_amount), label: `Goal ${formatAbbreviatedUsd(target_amount)}` }
        }
        xLabels={listAxisYears(firstYear, target_year)}
        height={CHART_HEIGHT}
        onScrub={setScrubIndex}
      />
      {children}
      <TileGrid>
        <LabeledValue label={`Poor${runSuffix}`} value={formatSelected(percentile10)} />
        <LabeledValue label="Typical" value={formatSelected(median)} />
        <LabeledValue label={`Strong${runSuffix}`} value={formatSelected(percentile90)} />
      </TileGrid>
    </>
  );
}

// The padding puts the caption's last line on the baseline of the figure.
const styles = StyleSheet.create({ caption: { flex: 1, paddingBottom: spacing.xs } });
