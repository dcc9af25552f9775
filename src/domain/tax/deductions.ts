import { getCurrencyScale } from '../currency';
import {
  DISTANCE_SCALE,
  prorateAmount,
  roundToScale,
  toDecimal,
  UNIT_PRICE_SCALE,
} from '../decimal';

import type { DistanceUnit } from '../records/fields';
import type { TaxRates } from '../records/tax-settings';

/*
 * Tiers, caps and rounding apply to a tax year's running total. The deduction of a record or a
 * period is the increase in that total's deduction, so any parts sum to the year exactly.
 */

const MILLIMETRES_PER_UNIT: Record<DistanceUnit, number> = { km: 1_000_000, mi: 1_609_344 };

/** Distances × 10³, by the unit that they were recorded in. */
export type DistanceTotals = Record<DistanceUnit, number>;

export function convertDistance(
  distanceE3: number,
  fromUnit: DistanceUnit,
  toUnit: DistanceUnit,
): number {
  if (fromUnit === toUnit) return distanceE3;
  return prorateAmount(distanceE3, MILLIMETRES_PER_UNIT[fromUnit], MILLIMETRES_PER_UNIT[toUnit]);
}

export function sumDistances({ km, mi }: DistanceTotals, unit: DistanceUnit): number {
  return convertDistance(km, 'km', unit) + convertDistance(mi, 'mi', unit);
}

/** Returns the deduction for the distance driven since the start of a tax year. */
export function calculateTripDeduction(distances: DistanceTotals, rates: TaxRates): number {
  const distanceE3 = sumDistances(distances, rates.distanceUnit);
  const firstTierE3 = Math.min(distanceE3, rates.secondDistanceTier?.aboveDistanceE3 ?? Infinity);
  const firstTierRate = toDecimal(rates.distanceRateE4, UNIT_PRICE_SCALE);
  const secondTierRate = toDecimal(rates.secondDistanceTier?.rateE4 ?? 0, UNIT_PRICE_SCALE);
  const deduction = toDecimal(firstTierE3, DISTANCE_SCALE)
    .times(firstTierRate)
    .plus(toDecimal(distanceE3 - firstTierE3, DISTANCE_SCALE).times(secondTierRate));
  return roundToScale(deduction, getCurrencyScale(rates.currency));
}

/** Returns the deduction for the first `dayCount` home-office days of a tax year. */
export function calculateHomeOfficeDeduction(dayCount: number, rates: TaxRates): number {
  return Math.min(dayCount * rates.homeOfficeDailyRateMinor, rates.homeOfficeCapMinor ?? Infinity);
}
