import {
  createContext,
  use,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { AppState } from 'react-native';

import { toLocalDate, type IsoDate } from '@/domain/dates';

import { useRuntime } from './runtime-context';

// Polling also notices a changed time zone or clock, which a timer set for midnight would miss.
const DATE_CHECK_INTERVAL_MS = 1000;

const TodayContext = createContext<IsoDate | null>(null);

function subscribeToDateChecks(checkDate: () => void): () => void {
  const timer = setInterval(checkDate, DATE_CHECK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', checkDate);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

export function TodayProvider({ children }: PropsWithChildren): ReactNode {
  const { clock } = useRuntime();
  const today = useSyncExternalStore(subscribeToDateChecks, () => toLocalDate(clock.getNow()));
  return <TodayContext value={today}>{children}</TodayContext>;
}

/** Returns the device's local day. It changes at midnight and on return to the foreground. */
export function useToday(): IsoDate {
  const today = use(TodayContext);
  if (today === null) throw new Error('useToday was called outside TodayProvider');
  return today;
}
