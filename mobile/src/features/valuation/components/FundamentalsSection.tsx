import type { ReactElement } from 'react';

import { Column } from '@/components/Flex';
import { QueryView } from '@/components/QueryView';

import { useValuation } from '../hooks/useValuation';
import { FinancialsCard } from './FinancialsCard';
import { ValuationCard } from './ValuationCard';
import { BarChartCardSkeleton, GaugeCardSkeleton } from './ValuationSkeletons';

type FundamentalsSectionProps = { symbol: string };

/** The valuation and financials of a stock. */
export function FundamentalsSection({ symbol }: FundamentalsSectionProps): ReactElement {
  const valuationQuery = useValuation(symbol);
  const skeleton = (
    <>
      <GaugeCardSkeleton />
      <BarChartCardSkeleton />
    </>
  );
  return (
    <QueryView query={valuationQuery} skeleton={skeleton} isCompact>
      {(valuation) => (
        <Column>
          <ValuationCard valuation={valuation} />
          <FinancialsCard valuation={valuation} />
        </Column>
      )}
    </QueryView>
  );
}
