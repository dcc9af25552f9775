import { FormProvider, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { DoubleTapGuard } from '@/components/double-tap-guard';
import { HStack, VStack } from '@/components/flex';
import { useSubmit, type ZodForm } from '@/components/form/use-zod-form';
import { IconButton } from '@/components/icon-button';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useAndroidBack } from '@/components/use-android-back';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/use-colors';

import type { ReactNode } from 'react';

const STEP_NUMBERS = [1, 2, 3] as const;
export type StepNumber = (typeof STEP_NUMBERS)[number];

function ProgressDots({ stepNumber }: { stepNumber: StepNumber }): ReactNode {
  const colors = useColors();
  return (
    <HStack
      accessible
      role="img"
      aria-label={`Step ${stepNumber} of ${STEP_NUMBERS.length}`}
      gap="sm"
    >
      {STEP_NUMBERS.map((dotNumber) => (
        <View
          key={dotNumber}
          style={[
            styles.dot,
            dotNumber === stepNumber && styles.currentDot,
            { backgroundColor: dotNumber <= stepNumber ? colors.accent : colors.inputBorder },
          ]}
        />
      ))}
    </HStack>
  );
}

export function StepHeading({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <VStack gap="sm" style={styles.heading}>
      <Text role="heading" variant="display" maxFontSizeMultiplier={1.4}>
        {title}
      </Text>
      <Text color="muted">{message}</Text>
    </VStack>
  );
}

interface StepScreenProps<Values extends FieldValues, Output> {
  stepNumber: StepNumber;
  form: ZodForm<Values, Output>;
  onSubmit(output: Output): unknown;
  onBack?(): void;
  children: ReactNode;
}

export function StepScreen<Values extends FieldValues, Output>({
  stepNumber,
  form,
  onSubmit,
  onBack,
  children,
}: StepScreenProps<Values, Output>): ReactNode {
  const submitForm = useSubmit(form, onSubmit);
  const isLastStep = stepNumber === STEP_NUMBERS.length;
  useAndroidBack(onBack !== undefined, () => onBack?.());

  return (
    <Screen
      toolbar={
        <View style={styles.toolbar}>
          {onBack && (
            <View style={styles.backButton}>
              <IconButton icon="arrow-back" label="Back" onPress={onBack} />
            </View>
          )}
          <ProgressDots stepNumber={stepNumber} />
        </View>
      }
      footer={
        isLastStep ? (
          <DoubleTapGuard>
            <Button label="Finish" onPress={submitForm} />
          </DoubleTapGuard>
        ) : (
          <Button label="Continue" onPress={submitForm} />
        )
      }
    >
      <FormProvider {...form}>{children}</FormProvider>
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    height: MIN_TOUCH_SIZE,
    marginTop: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  backButton: { position: 'absolute', left: -spacing.md },
  dot: { width: 8, height: 8, borderRadius: radius.pill },
  currentDot: { width: 24 },
  heading: { paddingBottom: spacing.sm },
});
