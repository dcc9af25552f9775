import { expect, test } from 'vitest';

import { parseConfig, serverConfigSchema } from '../../server/config';

test.each([
  [{ PORT: 'http' }, 'PORT: must be a number'],
  [{ TRUSTED_PROXIES: 'nginx' }, 'TRUSTED_PROXIES: must list IP addresses or CIDR ranges'],
  [{ SMTP_URL: 'smtp://127.0.0.1' }, 'MAIL_FROM: must be set together with SMTP_URL'],
])('names the fault in %o although other variables are missing', (environment, expectedLine) => {
  expect(() => parseConfig(serverConfigSchema, environment)).toThrow(expectedLine);
});

test('accepts addresses and ranges as trusted proxies', () => {
  const config = parseConfig(serverConfigSchema, {
    DATABASE_URL: 'postgres://127.0.0.1/billwren',
    GOOGLE_CLIENT_IDS: 'client',
    TRUSTED_PROXIES: '10.0.0.0/8, ::1',
  });
  expect(config.TRUSTED_PROXIES).toEqual(['10.0.0.0/8', '::1']);
});
