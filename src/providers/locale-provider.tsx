import { getLocales, useLocales } from 'expo-localization';
import { createContext, type PropsWithChildren, type ReactNode } from 'react';

/** The device's preferred locale. */
export const LocaleContext = createContext(getLocales()[0]);

/** Subscribes once, as every `useLocales` makes a synchronous native call and adds a listener. */
export function LocaleProvider({ children }: PropsWithChildren): ReactNode {
  const [locale] = useLocales();
  return <LocaleContext value={locale}>{children}</LocaleContext>;
}
