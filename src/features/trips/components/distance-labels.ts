import { DISTANCE_SCALE } from '@/domain/decimal';

import type { Formatter } from '@/domain/formatter';
import type { DistanceUnit } from '@/domain/records/fields';

export const RATE_LABELS: Record<DistanceUnit, string> = { km: 'Rate per km', mi: 'Rate per mile' };

export function formatDistance(
  distanceE3: number,
  unit: DistanceUnit,
  formatter: Formatter,
): string {
  return `${formatter.formatNumber(distanceE3, DISTANCE_SCALE)} ${unit}`;
}
