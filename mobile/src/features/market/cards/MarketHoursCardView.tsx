import type { MarketCardOf } from '@keelson/core/api/coach-cards/marketCards';
import { formatCalendarDate, formatEasternInstant } from '@keelson/core/formatting/dates';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FittedText } from '@/components/FittedText';
import { Column } from '@/components/Flex';
import { Text } from '@/components/Text';
import { TileGrid } from '@/components/TileGrid';
import type { CardViewProps } from '@/features/coach/cards/cardViews';
import { radii, spacing } from '@/theme/tokens';
import { getToneColor, getToneTint, type Tone } from '@/theme/tones';

import { MarketCardFrame } from './MarketCardFrame';

type MarketDay = MarketCardOf<'market_hours'>['days'][number];

export function MarketHoursCardView({
  card,
}: CardViewProps<MarketCardOf<'market_hours'>>): ReactElement {
  return (
    <MarketCardFrame title="Market hours" linkedSymbol={null}>
      <TileGrid>
        {card.days.map((day) => (
          <DayTile key={day.date} day={day} />
        ))}
      </TileGrid>
      <Text variant="caption">
        {['Regular hours are 9:30 AM to 4:00 PM ET.', ...card.days.flatMap(describeHoliday)].join(
          ' ',
        )}
      </Text>
    </MarketCardFrame>
  );
}

function DayTile({ day }: { day: MarketDay }): ReactElement {
  const { label, tone } = getDayStatus(day);
  return (
    <Column
      accessible
      gap="none"
      align="center"
      style={[styles.tile, { backgroundColor: getToneTint(tone) }]}
    >
      <Text variant="label" color="textBody">
        {formatCalendarDate(day.date, 'weekday').slice(0, 3)}
      </Text>
      <Text variant="heading">{Number(day.date.slice(8))}</Text>
      <FittedText variant="caption" color={getToneColor(tone)} align="center">
        {label}
      </FittedText>
    </Column>
  );
}

function getDayStatus({ closes_at, holiday_name }: MarketDay): { label: string; tone: Tone } {
  if (closes_at === null) return { label: 'Closed', tone: 'neutral' };
  return holiday_name ? { label: 'Short', tone: 'warning' } : { label: 'Open', tone: 'gain' };
}

function describeHoliday({ date, closes_at, holiday_name }: MarketDay): string[] {
  if (!holiday_name) return [];
  const change = closes_at ? `closes at ${formatEasternInstant(closes_at, 'time')}` : 'is closed';
  return [`On ${formatCalendarDate(date, 'weekday')} it ${change} for ${holiday_name}.`];
}

const styles = StyleSheet.create({
  tile: { paddingVertical: spacing.sm, borderRadius: radii.tile },
});
