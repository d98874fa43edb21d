import type { AmountBarsCard } from '@keelson/core/api/coach-cards/lessonCards';
import { formatAmount } from '@keelson/core/calculators/calculatorFormatting';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { FittedText } from '@/components/FittedText';
import { Column, Row } from '@/components/Flex';
import { ProgressMeter } from '@/components/ProgressMeter';
import { Text } from '@/components/Text';
import type { CardViewProps } from '@/features/coach/cards/cardViews';

export function AmountBarsCardView({ card }: CardViewProps<AmountBarsCard>): ReactElement {
  const maxAmount = Math.max(...card.bars.map(({ amount }) => amount));
  return (
    <Card hasCoachEdge>
      <View>
        <Text variant="label">{card.title}</Text>
        <FittedText variant="title">{card.headline}</FittedText>
      </View>
      {card.bars.map(({ label, amount }) => (
        <Column key={label} gap="xs">
          <Row justify="space-between">
            <Text variant="caption">{label}</Text>
            <Text variant="bodyStrong" isTabular>
              {formatAmount(amount)}
            </Text>
          </Row>
          <ProgressMeter
            label={label}
            fraction={maxAmount > 0 ? amount / maxAmount : 0}
            height={10}
          />
        </Column>
      ))}
    </Card>
  );
}
