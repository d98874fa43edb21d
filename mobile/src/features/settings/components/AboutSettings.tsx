import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { showToast } from '@/components/toast';

import { useOperatorDetails } from '../hooks/useOperatorDetails';
import { SettingsGroup, SettingsRow } from './SettingsGroup';

export function AboutSettings(): ReactElement {
  const supportEmail = useOperatorDetails().data?.support_email;
  return (
    <SettingsGroup title="About">
      <SettingsRow
        isFirst
        icon="sources"
        tone="neutral"
        title="Data sources"
        onPress={() => router.push('/settings/data-sources')}
      />
      <SettingsRow
        icon="shield"
        tone="neutral"
        title="Privacy"
        onPress={() => router.push('/settings/privacy')}
      />
      <SettingsRow
        icon="balance"
        tone="neutral"
        title="Disclaimer"
        onPress={() => router.push('/settings/disclaimer')}
      />
      {supportEmail ? (
        <SettingsRow
          icon="mail"
          tone="neutral"
          title="Contact us"
          subtitle={supportEmail}
          onPress={() => void composeEmail(supportEmail)}
        />
      ) : null}
    </SettingsGroup>
  );
}

async function composeEmail(address: string): Promise<void> {
  try {
    await Linking.openURL(`mailto:${address}`);
  } catch {
    // The phone has no mail app.
    await setStringAsync(address);
    showToast('Email address copied', { icon: 'copy' });
  }
}
