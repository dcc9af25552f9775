import { TouchableRipple } from 'react-native-paper';

import { useColors } from '@/theme/use-colors';

import type { ReactNode } from 'react';
import type { AccessibilityProps, StyleProp, ViewStyle } from 'react-native';

export interface TouchableProps extends AccessibilityProps {
  onPress(): unknown;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A pressable area with the platform's press feedback. Its role defaults to `button`. */
export function Touchable({ onPress, children, ...touchableProps }: TouchableProps): ReactNode {
  const { pressed } = useColors();
  return (
    <TouchableRipple
      borderless
      role="button"
      rippleColor={pressed}
      underlayColor={pressed}
      onPress={() => void onPress()}
      {...touchableProps}
    >
      <>{children}</>
    </TouchableRipple>
  );
}
