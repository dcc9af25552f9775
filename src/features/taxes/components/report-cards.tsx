import { router, type Href } from 'expo-router';

import { Card } from '@/components/card';
import { HStack, VStack } from '@/components/flex';
import { Icon, IconTile, type IconName } from '@/components/icon';
import { Text } from '@/components/text';
import { getTaxLabel } from '@/domain/countries';
import { formatPeriod } from '@/domain/periods';
import { CALENDAR_YEAR_START, formatTaxYear } from '@/domain/tax/tax-years';
import { useProfile } from '@/providers/profile-context';
import { useToday } from '@/providers/today-provider';
import { useFormatter } from '@/providers/use-formatter';

import { getProfitLabel, getVatLabels } from '../labels';
import { Figures } from './figures';

import type { PeriodReturn } from '../repositories/reports';
import type { YearReserve } from '../repositories/reserve';
import type { ComponentProps, ReactNode } from 'react';

interface ReportCardProps extends ComponentProps<typeof Figures> {
  icon: IconName;
  title: string;
  subtitle: string;
  href: Href;
}

function ReportCard({ icon, title, subtitle, href, figures }: ReportCardProps): ReactNode {
  return (
    <Card onPress={() => router.navigate(href)}>
      <HStack>
        <IconTile name={icon} />
        <VStack flex={1} gap="none">
          <Text variant="strong">{title}</Text>
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        </VStack>
        <Icon name="chevron-forward" size={16} color="muted" />
      </HStack>
      <Figures figures={figures} />
    </Card>
  );
}

export function ProfitAndLossCard({ year }: { year: YearReserve }): ReactNode {
  const { taxYearStart } = useProfile();
  const { revenueMinor, profitMinor } = year.profitAndLoss;
  return (
    <ReportCard
      icon="trending-up-outline"
      title="Profit and loss"
      subtitle={`${formatTaxYear(year.taxYear, taxYearStart)} so far`}
      href="/taxes/profit-and-loss"
      figures={[
        { label: 'Revenue', amountMinor: revenueMinor },
        { label: 'All costs', amountMinor: revenueMinor - profitMinor },
        { label: getProfitLabel(profitMinor), amountMinor: profitMinor, isResult: true },
      ]}
    />
  );
}

export function VatReturnCard({ period, vatReturn }: PeriodReturn): ReactNode {
  const hasEnded = period.endDate < useToday();
  const { country } = useProfile().address;
  const formatter = useFormatter();
  const periodLabel = formatPeriod(period, CALENDAR_YEAR_START, formatter);
  const labels = getVatLabels(vatReturn, country);
  return (
    <ReportCard
      icon="reader-outline"
      title={`${getTaxLabel(country)} return`}
      subtitle={hasEnded ? `${periodLabel}, just ended` : `${periodLabel} so far`}
      href={{ pathname: '/taxes/return', params: { date: period.startDate } }}
      figures={[
        { label: labels.output, amountMinor: vatReturn.outputVatMinor },
        ...(labels.input ? [{ label: labels.input, amountMinor: vatReturn.inputVatMinor }] : []),
        { label: labels.payable, amountMinor: vatReturn.payableMinor, isResult: true },
      ]}
    />
  );
}
