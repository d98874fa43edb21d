import type { Ticker } from '@keelson/core/api/ticker';
import { formatUsd } from '@keelson/core/formatting/numbers';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { hasErrorStatus } from '@/api/apiError';
import { refetchActiveQueries } from '@/api/queryClient';
import { ButtonRow } from '@/components/ButtonRow';
import { Column, Row } from '@/components/Flex';
import { Notice } from '@/components/Notice';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Skeleton } from '@/components/Skeleton';
import { StackHeader } from '@/components/StackHeader';
import { EmptyView } from '@/components/StatusViews';
import { FundHoldersSection } from '@/features/funds/components/FundHoldersSection';
import { FundamentalsSection } from '@/features/valuation/components/FundamentalsSection';
import { GaugeCardSkeleton } from '@/features/valuation/components/ValuationSkeletons';
import { askCoach } from '@/navigation/askCoach';
import { radii, sizes } from '@/theme/tokens';

import { AboutCard } from '../components/AboutCard';
import { HeadlinesSection } from '../components/HeadlinesSection';
import { KeyFiguresCard } from '../components/KeyFiguresCard';
import { PositionCard } from '../components/PositionCard';
import { TickerPrice } from '../components/TickerPrice';
import { WatchButton } from '../components/WatchButton';
import { useTicker } from '../hooks/useTicker';
import { returnToResearch } from '../marketRoutes';

type TickerContentProps = { ticker: Ticker; hasRefreshFailed: boolean };

export function TickerScreen(): ReactElement {
  const { symbol: typedSymbol } = useLocalSearchParams<{ symbol: string }>();
  const tickerQuery = useTicker(typedSymbol);
  const { data: ticker, error, isError } = tickerQuery;

  return (
    <Screen
      header={
        <StackHeader
          title={ticker?.symbol ?? typedSymbol.toUpperCase()}
          scrolledTitle={
            ticker?.quote ? `${ticker.symbol} · ${formatUsd(ticker.quote.price)}` : undefined
          }
          actions={ticker && <WatchButton symbol={ticker.symbol} />}
        />
      }
      footer={ticker && <TickerActions symbol={ticker.symbol} is_active={ticker.is_active} />}
      onRefresh={refetchActiveQueries}
    >
      {!ticker && hasErrorStatus(error, 400, 404) ? (
        <EmptyView
          illustration="search"
          title="No match"
          message="No US-listed stock or ETF has this ticker."
          action={{
            label: 'Search by name',
            icon: 'search',
            onPress: returnToResearch,
          }}
        />
      ) : (
        <QueryView query={tickerQuery} skeleton={<TickerSkeleton />}>
          {(data) => <TickerContent ticker={data} hasRefreshFailed={isError} />}
        </QueryView>
      )}
    </Screen>
  );
}

function TickerContent({ ticker, hasRefreshFailed }: TickerContentProps): ReactElement {
  const { symbol } = ticker;
  return (
    <>
      {!ticker.is_active && (
        <Notice
          tone="warning"
          message={`${symbol} no longer trades, so its price will not change.`}
        />
      )}
      <TickerPrice ticker={ticker} hasRefreshFailed={hasRefreshFailed} />
      <PositionCard symbol={symbol} />
      {ticker.type === 'stock' && <FundamentalsSection symbol={symbol} />}
      <KeyFiguresCard ticker={ticker} />
      <AboutCard instrument={ticker} />
      <FundHoldersSection symbol={symbol} />
      <HeadlinesSection symbol={symbol} />
    </>
  );
}

function TickerActions({ symbol, is_active }: Pick<Ticker, 'symbol' | 'is_active'>): ReactElement {
  return (
    <ButtonRow
      buttons={[
        {
          label: 'Ask the coach',
          icon: 'coach',
          variant: 'coachSecondary',
          // The dollar sign keeps a ticker such as NOW or ALL from reading as a word.
          onPress: () => askCoach(`Tell me about $${symbol}`),
        },
        {
          label: 'Add holding',
          icon: 'add',
          isDisabled: !is_active,
          onPress: () => router.push(`/holding-editor?symbol=${encodeURIComponent(symbol)}`),
        },
      ]}
    />
  );
}

function TickerSkeleton(): ReactElement {
  return (
    <>
      <Row>
        <Skeleton width={sizes.logo} height={sizes.logo} radius={radii.control} />
        <Column flex={1} gap="sm">
          <Skeleton width="40%" />
          <Skeleton width="25%" height={10} />
        </Column>
      </Row>
      <Skeleton width="55%" height={40} />
      <Skeleton width="50%" height={16} />
      <Skeleton height={190} radius={radii.card} />
      <Skeleton height={36} radius={radii.pill} />
      <GaugeCardSkeleton />
    </>
  );
}
