import { getTaxLabel } from '@/domain/countries';
import { getCurrencyScale } from '@/domain/currency';

import type { CsvCell } from './csv-writer';
import type { IsoDate } from '@/domain/dates';
import type { Profile } from '@/domain/records/profile';

/** What the columns of every table need beside their row. */
export interface TableContext {
  today: IsoDate;
  country: string;
  /** The home currency. */
  currency: string;
  taxLabel: string;
  toMoneyCell(amountMinor: number | null, currency?: string): CsvCell;
  /** Returns the path in the archive of an invoice's PDF or of a receipt, by attachment id. */
  getFilePath(attachmentId: string | null): string | null;
}

export function createTableContext(
  { address, currency: homeCurrency }: Profile,
  today: IsoDate,
  pathsByAttachmentId: ReadonlyMap<string | null, string> = new Map(),
): TableContext {
  return {
    today,
    country: address.country,
    currency: homeCurrency,
    taxLabel: getTaxLabel(address.country),
    toMoneyCell(amountMinor, currency = homeCurrency) {
      const scale = getCurrencyScale(currency);
      return amountMinor === null ? null : { scaledValue: amountMinor, scale, minDecimals: scale };
    },
    getFilePath: (attachmentId) => pathsByAttachmentId.get(attachmentId) ?? null,
  };
}

export function toNumberCell(scaledValue: number | null, scale = 0): CsvCell {
  return scaledValue === null ? null : { scaledValue, scale };
}
