import {
  createExchangeRateField,
  formatExchangeRateField,
  type FieldFormat,
} from '@/domain/validation/number-fields';
import { sanitiseText } from '@/domain/validation/text-fields';

import { NUMERIC_LINE_FIELDS, toLineValues, type LineValues, type ParsedLine } from './line-values';

import type { DraftInput } from '@/domain/documents/drafts';
import type { DecimalMark } from '@/domain/number-input';
import type { Document } from '@/domain/records/document';

/** The editor's form values: every editable field but the lines. */
export interface HeaderValues extends Pick<
  Document,
  | 'type'
  | 'clientId'
  | 'issueDate'
  | 'dueDate'
  | 'supplyDate'
  | 'supplyEndDate'
  | 'clientReference'
  | 'notes'
  | 'language'
  | 'currency'
  | 'taxTreatment'
> {
  exchangeRate: string;
}

export function parseExchangeRate(text: string, decimalMark: DecimalMark) {
  return createExchangeRateField({ decimalMark }).safeParse(text);
}

export function toHeaderValues(draft: Document, format: FieldFormat): HeaderValues {
  return {
    type: draft.type,
    clientId: draft.clientId,
    issueDate: draft.issueDate,
    dueDate: draft.dueDate,
    supplyDate: draft.supplyDate,
    supplyEndDate: draft.supplyEndDate,
    clientReference: draft.clientReference,
    notes: draft.notes,
    language: draft.language,
    currency: draft.currency,
    taxTreatment: draft.taxTreatment,
    exchangeRate:
      draft.unparsedInput?.exchangeRate ?? formatExchangeRateField(draft.exchangeRate, format),
  };
}

/** `homeFormat.currency` is the home currency. */
export function listLineValues(draft: Document, homeFormat: FieldFormat): LineValues[] {
  const isInHomeCurrency = draft.currency === homeFormat.currency;
  return draft.lines.map((line, index) => {
    const values = toLineValues(line, { ...homeFormat, currency: draft.currency });
    for (const field of NUMERIC_LINE_FIELDS) {
      values[field] = draft.unparsedInput?.[`lines.${index}.${field}`] ?? values[field];
    }
    const hasCatalogPrice =
      isInHomeCurrency && line.catalogItemId !== null && line.unitPriceE4 !== 0;
    return {
      ...values,
      homePriceE4: hasCatalogPrice ? line.unitPriceE4 : (line.homePriceE4 ?? null),
    };
  });
}

export interface DraftValues {
  header: HeaderValues;
  parsedLines: ParsedLine[];
}

/** Applies the editor's values to `draft`. Numbers that do not parse are kept as their text. */
export function toDraftInput(
  draft: Document,
  { header, parsedLines }: DraftValues,
  homeFormat: FieldFormat,
): DraftInput {
  const unparsedInput: Record<string, string> = {};
  const exchangeRate = parseExchangeRate(header.exchangeRate, homeFormat.decimalMark).data ?? null;
  const isInHomeCurrency = header.currency === homeFormat.currency;
  if (exchangeRate === null && header.exchangeRate !== '' && !isInHomeCurrency) {
    unparsedInput.exchangeRate = sanitiseText(header.exchangeRate);
  }

  const filledLines = parsedLines.filter(({ isBlank }) => !isBlank);
  filledLines.forEach(({ values, errors }, index) => {
    for (const field of NUMERIC_LINE_FIELDS) {
      if (errors[field]) unparsedInput[`lines.${index}.${field}`] = sanitiseText(values[field]);
    }
  });

  return {
    ...draft,
    ...header,
    clientReference: sanitiseText(header.clientReference),
    notes: sanitiseText(header.notes),
    exchangeRate,
    lines: filledLines.map(({ line, values: { homePriceE4 } }) =>
      isInHomeCurrency || homePriceE4 === null ? line : { ...line, homePriceE4 },
    ),
    unparsedInput: Object.keys(unparsedInput).length > 0 ? unparsedInput : null,
  };
}
