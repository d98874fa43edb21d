import type { Profile } from '@keelson/core/api/profile';
import type { ComponentType, ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Column } from '@/components/Flex';
import { playErrorHaptic } from '@/components/haptics';
import { PageIntroduction } from '@/components/PageIntroduction';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/components/Screen';
import { useDiscardGuard } from '@/components/sheets/useDiscardGuard';
import { Skeleton } from '@/components/Skeleton';
import { StackHeader } from '@/components/StackHeader';
import { showToast } from '@/components/toast';
import { useProfile } from '@/features/profile/hooks/useProfile';
import { useProfileForm, type ProfileForm } from '@/features/profile/hooks/useProfileForm';
import { radii } from '@/theme/tokens';

type ProfileEditorProps = {
  title: string;
  description: string;
  Fields: ComponentType<{ form: ProfileForm }>;
};
type LoadedEditorProps = ProfileEditorProps & { profile: Profile };

/** A screen that edits one part of the profile with the fields of onboarding. */
export function ProfileEditor(props: ProfileEditorProps): ReactElement {
  const profileQuery = useProfile();
  if (profileQuery.data) return <LoadedEditor {...props} profile={profileQuery.data} />;
  return (
    <Screen header={<StackHeader />}>
      <PageIntroduction title={props.title} description={props.description} />
      <QueryFallback
        query={profileQuery}
        skeleton={<Skeleton height={200} radius={radii.card} />}
      />
    </Screen>
  );
}

function LoadedEditor({ title, description, Fields, profile }: LoadedEditorProps): ReactElement {
  const form = useProfileForm(profile);
  const { discardSheet, leaveScreen } = useDiscardGuard(form.hasChanges);

  async function saveChanges(): Promise<void> {
    if ((await form.saveProfile()) !== 'saved') return playErrorHaptic();
    showToast('Profile saved');
    leaveScreen();
  }

  return (
    <Screen
      variant="form"
      header={<StackHeader scrolledTitle={title} />}
      footer={
        <Button
          label="Save"
          isDisabled={!form.hasChanges}
          isLoading={form.isSaving}
          onPress={() => void saveChanges()}
        />
      }
    >
      <Column gap="xl">
        <PageIntroduction title={title} description={description} />
        <Fields form={form} />
      </Column>
      {discardSheet}
    </Screen>
  );
}
