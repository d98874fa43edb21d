import type { InstrumentSummary } from '@keelson/core/api/market';
import { INSTRUMENT_TYPE_LABELS } from '@keelson/core/market/instrumentNames';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { InstrumentLogo } from '@/components/InstrumentLogo';
import { ListRow } from '@/components/ListRow';

import { WatchButton } from './WatchButton';

type InstrumentListProps = {
  instruments: InstrumentSummary[];
  hasWatchButtons?: boolean;
  onSelect: (instrument: InstrumentSummary) => void;
};

export function InstrumentList({
  instruments,
  hasWatchButtons = false,
  onSelect,
}: InstrumentListProps): ReactElement {
  return (
    <View>
      {instruments.map((instrument, index) => {
        const { symbol, name, type, logo_url } = instrument;
        return (
          <ListRow
            key={symbol}
            title={symbol}
            subtitle={name}
            // The names of one issuer's funds differ only in their last words.
            maxLineCount={2}
            leading={<InstrumentLogo symbol={symbol} logoUrl={logo_url} />}
            valueDetail={
              <Badge
                label={INSTRUMENT_TYPE_LABELS[type]}
                tone={type === 'etf' ? 'primary' : 'neutral'}
              />
            }
            trailing={hasWatchButtons && <WatchButton symbol={symbol} variant="bare" />}
            hasDivider={index > 0}
            onPress={() => onSelect(instrument)}
          />
        );
      })}
    </View>
  );
}
