import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ConfirmationSheet } from '@/components/sheets/ConfirmationSheet';
import { signOut } from '@/session/signOut';

import { SettingsGroup, SettingsRow } from './SettingsGroup';

export function AccountSettings(): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmSignOut(): void {
    setIsConfirming(false);
    void signOut();
  }

  return (
    <SettingsGroup title="Account">
      <SettingsRow
        isFirst
        icon="signOut"
        tone="neutral"
        title="Sign out"
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      <SettingsRow
        icon="delete"
        tone="loss"
        title="Delete account"
        onPress={() => router.push('/settings/delete-account')}
      />
      <ConfirmationSheet
        isVisible={isConfirming}
        title="Sign out?"
        message="Your data is removed from this phone. It stays in your account for when you sign in again."
        confirmLabel="Sign out"
        onConfirm={confirmSignOut}
        onCancel={() => setIsConfirming(false)}
      />
    </SettingsGroup>
  );
}
