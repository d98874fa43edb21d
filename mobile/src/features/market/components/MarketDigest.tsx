import type { ReactElement } from 'react';

import { Column } from '@/components/Flex';
import { QueryView } from '@/components/QueryView';
import { SectionHeading } from '@/components/SectionHeading';

import { useMarketOverview } from '../hooks/useMarketOverview';
import { openMarkets } from '../marketRoutes';
import { MoversSection } from './MoversSection';
import { SectorsCard, SectorsSkeleton } from './SectorsCard';

/** The heat map and the movers, on Research. */
export function MarketDigest(): ReactElement {
  const overviewQuery = useMarketOverview();
  return (
    <Column>
      <SectionHeading title="Markets" action={{ label: 'See all', onPress: openMarkets }} />
      <QueryView query={overviewQuery} skeleton={<SectorsSkeleton />} isCompact>
        {({ sectors, gainers, losers }) => (
          <>
            <SectorsCard sectors={sectors} />
            <MoversSection movers={{ gainers, losers }} />
          </>
        )}
      </QueryView>
    </Column>
  );
}
