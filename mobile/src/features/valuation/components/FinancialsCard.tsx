import type { Valuation } from '@keelson/core/api/valuation';
import { formatCalendarDate } from '@keelson/core/formatting/dates';
import { formatPct, formatSignedPct } from '@keelson/core/formatting/numbers';
import { summarizeFinancials } from '@keelson/core/valuation/financialTrends';
import { formatMultiple } from '@keelson/core/valuation/labels';
import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { Footnote } from '@/components/Footnote';
import { LabeledValue } from '@/components/LabeledValue';
import { TileGrid } from '@/components/TileGrid';

import { FinancialResults } from './FinancialResults';

type FinancialsCardProps = { valuation: Valuation };

export function FinancialsCard({ valuation }: FinancialsCardProps): ReactElement | null {
  const { financials, currency, multiples, is_sample } = valuation;
  const latestYear = financials.at(-1);
  if (!latestYear) return null;
  const { revenue_growth_pct, net_margin_pct } = summarizeFinancials(financials);
  const priceToEarnings = multiples?.price_to_earnings ?? null;

  return (
    <Card title="Financials">
      <FinancialResults financials={financials} currency={currency} />
      <TileGrid>
        <LabeledValue
          label="P/E ratio"
          term="P/E ratio"
          value={formatMultiple(priceToEarnings)}
          caption={priceToEarnings === null ? 'no figure' : 'earnings'}
        />
        <LabeledValue
          label="Sales"
          term="CAGR"
          value={formatSignedPct(revenue_growth_pct)}
          caption="a year"
        />
        <LabeledValue
          label="Profit"
          term="Net income"
          value={formatPct(net_margin_pct)}
          caption="of sales"
        />
      </TileGrid>
      <Footnote icon="document">
        From {is_sample ? 'sample' : 'annual'} reports, up to{' '}
        {formatCalendarDate(latestYear.period_end, 'monthDayYear')}.
      </Footnote>
    </Card>
  );
}
