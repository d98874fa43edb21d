import type { ConversationCard } from '@keelson/core/api/coach-cards/coachCard';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Flex';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';

import { usePortfolioToggle } from '../hooks/usePortfolioToggle';
import { useChatActions } from '../state/chatActions';
import type { CardViewProps } from './cardViews';

type PortfolioAccessCardProps = CardViewProps<
  Extract<ConversationCard, { type: 'portfolio_access' }>
>;

export function PortfolioAccessCard({ card }: PortfolioAccessCardProps): ReactElement {
  const { askWithPortfolio } = useChatActions();
  const { isOn } = usePortfolioToggle();
  return (
    <Card hasCoachEdge>
      <Row gap="md" align="flex-start">
        <IconTile icon="pieChart" tone="coach" />
        <Column flex={1} gap="none">
          <Text variant="subheading">Make it about you</Text>
          <Text variant="bodySmall">
            With your holdings, goals and situation, I can answer with your own figures.
          </Text>
        </Column>
      </Row>
      <Button
        variant="coach"
        label={isOn ? 'Ask again with my portfolio' : 'Turn on and ask again'}
        onPress={() => askWithPortfolio(card.question)}
      />
    </Card>
  );
}
