import type { InstrumentSummary } from '@keelson/core/api/market';
import { INSTRUMENT_TYPE_LABELS } from '@keelson/core/market/instrumentNames';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { InstrumentLogo } from '@/components/InstrumentLogo';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { SkeletonRows } from '@/components/Skeleton';
import { EmptyView } from '@/components/StatusViews';

import { WatchButton } from './WatchButton';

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
          <View>
            {matches.map(({ symbol, name, type, logo_url }, index) => (
              <ListRow
                key={symbol}
                title={symbol}
                subtitle={name}
                leading={<InstrumentLogo symbol={symbol} logoUrl={logo_url} />}
                valueDetail={
                  <Badge
                    label={INSTRUMENT_TYPE_LABELS[type]}
                    tone={type === 'etf' ? 'primary' : 'neutral'}
                  />
                }
                trailing={<WatchButton symbol={symbol} variant="bare" />}
                hasDivider={index > 0}
                onPress={() => onSelect(symbol)}
              />
            ))}
          </View>
        )
      }
    </QueryView>
  );
}
