import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Column } from '@/components/Flex';
import { playErrorHaptic } from '@/components/haptics';
import { PageIntroduction } from '@/components/PageIntroduction';
import { Screen } from '@/components/Screen';
import { ConfirmationSheet } from '@/components/sheets/ConfirmationSheet';
import { useAndroidBack } from '@/components/useAndroidBack';
import { useIsNarrow } from '@/components/useIsNarrow';
import { markOnboarded } from '@/session/sessionLifecycle';
import { signOut } from '@/session/signOut';

import { GoalFields } from '../components/GoalFields';
import { IdentityFields } from '../components/IdentityFields';
import { OnboardingHeader } from '../components/OnboardingHeader';
import { RiskFields } from '../components/RiskFields';
import { useProfileForm } from '../hooks/useProfileForm';

const STEPS = [
  {
    title: 'What should we call you?',
    subtitle: 'You can change this later in Settings.',
    Fields: IdentityFields,
  },
  {
    title: 'What are you investing for?',
    subtitle: 'Pick all that apply. The coach plans around them.',
    Fields: GoalFields,
  },
  {
    title: 'How do you handle risk?',
    subtitle: 'Five quick questions. No answer is wrong.',
    Fields: RiskFields,
  },
] as const;

export function OnboardingScreen(): ReactElement {
  const form = useProfileForm();
  const isNarrow = useIsNarrow();
  const [stepIndex, setStepIndex] = useState(0);
  const [isConfirmingExit, setIsConfirmingExit] = useState(false);
  const { title, subtitle, Fields } = STEPS[stepIndex] ?? STEPS[0];
  const isFirstStep = stepIndex === 0;
  const isLastStep = stepIndex === STEPS.length - 1;
  // Each risk answer leads to the next question, so the button has no use until the last.
  const isAnswering = isLastStep && !form.hasAllRiskAnswers;

  useAndroidBack(!isFirstStep, () => setStepIndex(stepIndex - 1));

  async function advanceStep(): Promise<void> {
    if (await form.validateFields()) setStepIndex(stepIndex + 1);
    else if (form.handleStatus === 'unavailable') setStepIndex(0);
    else playErrorHaptic();
  }

  async function finishOnboarding(): Promise<void> {
    const outcome = await form.saveProfile();
    if (outcome === 'saved') markOnboarded();
    if (outcome === 'handleUnavailable') setStepIndex(0);
    if (outcome === 'invalid') playErrorHaptic();
  }

  return (
    <Screen
      // Each step starts scrolled to its top.
      key={stepIndex}
      variant="form"
      header={
        <OnboardingHeader
          stepIndex={stepIndex}
          stepCount={STEPS.length}
          onBack={() => (isFirstStep ? setIsConfirmingExit(true) : setStepIndex(stepIndex - 1))}
        />
      }
      footer={
        !isAnswering && (
          <Button
            label={isLastStep ? 'Finish' : 'Continue'}
            isLoading={form.isSaving}
            onPress={isLastStep ? finishOnboarding : advanceStep}
          />
        )
      }
    >
      <Column gap={isNarrow ? 'md' : 'xl'}>
        <PageIntroduction title={title} description={subtitle} />
        <Fields form={form} />
      </Column>
      <ConfirmationSheet
        isVisible={isConfirmingExit}
        title="Leave setup?"
        message="You’ll be signed out, and your answers so far won’t be kept."
        confirmLabel="Sign out"
        cancelLabel="Keep going"
        isDestructive
        onConfirm={signOut}
        onCancel={() => setIsConfirmingExit(false)}
      />
    </Screen>
  );
}
