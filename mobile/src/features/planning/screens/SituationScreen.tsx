import type { Profile } from '@keelson/core/api/profile';
import type { Situation } from '@keelson/core/api/situation';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Footnote } from '@/components/Footnote';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { useDiscardGuard } from '@/components/sheets/useDiscardGuard';
import { Skeleton } from '@/components/Skeleton';
import { StackHeader } from '@/components/StackHeader';
import { Text } from '@/components/Text';
import { showErrorToast, showToast } from '@/components/toast';
import { useProfile } from '@/features/profile/hooks/useProfile';

import { SituationSectionCard } from '../components/situation/SituationSectionCard';
import { SituationSectionSkeleton } from '../components/situation/SituationSectionSkeleton';
import { useSituation } from '../hooks/useSituation';
import { useSituationForm } from '../hooks/useSituationForm';
import { SITUATION_SECTIONS } from '../planningRoutes';

type SituationEditorProps = { situation: Situation; profile: Profile };

const HEADER = <StackHeader title="Your situation" />;

export function SituationScreen(): ReactElement {
  const situationQuery = useSituation();
  const profileQuery = useProfile();
  if (situationQuery.data && profileQuery.data) {
    return <SituationEditor situation={situationQuery.data} profile={profileQuery.data} />;
  }
  return (
    <Screen header={HEADER}>
      <QueryFallback
        query={situationQuery.data ? profileQuery : situationQuery}
        skeleton={
          <>
            <Skeleton width="80%" />
            {SITUATION_SECTIONS.map((section, index) => (
              <SituationSectionSkeleton key={section} fieldCount={index === 0 ? 2 : 0} />
            ))}
          </>
        }
      />
    </Screen>
  );
}

function SituationEditor({ situation, profile }: SituationEditorProps): ReactElement {
  const { section: expandedSection = 'savings' } = useLocalSearchParams<{ section?: string }>();
  const form = useSituationForm(situation);
  const { discardSheet, leaveScreen } = useDiscardGuard(form.hasChanges);

  async function saveAndClose(): Promise<void> {
    const outcome = await form.saveSituation();
    // The field with the error may have scrolled out of view.
    if (outcome === 'invalid') showErrorToast('Check the marked fields');
    if (outcome !== 'saved') return;
    showToast('Saved. Your plan is up to date');
    leaveScreen();
  }

  return (
    <Screen
      variant="form"
      header={HEADER}
      footer={<Button label="Save" isLoading={form.isSaving} onPress={saveAndClose} />}
    >
      <Text variant="bodySmall">Rough figures are fine, and you can skip anything.</Text>
      {SITUATION_SECTIONS.map((section) => (
        <SituationSectionCard
          key={section}
          section={section}
          form={form}
          profile={profile}
          isInitiallyExpanded={section === expandedSection}
        />
      ))}
      <Footnote icon="lock">
        Other people never see this, even if you share your portfolio.
      </Footnote>
      {discardSheet}
    </Screen>
  );
}
