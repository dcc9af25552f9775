import { useQuery } from '@tanstack/react-query';

import { Banner } from '@/components/banner';
import { useConfirm } from '@/components/confirm-dialog';
import { QueryView } from '@/components/query-view';
import { Row, RowGroup } from '@/components/row';
import { Screen } from '@/components/screen';
import { showToast } from '@/components/toast';
import { previewNextNumber } from '@/features/documents/repositories/numbering';
import { useRuntime } from '@/providers/runtime-context';
import { useToday } from '@/providers/today-provider';
import { useLiveQuery } from '@/providers/use-live-query';
import { useIsSignedIn } from '@/providers/use-session';

import { findLastInvoiceNumber } from '../repositories/number-series';

import type { ReactNode } from 'react';

function formatSeriesName(seriesLetter: string): string {
  return seriesLetter === '' ? 'Main series' : `Series ${seriesLetter}`;
}

function OtherSeriesRow({ seriesLetter }: { seriesLetter: string }): ReactNode {
  const { account } = useRuntime();
  const confirm = useConfirm();
  const { data: lastNumber } = useLiveQuery(['last-invoice-number', seriesLetter], (db) =>
    findLastInvoiceNumber(db, seriesLetter),
  );

  async function takeOverSeries(): Promise<void> {
    const isRetired = await confirm({
      title: 'Is the other phone retired?',
      message:
        'It will be signed out, and this phone continues its numbers. If it has documents that never synced, or you keep using it, numbers will repeat.',
      confirmLabel: 'It is retired',
    });
    if (!isRetired) return;
    await account.takeOverSeries(seriesLetter);
    showToast('This phone now continues those numbers.');
  }

  return (
    <Row
      icon="swap-horizontal-outline"
      title={formatSeriesName(seriesLetter)}
      subtitle={lastNumber ? `Last invoice ${lastNumber}` : 'No invoices yet'}
      onPress={takeOverSeries}
    />
  );
}

function OtherSeries({ ownLetter }: { ownLetter: string }): ReactNode {
  const { api } = useRuntime();
  // A static query is not fetched again on every commit.
  const query = useQuery({
    queryKey: ['series-letters'],
    queryFn: api.listSeriesLetters,
    staleTime: 'static',
    gcTime: 0,
  });
  return (
    <QueryView query={query}>
      {(letters) =>
        letters.length > 1 && (
          <RowGroup
            title="Continue another series"
            footnote="If this phone replaces an old one, tap the series that the old one used."
          >
            {letters
              .filter((letter) => letter !== ownLetter)
              .map((letter) => (
                <OtherSeriesRow key={letter} seriesLetter={letter} />
              ))}
          </RowGroup>
        )
      }
    </QueryView>
  );
}

export function NumberSeriesScreen(): ReactNode {
  const today = useToday();
  const isSignedIn = useIsSignedIn();
  const query = useLiveQuery(['own-series', today], (db) => previewNextNumber(db, today));
  return (
    <Screen title="Number series">
      <QueryView query={query}>
        {({ number, seriesLetter }) => (
          <>
            <RowGroup
              title="This phone"
              footnote="Each phone counts in its own series, so numbers never clash, even offline."
            >
              <Row
                icon="phone-portrait-outline"
                title={formatSeriesName(seriesLetter)}
                subtitle={`Next invoice ${number}`}
              />
            </RowGroup>
            {isSignedIn ? (
              <OtherSeries ownLetter={seriesLetter} />
            ) : (
              <Banner message="To continue another phone’s numbers, first sign in under Account and sync." />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
