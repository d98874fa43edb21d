import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BrandMark } from '@/components/BrandMark';
import { Column } from '@/components/Flex';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { Text } from '@/components/Text';
import { spacing } from '@/theme/tokens';

import { AboutSettings } from '../components/AboutSettings';
import { AccountSettings } from '../components/AccountSettings';
import { CoachSettings } from '../components/CoachSettings';
import { ProfileSettings } from '../components/ProfileSettings';
import { SharingSettings } from '../components/SharingSettings';

/** Each group loads its own data, so signing out works even when nothing loads. */
export function SettingsScreen(): ReactElement {
  return (
    <Screen header={<StackHeader title="Settings" />}>
      <ProfileSettings />
      <SharingSettings />
      <CoachSettings />
      <AboutSettings />
      <AccountSettings />
      <Column align="center" gap="sm" style={styles.version}>
        <BrandMark size={32} />
        <Text variant="caption">Keelson {Constants.expoConfig?.version}</Text>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ version: { paddingTop: spacing.md } });
