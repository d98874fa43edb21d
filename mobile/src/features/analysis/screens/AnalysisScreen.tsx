import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Flex';
import { CoachButton } from '@/components/HeaderButtons';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { StackHeader } from '@/components/StackHeader';
import { createRetryAction, EmptyView } from '@/components/StatusViews';
import { radii, sizes } from '@/theme/tokens';

import { AnalysisReport } from '../components/AnalysisReport';
import { usePortfolioAnalysis } from '../hooks/usePortfolioAnalysis';

export function AnalysisScreen(): ReactElement {
  const analysisQuery = usePortfolioAnalysis();
  const header = (
    <StackHeader title="Check-up" actions={<CoachButton question="Review my portfolio" />} />
  );

  return (
    <Screen header={header} onRefresh={analysisQuery.refetch}>
      <QueryView query={analysisQuery} skeleton={<ReportSkeleton />}>
        {(analysis) => {
          if (analysis.findings.length > 0)
            return <AnalysisReport analysis={analysis} hasRefreshFailed={analysisQuery.isError} />;
          return analysis.unpriced_symbols.length > 0 ? (
            <EmptyView
              illustration="chart"
              title="Waiting for prices"
              message="The check-up starts as soon as one of your holdings has a price."
              action={createRetryAction(() => void analysisQuery.refetch())}
            />
          ) : (
            <EmptyView
              illustration="portfolio"
              title="Nothing to check yet"
              message="Add what you own to see how it is spread, what it costs and how far it could fall."
              action={{
                label: 'Add holding',
                icon: 'add',
                onPress: () => router.push('/holding-editor'),
              }}
            />
          );
        }}
      </QueryView>
    </Screen>
  );
}

function ReportSkeleton(): ReactElement {
  return (
    <>
      <Skeleton width={110} height={12} />
      <Skeleton width="65%" height={30} />
      <Skeleton height={10} />
      <Skeleton height={sizes.touchTarget} radius={radii.pill} />
      <FindingSkeleton />
      <FindingSkeleton />
    </>
  );
}

function FindingSkeleton(): ReactElement {
  return (
    <Card>
      <Row gap="md">
        <Skeleton width={sizes.logo} height={sizes.logo} radius={radii.control} />
        <Column gap="sm" flex={1}>
          <Skeleton width="40%" height={10} />
          <Skeleton width="80%" height={16} />
        </Column>
      </Row>
      <Skeleton height={12} />
      <Skeleton width="70%" height={12} />
      <Skeleton height={120} />
      <Skeleton width="45%" height={sizes.logo} radius={radii.pill} />
    </Card>
  );
}
