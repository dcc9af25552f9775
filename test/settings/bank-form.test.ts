import { expect, test } from 'vitest';

import { bankFormSchema } from '@/features/settings/validation/bank-form';

const { iban: ibanField, bic: bicField } = bankFormSchema.shape;

test.each([
  'de89 3704 0044 0532 0130 00',
  'IBAN: DE89-3704-0044-0532-0130-00',
  'DE89\u00a03704\u00a00044\u00a00532\u00a00130\u00a000\n',
])('the IBAN %j is stored in its electronic format', (text) => {
  expect(ibanField.parse(text)).toBe('DE89370400440532013000');
});

test.each([
  ['DE89370400440532013001', 'wrong character'],
  ['DE8937040044053201300', 'too short or too long'],
  ['0532013000', 'two letters'],
])('the IBAN %s is refused with its cause', (text, expected) => {
  expect(ibanField.safeParse(text).error.issues[0].message).toContain(expected);
});

test('a pasted BIC loses its label and spaces', () => {
  expect(bicField.parse('BIC: coba de ff xxx')).toBe('COBADEFFXXX');
});

test('a BIC of the wrong length is refused', () => {
  expect(bicField.safeParse('COBADE').success).toBe(false);
});
