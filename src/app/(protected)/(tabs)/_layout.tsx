import { ReceivablesStrip } from '@/features/documents/components/receivables-strip';
import { useReceivables } from '@/features/documents/hooks/use-receivables';
import { TabBar } from '@/navigation/tab-bar';
import { TabNavigator } from '@/navigation/tab-navigator';

import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

function ReceivablesTabBar(props: BottomTabBarProps): ReactNode {
  const { data: receivables } = useReceivables();
  return (
    <TabBar {...props} strip={<ReceivablesStrip />} overdueCount={receivables?.overdueCount} />
  );
}

export default function TabsLayout(): ReactNode {
  return <TabNavigator renderTabBar={(props) => <ReceivablesTabBar {...props} />} />;
}
