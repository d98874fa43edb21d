import type { Portfolio, PricedHolding } from '@keelson/core/api/portfolio';
import { sortHoldings, type HoldingOrder } from '@keelson/core/portfolio/holdingOrder';
import { calculateSectorSlices } from '@keelson/core/portfolio/sectorSlices';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { refetchActiveQueries } from '@/api/queryClient';
import { Chip } from '@/components/Chip';
import { Divider } from '@/components/Divider';
import { Column, Row } from '@/components/Flex';
import { Footnote } from '@/components/Footnote';
import { ScreenList } from '@/components/ScreenList';
import { SectionHeading } from '@/components/SectionHeading';
import { ChoiceSheet, type Choice } from '@/components/sheets/ChoiceSheet';
import { useIsNarrow } from '@/components/useIsNarrow';
import { AnalysisLinkRow } from '@/features/analysis/components/AnalysisLinkRow';
import { chartColors, spacing } from '@/theme/tokens';

import { useDeleteHolding } from '../../hooks/useHoldingMutations';
import { useHoldingSparklines } from '../../hooks/usePortfolio';
import { PortfolioFreshnessBadge } from '../PortfolioFreshnessBadge';
import { PortfolioNotices } from '../PortfolioNotices';
import { AllocationCard } from './AllocationCard';
import { HoldingActionsSheet } from './HoldingActionsSheet';
import { HoldingRow } from './HoldingRow';
import { VisibilityControl } from './VisibilityControl';

type HoldingListProps = { portfolio: Portfolio };

const ORDER_CHOICES: Choice<HoldingOrder>[] = [
  { value: 'value', label: 'Value', description: 'Largest first' },
  { value: 'gain', label: 'Gain', description: 'Highest percentage first' },
  { value: 'dayChange', label: 'Day change', description: 'Biggest rise first' },
  { value: 'name', label: 'Name', description: 'Tickers from A to Z' },
];

const SHORT_ORDER_LABELS = { value: 'value', gain: 'gain', dayChange: 'day', name: 'name' };

export function HoldingList({ portfolio }: HoldingListProps): ReactElement {
  const [order, setOrder] = useState<HoldingOrder>('value');
  const [isChoosingOrder, setIsChoosingOrder] = useState(false);
  const [sliceLabel, setSliceLabel] = useState<string>();
  const [pressedHolding, setPressedHolding] = useState<PricedHolding>();
  const isNarrow = useIsNarrow();
  const sparklines = useHoldingSparklines(portfolio.id);
  const { mutate: deleteHolding, isPending: isDeleting, variables } = useDeleteHolding();
  const deletedId = isDeleting ? variables.id : undefined;

  const slices = calculateSectorSlices(portfolio.holdings, chartColors.length);
  const selectedSlice = slices.find(({ label }) => label === sliceLabel);
  const shownHoldings = portfolio.holdings.filter(
    ({ id, group }) => id !== deletedId && (selectedSlice?.groups.includes(group) ?? true),
  );

  return (
    <>
      <ScreenList
        data={sortHoldings(shownHoldings, order)}
        keyExtractor={({ id }) => id}
        onRefresh={refetchActiveQueries}
        renderItem={({ item: holding }) => (
          <HoldingRow
            holding={holding}
            sparkline={sparklines[holding.symbol]}
            showsDayChange={order === 'dayChange'}
            showsPriceTime={holding.is_stale && !portfolio.freshness?.is_stale}
            onShowActions={setPressedHolding}
            onDelete={deleteHolding}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <Column style={styles.header}>
            {isNarrow && (
              <Row>
                <PortfolioFreshnessBadge />
              </Row>
            )}
            <VisibilityControl portfolio={portfolio} />
            <PortfolioNotices portfolio={portfolio} />
            {slices.length > 0 && (
              <AllocationCard
                slices={slices}
                holdingCount={portfolio.holdings.length}
                selectedLabel={sliceLabel}
                onSelect={setSliceLabel}
              >
                <AnalysisLinkRow />
              </AllocationCard>
            )}
            <SectionHeading
              title="Holdings"
              trailing={!isNarrow && <PortfolioFreshnessBadge />}
              action={{
                label: `Sort: ${SHORT_ORDER_LABELS[order]}`,
                onPress: () => setIsChoosingOrder(true),
              }}
            />
            {selectedSlice && (
              <Row>
                <Chip
                  label={selectedSlice.groups.length > 1 ? 'Smaller sectors' : selectedSlice.label}
                  accessibilityLabel="Show all holdings"
                  icon="close"
                  onPress={() => setSliceLabel(undefined)}
                />
              </Row>
            )}
          </Column>
        }
        ListFooterComponent={
          <View style={styles.footer}>
            <Footnote>
              Swipe a holding, or touch and hold it, to edit or delete.
              {!isNarrow && ' Lines show the past month.'}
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

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  footer: { paddingTop: spacing.md },
});
