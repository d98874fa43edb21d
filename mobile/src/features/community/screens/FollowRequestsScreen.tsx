import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/Screen';
import { SegmentedPills } from '@/components/SegmentedPills';
import { StackHeader } from '@/components/StackHeader';
import { EmptyView } from '@/components/StatusViews';
import { spacing } from '@/theme/tokens';

import { INVITE_ACTION, returnToCommunity } from '../communityRoutes';
import { PagedInvestorList } from '../components/PagedInvestorList';
import { PrivatePortfolioNotice } from '../components/PrivatePortfolioNotice';
import { ReceivedRequestRow, SentRequestRow } from '../components/RequestRows';
import { useFollowees, useFollowers } from '../hooks/communityQueries';

const LISTS = [
  { value: 'received', label: 'Received' },
  { value: 'sent', label: 'Sent' },
] as const;

export function FollowRequestsScreen(): ReactElement {
  const list = useLocalSearchParams().list === 'sent' ? 'sent' : 'received';
  return (
    <Screen variant="fixed" header={<StackHeader title="Follow requests" />}>
      <View style={styles.pills}>
        <SegmentedPills
          label="Requests"
          options={LISTS}
          value={list}
          onChange={(value) => router.setParams({ list: value })}
        />
      </View>
      {list === 'received' ? <ReceivedRequests /> : <SentRequests />}
    </Screen>
  );
}

function ReceivedRequests(): ReactElement {
  const requestsQuery = useFollowers('pending');
  return (
    <PagedInvestorList
      query={requestsQuery}
      RowComponent={ReceivedRequestRow}
      header={<PrivatePortfolioNotice />}
      emptyView={
        <EmptyView
          illustration="people"
          title="No requests waiting"
          message="When someone asks to follow your portfolio, you decide here."
          action={INVITE_ACTION}
        />
      }
    />
  );
}

function SentRequests(): ReactElement {
  const requestsQuery = useFollowees('pending');
  return (
    <PagedInvestorList
      query={requestsQuery}
      RowComponent={SentRequestRow}
      emptyView={
        <EmptyView
          illustration="search"
          title="No sent requests"
          message="Requests that you send wait here until they are answered."
          action={{ label: 'Find investors', variant: 'secondary', onPress: returnToCommunity }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  pills: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
