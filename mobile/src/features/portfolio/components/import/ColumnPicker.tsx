import type { ImportColumns, ImportOptions } from '@keelson/core/api/holdingImport';
import { useState, type ReactElement, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { PageIntroduction } from '@/components/PageIntroduction';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { SegmentedPills } from '@/components/SegmentedPills';
import type { Choice } from '@/components/sheets/ChoiceSheet';
import { Skeleton } from '@/components/Skeleton';

import { useImportColumns, type CsvFile } from '../../hooks/useHoldingImport';
import { CurrencyField } from '../CurrencyField';

type ColumnPickerProps = {
  header: ReactNode;
  file: CsvFile;
  initialOptions: ImportOptions;
  onSubmit: (options: ImportOptions) => void;
  onPickFile: () => void;
};

type ColumnFieldsProps = Pick<ImportColumns, 'columns'> & {
  options: ImportOptions;
  onChange: (options: ImportOptions) => void;
};

const COST_TYPES = [
  { value: 'per_share', label: 'Cost per share' },
  { value: 'total', label: 'Total cost' },
] as const;

export function ColumnPicker({
  header,
  file,
  initialOptions,
  onSubmit,
  onPickFile,
}: ColumnPickerProps): ReactElement {
  const columnsQuery = useImportColumns(file);
  const [choices, setChoices] = useState(initialOptions);
  const options = { ...columnsQuery.data?.recognized, ...choices };
  const isComplete = options.symbol_column !== undefined && options.quantity_column !== undefined;
  return (
    <Screen
      header={header}
      footer={<Button label="Preview" isDisabled={!isComplete} onPress={() => onSubmit(options)} />}
    >
      <PageIntroduction
        title="Which column is which?"
        description={`Show us where ${file.name} has each figure.`}
      />
      <QueryView
        query={columnsQuery}
        skeleton={[0, 1, 2].map((index) => (
          <Skeleton key={index} height={72} />
        ))}
      >
        {({ columns }) => (
          <ColumnFields
            columns={columns}
            options={options}
            onChange={(change) => setChoices({ ...choices, ...change })}
          />
        )}
      </QueryView>
      <Button label="Choose another file" variant="text" onPress={onPickFile} />
    </Screen>
  );
}

function ColumnFields({ columns, options, onChange }: ColumnFieldsProps): ReactElement {
  const columnChoices: Choice<number | undefined>[] = columns.map(({ index, name, samples }) => ({
    value: index,
    label: name,
    description: samples.join(' · '),
  }));
  return (
    <>
      <ChoiceField
        label="Ticker"
        choices={columnChoices}
        value={options.symbol_column}
        onChange={(symbol_column) => onChange({ symbol_column })}
      />
      <ChoiceField
        label="Quantity"
        choices={columnChoices}
        value={options.quantity_column}
        onChange={(quantity_column) => onChange({ quantity_column })}
      />
      <ChoiceField
        label="What you paid"
        choices={[{ value: undefined, label: 'Not in this file' }, ...columnChoices]}
        value={options.cost_column}
        onChange={(cost_column) => onChange({ cost_column })}
      />
      {options.cost_column !== undefined && (
        <>
          <SegmentedPills
            label="What that column holds"
            options={COST_TYPES}
            value={options.cost_type ?? 'per_share'}
            onChange={(cost_type) => onChange({ cost_type })}
          />
          <CurrencyField
            value={options.currency ?? 'USD'}
            onChange={(currency) => onChange({ currency })}
          />
        </>
      )}
    </>
  );
}
