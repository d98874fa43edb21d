import { profileInputSchema, type Goal, type Profile } from '@keelson/core/api/profile';
import { useForm, useStore } from '@tanstack/react-form';

import { hasErrorCode } from '@/api/apiError';

import { RISK_QUESTIONS } from '../riskQuestions';
import { useHandleStatus, useHandleSuggestion, type HandleStatus } from './useHandleLookup';
import { useSaveProfile } from './useProfile';

export type ProfileValues = {
  display_name: string;
  /** Null until a new user edits the suggested handle. */
  handle: string | null;
  goals: Goal[];
  horizon_years: number;
  risk_answers: (number | null)[];
};

type ProfileFormApi = ReturnType<
  typeof useForm<
    ProfileValues,
    undefined,
    undefined,
    undefined,
    undefined,
    undefined,
    undefined,
    undefined,
    undefined,
    undefined,
    undefined,
    unknown
  >
>;

export type ProfileForm = {
  api: ProfileFormApi;
  suggestedHandle: string | undefined;
  handleStatus: HandleStatus;
  hasChanges: boolean;
  hasAllRiskAnswers: boolean;
  isSaving: boolean;
  /** Validates the fields on screen and shows their errors. Resolves to true if there are none. */
  validateFields: () => Promise<boolean>;
  /** Validates, then saves. A failed save also shows a toast. */
  saveProfile: () => Promise<'saved' | 'invalid' | 'handleUnavailable' | 'failed'>;
};

const NEW_PROFILE_VALUES: ProfileValues = {
  display_name: '',
  handle: null,
  goals: [],
  horizon_years: 10,
  risk_answers: RISK_QUESTIONS.map(() => null),
};

/** The state behind IdentityFields, GoalFields and RiskFields; for a new user without `profile`. */
export function useProfileForm(profile?: Profile): ProfileForm {
  const saveMutation = useSaveProfile();
  const defaultValues: ProfileValues = profile ?? NEW_PROFILE_VALUES;
  const api: ProfileFormApi = useForm({ defaultValues });
  const values = useStore(api.store, (state) => state.values);
  const hasChanges = useStore(api.store, (state) => !state.isDefaultValue);

  const suggestedHandle = useHandleSuggestion(values.handle === null ? values.display_name : '');
  const lookupStatus = useHandleStatus(
    values.handle === profile?.handle ? '' : (values.handle ?? ''),
  );
  // Without either, as when the suggestion did not load, the server picks a handle.
  const handle = values.handle ?? suggestedHandle;
  const isHandleRefused =
    hasErrorCode(saveMutation.error, 'handle_unavailable') &&
    saveMutation.variables?.handle === handle;
  const handleStatus = isHandleRefused ? 'unavailable' : lookupStatus;

  async function validateFields(): Promise<boolean> {
    const errors = await api.validateAllFields('submit');
    return errors.length === 0 && handleStatus !== 'unavailable';
  }

  async function saveProfile(): ReturnType<ProfileForm['saveProfile']> {
    if (handleStatus === 'unavailable') return 'handleUnavailable';
    if (!(await validateFields())) return 'invalid';
    const input = profileInputSchema.parse({ ...values, handle });
    return saveMutation.mutateAsync(input).then(
      () => 'saved',
      (error) => (hasErrorCode(error, 'handle_unavailable') ? 'handleUnavailable' : 'failed'),
    );
  }

  return {
    api,
    suggestedHandle,
    handleStatus,
    hasChanges,
    hasAllRiskAnswers: !values.risk_answers.includes(null),
    isSaving: saveMutation.isPending,
    validateFields,
    saveProfile,
  };
}
