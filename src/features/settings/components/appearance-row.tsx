import { useState, type ReactNode } from 'react';

import { PickerSheet } from '@/components/picker-sheet';
import { Row } from '@/components/row';
import {
  setThemePreference,
  useAppearanceStore,
  type ThemePreference,
} from '@/stores/appearance-store';

import type { Option } from '@/components/option';

const THEME_OPTIONS: Option<ThemePreference>[] = [
  { value: 'system', label: 'System', description: 'Follows your phone’s setting' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function AppearanceRow(): ReactNode {
  const preference = useAppearanceStore((state) => state.themePreference);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        icon="contrast-outline"
        title="Appearance"
        value={THEME_OPTIONS.find((option) => option.value === preference)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title="Appearance"
          options={THEME_OPTIONS}
          value={preference}
          onChange={setThemePreference}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
