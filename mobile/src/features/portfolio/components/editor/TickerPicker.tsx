import { MAX_SEARCH_LENGTH, type InstrumentSummary } from '@keelson/core/api/market';
import type { PricedHolding } from '@keelson/core/api/portfolio';
import { useState, type ReactElement } from 'react';

import { Chip } from '@/components/Chip';
import { SearchField } from '@/components/fields/SearchField';
import { Row } from '@/components/Flex';
import { QueryView } from '@/components/QueryView';
import { SectionHeading } from '@/components/SectionHeading';
import { SkeletonRows } from '@/components/Skeleton';
import { EmptyView } from '@/components/StatusViews';
import { InstrumentList } from '@/features/market/components/InstrumentList';
import { useInstrumentSearch } from '@/features/market/hooks/useInstrumentSearch';

type TickerPickerProps = {
  holdings: PricedHolding[];
  onSelect: (instrument: InstrumentSummary) => void;
};

type SuggestionsProps = TickerPickerProps & { onSearch: (text: string) => void };

const SUGGESTION_COUNT = 5;
const EXAMPLE_SEARCHES = ['S&P 500', 'Vanguard', 'iShares', 'Apple', 'Microsoft', 'Nvidia'];

export function TickerPicker({ holdings, onSelect }: TickerPickerProps): ReactElement {
  const [text, setText] = useState('');
  const searchQuery = useInstrumentSearch(text);
  return (
    <>
      <SearchField
        placeholder="Ticker or company name"
        value={text}
        maxLength={MAX_SEARCH_LENGTH}
        autoFocus
        onChangeText={setText}
      />
      {text.trim() === '' ? (
        <Suggestions holdings={holdings} onSelect={onSelect} onSearch={setText} />
      ) : (
        <QueryView query={searchQuery} skeleton={<SkeletonRows />} isCompact>
          {(matches) =>
            matches.length > 0 ? (
              <InstrumentList instruments={matches} onSelect={onSelect} />
            ) : (
              <EmptyView
                illustration="search"
                title="No match"
                message="Check the spelling. You can add stocks and ETFs listed in the US."
                isCompact
              />
            )
          }
        </QueryView>
      )}
    </>
  );
}

function Suggestions({ holdings, onSelect, onSearch }: SuggestionsProps): ReactElement {
  if (holdings.length === 0) {
    return (
      <>
        <EmptyView
          illustration="search"
          title="What do you own?"
          message="Search for a stock or ETF, or start from one of these."
          isCompact
        />
        <Row justify="center" isWrapping>
          {EXAMPLE_SEARCHES.map((text) => (
            <Chip key={text} icon="search" label={text} onPress={() => onSearch(text)} />
          ))}
        </Row>
      </>
    );
  }
  const instruments = holdings
    .slice(0, SUGGESTION_COUNT)
    .map((holding) => ({ ...holding, type: holding.asset_type }));
  return (
    <>
      <SectionHeading title="Or add to one you own" />
      <InstrumentList instruments={instruments} onSelect={onSelect} />
    </>
  );
}
