import { HStack, VStack } from '@/components/flex';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';

import type { PeriodUnit } from '@/domain/periods';
import type { ReactNode } from 'react';

interface PeriodStepperProps {
  unit: PeriodUnit;
  title: string;
  subtitle?: string;
  onPrevious(): void;
  /** Leave out to disable the button. */
  onNext?(): void;
}

export function PeriodStepper({
  unit,
  title,
  subtitle,
  onPrevious,
  onNext,
}: PeriodStepperProps): ReactNode {
  return (
    <HStack gap="xs">
      <IconButton icon="chevron-back" label={`Previous ${unit}`} onPress={onPrevious} />
      <VStack flex={1} gap="none" aria-live="polite">
        <Text variant="strong" align="center">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted" align="center">
            {subtitle}
          </Text>
        ) : null}
      </VStack>
      <IconButton
        icon="chevron-forward"
        label={`Next ${unit}`}
        isDisabled={onNext === undefined}
        onPress={() => onNext?.()}
      />
    </HStack>
  );
}
