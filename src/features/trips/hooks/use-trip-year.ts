import { useEffect } from 'react';
import { createStore, useStore } from 'zustand';

import { getTaxYear } from '@/domain/dates';
import { useProfile } from '@/providers/profile-context';
import { useToday } from '@/providers/today-provider';

// A store, because the trip form is another route and selects the year of the trip that it saves.
const selectionStore = createStore<{ taxYear: number | null }>(() => ({ taxYear: null }));

export function selectTripYear(taxYear: number): void {
  selectionStore.setState({ taxYear });
}

/** Returns the selected tax year, by default the current one. Unmounting clears the selection. */
export function useTripYear(): number {
  const currentYear = getTaxYear(useToday(), useProfile().taxYearStart);
  useEffect(() => () => selectionStore.setState({ taxYear: null }), []);
  return useStore(selectionStore).taxYear ?? currentYear;
}
