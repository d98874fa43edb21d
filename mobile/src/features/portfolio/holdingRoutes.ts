import type { Holding } from '@keelson/core/api/portfolio';
import { router } from 'expo-router';

import type { EditorMode } from './holdingDraft';

export function openNewHolding(): void {
  router.push('/holding-editor');
}

export function openHoldingEditor({ id }: Holding, mode: EditorMode = 'edit'): void {
  router.push(`/holding-editor?holding_id=${id}&mode=${mode}`);
}

export function openImport(): void {
  router.push('/import');
}

export function returnToPortfolio(): void {
  router.dismissTo('/portfolio');
}
