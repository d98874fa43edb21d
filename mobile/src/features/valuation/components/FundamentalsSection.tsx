import type { ReactElement } from 'react';

import { Column } from '@/components/Flex';
import { QueryView } from '@/components/QueryView';
import { Skeleton } from '@/components/Skeleton';
import { radii } from '@/theme/tokens';

import { useValuation } from '../hooks/useValuation';
import { FinancialsCard } from './FinancialsCard';
import { ValuationCard } from './ValuationCard';

type FundamentalsSectionProps = { symbol: string };

/** The valuation and financials of a stock. */
export function FundamentalsSection({ symbol }: FundamentalsSectionProps): ReactElement {
  const valuationQuery = useValuation(symbol);
  const skeleton = (
    <>
      <Skeleton height={280} radius={radii.card} />
      <Skeleton height={420} radius={radii.card} />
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
