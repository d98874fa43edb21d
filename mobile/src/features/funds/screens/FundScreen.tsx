import type { FundPositionsPage, PositionFilter } from '@keelson/core/api/funds';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { hasErrorStatus } from '@/api/apiError';
import { Chip } from '@/components/Chip';
import { Column, Row } from '@/components/Flex';
import { CoachButton } from '@/components/HeaderButtons';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Skeleton, SkeletonRows } from '@/components/Skeleton';
import { StackHeader } from '@/components/StackHeader';
import { EmptyView } from '@/components/StatusViews';
import { TileGrid } from '@/components/TileGrid';
import { goBack } from '@/navigation/goBack';
import { openWebPage } from '@/navigation/openWebPage';
import { radii, spacing } from '@/theme/tokens';

import { FUND_AVATAR_SIZE, FundIdentity } from '../components/FundIdentity';
import { PeriodPicker } from '../components/PeriodPicker';
import { PositionList } from '../components/PositionList';
import { ReportSummary } from '../components/ReportSummary';
import { useFirstPositionsPage } from '../hooks/positionQueries';

type FundReportsProps = { latestPage: FundPositionsPage; latestPeriod: string };
type NoReportViewProps = { title: string; message: string };

export function FundScreen(): ReactElement {
  const { fundId } = useLocalSearchParams<{ fundId: string }>();
  const latestQuery = useFirstPositionsPage({ fundId });
  const hasHeadline = latestQuery.isLoading || Boolean(latestQuery.data?.report);
  const coachButton = latestQuery.data?.report && (
    <CoachButton question={`What did ${latestQuery.data.fund.name} buy and sell last quarter?`} />
  );

  return (
    <Screen
      variant="fixed"
      header={
        <StackHeader
          title={hasHeadline ? undefined : 'Fund'}
          scrolledTitle={latestQuery.data?.fund.name}
          actions={coachButton}
        />
      }
    >
      {hasErrorStatus(latestQuery.error, 404) ? (
        <NoReportView title="Fund not found" message="We don’t track this fund any more." />
      ) : (
        <QueryView query={latestQuery} skeleton={<FundSkeleton />} hasGutter>
          {(page) =>
            page.period === null ? (
              <NoReportView
                title="No filing yet"
                message={`The holdings of ${page.fund.name} appear here once we have read its first report.`}
              />
            ) : (
              <FundReports latestPage={page} latestPeriod={page.period} />
            )
          }
        </QueryView>
      )}
    </Screen>
  );
}

function FundReports({ latestPage, latestPeriod }: FundReportsProps): ReactElement {
  const { fund, periods } = latestPage;
  const [earlierPeriod, setEarlierPeriod] = useState<string>();
  const [filter, setFilter] = useState<PositionFilter>();
  const periodPage = useFirstPositionsPage({ fundId: fund.id, period: earlierPeriod }).data;
  const filteredQuery = useFirstPositionsPage({ fundId: fund.id, period: earlierPeriod, filter });
  const period = earlierPeriod ?? latestPeriod;
  const filingUrl = periodPage?.report?.filing_url;

  function selectPeriod(selectedPeriod: string): void {
    setEarlierPeriod(selectedPeriod === latestPeriod ? undefined : selectedPeriod);
    setFilter(undefined);
  }

  const header = (
    <Column style={styles.header}>
      <FundIdentity fund={fund} isSample={latestPage.is_sample} />
      <Row isWrapping>
        <PeriodPicker periods={periods} value={period} onChange={selectPeriod} />
        {filingUrl && (
          <Chip icon="externalLink" label="View filing" onPress={() => openWebPage(filingUrl)} />
        )}
      </Row>
      {periodPage && <ReportSummary page={periodPage} filter={filter} onFilterChange={setFilter} />}
      {!periodPage && filteredQuery.isFetching && <SummarySkeleton />}
    </Column>
  );
  return (
    <PositionList
      selection={{ fundId: fund.id, period, filter }}
      firstPageQuery={filteredQuery}
      header={header}
    />
  );
}

function NoReportView({ title, message }: NoReportViewProps): ReactElement {
  return (
    <EmptyView
      illustration="document"
      title={title}
      message={message}
      action={{ label: 'Go back', variant: 'secondary', onPress: goBack }}
    />
  );
}

function FundSkeleton(): ReactElement {
  return (
    <>
      <Row gap="md">
        <Skeleton width={FUND_AVATAR_SIZE} height={FUND_AVATAR_SIZE} radius={radii.pill} />
        <Column flex={1} gap="sm">
          <Skeleton width="70%" height={18} />
          <Skeleton width="40%" />
        </Column>
      </Row>
      <Skeleton width={110} height={38} radius={radii.pill} />
      <SummarySkeleton />
      <SkeletonRows />
    </>
  );
}

function SummarySkeleton(): ReactElement {
  return (
    <>
      <TileGrid>
        {[0, 1, 2].map((index) => (
          <Skeleton key={index} height={56} />
        ))}
      </TileGrid>
      <Skeleton height={10} />
      <Skeleton width="70%" height={10} />
      <Skeleton height={38} radius={radii.pill} />
    </>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.xs } });
