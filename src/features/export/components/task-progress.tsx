import { useStore, type StoreApi } from 'zustand';

import { Button } from '@/components/button';
import { HStack, VStack } from '@/components/flex';
import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';

import type { ExportProgress } from '../repositories/export-plan';
import type { ReactNode } from 'react';

interface TaskProgressProps {
  progressStore: StoreApi<ExportProgress>;
  onCancel(): void;
}

export function TaskProgress({ progressStore, onCancel }: TaskProgressProps): ReactNode {
  const label = useStore(progressStore, (progress) => progress.label);
  const percent = useStore(progressStore, (progress) => Math.floor(progress.fraction * 100));
  return (
    <HStack gap="lg">
      <VStack gap="sm" flex={1}>
        <Text variant="small" isTabular>
          {label}…
        </Text>
        <ProgressBar label="Export progress" progress={percent / 100} />
      </VStack>
      <Button label="Cancel" variant="neutral" onPress={onCancel} />
    </HStack>
  );
}
