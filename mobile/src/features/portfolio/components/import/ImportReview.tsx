import type { ImportPreview, ImportResolution } from '@keelson/core/api/holdingImport';
import { formatDecimal } from '@keelson/core/formatting/numbers';
import { formatCountWithNoun } from '@keelson/core/formatting/text';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { hasErrorStatus } from '@/api/apiError';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { Column } from '@/components/Flex';
import { LabeledValue } from '@/components/LabeledValue';
import { Screen } from '@/components/Screen';
import { ScreenList } from '@/components/ScreenList';
import { useDiscardGuard } from '@/components/sheets/useDiscardGuard';
import { Text } from '@/components/Text';
import { TileGrid } from '@/components/TileGrid';
import { spacing } from '@/theme/tokens';

import { returnToPortfolio } from '../../holdingRoutes';
import { useApplyImport } from '../../hooks/useHoldingImport';
import { listReviewItems, type ReviewItem, type ReviewSection } from './reviewItems';
import { ImportedPositionRow, SkippedLine } from './ReviewRows';

type ImportReviewProps = {
  header: ReactNode;
  /** The file's name and what can be changed about it. */
  fileSummary: ReactNode;
  preview: ImportPreview;
  /** Called when the portfolio has changed since `preview` was made. */
  onOutdated: () => void;
};

type ReviewHeadingProps = {
  section: ReviewSection;
  onResolveAll: ((resolution: ImportResolution) => void) | undefined;
};

const SECTION_TEXTS: Record<ReviewSection, { title: string; explanation?: string }> = {
  conflict: {
    title: 'Replace or add?',
    explanation: 'Replace if this file is an update. Add if it’s from another account.',
  },
  new: { title: 'New holdings' },
  unchanged: { title: 'Already in your portfolio', explanation: 'These stay as they are.' },
  skipped: { title: 'Skipped' },
};

export function ImportReview({
  header,
  fileSummary,
  preview,
  onOutdated,
}: ImportReviewProps): ReactElement {
  const [resolutions, setResolutions] = useState<Record<string, ImportResolution>>({});
  const importMutation = useApplyImport();
  const { discardSheet, leaveScreen } = useDiscardGuard(Object.keys(resolutions).length > 0);

  const changedRows = preview.rows.filter(({ status }) => status !== 'unchanged');
  const conflicts = changedRows.filter(({ status }) => status === 'conflict');
  const newCount = changedRows.length - conflicts.length;
  const unresolvedCount = conflicts.filter(({ symbol }) => !resolutions[symbol]).length;

  function importRows(): void {
    importMutation.mutate(
      changedRows.map((row) => ({ ...row, resolution: resolutions[row.symbol] })),
      {
        onSuccess: () => leaveScreen(returnToPortfolio),
        onError: (error) => hasErrorStatus(error, 409) && onOutdated(),
      },
    );
  }

  function resolveAll(resolution: ImportResolution): void {
    setResolutions(Object.fromEntries(conflicts.map(({ symbol }) => [symbol, resolution])));
  }

  function renderItem({ item }: { item: ReviewItem }): ReactElement {
    if (item.type === 'heading') {
      const canResolveAll = item.section === 'conflict' && conflicts.length > 1;
      return (
        <ReviewHeading
          section={item.section}
          onResolveAll={canResolveAll ? resolveAll : undefined}
        />
      );
    }
    if (item.type === 'skipped') return <SkippedLine row={item.row} hasDivider={!item.isFirst} />;
    return (
      <ImportedPositionRow
        row={item.row}
        resolution={resolutions[item.row.symbol]}
        hasDivider={!item.isFirst}
        onResolve={(resolution) =>
          setResolutions({ ...resolutions, [item.row.symbol]: resolution })
        }
      />
    );
  }

  return (
    <Screen
      variant="fixed"
      header={header}
      footer={
        <Button
          label={getButtonLabel(changedRows.length, unresolvedCount)}
          isDisabled={changedRows.length === 0 || unresolvedCount > 0}
          isLoading={importMutation.isPending}
          onPress={importRows}
        />
      }
    >
      <ScreenList
        data={listReviewItems(preview)}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={renderItem}
        ListHeaderComponent={
          <Card>
            {fileSummary}
            <TileGrid>
              <LabeledValue label="New" value={formatDecimal(newCount)} />
              <LabeledValue label="Held" value={formatDecimal(preview.rows.length - newCount)} />
              <LabeledValue label="Skipped" value={formatDecimal(preview.skipped_rows.length)} />
            </TileGrid>
          </Card>
        }
      />
      {discardSheet}
    </Screen>
  );
}

function ReviewHeading({ section, onResolveAll }: ReviewHeadingProps): ReactElement {
  const { title, explanation } = SECTION_TEXTS[section];
  const buttonStyle = { variant: 'secondary', size: 'small' } as const;
  return (
    <Column gap="xs" style={styles.heading}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      {explanation !== undefined && <Text variant="bodySmall">{explanation}</Text>}
      {onResolveAll && (
        <Column style={styles.bulkChoices}>
          <ButtonRow
            buttons={[
              { ...buttonStyle, label: 'Replace all', onPress: () => onResolveAll('replace') },
              { ...buttonStyle, label: 'Add all', onPress: () => onResolveAll('add') },
            ]}
          />
        </Column>
      )}
    </Column>
  );
}

function getButtonLabel(changedCount: number, unresolvedCount: number): string {
  if (changedCount === 0) return 'Nothing new to import';
  if (unresolvedCount > 0) return `Choose for ${formatCountWithNoun(unresolvedCount, 'holding')}`;
  return `Import ${formatCountWithNoun(changedCount, 'holding')}`;
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.lg, paddingBottom: spacing.xs },
  bulkChoices: { paddingTop: spacing.sm },
});
