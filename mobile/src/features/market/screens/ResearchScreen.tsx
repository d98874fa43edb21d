import { MAX_SEARCH_LENGTH } from '@keelson/core/api/market';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Keyboard, type ScrollView, type TextInput } from 'react-native';

import { refetchActiveQueries } from '@/api/queryClient';
import { SearchField } from '@/components/fields/SearchField';
import { CoachButton, SettingsButton } from '@/components/HeaderButtons';
import { PageHeader } from '@/components/PageHeader';
import { Screen } from '@/components/Screen';

import { FreshnessBadge } from '../components/FreshnessBadge';
import { MarketDigest } from '../components/MarketDigest';
import { RecentSymbols } from '../components/RecentSymbols';
import { SearchMatches } from '../components/SearchMatches';
import { WatchlistPreview } from '../components/WatchlistPreview';
import { useInstrumentSearch } from '../hooks/useInstrumentSearch';
import { useMarketOverview } from '../hooks/useMarketOverview';
import { useRecentSearches } from '../hooks/useRecentSearches';
import { useWatchlist } from '../hooks/useWatchlist';
import { openTicker } from '../marketRoutes';

export function ResearchScreen(): ReactElement {
  const [searchText, setSearchText] = useState('');
  const searchQuery = useInstrumentSearch(searchText);
  const { recentSymbols, addRecentSymbol, clearRecentSymbols } = useRecentSearches();
  const inputRef = useRef<TextInput>(null);
  const scrollRef = useRef<ScrollView>(null);

  // The search button in other tabs' headers opens this screen with `?focus=search`.
  const { focus } = useLocalSearchParams<{ focus?: string }>();
  useEffect(() => {
    if (focus !== 'search') return;
    inputRef.current?.focus();
    router.setParams({ focus: undefined });
  }, [focus]);

  function changeSearchText(text: string): void {
    setSearchText(text);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  function selectSymbol(symbol: string): void {
    Keyboard.dismiss();
    addRecentSymbol(symbol);
    openTicker(symbol);
  }

  const header = (
    <PageHeader
      title="Research"
      subtitle="Stocks and ETFs"
      actions={
        <>
          <CoachButton />
          <SettingsButton />
        </>
      }
    >
      <SearchField
        ref={inputRef}
        placeholder="Search name or ticker"
        maxLength={MAX_SEARCH_LENGTH}
        value={searchText}
        onChangeText={changeSearchText}
      />
    </PageHeader>
  );

  return (
    <Screen header={header} scrollRef={scrollRef} onRefresh={refetchActiveQueries}>
      {searchText.trim() === '' ? (
        <>
          <RecentSymbols
            symbols={recentSymbols}
            onSelect={selectSymbol}
            onClear={clearRecentSymbols}
          />
          <WatchlistPreview badge={<ResearchBadge />} onSearch={() => inputRef.current?.focus()} />
          <MarketDigest />
        </>
      ) : (
        <SearchMatches
          query={searchQuery}
          onSelect={selectSymbol}
          onClear={() => changeSearchText('')}
        />
      )}
    </Screen>
  );
}

/** It speaks for the whole screen. A single stale watchlist row says so by itself. */
function ResearchBadge(): ReactElement {
  const overviewQuery = useMarketOverview();
  const watchlistQuery = useWatchlist();
  return (
    <FreshnessBadge
      freshness={overviewQuery.data?.freshness ?? watchlistQuery.data?.[0]?.quote ?? null}
      hasRefreshFailed={overviewQuery.isRefetchError || watchlistQuery.isRefetchError}
    />
  );
}
