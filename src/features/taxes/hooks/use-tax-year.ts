import { useLocalSearchParams } from 'expo-router';

import { getTaxYear } from '@/domain/dates';
import { useProfile } from '@/providers/profile-context';
import { useToday } from '@/providers/today-provider';

import { yearParamSchema } from '../validation/route-params';

export function useCurrentTaxYear(): number {
  return getTaxYear(useToday(), useProfile().taxYearStart);
}

/** Returns the route's `year` parameter, or the current tax year when it is missing or invalid. */
export function useTaxYearParam(): number {
  const { year } = useLocalSearchParams();
  const currentYear = useCurrentTaxYear();
  return yearParamSchema.safeParse(year).data ?? currentYear;
}
