import { MAX_SEARCH_LENGTH, type InstrumentSummary } from '@keelson/core/api/market';
import type { PricedHolding } from '@keelson/core/api/portfolio';
import { INSTRUMENT_TYPE_LABELS } from '@keelson/core/market/instrumentNames';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { SearchField } from '@/components/fields/SearchField';
import { InstrumentLogo } from '@/components/InstrumentLogo';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { SectionHeading } from '@/components/SectionHeading';
import { SkeletonRows } from '@/components/Skeleton';
import { EmptyView } from '@/components/StatusViews';
import { useInstrumentSearch } from '@/features/market/hooks/useInstrumentSearch';

type TickerPickerProps = {
  holdings: PricedHolding[];
  onSelect: (instrument: InstrumentSummary) => void;
};

type InstrumentRowsProps = Pick<TickerPickerProps, 'onSelect'> & {
  instruments: InstrumentSummary[];
};

const SUGGESTION_COUNT = 5;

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
        <Suggestions holdings={holdings} onSelect={onSelect} />
      ) : (
        <QueryView query={searchQuery} skeleton={<SkeletonRows />} isCompact>
          {(matches) =>
            matches.length > 0 ? (
              <InstrumentRows instruments={matches} onSelect={onSelect} />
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

function Suggestions({ holdings, onSelect }: TickerPickerProps): ReactElement {
  if (holdings.length === 0) {
    return (
      <EmptyView
        illustration="search"
        title="What do you own?"
        message="Search for a stock or ETF by its name or its ticker, such as Apple or VTI."
        isCompact
      />
    );
  }
  const instruments = holdings
    .slice(0, SUGGESTION_COUNT)
    .map((holding) => ({ ...holding, type: holding.asset_type }));
  return (
    <>
      <SectionHeading title="Or add to one you own" />
      <InstrumentRows instruments={instruments} onSelect={onSelect} />
    </>
  );
}

function InstrumentRows({ instruments, onSelect }: InstrumentRowsProps): ReactElement {
  return (
    <View>
      {instruments.map((instrument, index) => (
        <ListRow
          key={instrument.symbol}
          title={instrument.symbol}
          subtitle={instrument.name}
          leading={<InstrumentLogo symbol={instrument.symbol} logoUrl={instrument.logo_url} />}
          valueDetail={<Badge label={INSTRUMENT_TYPE_LABELS[instrument.type]} />}
          hasDivider={index > 0}
          onPress={() => onSelect(instrument)}
        />
      ))}
    </View>
  );
}
