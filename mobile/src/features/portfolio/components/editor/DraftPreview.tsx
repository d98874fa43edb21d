import type { Holding } from '@keelson/core/api/portfolio';
import { formatUsd } from '@keelson/core/formatting/numbers';
import { calculateTotalCost, hasKnownCost } from '@keelson/core/portfolio/lots';
import { calculateLotFigures } from '@keelson/core/portfolio/portfolioFigures';
import type { ReactElement, ReactNode } from 'react';

import { Card } from '@/components/Card';
import { ChangeText } from '@/components/ChangeText';
import { Divider } from '@/components/Divider';
import { Column, Row } from '@/components/Flex';
import { Footnote } from '@/components/Footnote';
import { Notice } from '@/components/Notice';
import { Term } from '@/components/Term';
import { Text } from '@/components/Text';

import type { HoldingForm } from '../../hooks/useHoldingForm';
import { describeLot, formatCost } from '../../lotText';

type DraftPreviewProps = { form: HoldingForm; held: Holding | undefined; price: string | null };
type PreviewLineProps = { label: ReactNode; children: ReactNode };

/** The holding as it will be saved, so that a misread number shows before it does harm. */
export function DraftPreview({ form, held, price }: DraftPreviewProps): ReactElement | null {
  const { lot, boughtLot } = form.result;
  if (!lot) {
    if (!boughtLot) return null;
    return (
      <Notice message="Combining two currencies needs an exchange rate that we don’t have yet." />
    );
  }
  if (lot.quantity === '0') {
    return (
      <Notice tone="warning" message="That’s all of your shares, so this removes the holding." />
    );
  }

  const figures = price === null ? null : calculateLotFigures(lot, price, form.usdRates);
  const losesCost = held !== undefined && hasKnownCost(held) && !hasKnownCost(lot);
  return (
    <Card>
      <Column gap="xs">
        <Text variant="label">You’ll have</Text>
        <Text variant="heading">{describeLot(lot)}</Text>
      </Column>
      <Divider />
      <Column gap="sm">
        {hasKnownCost(lot) && (
          <PreviewLine label={<Term name="Cost basis">Total cost</Term>}>
            {formatCost(calculateTotalCost(lot), lot.currency)}
          </PreviewLine>
        )}
        <PreviewLine label="Value now">{formatUsd(figures?.value ?? null)}</PreviewLine>
        {hasKnownCost(lot) && (
          <PreviewLine label={<Term name="Unrealized gain">Gain</Term>}>
            <ChangeText amount={figures?.gain} pct={figures?.gain_pct} fractionDigits={1} />
          </PreviewLine>
        )}
      </Column>
      {losesCost && (
        <Notice tone="warning" message="Enter a cost, or your average cost becomes unknown." />
      )}
      {lot.currency !== 'USD' && hasKnownCost(lot) && (
        <Footnote>Your gain uses today’s exchange rate, when there is one.</Footnote>
      )}
    </Card>
  );
}

function PreviewLine({ label, children }: PreviewLineProps): ReactElement {
  return (
    <Row justify="space-between" isWrapping>
      <Text variant="bodySmall">{label}</Text>
      <Text variant="bodyStrong" isTabular>
        {children}
      </Text>
    </Row>
  );
}
