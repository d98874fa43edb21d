import type { Portfolio } from '@keelson/core/api/portfolio';
import { formatSignedUsd } from '@keelson/core/formatting/numbers';
import { listTopMovers } from '@keelson/core/portfolio/holdingOrder';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ChangeText } from '@/components/ChangeText';
import { Column } from '@/components/Flex';
import { InstrumentLogo } from '@/components/InstrumentLogo';
import { ListRow } from '@/components/ListRow';
import { SectionHeading } from '@/components/SectionHeading';
import { useSessionLabel } from '@/features/market/hooks/useMarketStatus';
import { openTicker } from '@/features/market/marketRoutes';

type HoldingMoversProps = { portfolio: Portfolio };

const MOVER_COUNT = 3;

export function HoldingMovers({ portfolio }: HoldingMoversProps): ReactElement | null {
  const dayLabel = useSessionLabel(portfolio.day_change_date);
  const movers = listTopMovers(portfolio.holdings, MOVER_COUNT);
  if (movers.length === 0) return null;
  return (
    <Column gap="sm">
      <SectionHeading
        title={`Your movers ${dayLabel}`}
        action={{ label: 'Portfolio', onPress: () => router.navigate('/portfolio') }}
      />
      <View>
        {movers.map(({ symbol, short_name, logo_url, day_change, day_change_pct }, index) => (
          <ListRow
            key={symbol}
            title={symbol}
            subtitle={short_name}
            maxLineCount={2}
            leading={<InstrumentLogo symbol={symbol} logoUrl={logo_url} />}
            value={formatSignedUsd(day_change)}
            valueDetail={<ChangeText variant="caption" pct={day_change_pct} />}
            hasDivider={index > 0}
            onPress={() => openTicker(symbol)}
          />
        ))}
      </View>
    </Column>
  );
}
