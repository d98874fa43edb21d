import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  signInAsync,
} from 'expo-apple-authentication';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radii, sizes } from '@/theme/tokens';

import type { IdentityCredential, SignInButtonProps } from '../appServices';

export function PlatformSignInButton({ onSignIn }: SignInButtonProps): ReactElement {
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={AppleAuthenticationButtonStyle.WHITE}
      cornerRadius={radii.control}
      style={styles.button}
      onPress={() => onSignIn(requestAppleCredential)}
    />
  );
}

async function requestAppleCredential(nonce: string): Promise<IdentityCredential | null> {
  try {
    const { identityToken, authorizationCode } = await signInAsync({ nonce });
    if (!identityToken) throw new Error('The Apple credential has no identityToken.');
    return {
      provider: 'apple',
      identity_token: identityToken,
      authorization_code: authorizationCode ?? undefined,
    };
  } catch (error) {
    if (isCancellation(error)) return null;
    throw error;
  }
}

function isCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED';
}

const styles = StyleSheet.create({
  button: { width: '100%', height: sizes.control },
});
