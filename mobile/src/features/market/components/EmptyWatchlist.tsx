import type { ReactElement } from 'react';

import { EmptyView } from '@/components/StatusViews';

type EmptyWatchlistProps = { onSearch: () => void; isCompact?: boolean };

export function EmptyWatchlist({ onSearch, isCompact }: EmptyWatchlistProps): ReactElement {
  return (
    <EmptyView
      illustration="watchlist"
      title="Nothing on your watchlist"
      message="Tap the star on any stock or ETF to follow its price here."
      action={{ label: 'Find a stock', icon: 'search', variant: 'secondary', onPress: onSearch }}
      isCompact={isCompact}
    />
  );
}
