import { Banner } from '@/components/banner';
import { Card } from '@/components/card';
import { VStack } from '@/components/flex';
import { Text } from '@/components/text';
import { useLifecycle } from '@/providers/lifecycle-context';
import { useRuntime } from '@/providers/runtime-context';
import { useSession } from '@/providers/use-session';

import { SignInButton } from './sign-in-button';

import type { ReactNode } from 'react';

/** Signing in to an account that has a profile stores that profile, which ends onboarding. */
export function OnboardingSignIn(): ReactNode {
  const { account } = useRuntime();
  const { eraseLocalData } = useLifecycle();
  const { status, email } = useSession();

  // The database is still empty, and erasing it frees the phone for another account.
  async function undoSignIn(): Promise<void> {
    await account.signOut();
    await eraseLocalData();
  }

  if (status === 'signed_in') {
    return (
      <Banner
        tone="success"
        title={`Signed in as ${email}`}
        message="This account has no books yet. What you set up now will be synced to it."
        action={{ label: 'Sign out', onPress: undoSignIn }}
      />
    );
  }
  return (
    <Card>
      <VStack gap="xs">
        <Text variant="strong">Back up or restore your books</Text>
        <Text variant="small" color="muted">
          Optional. If you already use Billwren, signing in brings everything to this phone.
        </Text>
      </VStack>
      <SignInButton variant="secondary" />
    </Card>
  );
}
