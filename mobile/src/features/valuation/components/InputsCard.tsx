import type { ValuationInputs } from '@keelson/core/api/valuation';
import { formatCalendarDate } from '@keelson/core/formatting/dates';
import { formatAbbreviated, formatAbbreviatedUsd } from '@keelson/core/formatting/numbers';
import { describeGrowthBasis, formatFractionAsPct } from '@keelson/core/valuation/labels';
import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { CardRows } from '@/components/CardRows';

import { FigureRow } from './FigureRow';

type InputsCardProps = { inputs: ValuationInputs };

export function InputsCard({ inputs }: InputsCardProps): ReactElement {
  return (
    <Card title="Our inputs">
      <CardRows>
        <FigureRow
          isFirst
          title="Free cash flow"
          explanation={`Cash left after running the business, in the year to ${formatCalendarDate(inputs.latest_period_end, 'monthDayYear')}.`}
          value={formatAbbreviatedUsd(inputs.latest_fcf)}
          term="Free cash flow"
        />
        <FigureRow
          title="Growth for ten years"
          explanation={describeGrowthBasis(inputs)}
          value={formatFractionAsPct(inputs.growth_rate)}
          term="CAGR"
        />
        <FigureRow
          title="Discount rate"
          explanation="The yearly return we ask for. It is the same for every company."
          value={formatFractionAsPct(inputs.discount_rate)}
          term="Discount rate"
        />
        <FigureRow
          title="Shares"
          explanation={`All classes on ${formatCalendarDate(inputs.shares_as_of, 'monthDayYear')}, adjusted for any split since.`}
          value={formatAbbreviated(inputs.shares_out)}
          term="Stock"
        />
      </CardRows>
    </Card>
  );
}
