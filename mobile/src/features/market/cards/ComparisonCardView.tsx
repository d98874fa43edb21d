import type { MarketCardOf } from '@keelson/core/api/coach-cards/marketCards';
import { formatCalendarDate } from '@keelson/core/formatting/dates';
import { formatSignedPct } from '@keelson/core/formatting/numbers';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardLink } from '@/components/CardLink';
import { LegendMarker } from '@/components/charts/Legend';
import { LineChart } from '@/components/charts/LineChart';
import { FittedText } from '@/components/FittedText';
import { Column, Row } from '@/components/Flex';
import { Text } from '@/components/Text';
import { TileGrid } from '@/components/TileGrid';
import { Touchable } from '@/components/Touchable';
import type { CardViewProps } from '@/features/coach/cards/cardViews';
import { chartColors, colors, radii, spacing } from '@/theme/tokens';
import { getChangeColor } from '@/theme/tones';

import { openTicker, returnToResearch } from '../marketRoutes';
import { listAxisLabels } from '../priceChartText';
import { ComparisonTable } from './ComparisonTable';
import { MarketCardFrame } from './MarketCardFrame';

// The palette's first two hues are too alike for thin lines that cross.
const SERIES_COLORS = [chartColors[0], chartColors[3], chartColors[4], chartColors[2]];

export function ComparisonCardView({
  card,
}: CardViewProps<MarketCardOf<'comparison'>>): ReactElement {
  const { dates, securities } = card;
  const [scrubIndex, setScrubIndex] = useState<number | null>(null);
  const scrubbedDate = scrubIndex === null ? undefined : dates[scrubIndex];
  const measure = card.includes_dividends ? 'Return with dividends' : 'Price change';
  const results = securities.map(
    ({ symbol, total_return_pct }) => `${symbol} ${formatSignedPct(total_return_pct)}`,
  );

  return (
    <MarketCardFrame title="Side by side" freshness={card.freshness}>
      <Column gap="sm">
        <Text variant="caption">
          {`${measure} ${scrubbedDate ? `to ${formatCalendarDate(scrubbedDate, 'monthDayYear')}` : card.period_label}`}
        </Text>
        <TileGrid columnCount={securities.length === 3 ? 3 : 2}>
          {securities.map(({ symbol, return_pcts }, index) => {
            const returnPct = return_pcts.at(scrubIndex ?? -1) ?? null;
            return (
              <Touchable key={symbol} style={styles.tile} onPress={() => openTicker(symbol)}>
                <Row gap="xs">
                  <LegendMarker color={getSeriesColor(index)} />
                  <Text variant="label" color="textBody">
                    {symbol}
                  </Text>
                </Row>
                <FittedText variant="subheading" color={getChangeColor(returnPct)} isTabular>
                  {formatSignedPct(returnPct)}
                </FittedText>
              </Touchable>
            );
          })}
        </TileGrid>
      </Column>
      <LineChart
        summary={`${measure} ${card.period_label}: ${results.join(', ')}.`}
        series={securities.map(({ return_pcts }, index) => ({
          values: return_pcts,
          color: getSeriesColor(index),
          variant: 'line',
        }))}
        referenceLine={{ value: 0 }}
        xLabels={listAxisLabels(dates)}
        onScrub={setScrubIndex}
      />
      <View>
        <ComparisonTable securities={securities} />
        <CardLink label="Research others" onPress={returnToResearch} />
      </View>
    </MarketCardFrame>
  );
}

function getSeriesColor(index: number): string {
  return SERIES_COLORS[index] ?? colors.textSecondary;
}

const styles = StyleSheet.create({
  tile: {
    gap: 2,
    padding: spacing.sm + 1,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceRaised,
  },
});
