import type { MarketOverview } from '@keelson/core/api/marketOverview';
import { formatCalendarDate } from '@keelson/core/formatting/dates';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { refetchActiveQueries } from '@/api/queryClient';
import { Card } from '@/components/Card';
import { Column } from '@/components/Flex';
import { Footnote } from '@/components/Footnote';
import { CoachButton } from '@/components/HeaderButtons';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { SectionHeading } from '@/components/SectionHeading';
import { Skeleton } from '@/components/Skeleton';
import { StackHeader } from '@/components/StackHeader';
import { Term } from '@/components/Term';
import { Text } from '@/components/Text';
import { radii } from '@/theme/tokens';

import { HeadlinesSection } from '../components/HeadlinesSection';
import { IndexTiles, IndexTilesSkeleton } from '../components/IndexTiles';
import { InflationChart } from '../components/InflationChart';
import { MarketHeadline } from '../components/MarketHeadline';
import { MoversSection } from '../components/MoversSection';
import { PerspectiveCard } from '../components/PerspectiveCard';
import { QuoteRow } from '../components/QuoteRow';
import { SectorsCard, SectorsSkeleton } from '../components/SectorsCard';
import { YieldCurve } from '../components/YieldCurve';
import { useMarketOverview } from '../hooks/useMarketOverview';

export function MarketsScreen(): ReactElement {
  const overviewQuery = useMarketOverview();
  const coachButton = (
    <CoachButton
      question="What is going on in the market?"
      label="Ask the coach about the market"
    />
  );

  return (
    <Screen
      header={<StackHeader title="Markets" actions={coachButton} />}
      onRefresh={refetchActiveQueries}
    >
      <QueryView query={overviewQuery} skeleton={<MarketsSkeleton />}>
        {(overview) => (
          <>
            <MarketHeadline overview={overview} hasRefreshFailed={overviewQuery.isError} />
            <Column gap="sm">
              <IndexTiles indexes={overview.indexes.slice(0, 2)} />
              <IndexTiles indexes={overview.indexes.slice(2)} />
              <Footnote>
                Each is shown through an <Term name="ETF" /> that tracks it.
              </Footnote>
            </Column>
            <PerspectiveCard overview={overview} />
            <SectorsCard sectors={overview.sectors} />
            <MoversSection movers={overview} />
            <AssetsSection assets={overview.assets} />
            <EconomyCards yields={overview.yields} inflation={overview.inflation} />
            <HeadlinesSection symbol={null} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function AssetsSection({ assets }: Pick<MarketOverview, 'assets'>): ReactElement {
  return (
    <Column gap="sm">
      <SectionHeading title="Beyond US stocks" />
      <View>
        {assets.map((asset, index) => (
          <QuoteRow
            key={asset.symbol}
            item={{ ...asset, short_name: `${asset.symbol} share price` }}
            title={asset.label}
            hasDivider={index > 0}
          />
        ))}
      </View>
    </Column>
  );
}

function EconomyCards({
  yields,
  inflation,
}: Pick<MarketOverview, 'yields' | 'inflation'>): ReactElement {
  return (
    <>
      {yields && (
        <Card
          title="Treasury yields"
          trailing={<Text variant="caption">{formatCalendarDate(yields.date, 'monthDay')}</Text>}
        >
          <YieldCurve yields={yields} />
          <Text variant="caption">
            The <Term name="Yield">yield</Term> is what the US government pays each year to borrow
            for that long.
          </Text>
        </Card>
      )}
      {inflation.length > 0 && (
        <Card title="Inflation">
          <InflationChart readings={inflation} />
          <Text variant="caption">
            <Term name="Inflation" /> is how fast everyday prices rise.
          </Text>
        </Card>
      )}
      {!yields && <Footnote>Treasury yields are not available right now.</Footnote>}
      {inflation.length === 0 && (
        <Footnote>Inflation figures are not available right now.</Footnote>
      )}
    </>
  );
}

function MarketsSkeleton(): ReactElement {
  return (
    <>
      <Skeleton width={180} height={22} radius={radii.pill} />
      <Skeleton width="90%" height={26} />
      <Skeleton width="60%" height={26} />
      <IndexTilesSkeleton tileCount={2} />
      <IndexTilesSkeleton tileCount={2} />
      <Skeleton height={150} radius={radii.card} />
      <SectorsSkeleton />
    </>
  );
}
