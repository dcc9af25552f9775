import { Row, type RowProps } from '@/components/row';
import { RowAmount } from '@/components/row-amount';
import { getTaxLabel } from '@/domain/countries';
import { useProfile } from '@/providers/profile-context';
import { useFormatter } from '@/providers/use-formatter';

import type { CatalogItem } from '@/domain/records/catalog-item';
import type { ReactNode } from 'react';

export function CatalogItemRow({
  item,
  ...rowProps
}: { item: CatalogItem } & Pick<RowProps, 'leading' | 'onPress'>): ReactNode {
  const { address, taxMode } = useProfile();
  const { formatPercent, formatUnitPrice } = useFormatter();
  const details = [
    item.unit && `per ${item.unit}`,
    taxMode === 'regular' &&
      `${formatPercent(item.vatRateE3)} ${getTaxLabel(address.country, 'middle')}`,
  ];
  return (
    <Row
      {...rowProps}
      title={item.name}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={<RowAmount value={formatUnitPrice(item.unitPriceE4)} />}
    />
  );
}
