import type { Portfolio } from '@keelson/core/api/portfolio';
import { formatUsd } from '@keelson/core/formatting/numbers';
import type { ReactElement, ReactNode } from 'react';

import { ChangeText } from '@/components/ChangeText';
import { IconButton } from '@/components/IconButton';
import { PageHeader } from '@/components/PageHeader';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Skeleton, SkeletonRows } from '@/components/Skeleton';
import { useIsNarrow } from '@/components/useIsNarrow';
import { radii, sizes } from '@/theme/tokens';

import { FirstHoldingCard } from '../components/FirstHoldingCard';
import { AllocationSkeleton } from '../components/holdings/AllocationCard';
import { FileActionsButton } from '../components/holdings/FileActionsButton';
import { HoldingList } from '../components/holdings/HoldingList';
import { VisibilityControl } from '../components/holdings/VisibilityControl';
import { openNewHolding } from '../holdingRoutes';
import { usePortfolio } from '../hooks/usePortfolio';

export function PortfolioScreen(): ReactElement {
  const portfolioQuery = usePortfolio();
  const isNarrow = useIsNarrow();
  const hasHoldings = Boolean(portfolioQuery.data?.holdings.length);
  return (
    <Screen
      variant={hasHoldings ? 'fixed' : 'scroll'}
      onRefresh={portfolioQuery.refetch}
      header={
        <PageHeader
          title="Portfolio"
          subtitle={renderSubtitle(portfolioQuery.data, isNarrow)}
          actions={
            <>
              <FileActionsButton hasHoldings={hasHoldings} />
              <IconButton
                icon="add"
                color="primary"
                label="Add a holding"
                onPress={openNewHolding}
              />
            </>
          }
        />
      }
    >
      <QueryView query={portfolioQuery} skeleton={<HoldingListSkeleton />}>
        {(portfolio) =>
          hasHoldings ? (
            <HoldingList portfolio={portfolio} />
          ) : (
            <>
              <VisibilityControl portfolio={portfolio} />
              <FirstHoldingCard
                illustration="chart"
                title="No holdings yet"
                message="Add the stocks and ETFs you own to see your mix, gains and check-up."
              />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}

function renderSubtitle(portfolio: Portfolio | undefined, isNarrow: boolean): ReactNode {
  if (!portfolio?.freshness) return 'Your stocks and ETFs';
  const total = formatUsd(portfolio.total_value);
  if (portfolio.is_partial) return `${total} · partial`;
  if (portfolio.total_gain_pct === null) return total;
  return (
    <>
      {total} ·{' '}
      <ChangeText
        variant="bodySmall"
        pct={portfolio.total_gain_pct}
        fractionDigits={1}
        suffix={isNarrow ? undefined : 'overall'}
      />
    </>
  );
}

function HoldingListSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={sizes.touchTarget} radius={radii.pill} />
      <AllocationSkeleton />
      <Skeleton width={96} height={20} />
      <SkeletonRows />
    </>
  );
}
