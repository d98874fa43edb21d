import { combineFreshness } from '@keelson/core/market/freshness';
import type { ReactElement } from 'react';

import { Column } from '@/components/Flex';
import { QueryView } from '@/components/QueryView';
import { SectionHeading } from '@/components/SectionHeading';

import { useIndexQuotes } from '../hooks/useMarketOverview';
import { openMarkets } from '../marketRoutes';
import { FreshnessBadge } from './FreshnessBadge';
import { IndexTiles, IndexTilesSkeleton } from './IndexTiles';

type IndexTilesSectionProps = {
  /** For a screen that has no freshness badge of its own. */
  hasFreshnessBadge?: boolean;
};

const TILE_COUNT = 3;

export function IndexTilesSection({
  hasFreshnessBadge = false,
}: IndexTilesSectionProps): ReactElement {
  const indexesQuery = useIndexQuotes();
  const freshness = combineFreshness(indexesQuery.data?.flatMap(({ quote }) => quote ?? []) ?? []);
  return (
    <Column>
      <SectionHeading
        title="Markets"
        trailing={
          hasFreshnessBadge && (
            <FreshnessBadge freshness={freshness} hasRefreshFailed={indexesQuery.isError} />
          )
        }
        action={{ label: 'See all', onPress: openMarkets }}
      />
      <QueryView
        query={indexesQuery}
        skeleton={<IndexTilesSkeleton tileCount={TILE_COUNT} />}
        isCompact
      >
        {(indexes) => <IndexTiles indexes={indexes.slice(0, TILE_COUNT)} />}
      </QueryView>
    </Column>
  );
}
