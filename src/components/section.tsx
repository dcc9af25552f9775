import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/metrics';

import { HStack, VStack } from './flex';
import { Text } from './text';

import type { ReactNode } from 'react';

interface SectionHeadingProps {
  title: string;
  /** A total or a compact text button. */
  trailing?: ReactNode;
}

export function SectionHeading({ title, trailing }: SectionHeadingProps): ReactNode {
  return (
    <HStack style={styles.heading}>
      <Text role="heading" aria-level={2} variant="overline" color="muted" style={styles.title}>
        {title}
      </Text>
      {trailing}
    </HStack>
  );
}

interface SectionProps extends Partial<SectionHeadingProps> {
  footnote?: string;
  children: ReactNode;
}

export function Section({ title, trailing, footnote, children }: SectionProps): ReactNode {
  return (
    <VStack gap="sm">
      {title ? <SectionHeading title={title} trailing={trailing} /> : null}
      {children}
      {footnote ? (
        <Text variant="caption" color="muted">
          {footnote}
        </Text>
      ) : null}
    </VStack>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.sm },
  title: { flex: 1 },
});
