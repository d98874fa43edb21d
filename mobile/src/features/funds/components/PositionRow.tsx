import type { FundPosition } from '@keelson/core/api/funds';
import { formatAbbreviatedUsd } from '@keelson/core/formatting/numbers';
import { formatProportion } from '@keelson/core/funds/labels';
import type { ReactElement } from 'react';

import { IconTile } from '@/components/IconTile';
import { InstrumentLogo } from '@/components/InstrumentLogo';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { openTicker } from '@/features/market/marketRoutes';

import { ChangeBadge } from './ChangeBadge';

type PositionRowProps = { position: FundPosition; isHeldByUser: boolean; hasDivider: boolean };

export function PositionRow({
  position,
  isHeldByUser,
  hasDivider,
}: PositionRowProps): ReactElement {
  const { symbol, name, logo_url, change, value_usd, weight_pct } = position;
  const weight = change === 'sold' ? undefined : formatProportion(weight_pct);
  const rowProps = {
    value: formatAbbreviatedUsd(change === 'sold' ? null : value_usd),
    valueDetail: <ChangeBadge position={position} />,
    hasDivider,
    testID: 'position-row',
  };

  if (symbol === null) {
    return (
      <ListRow
        {...rowProps}
        title={name}
        maxLineCount={2}
        subtitle={weight ? `${weight} · No ticker found` : 'No ticker found'}
        leading={<IconTile icon="company" tone="neutral" />}
      />
    );
  }
  return (
    <ListRow
      {...rowProps}
      title={symbol}
      titleDetail={weight}
      subtitle={
        <>
          {isHeldByUser && <Text color="primary">You hold · </Text>}
          {name}
        </>
      }
      leading={<InstrumentLogo symbol={symbol} logoUrl={logo_url} />}
      onPress={() => openTicker(symbol)}
    />
  );
}
