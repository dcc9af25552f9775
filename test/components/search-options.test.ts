import { expect, test } from 'vitest';

import { COUNTRY_OPTIONS } from '@/components/form/region-options';
import { searchOptions } from '@/components/option';

test.each([
  ['UK', 'GB'],
  ['usa', 'US'],
  ['india', 'IN'],
  ['osterreich', 'AT'],
  [' germ ', 'DE'],
])('the query %j lists %s first', (query, expected) => {
  expect(searchOptions(COUNTRY_OPTIONS, query, 'FR')[0].value).toBe(expected);
});

test('an empty query lists every option, the selected one first', () => {
  const options = searchOptions(COUNTRY_OPTIONS, '', 'FR');
  expect(options).toHaveLength(COUNTRY_OPTIONS.length);
  expect(options[0].value).toBe('FR');
});
