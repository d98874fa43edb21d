import type { LessonPreview, TrackId } from '@keelson/core/api/lessons';
import { TRACK_LABELS } from '@keelson/core/lessons/trackLabels';

import type { IconName } from '@/components/Icon';

export const TRACK_ICONS: Record<TrackId, IconName> = {
  'money-basics': 'wallet',
  'debt-and-major-purchases': 'creditCard',
  'investing-basics': 'leaf',
  'stocks-and-trading': 'lineChart',
  'company-analysis': 'company',
  'bonds-and-economy': 'bank',
  'portfolio-construction': 'pieChart',
  retirement: 'retirement',
  taxes: 'receipt',
  'advanced-investing': 'bolt',
};

/** `Money basics · 2 min` */
export function describeLesson({ track, reading_minutes }: LessonPreview): string {
  return `${TRACK_LABELS[track].shortTitle} · ${reading_minutes} min`;
}
