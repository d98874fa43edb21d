import { useState, type ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { ActionSheet, type SheetAction } from '@/components/sheets/ActionSheet';

import { openImport } from '../../holdingRoutes';
import { useExportHoldings } from '../../hooks/useExportHoldings';
import { useUndoLastImport } from '../../hooks/useHoldingImport';

type FileActionsButtonProps = { hasHoldings: boolean };

export function FileActionsButton({ hasHoldings }: FileActionsButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const exportMutation = useExportHoldings();
  const { canUndo, undoImport } = useUndoLastImport();
  if (!hasHoldings)
    return <IconButton icon="import" label="Import holdings" onPress={openImport} />;

  const actions: SheetAction[] = [
    {
      label: 'Import from a file',
      description: 'A positions CSV from your broker, or your own spreadsheet',
      icon: 'import',
      onPress: openImport,
    },
    {
      label: 'Export as CSV',
      description: 'Every holding, with its cost and note',
      icon: 'share',
      onPress: () => exportMutation.mutate(),
    },
  ];
  if (canUndo) {
    actions.push({
      label: 'Undo last import',
      description: 'Puts those holdings back as they were',
      icon: 'undo',
      onPress: undoImport,
    });
  }

  return (
    <>
      <IconButton
        icon="import"
        label="Import or export"
        isDisabled={exportMutation.isPending}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        isVisible={isOpen}
        title="Import or export"
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
