import type { LessonPreview } from '@keelson/core/api/lessons';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { spacing } from '@/theme/tokens';

import { LessonRow } from './LessonRow';

type LessonLinkProps = { lesson: LessonPreview; subtitle: string };

/** One lesson in a card of its own. */
export function LessonLink({ lesson, subtitle }: LessonLinkProps): ReactElement {
  return (
    <Card style={styles.card}>
      <LessonRow lesson={lesson} subtitle={subtitle} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 1, paddingHorizontal: spacing.md },
});
