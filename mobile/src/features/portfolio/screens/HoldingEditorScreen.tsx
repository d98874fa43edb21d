import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import * as z from 'zod';

import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { StackHeader } from '@/components/StackHeader';

import { HoldingEditor } from '../components/editor/HoldingEditor';
import { usePortfolio } from '../hooks/usePortfolio';

// A link from outside the app can carry anything.
const routeParamsSchema = z
  .object({
    holding_id: z.string(),
    mode: z.enum(['edit', 'buy', 'sell']),
    symbol: z.string().toUpperCase(),
    quantity: z.string(),
    avg_cost: z.string(),
  })
  .partial()
  .catch({});

export function HoldingEditorScreen(): ReactElement {
  const { holding_id, mode, symbol, ...prefill } = routeParamsSchema.parse(useLocalSearchParams());
  const portfolioQuery = usePortfolio();
  const holdings = portfolioQuery.data?.holdings;

  if (holdings) {
    return (
      <HoldingEditor
        holdings={holdings}
        initialSymbol={holdings.find(({ id }) => id === holding_id)?.symbol ?? symbol ?? ''}
        initialMode={mode ?? (holding_id ? 'edit' : 'buy')}
        prefill={prefill}
      />
    );
  }
  return (
    <Screen header={<StackHeader title={holding_id ? 'Edit holding' : 'Add holding'} />}>
      <QueryFallback
        query={portfolioQuery}
        skeleton={[0, 1, 2].map((index) => (
          <Skeleton key={index} height={72} />
        ))}
      />
    </Screen>
  );
}
