import { Screen } from '@/components/screen';
import { Text } from '@/components/text';

import type { ReactNode } from 'react';

export function OnboardingScreen(): ReactNode {
  return (
    <Screen title="Welcome to Billwren">
      <Text color="muted">Send invoices, keep your books and know what to set aside for tax.</Text>
    </Screen>
  );
}
