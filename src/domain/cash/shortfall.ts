import { RuleError } from '../errors';

import type { IsoDate } from '../dates';

/** A day that closes with a negative cash balance. */
export interface CashShortfall {
  date: IsoDate;
  /** Positive: the distance of that balance from 0. */
  shortfallMinor: number;
}

interface DatedChange {
  date: IsoDate;
  changeMinor: number;
}

export class CashShortfallError extends RuleError {
  /**
   * @param shortfall The first day that the refused change leaves negative.
   * @param requiredMinor The deposit that would cover every such day.
   */
  constructor(
    readonly shortfall: CashShortfall,
    readonly requiredMinor: number,
  ) {
    super(
      'cash_balance_negative',
      ({ formatMoney, formatDate }) =>
        `Your cash balance would be ${formatMoney(shortfall.shortfallMinor)} short on ` +
        `${formatDate(shortfall.date)}. It can’t go below zero, so record the missing cash first.`,
      'amount',
    );
  }
}

function sumByDate(changes: readonly DatedChange[]): Map<IsoDate, number> {
  const totals = new Map<IsoDate, number>();
  for (const { date, changeMinor } of changes) {
    totals.set(date, (totals.get(date) ?? 0) + changeMinor);
  }
  return totals;
}

export interface CashbookUpdate {
  /** What the update added to or took from each day. */
  deltas: readonly DatedChange[];
  /** The balance before the earliest date in `deltas`. */
  openingBalanceMinor: number;
  /** The net change of each day from that date on, with the update applied. */
  dayTotals: readonly DatedChange[];
}

/**
 * Throws a CashShortfallError if `update` lowered any day's closing balance and left it negative.
 * A day that was already negative passes, unless its balance fell further.
 */
export function assertNoWorsenedShortfall(update: CashbookUpdate): void {
  const deltaByDate = sumByDate(update.deltas);
  const totalByDate = sumByDate(update.dayTotals);
  const dates = [...new Set([...deltaByDate.keys(), ...totalByDate.keys()])].sort();

  const shortfalls: CashShortfall[] = [];
  let balanceMinor = update.openingBalanceMinor;
  let cumulativeDeltaMinor = 0;
  for (const date of dates) {
    balanceMinor += totalByDate.get(date) ?? 0;
    cumulativeDeltaMinor += deltaByDate.get(date) ?? 0;
    if (balanceMinor < 0 && cumulativeDeltaMinor < 0) {
      shortfalls.push({ date, shortfallMinor: -balanceMinor });
    }
  }

  const [firstShortfall] = shortfalls;
  if (firstShortfall === undefined) return;
  const requiredMinor = Math.max(...shortfalls.map(({ shortfallMinor }) => shortfallMinor));
  throw new CashShortfallError(firstShortfall, requiredMinor);
}
