import { useReducer, useState, type Dispatch } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';

import { useFieldFormat } from '@/components/form/use-zod-form';
import { hasPrices } from '@/domain/documents/finalisation';

import {
  reduceLines,
  type LinesAction,
  type LinesState,
  type PriceFormat,
} from '../state/lines-reducer';
import {
  listLineValues,
  parseExchangeRate,
  toDraftInput,
  toHeaderValues,
  type HeaderValues,
} from '../validation/draft-values';
import {
  createLineParser,
  type LineContext,
  type LineValues,
  type ParsedLine,
} from '../validation/line-values';

import type { DraftInput } from '@/domain/documents/drafts';
import type { Document } from '@/domain/records/document';

export type HeaderForm = UseFormReturn<HeaderValues>;

/** What the header's values determine for every line. */
export type LineSettings = LineContext & PriceFormat;

export interface LinesControl extends Omit<LinesState, 'lines'> {
  lineValues: LineValues[];
  parsedLines: ParsedLine[];
  settings: LineSettings;
  dispatch: Dispatch<LinesAction>;
}

export interface DraftForm {
  form: HeaderForm;
  header: HeaderValues;
  lines: LinesControl;
  /** The draft as it is typed now. */
  input: DraftInput;
}

function useLineSettings({
  type,
  currency,
  taxTreatment,
  exchangeRate,
}: HeaderValues): LineSettings {
  const { decimalMark, currency: homeCurrency } = useFieldFormat();
  return {
    decimalMark,
    homeCurrency,
    currency,
    taxTreatment,
    hasPrices: hasPrices(type),
    exchangeRate: parseExchangeRate(exchangeRate, decimalMark).data ?? null,
  };
}

// As a hook of its own, the compiler keeps the parser and its cache until `settings` changes.
function useLineParser(settings: LineSettings): (values: LineValues) => ParsedLine {
  'use memo';
  return createLineParser(settings);
}

/**
 * Holds the editor's values. Lines are in a reducer and not in the form, because the form clones
 * its values on every change, which would parse and render all lines on each keystroke.
 */
export function useDraftForm(draft: Document): DraftForm {
  const homeFormat = useFieldFormat();
  const form = useForm<HeaderValues>({ defaultValues: toHeaderValues(draft, homeFormat) });
  const header = useWatch({
    control: form.control,
    compute: (values: HeaderValues) => ({ ...values }),
  });
  const [{ lines, ...linesState }, dispatch] = useReducer(reduceLines, draft, () => ({
    lines: listLineValues(draft, homeFormat),
    expandedLineId: null,
  }));

  const settings = useLineSettings(header);
  const { currency, exchangeRate } = settings;
  const [conversion, setConversion] = useState({ currency, exchangeRate });
  if (currency !== conversion.currency || exchangeRate !== conversion.exchangeRate) {
    setConversion({ currency, exchangeRate });
    dispatch({ type: 'convert_prices', format: settings, previousCurrency: conversion.currency });
  }

  const parseLine = useLineParser(settings);
  const parsedLines = lines.map(parseLine);
  return {
    form,
    header,
    lines: { ...linesState, lineValues: lines, parsedLines, settings, dispatch },
    input: toDraftInput(draft, { header, parsedLines }, homeFormat),
  };
}
