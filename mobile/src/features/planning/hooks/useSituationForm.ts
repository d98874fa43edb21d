import type { Situation } from '@keelson/core/api/situation';
import { useForm, useStore } from '@tanstack/react-form';

import { ApiError } from '@/api/apiError';
import { playErrorHaptic } from '@/components/haptics';

import { createSituationValues, parseChanges, type SituationValues } from '../situationValues';
import { useSaveSituation } from './useSituation';

export type SituationForm = {
  values: SituationValues;
  /** By field path; empty until the first attempt to save. */
  errors: Record<string, string>;
  hasChanges: boolean;
  isSaving: boolean;
  changeValues: (changes: Partial<SituationValues>) => void;
  /** A failed request also shows a toast. */
  saveSituation: () => Promise<'saved' | 'invalid' | 'failed'>;
};

/** Only what the user has touched. The other fields follow the situation as it is refetched. */
const UNCHANGED: { changes: Partial<SituationValues> } = { changes: {} };

export function useSituationForm(situation: Situation): SituationForm {
  const saveMutation = useSaveSituation();
  const form = useForm({ defaultValues: UNCHANGED });
  const changes = useStore(form.store, (state) => state.values.changes);
  const hasSubmitted = useStore(form.store, (state) => state.submissionAttempts > 0);

  const initialValues = createSituationValues(situation);
  const values = { ...initialValues, ...changes };
  const { update, errors } = parseChanges(values, initialValues);
  const serverErrors = saveMutation.error instanceof ApiError ? saveMutation.error.fields : {};

  function changeValues(newChanges: Partial<SituationValues>): void {
    if (saveMutation.isError) saveMutation.reset();
    form.setFieldValue('changes', (previous) => ({ ...previous, ...newChanges }));
  }

  async function saveSituation(): ReturnType<SituationForm['saveSituation']> {
    await form.handleSubmit();
    if (!update) {
      playErrorHaptic();
      return 'invalid';
    }
    return saveMutation.mutateAsync(update).then(
      () => 'saved',
      () => 'failed',
    );
  }

  return {
    values,
    errors: hasSubmitted ? { ...serverErrors, ...errors } : {},
    hasChanges: JSON.stringify(values) !== JSON.stringify(initialValues),
    isSaving: saveMutation.isPending,
    changeValues,
    saveSituation,
  };
}
