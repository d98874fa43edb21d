import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { askCoach } from '@/navigation/askCoach';

import { IconButton } from './IconButton';

type CoachButtonProps = { question?: string; label?: string };

export function SearchButton(): ReactElement {
  return (
    <IconButton
      icon="search"
      label="Search stocks and ETFs"
      onPress={() => router.navigate('/research?focus=search')}
    />
  );
}

export function CoachButton({
  question,
  label = 'Chat with the coach',
}: CoachButtonProps): ReactElement {
  return <IconButton icon="coach" color="coach" label={label} onPress={() => askCoach(question)} />;
}

export function SettingsButton(): ReactElement {
  return (
    <IconButton
      icon="settings"
      color="primary"
      label="Settings"
      onPress={() => router.push('/settings')}
    />
  );
}
