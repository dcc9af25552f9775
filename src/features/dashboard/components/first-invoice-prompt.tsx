import { router } from 'expo-router';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Text } from '@/components/text';

import type { ReactNode } from 'react';

export function FirstInvoicePrompt(): ReactNode {
  return (
    <Card>
      <Text role="heading" aria-level={2} variant="title">
        You’re all set
      </Text>
      <Text variant="small" color="muted">
        Send an invoice, and this page shows who owes you money and how much to keep for tax.
      </Text>
      <Button
        label="Create your first invoice"
        onPress={() => router.navigate('/edit-document?type=invoice')}
      />
    </Card>
  );
}
