import type { FundSummary } from '@keelson/core/api/funds';
import { formatCountWithNoun } from '@keelson/core/formatting/text';
import { FILING_LAG_NOTE } from '@keelson/core/funds/labels';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { SearchField } from '@/components/fields/SearchField';
import { Column } from '@/components/Flex';
import { Footnote } from '@/components/Footnote';
import { QueryView } from '@/components/QueryView';
import { SectionHeading } from '@/components/SectionHeading';
import { Skeleton, SkeletonRows } from '@/components/Skeleton';
import { EmptyView } from '@/components/StatusViews';
import { openTerm } from '@/components/termStore';
import { SampleDataBadge } from '@/features/market/components/SampleDataBadge';
import { radii, sizes } from '@/theme/tokens';

import { useFunds } from '../hooks/fundQueries';
import { searchFunds } from '../searchFunds';
import { FundRow } from './FundRow';
import { FundTrendsCard, FundTrendsSkeleton } from './FundTrendsCard';

type FundListProps = { funds: FundSummary[] };

export function FundsSection(): ReactElement {
  const fundsQuery = useFunds();
  return (
    <QueryView query={fundsQuery} skeleton={<FundsSkeleton />}>
      {(funds) =>
        funds.length > 0 ? (
          <SearchableFundList funds={funds} />
        ) : (
          <EmptyView
            illustration="document"
            title="No funds yet"
            message="The holdings of well-known investors will appear here, from their public filings."
            action={{
              label: 'How filings work',
              variant: 'secondary',
              onPress: () => openTerm('13F filing'),
            }}
          />
        )
      }
    </QueryView>
  );
}

function SearchableFundList({ funds }: FundListProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const matches = searchFunds(funds, searchText);
  return (
    <Column>
      <SearchField
        placeholder="Search fund or manager"
        value={searchText}
        onChangeText={setSearchText}
      />
      {searchText.trim() === '' && <FundTrendsCard />}
      {matches.length > 0 ? (
        <FundList funds={matches} />
      ) : (
        <EmptyView
          isCompact
          illustration="search"
          title="No match"
          message={`We track ${formatCountWithNoun(funds.length, 'fund')}. Try a last name.`}
          action={{
            label: 'Show all funds',
            variant: 'secondary',
            onPress: () => setSearchText(''),
          }}
        />
      )}
    </Column>
  );
}

function FundList({ funds }: FundListProps): ReactElement {
  const isSample = funds.some((fund) => fund.is_sample);
  return (
    <>
      <SectionHeading title="Superinvestors" trailing={isSample && <SampleDataBadge />} />
      <View>
        {funds.map((fund, index) => (
          <FundRow key={fund.id} fund={fund} hasDivider={index > 0} />
        ))}
      </View>
      <Footnote icon="clock">{FILING_LAG_NOTE}</Footnote>
    </>
  );
}

function FundsSkeleton(): ReactElement {
  return (
    <>
      <Skeleton height={sizes.control} radius={radii.control} />
      <FundTrendsSkeleton />
      <SkeletonRows rowCount={4} />
    </>
  );
}
