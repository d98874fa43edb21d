import type { Portfolio, PricedHolding, SplitNotice } from '@keelson/core/api/portfolio';
import { formatCalendarDate } from '@keelson/core/formatting/dates';
import { formatQuantity } from '@keelson/core/formatting/numbers';
import { formatCountWithNoun, joinList } from '@keelson/core/formatting/text';
import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { Term } from '@/components/Term';

import { useDismissSplitNotice } from '../hooks/useHoldingMutations';

type PortfolioNoticesProps = { portfolio: Portfolio };
type SplitBannerProps = { holding: PricedHolding; split: SplitNotice };

const MAX_NAMED_COUNT = 3;

/** Tells the user of adjusted splits and of holdings that the total leaves out. */
export function PortfolioNotices({ portfolio: { holdings } }: PortfolioNoticesProps): ReactElement {
  const unpricedSymbols = holdings.flatMap(({ symbol, price }) => (price === null ? symbol : []));
  const splits = holdings.flatMap((holding) =>
    holding.split_notice ? { holding, split: holding.split_notice } : [],
  );
  return (
    <>
      {splits.slice(0, MAX_NAMED_COUNT).map(({ holding, split }) => (
        <SplitBanner key={holding.id} holding={holding} split={split} />
      ))}
      {unpricedSymbols.length > 0 && (
        <Notice tone="warning" message={describeUnpriced(unpricedSymbols)} />
      )}
    </>
  );
}

function SplitBanner({ holding, split }: SplitBannerProps): ReactElement {
  const dismissMutation = useDismissSplitNotice();
  return (
    <Notice
      tone="primary"
      icon="split"
      title={`${holding.symbol} split ${split.split_to}-for-${split.split_from}`}
      message={
        <>
          After the <Term name="Stock split">split</Term> on{' '}
          {formatCalendarDate(split.execution_date, 'monthDay')}, we changed your shares to{' '}
          {formatQuantity(holding.quantity)} and your cost to match.
        </>
      }
      action={{ label: 'Got it', onPress: () => dismissMutation.mutate(holding.id) }}
    />
  );
}

function describeUnpriced(symbols: string[]): string {
  const subject =
    symbols.length > MAX_NAMED_COUNT
      ? formatCountWithNoun(symbols.length, 'holding')
      : joinList(symbols);
  return `No price yet for ${subject}, so your total is partial.`;
}
