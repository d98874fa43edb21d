import type { ReactElement } from 'react';

import type { SignInButtonProps } from '../appServices';

/** Sign in with Apple on iOS, Sign in with Google on Android. */
export function PlatformSignInButton(props: SignInButtonProps): ReactElement;
