import type { Investor } from '@keelson/core/api/community';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SectionHeading } from '@/components/SectionHeading';

import { openFollowRequests } from '../communityRoutes';
import type { PagedList } from '../hooks/communityQueries';
import { PrivatePortfolioNotice } from './PrivatePortfolioNotice';
import { ReceivedRequestRow, SentRequestRow } from './RequestRows';

type RequestPreviewProps = { list: 'received' | 'sent'; requests: PagedList<Investor> | undefined };

const PREVIEW_ROW_COUNT = 3;

/** The first few requests. It shows nothing while there are none. */
export function RequestPreview({ list, requests }: RequestPreviewProps): ReactElement | null {
  if (!requests || requests.totalCount === 0) return null;
  const RequestRow = list === 'received' ? ReceivedRequestRow : SentRequestRow;
  const hasMore = requests.totalCount > PREVIEW_ROW_COUNT;
  return (
    <View>
      <SectionHeading
        title={list === 'received' ? 'Follow requests' : 'Sent requests'}
        action={{
          label: hasMore ? `See all ${requests.totalCount}` : 'See all',
          onPress: () => openFollowRequests(list),
        }}
      />
      {requests.items.slice(0, PREVIEW_ROW_COUNT).map((investor, index) => (
        <RequestRow key={investor.id} investor={investor} hasDivider={index > 0} />
      ))}
      {list === 'received' && <PrivatePortfolioNotice />}
    </View>
  );
}
