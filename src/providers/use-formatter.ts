import { use } from 'react';

import { createFormatter, type Formatter } from '@/domain/formatter';

import { LocaleContext } from './locale-provider';
import { ProfileContext } from './profile-context';

import type { DecimalMark } from '@/domain/number-input';

/** ISO 4217's code for "no currency", which applies until onboarding is complete. */
const NO_CURRENCY = 'XXX';

/** Returns a formatter for the device's locale and the home currency. */
export function useFormatter(): Formatter {
  const { languageTag } = use(LocaleContext);
  const currency = use(ProfileContext)?.currency ?? NO_CURRENCY;
  return createFormatter(languageTag, currency);
}

export function useDecimalMark(): DecimalMark {
  const { decimalSeparator } = use(LocaleContext);
  return decimalSeparator === ',' ? ',' : '.';
}
