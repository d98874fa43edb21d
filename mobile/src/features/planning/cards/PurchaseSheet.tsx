import type { PlanStep } from '@keelson/core/api/coach-cards/planningCards';
import {
  formatExactPct,
  formatExactUsd,
  formatQuantity,
  formatUsd,
  MISSING_VALUE,
} from '@keelson/core/formatting/numbers';
import { findCatalogEtf } from '@keelson/core/market/etfCatalog';
import { ETF_CATEGORIES } from '@keelson/core/market/etfCategories';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Column } from '@/components/Flex';
import { InstrumentLogo } from '@/components/InstrumentLogo';
import { LabeledValue } from '@/components/LabeledValue';
import { ListRow } from '@/components/ListRow';
import { BottomSheet } from '@/components/sheets/BottomSheet';
import { Text } from '@/components/Text';
import { TileGrid } from '@/components/TileGrid';
import { useWatchToggle } from '@/features/market/hooks/useWatchlist';
import { openTicker } from '@/features/market/marketRoutes';

type PurchaseProps = { step: PlanStep; symbol: string; onClose: () => void };
type PurchaseSheetProps = PurchaseProps & { isVisible: boolean };

export function PurchaseSheet({ isVisible, ...props }: PurchaseSheetProps): ReactElement {
  const { step, symbol, onClose } = props;
  const etf = findCatalogEtf(symbol);
  return (
    <BottomSheet
      isVisible={isVisible}
      title={`${formatExactUsd(step.amount ?? 0)} of ${symbol}`}
      footer={<PurchaseActions {...props} />}
      onClose={onClose}
    >
      <ListRow
        title={etf?.name ?? symbol}
        subtitle={etf && `Holds ${ETF_CATEGORIES[etf.category].label}`}
        maxLineCount={2}
        leading={<InstrumentLogo symbol={symbol} />}
        hasChevron
        onPress={() => {
          onClose();
          openTicker(symbol);
        }}
      />
      <TileGrid>
        <LabeledValue label="Price" value={formatUsd(step.price ?? null)} />
        <LabeledValue
          label="Shares"
          value={step.share_count ? formatQuantity(step.share_count) : MISSING_VALUE}
        />
        <LabeledValue label="Fee a year" value={formatExactPct(step.expense_ratio_pct ?? 0)} />
      </TileGrid>
      <Text variant="bodySmall">
        {step.alternative_symbol} does the same job from another provider. Keelson doesn’t place
        trades: buy through your broker, then add it here.
      </Text>
    </BottomSheet>
  );
}

function PurchaseActions({ step, symbol, onClose }: PurchaseProps): ReactElement {
  const { isWatched, toggleWatch } = useWatchToggle(symbol);

  function openPrefilledEditor(): void {
    const lot =
      step.price && step.share_count ? `&quantity=${step.share_count}&avg_cost=${step.price}` : '';
    onClose();
    router.push(`/holding-editor?symbol=${symbol}${lot}`);
  }

  return (
    <Column gap="sm">
      <Button icon="add" label="Add to portfolio" onPress={openPrefilledEditor} />
      <Button
        variant="secondary"
        icon={isWatched ? 'starFilled' : 'star'}
        label={isWatched ? 'Remove from watchlist' : 'Add to watchlist'}
        onPress={toggleWatch}
      />
    </Column>
  );
}
