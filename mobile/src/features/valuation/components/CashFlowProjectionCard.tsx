import type { ValuationInputs } from '@keelson/core/api/valuation';
import {
  formatAbbreviated,
  formatAbbreviatedUsd,
  formatUsd,
} from '@keelson/core/formatting/numbers';
import type { CashFlowProjection } from '@keelson/core/valuation/discountedCashFlow';
import { formatFractionAsPct } from '@keelson/core/valuation/labels';
import { type ReactElement, useState } from 'react';

import { Card } from '@/components/Card';
import { CardRows } from '@/components/CardRows';
import { BarChart } from '@/components/charts/BarChart';
import { Legend } from '@/components/charts/Legend';
import { Divider } from '@/components/Divider';
import { Text } from '@/components/Text';
import { colors } from '@/theme/tokens';

import { FigureRow } from './FigureRow';

type CashFlowProjectionCardProps = { inputs: ValuationInputs; projection: CashFlowProjection };

export function CashFlowProjectionCard({
  inputs,
  projection,
}: CashFlowProjectionCardProps): ReactElement {
  return (
    <Card title="Projected cash flow">
      <ProjectionChart inputs={inputs} projection={projection} />
      <Divider />
      <CardRows>
        <FigureRow
          isFirst
          title="Next ten years"
          explanation="The blue bars, added up."
          value={formatAbbreviatedUsd(projection.projectedValue)}
          term="Discount rate"
        />
        <FigureRow
          title="Every year after"
          explanation={`Growing ${formatFractionAsPct(inputs.terminal_growth_rate)} a year, valued today.`}
          value={formatAbbreviatedUsd(projection.terminalValue)}
          term="Terminal value"
        />
        <FigureRow
          title="Value per share"
          explanation={`${formatAbbreviatedUsd(projection.totalValue)} in all, over ${formatAbbreviated(inputs.shares_out)} shares.`}
          value={formatUsd(projection.valuePerShare)}
          term="Intrinsic value"
        />
      </CardRows>
    </Card>
  );
}

function ProjectionChart({
  inputs,
  projection: { years },
}: CashFlowProjectionCardProps): ReactElement {
  const [scrubIndex, setScrubIndex] = useState<number | null>(null);
  const selectedYear = years[scrubIndex ?? years.length - 1];
  return (
    <>
      {selectedYear && (
        <Text variant="bodySmall" isTabular>
          <Text weight="semibold" color="text">
            {formatAbbreviatedUsd(selectedYear.cashFlow)}
          </Text>
          {` in ${inputs.latest_fiscal_year + selectedYear.yearOffset} is worth `}
          <Text weight="semibold" color="primary">
            {formatAbbreviatedUsd(selectedYear.presentValue)}
          </Text>
          {' today'}
        </Text>
      )}
      <BarChart
        mode="stacked"
        height={130}
        summary={`Free cash flow starts at ${formatAbbreviatedUsd(inputs.latest_fcf)} and changes by ${formatFractionAsPct(inputs.growth_rate)} a year for ten years.`}
        labels={years.map(
          ({ yearOffset }) => `’${String(inputs.latest_fiscal_year + yearOffset).slice(-2)}`,
        )}
        series={[
          { color: colors.primary, values: years.map((year) => year.presentValue) },
          { color: colors.track, values: years.map((year) => year.cashFlow - year.presentValue) },
        ]}
        onScrub={setScrubIndex}
      />
      <Legend
        items={[
          { color: colors.primary, label: 'Worth today' },
          { color: colors.track, label: 'Discount for waiting' },
        ]}
      />
    </>
  );
}
