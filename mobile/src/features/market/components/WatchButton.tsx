import type { ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';

import { useWatchToggle } from '../hooks/useWatchlist';

type WatchButtonProps = { symbol: string; variant?: 'bordered' | 'bare' };

export function WatchButton({ symbol, variant }: WatchButtonProps): ReactElement {
  const { isWatched, toggleWatch } = useWatchToggle(symbol);
  return (
    <IconButton
      variant={variant}
      icon={isWatched ? 'starFilled' : 'star'}
      color={isWatched ? 'warning' : 'text'}
      label={isWatched ? `Remove ${symbol} from watchlist` : `Add ${symbol} to watchlist`}
      onPress={toggleWatch}
    />
  );
}
