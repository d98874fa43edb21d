import type { InvestorIdentity } from '@keelson/core/api/community';
import type { ReactElement } from 'react';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenList } from '@/components/ScreenList';
import { SkeletonRows } from '@/components/Skeleton';
import { StackHeader } from '@/components/StackHeader';
import { EmptyView } from '@/components/StatusViews';
import { useUnblock } from '@/features/community/hooks/communityMutations';
import { useBlockedInvestors } from '@/features/community/hooks/communityQueries';

type BlockedRowProps = { investor: InvestorIdentity; hasDivider: boolean };

export function BlockedScreen(): ReactElement {
  const blockedQuery = useBlockedInvestors();
  return (
    <Screen variant="fixed" header={<StackHeader title="Blocked" />}>
      <QueryView query={blockedQuery} skeleton={<SkeletonRows rowCount={3} />} hasGutter>
        {(investors) =>
          investors.length === 0 ? (
            <EmptyView
              illustration="locked"
              title="You haven’t blocked anyone"
              message="Block someone from their profile, and you can no longer find or see each other."
            />
          ) : (
            <ScreenList
              data={investors}
              keyExtractor={({ id }) => id}
              renderItem={({ item, index }) => (
                <BlockedRow key={item.id} investor={item} hasDivider={index > 0} />
              )}
              ListHeaderComponent={
                <Notice
                  icon="eyeOff"
                  message="You can’t find or see each other. Unblocking doesn’t bring follows back."
                />
              }
              onRefresh={blockedQuery.refetch}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

function BlockedRow({ investor, hasDivider }: BlockedRowProps): ReactElement {
  const { mutate, isPending } = useUnblock();
  return (
    <ListRow
      title={`@${investor.handle}`}
      isTitleFitted
      leading={<Avatar name={investor.handle} />}
      hasDivider={hasDivider}
      trailing={
        <Button
          label="Unblock"
          accessibilityLabel={`Unblock @${investor.handle}`}
          variant="secondary"
          size="small"
          isLoading={isPending}
          onPress={() => mutate(investor)}
        />
      }
    />
  );
}
