import type { ImportOptions } from '@keelson/core/api/holdingImport';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { describeError, hasErrorCode, hasErrorStatus } from '@/api/apiError';
import { ButtonRow } from '@/components/ButtonRow';
import { Row } from '@/components/Flex';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { ActionSheet } from '@/components/sheets/ActionSheet';
import { Skeleton, SkeletonRows } from '@/components/Skeleton';
import { EmptyView } from '@/components/StatusViews';
import { Text } from '@/components/Text';
import { radii } from '@/theme/tokens';

import { useImportPreview, type CsvFile } from '../../hooks/useHoldingImport';
import { ColumnPicker } from './ColumnPicker';
import { ImportReview } from './ImportReview';

type FileImportProps = { header: ReactNode; file: CsvFile; onPickFile: () => void };

type FileSummaryProps = Omit<FileImportProps, 'header'> & { onChooseColumns: () => void };

/** Takes one file from upload to review, asking the user whatever the server cannot tell. */
export function FileImport({ header, file, onPickFile }: FileImportProps): ReactElement {
  const [options, setOptions] = useState<ImportOptions>({});
  const [isChoosingColumns, setIsChoosingColumns] = useState(false);
  const previewQuery = useImportPreview(file, options);
  const { data: preview, error } = previewQuery;

  function applyOptions(change: ImportOptions): void {
    setOptions({ ...options, ...change });
    setIsChoosingColumns(false);
  }

  if (isChoosingColumns || hasErrorCode(error, 'unknown_layout')) {
    return (
      <ColumnPicker
        header={header}
        file={file}
        initialOptions={options}
        onSubmit={applyOptions}
        onPickFile={onPickFile}
      />
    );
  }
  if (preview) {
    return (
      <ImportReview
        header={header}
        preview={preview}
        fileSummary={
          <FileSummary
            file={file}
            onPickFile={onPickFile}
            onChooseColumns={() => setIsChoosingColumns(true)}
          />
        }
        onOutdated={() => void previewQuery.refetch()}
      />
    );
  }
  if (hasErrorCode(error, 'ambiguous_number')) {
    return (
      <Screen header={header} footer={<SeparatorButtons onChoose={applyOptions} />}>
        <EmptyView illustration="search" title="One quick check" message={describeError(error)} />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      {hasErrorStatus(error, 400, 413, 422) ? (
        <EmptyView
          illustration="error"
          title="We can’t import this file"
          message={describeError(error)}
          action={{ label: 'Choose another file', onPress: onPickFile }}
        />
      ) : (
        <QueryFallback query={previewQuery} skeleton={<ReviewSkeleton />} />
      )}
    </Screen>
  );
}

function FileSummary({ file, onPickFile, onChooseColumns }: FileSummaryProps): ReactElement {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <Row gap="md">
      <IconTile icon="document" />
      <Text variant="bodyStrong" numberOfLines={2} style={styles.fileName}>
        {file.name}
      </Text>
      <IconButton
        icon="sliders"
        label="Change file or columns"
        onPress={() => setIsMenuOpen(true)}
      />
      <ActionSheet
        isVisible={isMenuOpen}
        title="Doesn’t look right?"
        actions={[
          { label: 'Choose the columns and currency', icon: 'sliders', onPress: onChooseColumns },
          { label: 'Choose another file', icon: 'import', onPress: onPickFile },
        ]}
        onClose={() => setIsMenuOpen(false)}
      />
    </Row>
  );
}

function SeparatorButtons({
  onChoose,
}: {
  onChoose: (options: ImportOptions) => void;
}): ReactElement {
  return (
    <ButtonRow
      buttons={[
        {
          label: 'Like 1,234.56',
          variant: 'secondary',
          onPress: () => onChoose({ decimal_separator: '.' }),
        },
        {
          label: 'Like 1.234,56',
          variant: 'secondary',
          onPress: () => onChoose({ decimal_separator: ',' }),
        },
      ]}
    />
  );
}

function ReviewSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={148} radius={radii.card} />
      <Skeleton width={128} height={20} />
      <SkeletonRows />
    </>
  );
}

const styles = StyleSheet.create({
  fileName: { flex: 1 },
});
