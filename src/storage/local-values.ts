import { eq } from 'drizzle-orm';
import { z } from 'zod';

import { seriesLetterSchema } from '@/domain/records/fields';

import { localValues } from './schema/local';
import { upsertRows } from './sql-helpers';

import type { Database } from './database';

/** A setting of this installation that must change in the same transaction as records do. */
export interface LocalValue<T> {
  read(db: Database): Promise<T>;
  write(db: Database, value: T): Promise<void>;
}

export function defineLocalValue<T>(
  key: string,
  schema: z.ZodType<T>,
  defaultValue: T,
): LocalValue<T> {
  return {
    async read(db) {
      const row = await db.select().from(localValues).where(eq(localValues.key, key)).get();
      return row === undefined ? defaultValue : schema.parse(row.value);
    },
    write: (db, value) => upsertRows(db, localValues, [localValues.key], [{ key, value }]),
  };
}

export const installationIdValue = defineLocalValue('installationId', z.string().nullable(), null);

/** The phone that last opened this database. */
export const deviceIdValue = defineLocalValue('deviceId', z.string().nullable(), null);

/** The letter of this phone's number series. */
export const seriesLetterValue = defineLocalValue('seriesLetter', seriesLetterSchema, '');
