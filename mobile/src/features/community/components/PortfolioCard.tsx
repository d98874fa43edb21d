import type { PortfolioSummary, SharedHolding } from '@keelson/core/api/community';
import { formatWeightPct } from '@keelson/core/formatting/numbers';
import { formatCountWithNoun } from '@keelson/core/formatting/text';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { FittedText } from '@/components/FittedText';
import { Column, Row } from '@/components/Flex';
import { InstrumentLogo } from '@/components/InstrumentLogo';
import { Skeleton } from '@/components/Skeleton';
import { CompactTextScale, Text } from '@/components/Text';
import { useHasLargeText } from '@/components/useHasLargeText';
import { useIsNarrow } from '@/components/useIsNarrow';
import { colors, radii, sizes, spacing } from '@/theme/tokens';
import { maxFontScales } from '@/theme/typography';

import { openInvestor } from '../communityRoutes';
import { OverallGain } from './OverallGain';
import { SectorBar } from './SectorBar';

type PortfolioCardProps = { portfolio: PortfolioSummary };
type HoldingTileProps = { holding: SharedHolding };

const TILE_LOGO_SIZE = 26;

export function PortfolioCard({ portfolio }: PortfolioCardProps): ReactElement {
  const { handle, holding_count, total_gain_pct, allocation, top_holdings } = portfolio;
  const isNarrow = useIsNarrow();
  const hasLargeText = useHasLargeText();
  const hasGain = total_gain_pct !== null;
  return (
    <Card onPress={() => openInvestor(handle)}>
      <Row gap="md">
        {!hasLargeText && <Avatar name={handle} />}
        <Column flex={1} gap="none">
          <FittedText variant="subheading" maxFontScale={maxFontScales.regular}>
            {`@${handle}`}
          </FittedText>
          <Text variant="caption">{describeHoldingCount(holding_count)}</Text>
        </Column>
        {holding_count === null && <Badge icon="lock" label="Private" />}
        {hasGain && !isNarrow && <OverallGain gainPct={total_gain_pct} isStacked />}
      </Row>
      {hasGain && isNarrow && <OverallGain gainPct={total_gain_pct} />}
      {allocation.length > 0 && <SectorBar allocation={allocation} />}
      {top_holdings.length > 0 && (
        <CompactTextScale>
          <Row>
            {top_holdings.map((holding) => (
              <HoldingTile key={holding.symbol} holding={holding} />
            ))}
          </Row>
        </CompactTextScale>
      )}
    </Card>
  );
}

export function PortfolioCardSkeleton(): ReactElement {
  return (
    <Card>
      <Row gap="md">
        <Skeleton width={sizes.logo} height={sizes.logo} radius={radii.pill} />
        <Column flex={1} gap="sm">
          <Skeleton width="60%" />
          <Skeleton width="35%" height={10} />
        </Column>
        <Skeleton width={52} height={20} />
      </Row>
      <Skeleton height={10} />
      <Skeleton width="70%" height={10} />
      <Row>
        {[0, 1, 2].map((index) => (
          <Column key={index} flex={1}>
            <Skeleton height={sizes.control} />
          </Column>
        ))}
      </Row>
    </Card>
  );
}

function HoldingTile({
  holding: { symbol, logo_url, weight_pct },
}: HoldingTileProps): ReactElement {
  const hasLogo = !useIsNarrow();
  return (
    <Row flex={1} style={styles.tile}>
      {hasLogo && <InstrumentLogo symbol={symbol} logoUrl={logo_url} size={TILE_LOGO_SIZE} />}
      <Column flex={1} gap="none">
        <FittedText variant="label" color="text">
          {symbol}
        </FittedText>
        <Text variant="caption" isTabular>
          {formatWeightPct(weight_pct)}
        </Text>
      </Column>
    </Row>
  );
}

function describeHoldingCount(holdingCount: number | null): string {
  if (holdingCount === null) return 'Not shared right now';
  return holdingCount === 0 ? 'No holdings yet' : formatCountWithNoun(holdingCount, 'holding');
}

const styles = StyleSheet.create({
  tile: {
    gap: 6,
    padding: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.surfaceRaised,
  },
});
