import { Banner } from '@/components/banner';
import { EmptyState } from '@/components/empty-state';
import { CURRENCY_OPTIONS } from '@/components/form/region-options';
import { SelectField } from '@/components/form/select-field';
import { useZodForm } from '@/components/form/use-zod-form';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { profileSchema } from '@/domain/records/profile';
import { useProfile } from '@/providers/profile-context';
import { useSnapshotQuery } from '@/providers/use-snapshot-query';

import { SettingsForm } from '../components/settings-form';
import {
  changeHomeCurrency,
  describeFixedCurrency,
  hasRecordedMoney,
} from '../repositories/home-currency';

import type { ReactNode } from 'react';

const TITLE = 'Home currency';
const currencyFormSchema = profileSchema.pick({ currency: true });

function CurrencyForm(): ReactNode {
  const form = useZodForm(currencyFormSchema, { currency: useProfile().currency });
  return (
    <SettingsForm
      title={TITLE}
      form={form}
      command={(tx, { currency }) => changeHomeCurrency(tx, currency)}
    >
      <SelectField
        control={form.control}
        name="currency"
        label="Currency"
        options={CURRENCY_OPTIONS}
        hint="Your books and taxes are kept in it. It is fixed once you record money."
      />
      <Banner message="A change converts nothing: check your catalog prices, drafts and tax rates afterwards." />
    </SettingsForm>
  );
}

export function CurrencyScreen(): ReactNode {
  const { currency } = useProfile();
  const query = useSnapshotQuery(['settings', 'has-recorded-money'], hasRecordedMoney);
  return (
    <QueryView query={query} screenTitle={TITLE}>
      {(isFixed) =>
        isFixed ? (
          <Screen title={TITLE}>
            <EmptyState
              icon="lock-closed-outline"
              title={`Your books stay in ${currency}`}
              message={describeFixedCurrency(currency)}
            />
          </Screen>
        ) : (
          <CurrencyForm />
        )
      }
    </QueryView>
  );
}
