import { toDecimal } from '@/domain/decimal';

import { type Candidate, selectCandidate, type SelectionThreshold } from './candidates';
import { type DateOptions, findDateCandidates } from './date';
import { findTotalCandidates } from './total';
import { findVendorCandidates } from './vendor';

import type { TextLine } from './text-line';
import type { ReceiptFields } from '@/protocol/ocr';

interface Thresholds {
  date: SelectionThreshold;
  total: SelectionThreshold;
  minVendorScore: number;
}

const THRESHOLDS = {
  /** Enough evidence to propose the value to the user. */
  probable: {
    date: { minScore: 1.2, minRatio: 1.1 },
    total: { minScore: 3.5, minRatio: 1.25 },
    minVendorScore: 1.8,
  },
  /** Enough evidence to skip further recognition passes. */
  certain: {
    date: { minScore: 3.2, minRatio: 2.5 },
    total: { minScore: 5.5, minRatio: 1.8 },
    minVendorScore: 2.6,
  },
} satisfies Record<string, Thresholds>;

/** Passes spell one name differently, so their scores are compared and not added. */
function selectVendor(candidates: Candidate<string>[], minScore: number): string | null {
  const [best] = candidates.toSorted((a, b) => b.score - a.score);
  return best && best.score >= minScore ? best.value : null;
}

/** Combines the text of every pass. A field with less evidence than `certainty` asks is null. */
export function extractFields(
  passes: TextLine[][],
  options: DateOptions,
  certainty: keyof typeof THRESHOLDS,
): ReceiptFields {
  const thresholds = THRESHOLDS[certainty];
  const dateCandidates = passes.flatMap((lines) => findDateCandidates(lines, options));
  const totalE2 = selectCandidate(passes.flatMap(findTotalCandidates), thresholds.total);
  return {
    date: selectCandidate(dateCandidates, thresholds.date),
    total: totalE2 === null ? null : toDecimal(totalE2, 2).toFixed(2),
    vendor: selectVendor(passes.flatMap(findVendorCandidates), thresholds.minVendorScore),
  };
}

/** Returns the fields that a further recognition pass should read. */
export function findUncertainFields(
  passes: TextLine[][],
  options: DateOptions,
): (keyof ReceiptFields)[] {
  const fields = extractFields(passes, options, 'certain');
  return (['date', 'total', 'vendor'] as const).filter((field) => fields[field] === null);
}
