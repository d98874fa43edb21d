import type { Portfolio } from '@keelson/core/api/portfolio';
import { formatInstant } from '@keelson/core/formatting/dates';
import type { ReactElement } from 'react';

import { refetchActiveQueries } from '@/api/queryClient';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Flex';
import { CoachButton, SearchButton, SettingsButton } from '@/components/HeaderButtons';
import { PageHeader } from '@/components/PageHeader';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { IndexTilesSkeleton } from '@/features/market/components/IndexTiles';
import { IndexTilesSection } from '@/features/market/components/IndexTilesSection';
import { TopRecommendationCard } from '@/features/planning/components/TopRecommendationCard';
import { askCoach } from '@/navigation/askCoach';
import { radii, sizes } from '@/theme/tokens';

import { FirstHoldingCard } from '../components/FirstHoldingCard';
import { HoldingMovers } from '../components/home/HoldingMovers';
import { ValueChartSkeleton } from '../components/home/ValueChart';
import { ValueOverview } from '../components/home/ValueOverview';
import { PortfolioNotices } from '../components/PortfolioNotices';
import { openNewHolding } from '../holdingRoutes';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { usePortfolio } from '../hooks/usePortfolio';

const ASK_COACH_BUTTON = {
  label: 'Ask the coach',
  icon: 'coach',
  variant: 'coach',
  onPress: askCoach,
} as const;

export function HomeScreen(): ReactElement {
  const portfolioQuery = usePortfolio();
  return (
    <Screen header={<GreetingHeader />} onRefresh={refetchActiveQueries}>
      <QueryView query={portfolioQuery} skeleton={<OverviewSkeleton />}>
        {(portfolio) => (
          <>
            {portfolio.holdings.length > 0 ? <Overview portfolio={portfolio} /> : <EmptyOverview />}
            <TopRecommendationCard />
            <IndexTilesSection hasFreshnessBadge={portfolio.holdings.length === 0} />
            <HoldingMovers portfolio={portfolio} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function GreetingHeader(): ReactElement {
  const now = useCurrentTime();
  return (
    <PageHeader
      title={getGreeting(now.getHours())}
      subtitle={formatInstant(now, 'weekdayMonthDay')}
      actions={
        <>
          <SearchButton />
          <CoachButton />
          <SettingsButton />
        </>
      }
    />
  );
}

function getGreeting(hour: number): string {
  if (hour < 4 || hour >= 18) return 'Good evening';
  return hour < 12 ? 'Good morning' : 'Good afternoon';
}

function Overview({ portfolio }: { portfolio: Portfolio }): ReactElement {
  return (
    <>
      <ValueOverview portfolio={portfolio} />
      <ButtonRow
        buttons={[
          ASK_COACH_BUTTON,
          { label: 'Add holding', icon: 'add', variant: 'secondary', onPress: openNewHolding },
        ]}
      />
      <PortfolioNotices portfolio={portfolio} />
    </>
  );
}

function EmptyOverview(): ReactElement {
  return (
    <>
      <FirstHoldingCard
        illustration="portfolio"
        title="Add your first holding"
        message="See what it’s worth each day and get coaching that fits. Any amount counts."
      />
      <Button {...ASK_COACH_BUTTON} />
    </>
  );
}

function OverviewSkeleton(): ReactElement {
  return (
    <>
      <Skeleton width={88} />
      <Skeleton width={220} height={44} />
      <Skeleton width={180} height={18} />
      <ValueChartSkeleton />
      <Skeleton height={36} radius={radii.pill} />
      <Row>
        <Column flex={1}>
          <Skeleton height={sizes.control} radius={radii.control} />
        </Column>
        <Column flex={1}>
          <Skeleton height={sizes.control} radius={radii.control} />
        </Column>
      </Row>
      <Card>
        <Skeleton width={104} height={10} />
        <Skeleton width="55%" height={18} />
        <Skeleton />
        <Skeleton width="70%" />
      </Card>
      <Skeleton width={88} height={20} />
      <IndexTilesSkeleton tileCount={3} />
    </>
  );
}
