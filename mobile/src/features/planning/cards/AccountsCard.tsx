import type { AccountOrderCard } from '@keelson/core/api/coach-cards/planningCards';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { CardLink } from '@/components/CardLink';
import { ListRow } from '@/components/ListRow';
import { StepNumber } from '@/components/StepNumber';
import type { CardViewProps } from '@/features/coach/cards/cardViews';
import { openLesson } from '@/features/lessons/openLesson';
import { spacing } from '@/theme/tokens';

import { openPlan } from '../planningRoutes';

export function AccountsCard({ card }: CardViewProps<AccountOrderCard>): ReactElement {
  return (
    <Card
      hasCoachEdge
      title={card.accounts.length > 1 ? 'Fill them in this order' : 'The account that fits'}
    >
      <View style={styles.accounts}>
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
      </View>
      <CardLink label="Open My plan" onPress={openPlan} />
    </Card>
  );
}

const styles = StyleSheet.create({ accounts: { marginVertical: -spacing.sm } });
