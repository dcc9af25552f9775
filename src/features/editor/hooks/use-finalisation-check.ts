import { useEffect, useState } from 'react';

import { describeError, RuleError } from '@/domain/errors';
import { planFinalisation } from '@/features/documents/repositories/finalisation';
import { useRuntime } from '@/providers/runtime-context';
import { useToday } from '@/providers/today-provider';
import { useFormatter } from '@/providers/use-formatter';

import { parseExchangeRate, type HeaderValues } from '../validation/draft-values';

import type { DraftForm } from './use-draft-form';
import type { LineValues } from '../validation/line-values';

/** A refusal that concerns the lines. Each is a new object, so it is scrolled to each time. */
export interface LinesRefusal {
  /** The first invalid line, or null when `message` concerns all lines. */
  lineId: string | null;
  message: string | null;
  /** The lines that were refused. `message` applies until they change. */
  lineValues: LineValues[];
}

export interface FinalisationCheck {
  linesRefusal: LinesRefusal | null;
  /** Resolves to whether the draft can be finalised. If not, the reason is shown at its field. */
  checkDraft(): Promise<boolean>;
}

export function useFinalisationCheck({ form, header, lines, input }: DraftForm): FinalisationCheck {
  const { store } = useRuntime();
  const today = useToday();
  const formatter = useFormatter();
  const [linesRefusal, setLinesRefusal] = useState<LinesRefusal | null>(null);

  // The form has no resolver, so nothing else clears an error once a value changes.
  useEffect(() => form.clearErrors(), [form, header]);

  function showAtField(field: keyof HeaderValues, message: string): false {
    form.setError(field, { message }, { shouldFocus: true });
    return false;
  }

  function showAtLines(lineId: string | null, message: string | null): false {
    if (lineId !== null) lines.dispatch({ type: 'expand', lineId });
    setLinesRefusal({ lineId, message, lineValues: lines.lineValues });
    return false;
  }

  function showRefusal(error: unknown): false {
    const field = error instanceof RuleError ? error.field : undefined;
    if (field === undefined) throw error;
    const message = describeError(error, formatter);
    return field in header
      ? showAtField(field as keyof HeaderValues, message)
      : showAtLines(null, message);
  }

  async function checkDraft(): Promise<boolean> {
    const { hasPrices, currency, homeCurrency, decimalMark } = lines.settings;
    // The rate is checked before the lines, because catalog prices are empty without it.
    const [rateIssue] = parseExchangeRate(header.exchangeRate, decimalMark).error?.issues ?? [];
    if (rateIssue && hasPrices && currency !== homeCurrency)
      return showAtField('exchangeRate', rateIssue.message);

    const invalidLine = lines.parsedLines.find(
      ({ isBlank, errors }) => !isBlank && Object.keys(errors).length > 0,
    );
    if (invalidLine) return showAtLines(invalidLine.values.id, null);

    return store.read((db) => planFinalisation(db, input, today)).then(() => true, showRefusal);
  }

  return { linesRefusal, checkDraft };
}
