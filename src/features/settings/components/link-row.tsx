import { router, type Href } from 'expo-router';

import { Row, type RowProps } from '@/components/row';

import type { ReactNode } from 'react';

export function LinkRow({ href, ...rowProps }: RowProps & { href: Href }): ReactNode {
  return <Row {...rowProps} onPress={() => router.navigate(href)} />;
}
