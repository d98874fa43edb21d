import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import { PageIntroduction } from '@/components/PageIntroduction';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { Term } from '@/components/Term';
import { FreshnessBadge } from '@/features/market/components/FreshnessBadge';
import { useMarketStatus } from '@/features/market/hooks/useMarketStatus';
import { usePortfolio } from '@/features/portfolio/hooks/usePortfolio';

import { TopicCard } from '../components/TopicCard';

export function DataProvenanceScreen(): ReactElement {
  const isSampleData = useMarketStatus().data?.is_sample_data;
  const freshness = usePortfolio().data?.freshness ?? null;
  return (
    <Screen header={<StackHeader scrolledTitle="Data sources" />}>
      <PageIntroduction
        title="Data sources"
        description="Where each figure comes from, and how fresh it is."
      />
      {isSampleData && (
        <Notice
          tone="warning"
          message="You are looking at sample prices. Don’t base a decision on them."
        />
      )}
      <TopicCard icon="lineChart" title="Prices" badge={<FreshnessBadge freshness={freshness} />}>
        Prices, charts, exchange rates and headlines come from a market data service and may be
        delayed. Prices refresh every minute while the market is open, and every 30 minutes
        otherwise. A grey badge marks an older price.
      </TopicCard>
      <TopicCard icon="company" title="Company financials">
        These come from the annual reports that companies file with the SEC. We estimate{' '}
        <Term name="Intrinsic value">intrinsic value</Term> from them at most once a day.
      </TopicCard>
      <TopicCard icon="document" title="Superinvestors">
        Their holdings come from quarterly <Term name="13F filing">13F filings</Term>, which appear
        up to 45 days after the quarter ends. A fund may have traded since.
      </TopicCard>
      <TopicCard icon="layers" title="ETF fees and types">
        We keep our own list of widely held ETFs. Fees can change, so check the fund’s own page
        before you buy.
      </TopicCard>
      <TopicCard icon="pieChart" title="Portfolios">
        Each investor types in or imports their own holdings. Keelson connects to no broker and
        can’t verify anyone’s figures.
      </TopicCard>
    </Screen>
  );
}
