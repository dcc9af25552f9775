import { useZodForm } from '@/components/form/use-zod-form';
import { QueryView } from '@/components/query-view';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { useProfile } from '@/providers/profile-context';
import { useToday } from '@/providers/today-provider';
import { useSnapshotQuery } from '@/providers/use-snapshot-query';

import { LastNumberField } from '../components/last-number-field';
import { NumberPatternField } from '../components/number-pattern-field';
import { SettingsForm } from '../components/settings-form';
import {
  getLastSequences,
  saveNumberSeries,
  type LastSequences,
} from '../repositories/number-series';
import { formatLastSequences, numberingFormSchema } from '../validation/numbering-form';

import type { ReactNode } from 'react';

const TITLE = 'Numbering';

function NumberingForm({ lastSequences }: { lastSequences: LastSequences }): ReactNode {
  const { numberPattern } = useProfile();
  const form = useZodForm(numberingFormSchema, {
    numberPattern,
    lastSequences: formatLastSequences(lastSequences),
  });

  return (
    <SettingsForm title={TITLE} form={form} command={saveNumberSeries}>
      <NumberPatternField />
      <Section title="Running numbers">
        <Text variant="small" color="muted">
          To carry on from another tool, enter the last number you used there. A number issued here
          is never used again.
        </Text>
      </Section>
      <LastNumberField type="invoice" label="Last invoice" />
      <LastNumberField type="estimate" label="Last estimate" />
      <LastNumberField type="delivery_note" label="Last delivery note" />
      <LastNumberField type="reminder" label="Last reminder" />
      <LastNumberField type="cancellation" label="Last cancellation" />
    </SettingsForm>
  );
}

export function NumberingScreen(): ReactNode {
  const today = useToday();
  const query = useSnapshotQuery(['settings', 'last-sequences'], (db) =>
    getLastSequences(db, today),
  );
  return (
    <QueryView query={query} screenTitle={TITLE}>
      {(lastSequences) => <NumberingForm lastSequences={lastSequences} />}
    </QueryView>
  );
}
