import type { Portfolio, PricedHolding } from '@keelson/core/api/portfolio';
import { calculateSectorSlices, type SectorSlice } from '@keelson/core/portfolio/sectorSlices';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/Flex';
import { Footnote } from '@/components/Notice';
import { ScreenList } from '@/components/ScreenList';
import { SectionHeading } from '@/components/SectionHeading';
import { refetchActiveQueries } from '@/features/market/hooks/marketQueries';
import { chartColors, spacing } from '@/theme/tokens';

import { HOLDING_ORDER_LABELS, sortHoldings, type HoldingOrder } from '../../holdingOrder';
import { useDeleteHolding } from '../../hooks/useHoldingMutations';
import { useHoldingSparklines } from '../../hooks/usePortfolio';
import { ChoiceSheet, type Choice } from '../ChoiceSheet';
import { PortfolioFreshnessBadge } from '../PortfolioFreshnessBadge';
import { PortfolioNotices } from '../PortfolioNotices';
import { AllocationCard } from './AllocationCard';
import { HoldingActionsSheet } from './HoldingActionsSheet';
import { HoldingRow } from './HoldingRow';
import { VisibilityControl } from './VisibilityControl';

type HoldingListProps = { portfolio: Portfolio };

const ORDER_CHOICES: Choice<HoldingOrder>[] = [
  { value: 'value', label: HOLDING_ORDER_LABELS.value, description: 'Largest first' },
  { value: 'gain', label: HOLDING_ORDER_LABELS.gain, description: 'Best since you bought first' },
  { value: 'dayChange', label: HOLDING_ORDER_LABELS.dayChange, description: 'Biggest rise first' },
  { value: 'name', label: HOLDING_ORDER_LABELS.name, description: 'Tickers from A to Z' },
];

export function HoldingList({ portfolio }: HoldingListProps): ReactElement {
  const [order, setOrder] = useState<HoldingOrder>('value');
  const [isChoosingOrder, setIsChoosingOrder] = useState(false);
  const [sliceLabel, setSliceLabel] = useState<string>();
  const [pressedHolding, setPressedHolding] = useState<PricedHolding>();
  const sparklines = useHoldingSparklines(portfolio.id);
  const { mutate: deleteHolding } = useDeleteHolding();

  const slices = calculateSectorSlices(portfolio.holdings, chartColors.length);
  const selectedSlice = slices.find(({ label }) => label === sliceLabel);
  const shownHoldings = portfolio.holdings.filter(
    ({ group }) => selectedSlice?.groups.includes(group) ?? true,
  );

  return (
    <>
      <ScreenList
        data={sortHoldings(shownHoldings, order)}
        keyExtractor={({ id }) => id}
        onRefresh={refetchActiveQueries}
        renderItem={({ item: holding, index }) => (
          <HoldingRow
            holding={holding}
            sparkline={sparklines[holding.symbol]}
            showsDayChange={order === 'dayChange'}
            showsPriceTime={holding.is_stale && !portfolio.freshness?.is_stale}
            hasDivider={index > 0}
            onShowActions={setPressedHolding}
            onDelete={deleteHolding}
          />
        )}
        ListHeaderComponent={
          <Column style={styles.header}>
            <VisibilityControl portfolio={portfolio} />
            <PortfolioNotices portfolio={portfolio} />
            {slices.length > 0 && (
              <AllocationCard
                slices={slices}
                holdingCount={portfolio.holdings.length}
                onSelect={setSliceLabel}
              />
            )}
            <SectionHeading
              title={getListTitle(selectedSlice)}
              trailing={!selectedSlice && <PortfolioFreshnessBadge />}
              action={{
                label: `Sort: ${HOLDING_ORDER_LABELS[order].toLowerCase()}`,
                onPress: () => setIsChoosingOrder(true),
              }}
            />
          </Column>
        }
        ListFooterComponent={
          <View style={styles.footer}>
            <Footnote>
              {selectedSlice
                ? 'Tap the slice again to see every holding.'
                : 'Swipe a holding, or touch and hold it, to edit or delete. Lines show the past month.'}
            </Footnote>
          </View>
        }
      />
      <ChoiceSheet
        isVisible={isChoosingOrder}
        title="Sort holdings"
        choices={ORDER_CHOICES}
        value={order}
        onChange={setOrder}
        onClose={() => setIsChoosingOrder(false)}
      />
      <HoldingActionsSheet
        holding={pressedHolding}
        onDelete={deleteHolding}
        onClose={() => setPressedHolding(undefined)}
      />
    </>
  );
}

function getListTitle(slice: SectorSlice | undefined): string {
  if (!slice) return 'Holdings';
  return slice.groups.length > 1 ? 'Smaller sectors' : slice.label;
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  footer: { paddingTop: spacing.md },
});
