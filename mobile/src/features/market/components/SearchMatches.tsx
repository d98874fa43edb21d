import type { InstrumentSummary } from '@keelson/core/api/market';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { QueryView } from '@/components/QueryView';
import { SkeletonRows } from '@/components/Skeleton';
import { EmptyView } from '@/components/StatusViews';

import { InstrumentList } from './InstrumentList';

type SearchMatchesProps = {
  query: UseQueryResult<InstrumentSummary[]>;
  onSelect: (symbol: string) => void;
  onClear: () => void;
};

export function SearchMatches({ query, onSelect, onClear }: SearchMatchesProps): ReactElement {
  return (
    <QueryView query={query} skeleton={<SkeletonRows rowCount={5} />}>
      {(matches) =>
        matches.length === 0 ? (
          <EmptyView
            illustration="search"
            title="No match"
            message="Check the spelling, or try the ticker. Search covers stocks and ETFs listed in the US."
            action={{ label: 'Clear search', variant: 'secondary', onPress: onClear }}
            isCompact
          />
        ) : (
          <InstrumentList
            instruments={matches}
            hasWatchButtons
            onSelect={({ symbol }) => onSelect(symbol)}
          />
        )
      }
    </QueryView>
  );
}
