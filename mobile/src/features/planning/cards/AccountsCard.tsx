import type { AccountOrderCard } from '@keelson/core/api/coach-cards/planningCards';
import type { ReactElement } from 'react';

import { Card } from '@/components/Card';
import { CardLink } from '@/components/CardLink';
import { CardRows } from '@/components/CardRows';
import { ListRow } from '@/components/ListRow';
import { StepNumber } from '@/components/StepNumber';
import type { CardViewProps } from '@/features/coach/cards/cardViews';
import { openLesson } from '@/features/lessons/openLesson';

import { openPlan } from '../planningRoutes';

export function AccountsCard({ card }: CardViewProps<AccountOrderCard>): ReactElement {
  return (
    <Card
      hasCoachEdge
      title={card.accounts.length > 1 ? 'Fill them in this order' : 'The account that fits'}
    >
      <CardRows>
        {card.accounts.map(({ title, detail, lesson_slug }, index) => (
          <ListRow
            key={title}
            title={title}
            subtitle={detail}
            maxLineCount={4}
            leading={<StepNumber number={index + 1} />}
            hasChevron
            hasDivider={index > 0}
            onPress={() => openLesson(lesson_slug)}
          />
        ))}
      </CardRows>
      <CardLink label="Open My plan" onPress={openPlan} />
    </Card>
  );
}
