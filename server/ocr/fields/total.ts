import { type AmountLine, type AmountRole, findAmountLines } from './amount-lines';

import type { Candidate } from './candidates';
import type { TextLine } from './text-line';

const LABEL_SCORES: Partial<Record<AmountRole, number>> = {
  finalTotal: 5,
  total: 4,
  weakTotal: 2,
  subtotal: 1,
};
const PAYMENT_SCORE = 2.5;
const CHANGE_SCORE = 3.5;
const SUM_SCORE = 2;
const LARGEST_AMOUNT_SCORE = 1;
const REPETITION_SCORE = 0.5;
const MAX_REPETITIONS = 3;
/** The highest VAT rate in use is 27%. */
const MAX_TAX_FRACTION = 0.28;
const MIN_TAX_FRACTION = 0.02;
/** Many countries round cash totals to 0.05. */
const CASH_ROUNDING_STEP = 5;

function getAmounts(lines: AmountLine[], ...roles: AmountRole[]): number[] {
  return lines.filter((line) => roles.includes(line.role)).map((line) => line.amount);
}

/** The last row of a tax table is also labelled "total", but its last amount is the tax. */
function getLabelScore(line: AmountLine): number {
  if (line.amount < Math.max(...line.amounts)) return 0;
  return (LABEL_SCORES[line.role] ?? 0) * line.confidenceFactor;
}

/** Returns each tendered amount less each non-zero amount of change. */
function getAmountsAfterChange(lines: AmountLine[]): number[] {
  const changeAmounts = getAmounts(lines, 'change').filter((change) => change > 0);
  return getAmounts(lines, 'tender').flatMap((tendered) =>
    changeAmounts.map((change) => tendered - change),
  );
}

function scorePayment(amount: number, lines: AmountLine[]): number {
  if (getAmountsAfterChange(lines).includes(amount)) return CHANGE_SCORE;
  if (getAmounts(lines, 'card').includes(amount)) return PAYMENT_SCORE;
  if (!getAmounts(lines, 'tender').includes(amount)) return 0;
  const changeAmounts = getAmounts(lines, 'change');
  if (changeAmounts.some((change) => change > 0)) return 0;
  // A multiple of 5.00 may be a banknote whose change was not recognised.
  return changeAmounts.length === 0 && amount % 500 === 0 ? PAYMENT_SCORE / 3 : PAYMENT_SCORE;
}

function isNetPlusTax(amount: number, lines: AmountLine[]): boolean {
  const allAmounts = lines.flatMap((line) => line.amounts);
  return lines
    .filter((line) => line.role === 'tax' || line.amounts.length > 1)
    .some((line) =>
      line.amounts.some((tax) => {
        const net = amount - tax;
        const isPlausibleRate = tax >= net * MIN_TAX_FRACTION && tax <= net * MAX_TAX_FRACTION;
        return isPlausibleRate && (line.role === 'tax' ? allAmounts : line.amounts).includes(net);
      }),
    );
}

/** Returns the later amount that `amount` becomes after tax, a surcharge, a discount or rounding. */
function findAdjustedAmount(amount: number, lines: AmountLine[]): number | undefined {
  const startIndex = lines.findIndex((line) => line.amount === amount && getLabelScore(line) > 0);
  if (startIndex < 0) return undefined;
  let runningTotal = amount;
  for (const line of lines.slice(startIndex + 1)) {
    if (line.role === 'tax' || line.role === 'surcharge') runningTotal += line.amount;
    if (line.role === 'discount') runningTotal -= line.amount;
    const roundedTotal = Math.round(runningTotal / CASH_ROUNDING_STEP) * CASH_ROUNDING_STEP;
    const rounding = Math.abs(roundedTotal - runningTotal);
    if (
      line.role === 'rounding' &&
      rounding > 0 &&
      [rounding, roundedTotal].includes(line.amount)
    ) {
      return roundedTotal;
    }
    const isOtherTotal = line.amount !== amount && getLabelScore(line) > 0;
    if (isOtherTotal && [runningTotal, roundedTotal].includes(line.amount)) return line.amount;
  }
  return undefined;
}

function scoreLabel(amount: number, lines: AmountLine[]): number {
  const finalIndex = lines.findLastIndex((line) => line.role === 'finalTotal' && line.amount > 0);
  const scores = lines.map((line, index) => {
    const isInterimTotal = index < finalIndex && line.role === 'total';
    return line.amount === amount ? getLabelScore(line) * (isInterimTotal ? 0.5 : 1) : 0;
  });
  return Math.max(...scores);
}

function scoreAmount(amount: number, lines: AmountLine[]): number {
  let score = scoreLabel(amount, lines) + scorePayment(amount, lines);
  if (isNetPlusTax(amount, lines)) score += SUM_SCORE;
  if (score === 0) return 0;

  const repetitionCount = lines.filter((line) => line.amounts.includes(amount)).length - 1;
  score += Math.min(repetitionCount, MAX_REPETITIONS) * REPETITION_SCORE;
  const charges = lines.filter((line) => line.role !== 'tender' && line.role !== 'change');
  if (charges.every((line) => line.amount <= amount)) score += LARGEST_AMOUNT_SCORE;
  // An amount far below several charges has probably lost its first digit.
  return charges.filter((line) => line.amount > amount * 2).length > 1 ? score / 2 : score;
}

/** Scores amounts, in hundredths, by their labels and by the receipt's own arithmetic. */
export function findTotalCandidates(textLines: TextLine[]): Candidate<number>[] {
  const lines = findAmountLines(textLines);
  const totalLines = lines.filter((line) => line.role === 'total' || line.role === 'finalTotal');
  // A negative total is a refund, which must not be proposed as an expense.
  if (totalLines.length > 0 && totalLines.every((line) => line.isNegative)) return [];

  const isPaid = (amount: number): boolean => scorePayment(amount, lines) >= PAYMENT_SCORE;
  const amounts = new Set([
    ...lines.flatMap((line) => line.amounts),
    ...getAmountsAfterChange(lines),
  ]);
  return [...amounts]
    .filter((amount) => amount > 0)
    .map((amount) => {
      const score = scoreAmount(amount, lines);
      const adjustedAmount = findAdjustedAmount(amount, lines);
      return adjustedAmount && (!isPaid(amount) || isPaid(adjustedAmount))
        ? { value: adjustedAmount, score: SUM_SCORE }
        : { value: amount, score };
    });
}
