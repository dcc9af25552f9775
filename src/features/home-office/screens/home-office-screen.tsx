import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/card';
import { MonthCalendar } from '@/components/month-calendar';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { showToast } from '@/components/toast';
import { getMonthStart, type IsoDate } from '@/domain/dates';
import { describeError } from '@/domain/errors';
import { useRuntime } from '@/providers/runtime-context';
import { useToday } from '@/providers/today-provider';
import { useFormatter } from '@/providers/use-formatter';
import { useLiveQuery } from '@/providers/use-live-query';
import { spacing } from '@/theme/metrics';

import { HomeOfficeSummary } from '../components/home-office-summary';
import { getHomeOfficeMonth, toggleHomeOfficeDay } from '../repositories/home-office-days';

export function HomeOfficeScreen(): ReactNode {
  const { store } = useRuntime();
  const formatter = useFormatter();
  const today = useToday();
  const [monthStart, setMonthStart] = useState(getMonthStart(today));
  const query = useLiveQuery(
    ['homeOfficeMonth', monthStart],
    (db) => getHomeOfficeMonth(db, monthStart),
    { keepsPreviousData: true },
  );

  // Not `useAction`, whose lock would drop a tap on the next day while one is being saved.
  async function toggleDay(date: IsoDate): Promise<void> {
    try {
      await store.write((tx) => toggleHomeOfficeDay(tx, date));
    } catch (error) {
      showToast(describeError(error, formatter), { tone: 'danger' });
    }
  }

  return (
    <Screen title="Home office">
      <QueryView query={query}>
        {({ markedDates, years }) => (
          <>
            <Section footnote="Tap each day you worked from home, up to today.">
              <Card isFlush style={styles.calendarCard}>
                <MonthCalendar
                  month={monthStart}
                  onMonthChange={setMonthStart}
                  selectedDates={markedDates}
                  maxDate={today}
                  onDayPress={toggleDay}
                />
              </Card>
            </Section>
            {years.map((year) => (
              <HomeOfficeSummary key={year.taxYear} year={year} />
            ))}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  calendarCard: { paddingVertical: spacing.xs },
});
