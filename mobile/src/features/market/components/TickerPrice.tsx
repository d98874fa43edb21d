import type { Quote } from '@keelson/core/api/market';
import {
  CHART_RANGES,
  type ChartRange,
  type PriceChart,
  type PricePoint,
  type Ticker,
} from '@keelson/core/api/ticker';
import { formatUsd } from '@keelson/core/formatting/numbers';
import { findCatalogEtf } from '@keelson/core/market/etfCatalog';
import { INSTRUMENT_TYPE_LABELS } from '@keelson/core/market/instrumentNames';
import { SECTOR_LABELS } from '@keelson/core/market/sectors';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChangeText } from '@/components/ChangeText';
import { RangePills } from '@/components/charts/RangePills';
import { Column, Row } from '@/components/Flex';
import { HeroAmount } from '@/components/HeroAmount';
import { InstrumentLogo } from '@/components/InstrumentLogo';
import { QueryView } from '@/components/QueryView';
import { Skeleton } from '@/components/Skeleton';
import { EmptyView } from '@/components/StatusViews';
import { Text } from '@/components/Text';
import { formatExactTime } from '@/formatting/timeText';
import { radii } from '@/theme/tokens';

import { useSessionLabel } from '../hooks/useMarketStatus';
import { usePriceChart } from '../hooks/useTicker';
import { getPointChange } from '../priceChartText';
import { FreshnessBadge } from './FreshnessBadge';
import { PriceLine } from './PriceLine';

type TickerPriceProps = { ticker: Ticker; hasRefreshFailed: boolean };
type ChangeLinesProps = { quote: Quote | null; chart?: PriceChart; scrubbedPoint?: PricePoint };

const CHART_HEIGHT = 160;
const AXIS_HEIGHT = 20;
const RANGE_LABELS: Record<ChartRange, string> = {
  '1D': 'latest day',
  '1W': 'past week',
  '1M': 'past month',
  '1Y': 'past year',
  '5Y': 'past 5 years',
};

/** The price and its chart. While a finger is on the chart, the figures follow it. */
export function TickerPrice({ ticker, hasRefreshFailed }: TickerPriceProps): ReactElement {
  const { symbol, short_name, logo_url, quote } = ticker;
  const [range, setRange] = useState<ChartRange>('1Y');
  const [scrubIndex, setScrubIndex] = useState<number | null>(null);
  const chartQuery = usePriceChart(symbol, range);
  const scrubbedPoint = scrubIndex === null ? undefined : chartQuery.data?.points[scrubIndex];

  return (
    <Column gap="sm">
      <Row>
        <InstrumentLogo symbol={symbol} logoUrl={logo_url} />
        <Column flex={1} gap="none">
          <Text variant="bodyStrong">{short_name}</Text>
          <Row justify="space-between" isWrapping>
            <Text variant="caption">{describeCategory(ticker)}</Text>
            {quote && <FreshnessBadge freshness={quote} hasRefreshFailed={hasRefreshFailed} />}
          </Row>
        </Column>
      </Row>
      <Column gap="none">
        <View testID="ticker-price">
          <HeroAmount value={scrubbedPoint?.price ?? quote?.price ?? null} cents="full" />
        </View>
        <View style={styles.changes}>
          <ChangeLines quote={quote} chart={chartQuery.data} scrubbedPoint={scrubbedPoint} />
        </View>
      </Column>
      <View style={styles.chart}>
        <QueryView
          query={chartQuery}
          skeleton={<Skeleton height={CHART_HEIGHT} radius={radii.card} />}
          isCompact
        >
          {({ points }) =>
            points.length > 1 ? (
              <PriceLine
                points={points}
                label={`${symbol}, ${RANGE_LABELS[range]}`}
                height={CHART_HEIGHT}
                onScrub={setScrubIndex}
              />
            ) : (
              <EmptyView
                illustration="error"
                title="No chart for this range"
                message="Try another range, or pull down to refresh."
                isCompact
              />
            )
          }
        </QueryView>
      </View>
      <RangePills ranges={CHART_RANGES} value={range} onChange={setRange} />
    </Column>
  );
}

/** A short name leaves out an ETF's issuer, so it is named here. */
function describeCategory({ symbol, type, sector }: Ticker): string {
  if (type === 'stock' && sector) return SECTOR_LABELS[sector];
  return findCatalogEtf(symbol)?.issuer ?? INSTRUMENT_TYPE_LABELS[type];
}

function ChangeLines({ quote, chart, scrubbedPoint }: ChangeLinesProps): ReactElement {
  const sessionLabel = useSessionLabel(quote?.trading_date);
  const startPoint = chart?.points[0];
  if (startPoint && scrubbedPoint) {
    return (
      <>
        <ChangeText {...getPointChange(startPoint, scrubbedPoint)} />
        <Text variant="caption">{formatExactTime(scrubbedPoint.time)}</Text>
      </>
    );
  }
  if (!quote) return <Text variant="bodySmall">No price is available right now.</Text>;

  return (
    <>
      <ChangeText amount={quote.change} pct={quote.change_pct} suffix={sessionLabel} />
      {chart?.range === '1D' && (
        <Text variant="caption">{`Previous close ${formatUsd(quote.prev_close)}`}</Text>
      )}
      {startPoint && chart.range !== '1D' && (
        <ChangeText
          variant="caption"
          {...getPointChange(startPoint, { time: quote.as_of, price: Number(quote.price) })}
          suffix={`price change, ${chart.covers_range ? RANGE_LABELS[chart.range] : `since ${formatExactTime(startPoint.time)}`}`}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  changes: { minHeight: 40, gap: 2 },
  chart: { minHeight: CHART_HEIGHT + AXIS_HEIGHT, justifyContent: 'center' },
});
