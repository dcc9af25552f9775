import { text, type SQLiteTextJsonBuilderInitial } from 'drizzle-orm/sqlite-core';

import type { Address } from '@/domain/records/fields';
import type { $Type } from 'drizzle-orm';

export function json<T>(): $Type<SQLiteTextJsonBuilderInitial<''>, T> {
  return text({ mode: 'json' }).$type<T>();
}

export const partyColumns = {
  name: text().notNull(),
  address: json<Address>().notNull(),
  email: text().notNull(),
  phone: text().notNull(),
  taxId: text().notNull(),
  vatId: text().notNull(),
};
