import type { SharedHolding } from '@keelson/core/api/community';
import type { PricedHolding } from '@keelson/core/api/portfolio';
import { formatWeightPct } from '@keelson/core/formatting/numbers';
import type { ReactElement } from 'react';

import { ChangeText } from '@/components/ChangeText';
import { InstrumentLogo } from '@/components/InstrumentLogo';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { openTicker } from '@/features/market/marketRoutes';

type SharedHoldingRowProps = {
  holding: SharedHolding;
  /** The viewer's own holding of the same symbol. */
  ownHolding: PricedHolding | undefined;
  hasDivider: boolean;
};

export function SharedHoldingRow({
  holding,
  ownHolding,
  hasDivider,
}: SharedHoldingRowProps): ReactElement {
  const { symbol, short_name, logo_url, weight_pct, gain_pct } = holding;
  const subtitle = ownHolding ? (
    <>
      <Text color="primary">You hold {formatWeightPct(ownHolding.weight_pct)}</Text> · {short_name}
    </>
  ) : (
    short_name
  );
  return (
    <ListRow
      title={symbol}
      subtitle={subtitle}
      maxLineCount={2}
      leading={<InstrumentLogo symbol={symbol} logoUrl={logo_url} />}
      value={formatWeightPct(weight_pct)}
      valueDetail={
        weight_pct === null ? (
          <Text variant="caption">No price</Text>
        ) : (
          <ChangeText variant="caption" pct={gain_pct} fractionDigits={0} />
        )
      }
      hasDivider={hasDivider}
      onPress={() => openTicker(symbol)}
    />
  );
}
