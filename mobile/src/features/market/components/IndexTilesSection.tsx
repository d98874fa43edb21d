import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Column } from '@/components/Flex';
import { QueryView } from '@/components/QueryView';
import { SectionHeading } from '@/components/SectionHeading';

import { useIndexQuotes } from '../hooks/useMarketOverview';
import { IndexTiles, IndexTilesSkeleton } from './IndexTiles';

const TILE_COUNT = 3;

export function IndexTilesSection(): ReactElement {
  const indexesQuery = useIndexQuotes();
  return (
    <Column>
      <SectionHeading
        title="Markets"
        action={{ label: 'See all', onPress: () => router.push('/markets') }}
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
