import { expect, test } from 'vitest';

import { parseEcbCsv } from '../../server/fx/ecb-csv';

const LATEST_DATE = '2027-01-08';

test.each([
  ['the daily format', 'Date, USD, JPY, \n05 January 2027, 1.2500, 160.50, \n'],
  ['the historical format', 'Date,USD,CYP,JPY,\n2027-01-05,1.25,N/A,160.5,\n'],
  ['a byte order mark and CRLF', '\ufeffDate,USD,JPY\r\n2027-01-05,1.25,160.5\r\n'],
  ['semicolons and decimal commas', 'Date;USD;JPY\n05.01.2027;1,25;160,500\n'],
  ['tabs', 'Date\tUSD\tJPY\n5-Jan-27\t1.25\t160.5'],
  ['quoted fields', '"Date","USD","JPY"\n"2027-01-05","1.25","160.5"\n'],
  ['a title and empty rows', 'Reference rates\n\ndate,usd,jpy\n,,\n2027-01-05,1.25,160.5\n\n'],
  ['moved and added columns', 'USD,Note,JPY,Date\n1.25,checked,160.5,2027-01-05\n'],
  ['spaces inside quotes', '"Date"," USD"," JPY"\n"05\u00a0January 2027"," 1.25"," 160.5"\n'],
  ['a repeated row', 'Date,USD,JPY\n2027-01-05,1.25,160.5\n2027-01-05,1.250,160.5\n'],
])('reads a file with %s', (_name, text) => {
  expect(parseEcbCsv(text, LATEST_DATE)).toEqual([
    { currency: 'USD', date: '2027-01-05', unitsPerEuro: '1.25' },
    { currency: 'JPY', date: '2027-01-05', unitsPerEuro: '160.5' },
  ]);
});

test.each([
  ['no header', '2027-01-05,1.25', 'a header such as "Date,USD,JPY"'],
  ['no rates', 'Date,USD\n', 'no rates'],
  ['a repeated currency', 'Date,USD,USD\n2027-01-05,1,2', 'Line 1: USD occurs twice'],
  ['an ambiguous date', 'Title\nDate,USD\n01/05/2026,1.25', 'Line 3: the date "01/05/2026"'],
  ['an impossible date', 'Date,USD\n2026-02-30,1.25', 'Line 2: the date "2026-02-30"'],
  ['a future date', 'Date,USD\n2072-01-05,1.25', 'Line 2: "2072-01-05" is in the future'],
  ['a zero rate', 'Date,USD\n2027-01-05,0', 'Line 2: the USD rate "0"'],
  ['an ambiguous rate', 'Date;IDR\n2027-01-05;19,900', 'Line 2: the IDR rate "19,900"'],
  ['a truncated row', 'Date,USD,JPY\n2027-01-05,1.2', 'Line 2: expected 3 values, found 2'],
  ['unquoted decimal commas', 'Date,USD\n2027-01-05,1,25', 'Line 2: expected 2 values, found 3'],
  ['conflicting rows', 'Date,USD\n2027-01-05,1.25\n2027-01-05,1.3', 'Line 3: USD on 2027-01-05'],
])('refuses a file with %s', (_name, text, expectedMessage) => {
  expect(() => parseEcbCsv(text, LATEST_DATE)).toThrow(expectedMessage);
});
