import { TabNavigator } from '@/navigation/tab-navigator';

import type { ReactNode } from 'react';

export default function TabsLayout(): ReactNode {
  return <TabNavigator />;
}
