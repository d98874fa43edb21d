import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  GoogleOneTapSignIn,
  GoogleSignInButton,
  isSuccessResponse,
} from 'react-native-nitro-google-signin';

import type { IdentityCredential, SignInButtonProps } from '../appServices';

export function PlatformSignInButton({ onSignIn }: SignInButtonProps): ReactElement {
  return (
    <GoogleSignInButton
      accessibilityLabel="Sign in with Google"
      colorScheme="light"
      size="wide"
      disabled={false}
      signInBehavior="none"
      style={styles.button}
      onPress={() => onSignIn(requestGoogleCredential)}
    />
  );
}

async function requestGoogleCredential(nonce: string): Promise<IdentityCredential | null> {
  const webClientId = process.env.EXPO_PUBLIC_GOOGLE_CLIENT_ID;
  if (!webClientId) {
    throw new Error('EXPO_PUBLIC_GOOGLE_CLIENT_ID was not set when this bundle was built.');
  }
  GoogleOneTapSignIn.configure({ webClientId, nonce });
  await GoogleOneTapSignIn.checkPlayServices();
  const response = await GoogleOneTapSignIn.presentExplicitSignIn();
  if (!isSuccessResponse(response)) return null;
  return { provider: 'google', identity_token: response.data.idToken };
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', maxWidth: '100%' },
});
