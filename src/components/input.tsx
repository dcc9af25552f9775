import { use, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps, type ViewStyle } from 'react-native';

import { CONTROL_HEIGHT, radius, spacing } from '@/theme/metrics';
import { textVariants } from '@/theme/typography';
import { ColorSchemeContext, useColors } from '@/theme/use-colors';

import { Text } from './text';

/** Returns the frame that text inputs and pickers share. */
export function useInputFrameStyle(state: { isInvalid?: boolean; isFocused?: boolean }): ViewStyle {
  const colors = useColors();
  const validBorderColor = state.isFocused ? colors.accent : colors.inputBorder;
  const borderColor = state.isInvalid ? colors.danger : validBorderColor;
  return {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor,
    backgroundColor: colors.card,
    boxShadow: state.isFocused ? `inset 0 0 0 1px ${borderColor}` : undefined,
  };
}

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  isInvalid?: boolean;
  leading?: ReactNode;
  /** A unit, such as `%` or `EUR`. */
  suffix?: string;
  trailing?: ReactNode;
}

/** A text input without a visible label, so it needs an `aria-label`. Forms use `TextField`. */
export function Input({
  isInvalid,
  leading,
  suffix,
  trailing,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: InputProps): ReactNode {
  const colors = useColors();
  const colorScheme = use(ColorSchemeContext);
  const [isFocused, setIsFocused] = useState(false);
  const frameStyle = useInputFrameStyle({ isInvalid, isFocused });
  return (
    <View style={frameStyle}>
      {leading}
      <TextInput
        aria-invalid={isInvalid}
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.muted}
        cursorColor={colors.accent}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          { color: colors.text },
          style,
        ]}
      />
      {suffix ? (
        <Text variant="small" color="muted" style={styles.suffix}>
          {suffix}
        </Text>
      ) : null}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: spacing.md,
    // No lineHeight: it shifts single-line text off centre on iOS.
    fontFamily: textVariants.body.fontFamily,
    fontSize: textVariants.body.fontSize,
    // The frame shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 92, maxHeight: 220, textAlignVertical: 'top' },
  suffix: { paddingRight: spacing.md },
});
