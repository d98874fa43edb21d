import type { PortfolioSummary, SharedHolding } from '@keelson/core/api/community';
import { formatPct } from '@keelson/core/formatting/numbers';
import { formatCountWithNoun } from '@keelson/core/formatting/text';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { ChangeText } from '@/components/ChangeText';
import { Column, Row } from '@/components/Flex';
import { InstrumentLogo } from '@/components/InstrumentLogo';
import { Text } from '@/components/Text';
import { useIsNarrow } from '@/components/useIsNarrow';
import { colors, radii, spacing } from '@/theme/tokens';

import { openInvestor } from '../communityRoutes';
import { SectorBar } from './SectorBar';

type PortfolioCardProps = { portfolio: PortfolioSummary };
type HoldingTileProps = { holding: SharedHolding };

const TILE_LOGO_SIZE = 26;

export function PortfolioCard({ portfolio }: PortfolioCardProps): ReactElement {
  const { handle, holding_count, total_gain_pct, allocation, top_holdings } = portfolio;
  return (
    <Card onPress={() => openInvestor(handle)}>
      <Row gap="md">
        <Avatar name={handle} />
        <Column flex={1} gap="none">
          <Text variant="subheading" numberOfLines={1}>
            @{handle}
          </Text>
          <Text variant="caption">{describeHoldingCount(holding_count)}</Text>
        </Column>
        {holding_count === null && <Badge icon="lock" label="Private" />}
        {total_gain_pct !== null && (
          <Column gap="none" align="flex-end">
            <ChangeText variant="heading" weight="bold" pct={total_gain_pct} fractionDigits={0} />
            <Text variant="caption">overall</Text>
          </Column>
        )}
      </Row>
      {allocation.length > 0 && <SectorBar allocation={allocation} />}
      {top_holdings.length > 0 && (
        <Row>
          {top_holdings.map((holding) => (
            <HoldingTile key={holding.symbol} holding={holding} />
          ))}
        </Row>
      )}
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
        <Text variant="caption" weight="bold" color="text" numberOfLines={1} adjustsFontSizeToFit>
          {symbol}
        </Text>
        <Text variant="caption" isTabular>
          {formatPct(weight_pct)}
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
