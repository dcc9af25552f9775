import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, radius } from '@/theme/metrics';
import { useColors } from '@/theme/use-colors';

import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';
import { useAction } from './use-action';

import type { ColorName } from '@/theme/colors';
import type { ReactNode } from 'react';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress(): unknown;
  color?: ColorName;
  background?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  background,
  isDisabled,
}: IconButtonProps): ReactNode {
  const colors = useColors();
  const action = useAction(onPress);
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={action.run}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} color={color} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  disabled: { opacity: 0.35 },
});
