import { createMMKV } from 'react-native-mmkv';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type ThemePreference = 'system' | 'light' | 'dark';

interface AppearanceState {
  themePreference: ThemePreference;
}

// Kept outside the database, because the theme applies before the database is open.
const storage = createMMKV({ id: 'appearance' });

export const useAppearanceStore = create<AppearanceState>()(
  persist((): AppearanceState => ({ themePreference: 'system' }), {
    name: 'state',
    storage: createJSONStorage(() => ({
      getItem: (key) => storage.getString(key) ?? null,
      setItem: (key, value) => storage.set(key, value),
      removeItem: (key) => storage.remove(key),
    })),
  }),
);

export function setThemePreference(themePreference: ThemePreference): void {
  useAppearanceStore.setState({ themePreference });
}
