import { useState, type ReactNode } from 'react';

import { AmountRow } from '@/components/amount-row';
import { Banner } from '@/components/banner';
import { Card } from '@/components/card';
import { useFormatter } from '@/providers/use-formatter';

import { formatDistance, RATE_LABELS } from './distance-labels';
import { DistanceRateSheet } from './distance-rate-sheet';

import type { Deductions } from '@/features/taxes/repositories/deductions';

export function TripSummary({
  taxYear,
  deductions,
}: {
  taxYear: number;
  deductions: Deductions;
}): ReactNode {
  const formatter = useFormatter();
  const { formatMoney, formatUnitPrice } = formatter;
  const [isEditingRate, setIsEditingRate] = useState(false);
  const { rates, distanceE3, tripsMinor } = deductions;
  const { distanceUnit, distanceRateE4, secondDistanceTier: secondTier } = rates;
  const secondTierHint = secondTier
    ? `${formatUnitPrice(secondTier.rateE4)} after ${formatDistance(secondTier.aboveDistanceE3, distanceUnit, formatter)}`
    : undefined;

  return (
    <Card>
      <AmountRow variant="total" label="Deduction" value={formatMoney(tripsMinor)} />
      <AmountRow label="Distance" value={formatDistance(distanceE3, distanceUnit, formatter)} />
      {distanceRateE4 > 0 ? (
        <AmountRow
          label={RATE_LABELS[distanceUnit]}
          hint={secondTierHint}
          value={formatUnitPrice(distanceRateE4)}
          onPress={() => setIsEditingRate(true)}
        />
      ) : (
        <Banner
          tone="warning"
          message="Your trips lower your tax once you set the rate that your tax office allows."
          action={{ label: 'Set the rate', onPress: () => setIsEditingRate(true) }}
        />
      )}
      {isEditingRate && (
        <DistanceRateSheet
          taxYear={taxYear}
          rates={rates}
          onClose={() => setIsEditingRate(false)}
        />
      )}
    </Card>
  );
}
