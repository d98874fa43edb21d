import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ApiError } from '@/api/apiError';
import { BrandMark } from '@/components/BrandMark';
import { Column, Row } from '@/components/Flex';
import { IconTile } from '@/components/IconTile';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useServices } from '@/services/appServices';
import { colors, spacing } from '@/theme/tokens';

import { WelcomeArtwork } from '../components/WelcomeArtwork';
import { useSignIn } from '../hooks/useSignIn';

const HIGHLIGHTS = [
  { icon: 'coach', tone: 'coach', text: 'Answers built on your goals' },
  { icon: 'pieChart', tone: 'primary', text: 'Your portfolio, in plain words' },
  { icon: 'people', tone: 'gain', text: 'Ideas from other investors' },
] as const;

export function SignInScreen(): ReactElement {
  return (
    <Screen footer={<SignInControls />}>
      <Row style={styles.brand}>
        <BrandMark size={36} />
        <Text variant="heading" weight="extrabold">
          Keelson
        </Text>
      </Row>
      <WelcomeArtwork />
      <Column gap="xs">
        <Text role="heading" variant="title">
          Your investing coach
        </Text>
        <Text color="textSecondary">For every investor. No minimum to start.</Text>
      </Column>
      <Column gap="sm" style={styles.highlights}>
        {HIGHLIGHTS.map(({ icon, tone, text }) => (
          <Row key={icon} gap="md">
            <IconTile icon={icon} tone={tone} size={32} />
            <Text style={styles.highlightText}>{text}</Text>
          </Row>
        ))}
      </Column>
    </Screen>
  );
}

function SignInControls(): ReactElement {
  const { SignInButton } = useServices();
  const { mutate: signIn, isPending, error } = useSignIn();

  return (
    <Column>
      {error && <Notice tone="loss" message={describeSignInError(error)} />}
      <View>
        <View aria-hidden={isPending} style={isPending && styles.hidden}>
          <SignInButton onSignIn={signIn} />
        </View>
        {isPending && (
          <Row justify="center" style={StyleSheet.absoluteFill}>
            <ActivityIndicator aria-hidden color={colors.primary} />
            <Text variant="bodyStrong">Signing you in…</Text>
          </Row>
        )}
      </View>
      <Text variant="caption" align="center">
        Your portfolio is private until you share it.
      </Text>
    </Column>
  );
}

function describeSignInError(error: Error): string {
  if (!(error instanceof ApiError)) return 'Sign-in didn’t finish, try again';
  const isUnreachable = error.status === null || error.status >= 500;
  return isUnreachable ? "Can't reach sign-in, try again" : error.message;
}

const styles = StyleSheet.create({
  brand: { gap: 10, marginTop: spacing.sm },
  highlights: { marginTop: spacing.xs },
  highlightText: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
