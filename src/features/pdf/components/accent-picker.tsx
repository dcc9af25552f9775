import Ionicons from '@expo/vector-icons/Ionicons';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { FormSheet } from '@/components/form/form-sheet';
import { TextField } from '@/components/form/text-field';
import { useZodForm } from '@/components/form/use-zod-form';
import { Row, RowGroup } from '@/components/row';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/use-colors';

import { createPalette } from '../page/palette';
import { accentColorFormSchema } from '../validation/accent-color-form';

/** Colours of printed pages, which do not follow the app's theme. */
const ACCENT_COLORS = {
  Blue: '#1563C7',
  Navy: '#1E3A5F',
  Teal: '#0F766E',
  Green: '#2F6B3A',
  Yellow: '#F2B824',
  Orange: '#B9481C',
  Red: '#B42335',
  Plum: '#862B6B',
  Violet: '#5B3FC4',
  Black: '#1F242C',
};
const SWATCH_SIZE = 36;

interface AccentPickerProps {
  value: string;
  onChange(accentColor: string): unknown;
}

function CustomColorSheet({
  value,
  onChange,
  onClose,
}: AccentPickerProps & { onClose(): void }): ReactNode {
  const form = useZodForm(accentColorFormSchema, { accentColor: value });
  return (
    <FormSheet
      title="Your own colour"
      form={form}
      onSave={({ accentColor }) => onChange(accentColor)}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="accentColor"
        label="Colour code"
        hint="Text in a pale colour is darkened so that it stays readable."
        kind="code"
        autoFocus
        selectTextOnFocus
      />
    </FormSheet>
  );
}

export function AccentPicker({ value, onChange }: AccentPickerProps): ReactNode {
  const borderColor = useColors().switchTrack;
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <RowGroup title="Accent colour">
        <View role="radiogroup" aria-label="Accent colour" style={styles.swatches}>
          {Object.entries(ACCENT_COLORS).map(([label, color]) => (
            <Pressable
              key={color}
              role="radio"
              aria-label={label}
              aria-checked={color === value}
              onPress={() => onChange(color)}
              style={({ pressed }) => [styles.touchArea, pressed && styles.pressed]}
            >
              <View style={[styles.swatch, { backgroundColor: color, borderColor }]}>
                {color === value && (
                  <Ionicons name="checkmark" size={20} color={createPalette(color).onFill} />
                )}
              </View>
            </Pressable>
          ))}
        </View>
        <Row title="Your own colour" value={value} onPress={() => setIsEditing(true)} />
      </RowGroup>
      {isEditing && (
        <CustomColorSheet value={value} onChange={onChange} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.sm },
  touchArea: {
    width: '20%',
    height: MIN_TOUCH_SIZE + spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { opacity: 0.6 },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: StyleSheet.hairlineWidth,
  },
});
