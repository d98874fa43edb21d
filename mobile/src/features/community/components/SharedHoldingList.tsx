import type { SharedHolding, SharedPortfolio } from '@keelson/core/api/community';
import { formatDecimal, formatSignedPct } from '@keelson/core/formatting/numbers';
import { calculateSectorSlices } from '@keelson/core/portfolio/sectorSlices';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Chip, ChipScroller } from '@/components/Chip';
import { FittedText } from '@/components/FittedText';
import { Column, Row } from '@/components/Flex';
import { Footnote } from '@/components/Footnote';
import { Notice } from '@/components/Notice';
import { ScreenList } from '@/components/ScreenList';
import { SectionHeading } from '@/components/SectionHeading';
import { Term } from '@/components/Term';
import { Text } from '@/components/Text';
import { FreshnessBadge } from '@/features/market/components/FreshnessBadge';
import { AllocationCard } from '@/features/portfolio/components/holdings/AllocationCard';
import { usePortfolio } from '@/features/portfolio/hooks/usePortfolio';
import { chartColors, spacing } from '@/theme/tokens';
import { getChangeColor } from '@/theme/tones';

import { refreshCommunity } from '../hooks/communityQueries';
import { InvestorHeadline } from './InvestorHeadline';
import { SharedHoldingRow } from './SharedHoldingRow';

type OverallGainProps = { portfolio: SharedPortfolio; hasRefreshFailed: boolean };
type SharedHoldingListProps = OverallGainProps & { holdings: SharedHolding[] };

/** The other filters are the labels of the donut's slices. */
const IN_COMMON_FILTER = 'In common';

export function SharedHoldingList({
  portfolio,
  holdings,
  hasRefreshFailed,
}: SharedHoldingListProps): ReactElement {
  const [filter, setFilter] = useState<string>();
  const viewerHoldings = usePortfolio().data?.holdings ?? [];
  const ownHoldings = new Map(
    portfolio.is_self ? [] : viewerHoldings.map((holding) => [holding.symbol, holding]),
  );
  const commonHoldings = holdings.filter(({ symbol }) => ownHoldings.has(symbol));
  const slices = calculateSectorSlices(holdings, chartColors.length);
  const selectedSlice = slices.find(({ label }) => label === filter);
  const isCommonSelected = filter === IN_COMMON_FILTER && commonHoldings.length > 0;
  const rows = isCommonSelected
    ? commonHoldings
    : holdings.filter(({ group }) => selectedSlice?.groups.includes(group) ?? true);

  const header = (
    <Column>
      <InvestorHeadline portfolio={portfolio} />
      {portfolio.is_self && <Notice icon="eye" message={describeOwnPreview(portfolio)} />}
      <OverallGain portfolio={portfolio} hasRefreshFailed={hasRefreshFailed} />
      {slices.length > 0 && (
        <AllocationCard
          slices={slices}
          holdingCount={holdings.length}
          selectedLabel={selectedSlice?.label}
          onSelect={setFilter}
        />
      )}
      <SectionHeading
        title="Holdings"
        trailing={
          <Text variant="caption">
            <Term name="Weight" /> and gain
          </Text>
        }
      />
      {(commonHoldings.length > 0 || selectedSlice) && (
        <ChipScroller>
          <Chip
            label={`All ${formatDecimal(holdings.length)}`}
            isSelected={!isCommonSelected && !selectedSlice}
            onPress={() => setFilter(undefined)}
          />
          {selectedSlice && (
            <Chip label={selectedSlice.label} isSelected onPress={() => setFilter(undefined)} />
          )}
          {commonHoldings.length > 0 && (
            <Chip
              label={`${IN_COMMON_FILTER} ${formatDecimal(commonHoldings.length)}`}
              isSelected={isCommonSelected}
              onPress={() => setFilter(IN_COMMON_FILTER)}
            />
          )}
        </ChipScroller>
      )}
    </Column>
  );

  return (
    <ScreenList
      data={rows}
      keyExtractor={({ symbol }) => symbol}
      renderItem={({ item, index }) => (
        <SharedHoldingRow
          holding={item}
          ownHolding={ownHoldings.get(item.symbol)}
          hasDivider={index > 0}
        />
      )}
      ListHeaderComponent={header}
      ListFooterComponent={
        <Footnote icon="shield">
          Amounts are never shared. What suits another investor may not suit your goals.
        </Footnote>
      }
      ListFooterComponentStyle={styles.footer}
      onRefresh={refreshCommunity}
    />
  );
}

function OverallGain({ portfolio, hasRefreshFailed }: OverallGainProps): ReactElement {
  return (
    <Column gap="none">
      <Row justify="space-between" isWrapping>
        <Term name="Unrealized gain" variant="label">
          Overall gain
        </Term>
        <FreshnessBadge freshness={portfolio.freshness} hasRefreshFailed={hasRefreshFailed} />
      </Row>
      <FittedText variant="hero" color={getChangeColor(portfolio.total_gain_pct)}>
        {formatSignedPct(portfolio.total_gain_pct, 0)}
      </FittedText>
    </Column>
  );
}

function describeOwnPreview({ visibility }: SharedPortfolio): string {
  return visibility === 'private'
    ? 'Only you can see this. It is what viewers would get if you shared it.'
    : 'This is your portfolio as viewers see it.';
}

const styles = StyleSheet.create({ footer: { paddingTop: spacing.sm } });
