import type { Recommendation } from '@keelson/core/api/planning';
import { router } from 'expo-router';

import { askCoach } from '@/navigation/askCoach';

export const SITUATION_SECTIONS = ['savings', 'debts', 'goals', 'work', 'about'] as const;
export type SituationSection = (typeof SITUATION_SECTIONS)[number];

/** Opens the editor with `section`, or else the first one, expanded. */
export function openSituationEditor(section?: SituationSection): void {
  router.push(section ? `/situation?section=${section}` : '/situation');
}

export function openPlan(): void {
  router.dismissTo('/coach?section=plan');
}

export function openRecommendation({ question }: Recommendation): void {
  if (question === null) openSituationEditor();
  else askCoach(question);
}
