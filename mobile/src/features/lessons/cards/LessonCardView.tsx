import type { LessonLinkCard } from '@keelson/core/api/coach-cards/lessonCards';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import type { CardViewProps } from '@/features/coach/cards/cardViews';
import { spacing } from '@/theme/tokens';

import { LessonChartView } from '../components/LessonChartView';
import { LessonLink } from '../components/LessonLink';
import { LessonRow } from '../components/LessonRow';

export function LessonCardView({ card }: CardViewProps<LessonLinkCard>): ReactElement {
  const subtitle = `Read the lesson · ${card.reading_minutes} min`;
  if (!card.chart) return <LessonLink lesson={card} subtitle={subtitle} />;
  return (
    <Card hasCoachEdge style={styles.card}>
      <LessonChartView chart={card.chart} label="For example" />
      <LessonRow lesson={card} subtitle={subtitle} hasDivider />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, paddingBottom: spacing.xs },
});
