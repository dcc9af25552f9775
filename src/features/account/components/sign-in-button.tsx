import { Button, type ButtonVariant } from '@/components/button';
import { useRuntime } from '@/providers/runtime-context';
import { SIGN_IN_UNAVAILABLE_MESSAGE } from '@/services/account/account-service';

import { useSignIn } from '../hooks/use-sign-in';

import type { ReactNode } from 'react';

export function SignInButton({ variant }: { variant?: ButtonVariant }): ReactNode {
  const { backend } = useRuntime();
  const signIn = useSignIn();
  return (
    <Button
      label="Sign in with Google"
      icon="logo-google"
      variant={variant}
      disabledReason={backend ? null : SIGN_IN_UNAVAILABLE_MESSAGE}
      onPress={signIn}
    />
  );
}
