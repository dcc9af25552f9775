import { useIsFocused } from 'expo-router';

import { ScreenKindContext, type ScreenKind } from '@/components/screen-header';
import { QueriesActiveContext } from '@/providers/use-live-query';

import type { ReactNode } from 'react';

/** Wraps every screen: selects its header, and pauses its queries while it is not focused. */
export function ScreenLayout({
  kind,
  children,
}: {
  kind: ScreenKind;
  children: ReactNode;
}): ReactNode {
  const isFocused = useIsFocused();
  return (
    <ScreenKindContext value={kind}>
      <QueriesActiveContext value={isFocused}>{children}</QueriesActiveContext>
    </ScreenKindContext>
  );
}
