import type { PricedHolding } from '@keelson/core/api/portfolio';
import { formatSignedUsd } from '@keelson/core/formatting/numbers';
import type { ReactElement } from 'react';

import { LabeledValue } from '@/components/LabeledValue';
import { ActionSheet, type SheetAction } from '@/components/sheets/ActionSheet';
import { TileGrid } from '@/components/TileGrid';
import { getChangeColor } from '@/theme/tones';

import { openHoldingEditor } from '../../holdingRoutes';
import { formatShareCost } from '../../lotText';

type HoldingActionsSheetProps = {
  holding: PricedHolding | undefined;
  onDelete: (holding: PricedHolding) => void;
  onClose: () => void;
};

export function HoldingActionsSheet({
  holding,
  onDelete,
  onClose,
}: HoldingActionsSheetProps): ReactElement {
  return (
    <ActionSheet
      isVisible={holding !== undefined}
      title={holding?.short_name ?? ''}
      actions={holding ? listActions(holding, onDelete) : []}
      onClose={onClose}
    >
      {holding && (
        <TileGrid>
          <LabeledValue label="Average cost" value={formatShareCost(holding)} />
          <LabeledValue
            label="Gain"
            value={formatSignedUsd(holding.gain)}
            valueColor={getChangeColor(holding.gain)}
          />
        </TileGrid>
      )}
    </ActionSheet>
  );
}

function listActions(
  holding: PricedHolding,
  onDelete: HoldingActionsSheetProps['onDelete'],
): SheetAction[] {
  return [
    { label: 'Edit', icon: 'edit', onPress: () => openHoldingEditor(holding) },
    { label: 'Bought more', icon: 'add', onPress: () => openHoldingEditor(holding, 'buy') },
    { label: 'Sold some', icon: 'remove', onPress: () => openHoldingEditor(holding, 'sell') },
    { label: 'Delete', icon: 'delete', isDestructive: true, onPress: () => onDelete(holding) },
  ];
}
