import type { ConversationCard } from '@keelson/core/api/coach-cards/coachCard';
import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { CardRows } from '@/components/CardRows';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { showErrorToast } from '@/components/toast';
import { openWebPage } from '@/navigation/openWebPage';

import type { CardViewProps } from './cardViews';

type SupportCardProps = CardViewProps<Extract<ConversationCard, { type: 'support' }>>;

export function SupportCard({ card }: SupportCardProps): ReactElement {
  return (
    <Card hasCoachEdge title={card.title}>
      <CardRows>
        {card.contacts.map(({ name, description, url }, index) => (
          <ListRow
            key={url}
            title={name}
            subtitle={description}
            maxLineCount={2}
            leading={<IconTile icon={getContactIcon(url)} tone="primary" />}
            hasChevron
            hasDivider={index > 0}
            onPress={() => openContact(url)}
          />
        ))}
      </CardRows>
    </Card>
  );
}

function openContact(url: string): void {
  if (url.startsWith('https:')) openWebPage(url);
  else openURL(url).catch(() => showErrorToast('This device can’t open that'));
}

function getContactIcon(url: string): IconName {
  if (url.startsWith('tel:')) return 'phone';
  return url.startsWith('sms:') ? 'chat' : 'globe';
}
