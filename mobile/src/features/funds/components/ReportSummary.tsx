import type { FundPosition, FundPositionsPage, PositionFilter } from '@keelson/core/api/funds';
import { formatCalendarDate } from '@keelson/core/formatting/dates';
import { formatAbbreviatedUsd, formatDecimal } from '@keelson/core/formatting/numbers';
import { FILING_LAG_NOTE, formatProportion } from '@keelson/core/funds/labels';
import type { ReactElement } from 'react';

import { AllocationBar } from '@/components/charts/AllocationBar';
import { Legend } from '@/components/charts/Legend';
import { Column } from '@/components/Flex';
import { LabeledValue, TileGrid } from '@/components/LabeledValue';
import { Footnote, Notice } from '@/components/Notice';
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
  const { report, positions, common_symbols } = page;
  if (!report) return null;
  return (
    <>
      <TileGrid>
        <LabeledValue label="Value" value={formatAbbreviatedUsd(report.total_value_usd)} />
        <LabeledValue label="Positions" value={formatDecimal(report.position_count)} />
        <LabeledValue label="In common" value={formatDecimal(common_symbols.length)} />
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
  const weights = heldPositions
    .slice(0, NAMED_SEGMENT_COUNT)
    .map(({ symbol, name, weight_pct }) => ({ name: symbol ?? name, value: weight_pct }));
  if (heldPositions.length > NAMED_SEGMENT_COUNT) {
    weights.push({ name: 'Other', value: weights.reduce((rest, { value }) => rest - value, 100) });
  }
  const segments = weights.map(({ name, value }, index) => ({
    label: name,
    value,
    color: getChartColor(index),
  }));
  const summary = weights.map(({ name, value }) => `${name} ${formatProportion(value)}`).join(', ');
  return (
    <Column gap="sm">
      <AllocationBar summary={`Largest holdings: ${summary}`} segments={segments} />
      <Legend items={segments} />
    </Column>
  );
}
