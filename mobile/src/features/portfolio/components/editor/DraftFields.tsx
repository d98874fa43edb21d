import { MAX_NOTE_LENGTH } from '@keelson/core/api/holdings';
import type { Holding } from '@keelson/core/api/portfolio';
import { formatUsd } from '@keelson/core/formatting/numbers';
import { formatShareCount } from '@keelson/core/formatting/text';
import { hasKnownCost } from '@keelson/core/portfolio/lots';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/Chip';
import { NumberField } from '@/components/fields/NumberField';
import { formatNumberText } from '@/components/fields/numberText';
import { TextField } from '@/components/fields/TextField';
import { Row } from '@/components/Flex';
import { useHasLargeText } from '@/components/useHasLargeText';

import type { EditorMode } from '../../holdingDraft';
import type { HoldingForm } from '../../hooks/useHoldingForm';
import { CurrencyField } from '../CurrencyField';

type DraftFieldsProps = {
  form: HoldingForm;
  mode: EditorMode;
  held: Holding | undefined;
  price: string | null;
};

type CostFieldsProps = {
  form: HoldingForm;
  label: string;
  costName: 'cost' | 'boughtCost';
  currencyName: 'currency' | 'boughtCurrency';
};

const AVERAGE_COST_LABEL = 'Average cost per share';

export function DraftFields(props: DraftFieldsProps): ReactElement {
  const { form, mode, held } = props;
  if (!held || mode === 'buy') return <PurchaseFields {...props} />;
  if (mode === 'sell') return <SaleFields form={form} held={held} />;
  return (
    <>
      <NumberField {...form.getFieldProps('quantity')} label="Quantity" suffix="shares" />
      <CostFields form={form} label={AVERAGE_COST_LABEL} costName="cost" currencyName="currency" />
    </>
  );
}

export function NoteField({ form }: { form: HoldingForm }): ReactElement {
  const { length } = form.draft.note;
  return (
    <TextField
      {...form.getFieldProps('note')}
      label="Note (optional)"
      placeholder="Only you can see this"
      hint={length > 0 ? `${length} of ${MAX_NOTE_LENGTH} characters` : undefined}
      multiline
    />
  );
}

function PurchaseFields({ form, held, price }: DraftFieldsProps): ReactElement {
  const { boughtCost, boughtCurrency } = form.draft;
  return (
    <>
      <NumberField
        {...form.getFieldProps('boughtQuantity')}
        label={held ? 'Quantity bought' : 'Quantity'}
        placeholder="0"
        suffix="shares"
        autoFocus={form.draft.boughtQuantity === ''}
      />
      <CostFields
        form={form}
        label={held ? 'Price paid per share' : AVERAGE_COST_LABEL}
        costName="boughtCost"
        currencyName="boughtCurrency"
      />
      {price !== null && boughtCost === '' && boughtCurrency === 'USD' && (
        <Row>
          <Chip
            label={`Use the latest price, ${formatUsd(price)}`}
            onPress={() => form.getFieldProps('boughtCost').onChangeText(formatNumberText(price))}
          />
        </Row>
      )}
      {held && !hasKnownCost(held) && (
        <NumberField
          {...form.getFieldProps('heldCost')}
          label={`Average cost of your first ${formatShareCount(held.quantity)}`}
          prefix={boughtCurrency === 'USD' ? '$' : boughtCurrency}
          hint="We don’t have this yet. Without it, your gain stays unknown."
        />
      )}
    </>
  );
}

function SaleFields({ form, held }: { form: HoldingForm; held: Holding }): ReactElement {
  const fieldProps = form.getFieldProps('soldQuantity');
  return (
    <>
      <NumberField
        {...fieldProps}
        label="Quantity sold"
        placeholder="0"
        suffix="shares"
        autoFocus
      />
      <Row>
        <Chip
          label={`All ${formatShareCount(held.quantity)}`}
          onPress={() => fieldProps.onChangeText(formatNumberText(held.quantity))}
        />
      </Row>
    </>
  );
}

function CostFields({ form, label, costName, currencyName }: CostFieldsProps): ReactElement {
  const hasLargeText = useHasLargeText();
  const currency = form.getFieldProps(currencyName);
  return (
    <Row align="flex-start" isWrapping={hasLargeText}>
      <NumberField
        {...form.getFieldProps(costName)}
        label={label}
        term={label === AVERAGE_COST_LABEL ? 'Average cost' : undefined}
        placeholder="Optional"
        prefix={currency.value === 'USD' ? '$' : undefined}
        style={hasLargeText ? styles.fullWidthCost : styles.cost}
      />
      <CurrencyField value={currency.value} onChange={currency.onChangeText} />
    </Row>
  );
}

const styles = StyleSheet.create({
  cost: { flex: 1 },
  fullWidthCost: { width: '100%' },
});
