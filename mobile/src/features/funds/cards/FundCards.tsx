import { formatAbbreviatedUsd } from '@keelson/core/formatting/numbers';
import { formatPositionChange, formatProportion, formatQuarter } from '@keelson/core/funds/labels';
import { RANKINGS } from '@keelson/core/funds/rankings';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { CardLink } from '@/components/CardLink';
import { CardRows } from '@/components/CardRows';
import { openTicker } from '@/features/market/marketRoutes';
import type { FilingCardProps } from '@/features/valuation/cards/CompanyCards';
import { getChangeColor } from '@/theme/tones';

import { ActivityRanking } from '../components/ActivityRanking';
import { HolderRow } from '../components/HolderRow';
import { RankingRow } from '../components/RankingRow';

export function FundPositionsCoachCard({ card }: FilingCardProps<'fund_positions'>): ReactElement {
  const { fund, period, measure, positions } = card;
  const largestAmount = Math.max(...positions.map((position) => Math.abs(position[measure])));
  const isTrade = measure === 'traded_value_usd';
  return (
    <Card hasCoachEdge title={fund.name} trailing={<Badge label={formatQuarter(period)} />}>
      <View>
        {positions.map((position) => (
          <RankingRow
            key={position.cusip}
            security={position}
            detail={formatPositionChange(position)}
            value={
              isTrade ? formatTradedValue(position[measure]) : formatProportion(position[measure])
            }
            fraction={Math.abs(position[measure]) / largestAmount}
            color={isTrade ? getChangeColor(position[measure]) : 'primary'}
          />
        ))}
      </View>
      <CardLink label="See all positions" onPress={() => router.push(`/funds/${fund.id}`)} />
    </Card>
  );
}

export function FundHoldersCoachCard({ card }: FilingCardProps<'fund_holders'>): ReactElement {
  return (
    <Card hasCoachEdge title={`Superinvestors in ${card.name}`}>
      <CardRows>
        {card.holders.map((holder, index) => (
          <HolderRow
            key={holder.fund.id + holder.position.cusip}
            holder={holder}
            hasDivider={index > 0}
          />
        ))}
      </CardRows>
      <CardLink label={`More on ${card.name}`} onPress={() => openTicker(card.symbol)} />
    </Card>
  );
}

export function FundTrendsCoachCard({ card }: FilingCardProps<'fund_trends'>): ReactElement {
  return (
    <Card
      hasCoachEdge
      title={`Most ${RANKINGS[card.ranking].verb}`}
      trailing={<Badge label={formatQuarter(card.period)} />}
    >
      <ActivityRanking ranking={card.ranking} entries={card.entries} />
      <CardLink
        label="See all funds"
        onPress={() => router.dismissTo('/community?section=funds')}
      />
    </Card>
  );
}

function formatTradedValue(amount: number): string {
  return `${amount > 0 ? '+' : ''}${formatAbbreviatedUsd(amount)}`;
}
