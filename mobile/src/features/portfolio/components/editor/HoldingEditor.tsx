import type { InstrumentSummary } from '@keelson/core/api/market';
import type { PricedHolding } from '@keelson/core/api/portfolio';
import { formatUsd } from '@keelson/core/formatting/numbers';
import type { Lot } from '@keelson/core/portfolio/lots';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { InstrumentLogo } from '@/components/InstrumentLogo';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { SegmentedPills } from '@/components/SegmentedPills';
import { useDiscardGuard } from '@/components/sheets/useDiscardGuard';
import { StackHeader } from '@/components/StackHeader';
import { useInstrumentSearch } from '@/features/market/hooks/useInstrumentSearch';
import { useQuote } from '@/features/market/hooks/useQuote';
import { spacing } from '@/theme/tokens';

import type { EditorMode } from '../../holdingDraft';
import { returnToPortfolio } from '../../holdingRoutes';
import { useHoldingForm } from '../../hooks/useHoldingForm';
import { describeLot } from '../../lotText';
import { DraftFields, NoteField } from './DraftFields';
import { DraftPreview } from './DraftPreview';
import { TickerPicker } from './TickerPicker';

type HoldingEditorProps = {
  holdings: PricedHolding[];
  /** Empty when the user has yet to search for one. */
  initialSymbol: string;
  initialMode: EditorMode;
  prefill: Partial<Lot>;
};

const MODE_OPTIONS = [
  { value: 'edit', label: 'Edit' },
  { value: 'buy', label: 'Bought more' },
  { value: 'sell', label: 'Sold some' },
] as const;

export function HoldingEditor({
  holdings,
  initialSymbol,
  initialMode,
  prefill,
}: HoldingEditorProps): ReactElement {
  const [symbol, setSymbol] = useState(initialSymbol);
  const [picked, setPicked] = useState<InstrumentSummary>();
  const [mode, setMode] = useState(initialMode);
  // Keeps the saved change from showing twice in the preview while the screen closes.
  const [holdingsAtSubmit, setHoldingsAtSubmit] = useState<PricedHolding[]>();
  const held = (holdingsAtSubmit ?? holdings).find((holding) => holding.symbol === symbol);

  const form = useHoldingForm({ symbol, held, mode, prefill: picked ? {} : prefill });
  const { discardSheet, leaveScreen } = useDiscardGuard(form.hasChanges);
  const price = useQuote(symbol).data?.price ?? held?.price ?? null;
  const linkedMatches = useInstrumentSearch(held || picked ? '' : symbol).data;
  const instrument = held ?? picked ?? linkedMatches?.find((match) => match.symbol === symbol);
  const isSaving = holdingsAtSubmit !== undefined;
  const isAdding = !held || picked !== undefined;

  async function submitChange(sendChange: () => Promise<boolean>): Promise<void> {
    setHoldingsAtSubmit(holdings);
    if (await sendChange()) leaveScreen(returnToPortfolio);
    else setHoldingsAtSubmit(undefined);
  }

  function selectInstrument(selected: InstrumentSummary): void {
    setPicked(selected);
    setSymbol(selected.symbol);
    setMode('buy');
  }

  if (symbol === '') {
    return (
      <Screen header={<StackHeader title="Add holding" />}>
        <TickerPicker holdings={holdings} onSelect={selectInstrument} />
        {discardSheet}
      </Screen>
    );
  }

  const deleteButton = (
    <IconButton
      icon="delete"
      color="loss"
      label="Delete holding"
      isDisabled={isSaving}
      onPress={() => void submitChange(form.deleteHolding)}
    />
  );
  return (
    <Screen
      variant="form"
      header={
        <StackHeader
          title={isAdding ? 'Add holding' : 'Edit holding'}
          actions={!isAdding && deleteButton}
        />
      }
      footer={
        <Button
          label="Save"
          isLoading={isSaving}
          onPress={() => void submitChange(form.saveHolding)}
        />
      }
    >
      <Card style={styles.instrument}>
        <ListRow
          title={symbol}
          titleDetail={price === null ? undefined : formatUsd(price)}
          subtitle={held ? `You hold ${describeLot(held)}` : instrument?.name}
          maxLineCount={2}
          leading={<InstrumentLogo symbol={symbol} logoUrl={instrument?.logo_url} />}
          trailing={
            isAdding && (
              <Button label="Change" variant="text" size="small" onPress={() => setSymbol('')} />
            )
          }
        />
      </Card>
      {held && form.hasConflict && (
        <Notice
          tone="warning"
          title="Changed since you opened it"
          message={`It now has ${describeLot(held)}. Check your entry, then save again.`}
        />
      )}
      {held && (
        <SegmentedPills
          label="What changed"
          options={MODE_OPTIONS}
          value={mode}
          onChange={setMode}
        />
      )}
      <DraftFields form={form} mode={mode} held={held} price={price} />
      <DraftPreview form={form} held={held} price={price} />
      <NoteField form={form} />
      {discardSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  instrument: { paddingVertical: spacing.xs, paddingLeft: spacing.md, paddingRight: spacing.xs },
});
