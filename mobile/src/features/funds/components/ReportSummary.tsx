import type { FundPosition, FundPositionsPage, PositionFilter } from '@keelson/core/api/funds';
import { REMAINDER_LABEL } from '@keelson/core/community/portfolioSummary';
import { formatCalendarDate } from '@keelson/core/formatting/dates';
import { formatAbbreviatedUsd, formatDecimal } from '@keelson/core/formatting/numbers';
import { FILING_LAG_NOTE, formatProportion } from '@keelson/core/funds/labels';
import type { ReactElement } from 'react';

import { AllocationBar } from '@/components/charts/AllocationBar';
import { Legend } from '@/components/charts/Legend';
import { Column } from '@/components/Flex';
import { Footnote } from '@/components/Footnote';
import { LabeledValue } from '@/components/LabeledValue';
import { Notice } from '@/components/Notice';
import { TileGrid } from '@/components/TileGrid';
import { useIsNarrow } from '@/components/useIsNarrow';
import { chartColors } from '@/theme/tokens';
import { getChartColor } from '@/theme/tones';

import { PositionFilters } from './PositionFilters';

type ReportSummaryProps = {
  /** The unfiltered first page of the quarter. */
  page: FundPositionsPage;
  filter: PositionFilter | undefined;
  onFilterChange: (filter: PositionFilter | undefined) => void;
};
type TopHoldingsBarProps = { positions: FundPosition[] };

const NAMED_SEGMENT_COUNT = 4;

export function ReportSummary({
  page,
  filter,
  onFilterChange,
}: ReportSummaryProps): ReactElement | null {
  const isNarrow = useIsNarrow();
  const { report, positions, common_symbols } = page;
  if (!report) return null;
  const hasCommonSymbols = common_symbols.length > 0;
  return (
    <>
      <TileGrid>
        <LabeledValue label="Value" value={formatAbbreviatedUsd(report.total_value_usd)} />
        <LabeledValue label="Positions" value={formatDecimal(report.position_count)} />
        <LabeledValue
          label={isNarrow ? 'You hold' : 'In common'}
          value={formatDecimal(common_symbols.length)}
          valueColor={hasCommonSymbols ? 'primary' : undefined}
          onPress={hasCommonSymbols ? () => onFilterChange('in_common') : undefined}
        />
      </TileGrid>
      {report.position_count > 0 && <TopHoldingsBar positions={positions} />}
      <Footnote icon="clock">
        Filed {formatCalendarDate(report.filed_on, 'monthDay')}. {FILING_LAG_NOTE}
      </Footnote>
      {!report.change_counts && (
        <Notice
          tone="neutral"
          icon="history"
          message="We have no filing for the quarter before, so we can’t show what changed."
        />
      )}
      <PositionFilters
        changeCounts={report.change_counts}
        commonCount={common_symbols.length}
        value={filter}
        onChange={onFilterChange}
      />
    </>
  );
}

function TopHoldingsBar({ positions }: TopHoldingsBarProps): ReactElement {
  const heldPositions = positions.filter(({ shares }) => shares > 0);
  const segments = heldPositions
    .slice(0, NAMED_SEGMENT_COUNT)
    .map(({ symbol, name, weight_pct }, index) => ({
      label: symbol ?? name,
      value: weight_pct,
      color: getChartColor(index),
    }));
  if (heldPositions.length > NAMED_SEGMENT_COUNT) {
    const remainingPct = segments.reduce((rest, { value }) => rest - value, 100);
    segments.push({
      label: REMAINDER_LABEL,
      value: remainingPct,
      color: getChartColor(chartColors.length),
    });
  }

  const summary = segments
    .map(({ label, value }) => `${label} ${formatProportion(value)}`)
    .join(', ');
  return (
    <Column gap="sm">
      <AllocationBar summary={`Largest holdings: ${summary}`} segments={segments} />
      <Legend items={segments} />
    </Column>
  );
}
