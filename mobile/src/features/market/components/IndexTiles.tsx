import type { BenchmarkQuote } from '@keelson/core/api/marketOverview';
import { formatSignedPct } from '@keelson/core/formatting/numbers';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { TrendLine } from '@/components/charts/TrendLine';
import { FittedText } from '@/components/FittedText';
import { Column, Row } from '@/components/Flex';
import { Skeleton } from '@/components/Skeleton';
import { CompactTextScale, Text } from '@/components/Text';
import { radii, spacing } from '@/theme/tokens';
import { getChangeColor } from '@/theme/tones';

import { openTicker } from '../marketRoutes';

type IndexTilesProps = { indexes: readonly BenchmarkQuote[] };
type IndexTilesSkeletonProps = { tileCount: number };

const TILE_HEIGHT = 108;

/** One row of tiles. Each names the fund that its figure comes from. */
export function IndexTiles({ indexes }: IndexTilesProps): ReactElement {
  return (
    <CompactTextScale>
      <Row align="stretch">
        {indexes.map(({ symbol, label, quote, sparkline }) => {
          const changePct = quote?.change_pct ?? null;
          const changeText = formatSignedPct(changePct, 2);
          return (
            <Card
              key={symbol}
              accessibilityLabel={`${label}, ${changeText}, via ${symbol}`}
              style={styles.tile}
              onPress={() => openTicker(symbol)}
            >
              <FittedText variant="caption" color="textBody">
                {label}
              </FittedText>
              <FittedText variant="subheading" color={getChangeColor(changePct)} isTabular>
                {changeText}
              </FittedText>
              <TrendLine values={sparkline} width="100%" height={28} hasArea />
              <Text variant="caption" numberOfLines={1}>{`via ${symbol}`}</Text>
            </Card>
          );
        })}
      </Row>
    </CompactTextScale>
  );
}

export function IndexTilesSkeleton({ tileCount }: IndexTilesSkeletonProps): ReactElement {
  return (
    <Row>
      {Array.from({ length: tileCount }, (_, index) => (
        <Column key={index} flex={1}>
          <Skeleton height={TILE_HEIGHT} radius={radii.card} />
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: 2, paddingVertical: spacing.sm + 2, paddingHorizontal: spacing.sm + 2 },
});
