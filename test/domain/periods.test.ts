import { expect, test } from 'vitest';

import { createFormatter } from '@/domain/formatter';
import { formatPeriod, getAdjacentPeriod, getPeriod } from '@/domain/periods';

const formatter = createFormatter('en-GB', 'GBP');

test.each([
  ['year', '2027-04-05', '04-06', '2026-04-06', '2027-04-05'],
  ['quarter', '2027-04-06', '04-06', '2027-04-06', '2027-07-05'],
  ['quarter', '2027-04-05', '01-01', '2027-04-01', '2027-06-30'],
  ['month', '2028-02-29', '01-01', '2028-02-01', '2028-02-29'],
])('the %s of %s, counted from %s, is %s to %s', (unit, date, yearStart, startDate, endDate) => {
  expect(getPeriod(unit, date, yearStart)).toEqual({ unit, startDate, endDate });
});

test('the previous period can lie in the previous year', () => {
  const period = getPeriod('quarter', '2027-01-07', '01-01');

  expect(getAdjacentPeriod(period, 'previous', '01-01').startDate).toBe('2026-10-01');
});

test.each([
  ['year', '04-06', '2026/27'],
  ['quarter', '04-06', 'Q4 2026/27'],
  ['month', '01-01', 'January 2027'],
  ['month', '04-06', '6 Jan – 5 Feb 2027'],
])('a %s counted from %s is named %s', (unit, yearStart, expected) => {
  expect(formatPeriod(getPeriod(unit, '2027-01-07', yearStart), yearStart, formatter)).toBe(
    expected,
  );
});
