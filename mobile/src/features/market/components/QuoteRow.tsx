import type { Quote } from '@keelson/core/api/market';
import { formatUsd } from '@keelson/core/formatting/numbers';
import type { ReactElement, ReactNode } from 'react';

import { ChangeText } from '@/components/ChangeText';
import { TrendLine } from '@/components/charts/TrendLine';
import { InstrumentLogo } from '@/components/InstrumentLogo';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { formatRecentTime } from '@/formatting/timeText';

import { openTicker } from '../marketRoutes';

type QuoteRowProps = {
  item: {
    symbol: string;
    name?: string;
    short_name: string;
    logo_url?: string | null;
    quote: Quote | null;
    sparkline?: number[];
  };
  /** Defaults to the symbol. */
  title?: string;
  hasDivider: boolean;
  trailing?: ReactNode;
};

export function QuoteRow({ item, title, hasDivider, trailing }: QuoteRowProps): ReactElement {
  const { symbol, short_name, logo_url, quote, sparkline } = item;
  return (
    <ListRow
      title={title ?? symbol}
      subtitle={short_name === symbol ? item.name : short_name}
      maxLineCount={2}
      leading={<InstrumentLogo symbol={symbol} logoUrl={logo_url} />}
      middle={sparkline && !trailing ? <TrendLine values={sparkline} /> : undefined}
      value={formatUsd(quote?.price ?? null)}
      valueDetail={<QuoteDetail quote={quote} />}
      trailing={trailing}
      hasDivider={hasDivider}
      onPress={() => openTicker(symbol)}
    />
  );
}

function QuoteDetail({ quote }: { quote: Quote | null }): ReactElement {
  if (!quote) return <Text variant="caption">No price</Text>;
  if (quote.is_stale)
    return <Text variant="caption">{`As of ${formatRecentTime(quote.as_of)}`}</Text>;
  return <ChangeText variant="caption" pct={quote.change_pct} />;
}
