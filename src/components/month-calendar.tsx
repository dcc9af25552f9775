import { useCalendars } from 'expo-localization';
import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { addDaysToDate, addMonthsToDate, type IsoDate } from '@/domain/dates';
import { useToday } from '@/providers/today-provider';
import { useFormatter } from '@/providers/use-formatter';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/metrics';
import { useColors } from '@/theme/use-colors';

import { HStack } from './flex';
import { IconButton } from './icon-button';
import { Text } from './text';
import { Touchable } from './touchable';

const REFERENCE_SUNDAY = '2023-01-01';
const LONG_DATE = { day: 'numeric', month: 'long', year: 'numeric' } as const;
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };

interface DayOptions {
  selectedDates: readonly IsoDate[];
  minDate?: IsoDate;
  maxDate?: IsoDate;
  onDayPress(date: IsoDate): unknown;
}

// The library memoises its days, so they read their state from a context.
const DayOptionsContext = createContext<DayOptions | null>(null);

function CalendarDay({ date: day }: { date?: { dateString: string; day: number } }): ReactNode {
  const options = use(DayOptionsContext);
  const colors = useColors();
  const today = useToday();
  const { formatDate } = useFormatter();
  if (!day || !options) return null;

  const date = day.dateString;
  const isSelected = options.selectedDates.includes(date);
  const isDisabled = date < (options.minDate ?? date) || date > (options.maxDate ?? date);
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={formatDate(date, LONG_DATE)}
      disabled={isDisabled}
      onPress={() => options.onDayPress(date)}
      style={[
        styles.day,
        date === today && { borderColor: colors.accent },
        isSelected && { backgroundColor: colors.accent },
        isDisabled && styles.disabledDay,
      ]}
    >
      <Text
        isTabular
        variant={isSelected ? 'strong' : 'body'}
        color={isSelected ? 'onAccent' : 'text'}
        maxFontSizeMultiplier={1.4}
      >
        {day.day}
      </Text>
    </Touchable>
  );
}

function EmptyHeader(): ReactNode {
  return null;
}

interface MonthCalendarProps extends DayOptions {
  /** Any day of the month to show. */
  month: IsoDate;
  /** Receives the first day of the new month. */
  onMonthChange(month: IsoDate): void;
}

export function MonthCalendar({
  month,
  onMonthChange,
  ...dayOptions
}: MonthCalendarProps): ReactNode {
  const { formatDate } = useFormatter();
  const [{ firstWeekday }] = useCalendars();
  // expo-localization counts from Sunday = 1, and the calendar from Sunday = 0.
  const firstDay = firstWeekday ? firstWeekday - 1 : 1;
  const monthStart = `${month.slice(0, 7)}-01`;
  const weekdays = Array.from({ length: 7 }, (_, index) =>
    addDaysToDate(REFERENCE_SUNDAY, firstDay + index),
  );

  function moveByMonths(monthCount: number): void {
    onMonthChange(addMonthsToDate(monthStart, monthCount));
  }

  return (
    <View>
      <HStack gap="none">
        <IconButton
          icon="play-back-outline"
          label="Previous year"
          color="muted"
          onPress={() => moveByMonths(-12)}
        />
        <IconButton
          icon="chevron-back"
          label="Previous month"
          color="accent"
          onPress={() => moveByMonths(-1)}
        />
        <Text aria-live="polite" variant="strong" align="center" style={styles.fill}>
          {formatDate(monthStart, { month: 'long', year: 'numeric' })}
        </Text>
        <IconButton
          icon="chevron-forward"
          label="Next month"
          color="accent"
          onPress={() => moveByMonths(1)}
        />
        <IconButton
          icon="play-forward-outline"
          label="Next year"
          color="muted"
          onPress={() => moveByMonths(12)}
        />
      </HStack>
      <HStack aria-hidden gap="none" style={styles.weekdays}>
        {weekdays.map((weekday) => (
          <Text
            key={weekday}
            variant="tag"
            color="muted"
            align="center"
            maxFontSizeMultiplier={1.2}
            style={styles.fill}
          >
            {formatDate(weekday, { weekday: 'short' })}
          </Text>
        ))}
      </HStack>
      <DayOptionsContext value={dayOptions}>
        <Calendar
          key={monthStart}
          initialDate={monthStart}
          firstDay={firstDay}
          hideExtraDays
          customHeader={EmptyHeader}
          dayComponent={CalendarDay}
          theme={CALENDAR_THEME}
          style={styles.grid}
        />
      </DayOptionsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  weekdays: { paddingVertical: spacing.sm },
  // Six weeks high in every month, so that the arrows stay in position in a bottom sheet.
  grid: { minHeight: 6 * (MIN_TOUCH_SIZE + 2), paddingLeft: 0, paddingRight: 0 },
  day: {
    width: '100%',
    maxWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  disabledDay: { opacity: 0.3 },
});
