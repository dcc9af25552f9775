import { text, type SQLiteTextJsonBuilderInitial } from 'drizzle-orm/sqlite-core';

import type { Address } from '@/domain/records/fields';
import type { $Type } from 'drizzle-orm';

export function createJsonColumn<T>(): $Type<SQLiteTextJsonBuilderInitial<''>, T> {
  return text({ mode: 'json' }).$type<T>();
}

export const partyColumns = {
  name: text().notNull(),
  address: createJsonColumn<Address>().notNull(),
  email: text().notNull(),
  phone: text().notNull(),
  taxId: text().notNull(),
  vatId: text().notNull(),
};
