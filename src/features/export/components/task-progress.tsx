import { Button } from '@/components/button';
import { HStack, VStack } from '@/components/flex';
import { ProgressBar } from '@/components/progress-bar';
import { Text } from '@/components/text';

import type { ExportProgress } from '../repositories/export-plan';
import type { ReactNode } from 'react';

interface TaskProgressProps {
  progress: ExportProgress;
  onCancel(): void;
}

export function TaskProgress({ progress, onCancel }: TaskProgressProps): ReactNode {
  return (
    <HStack gap="lg">
      <VStack gap="sm" flex={1}>
        <Text variant="small" isTabular>
          {progress.label}…
        </Text>
        <ProgressBar label="Export progress" progress={progress.fraction} />
      </VStack>
      <Button label="Cancel" variant="neutral" onPress={onCancel} />
    </HStack>
  );
}
