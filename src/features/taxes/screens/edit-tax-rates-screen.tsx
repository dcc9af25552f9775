import { useState, type ReactNode } from 'react';

import { QueryView } from '@/components/query-view';
import { useSnapshotQuery } from '@/providers/use-snapshot-query';

import { TaxRatesForm } from '../components/tax-rates-form';
import { useTaxYearParam } from '../hooks/use-tax-year';
import { getTaxSettings } from '../repositories/tax-settings';

export function EditTaxRatesScreen(): ReactNode {
  const [taxYear, setTaxYear] = useState(useTaxYearParam());
  const query = useSnapshotQuery(['taxSettings', taxYear], (db) => getTaxSettings(db, taxYear));
  return (
    <QueryView query={query} screenTitle="Tax rates">
      {(settings) => (
        <TaxRatesForm key={settings.id} settings={settings} onYearChange={setTaxYear} />
      )}
    </QueryView>
  );
}
