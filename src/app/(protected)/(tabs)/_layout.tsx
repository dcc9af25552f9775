import { ReceivablesStrip } from '@/features/documents/components/receivables-strip';
import { useReceivables } from '@/features/documents/hooks/use-receivables';
import { TabNavigator } from '@/navigation/tab-navigator';

import type { ReactNode } from 'react';

export default function TabsLayout(): ReactNode {
  const { data: receivables } = useReceivables();
  return <TabNavigator strip={<ReceivablesStrip />} overdueCount={receivables?.overdueCount} />;
}
