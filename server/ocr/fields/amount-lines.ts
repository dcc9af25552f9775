import { getConfidenceFactor, getSearchText, type TextLine } from './text-line';

// OCR often misreads the first or last letter of a word in bold or faded print.
const TOTAL = '(?:[tijl1f]?[o0]ta[l1i!)\\]]|t[aeu]tal|tot[eo]l|su[mn]{2}e|gesa[mn]t)';
const TAX = '(?:\\b(?:tax|vat|[g6hp]st|m[wu]st|ust|tva|iva)\\b|steuer)';

/** What a line's label says about its amounts. The first matching pattern applies. */
const ROLE_PATTERNS = [
  ['other', 'saving|saved|gespart|points|punkte|tax summary|suggested'],
  ['other', `${TOTAL}\\W+\\w{0,2} ?%`],
  ['change', 'cha[nm]ge\\b|ruckg|zuruck|wechselgeld|restgeld'],
  ['net', `\\bexcl|\\bexkl|\\bex\\.? vat|before (?:tax|vat|gst)|netto|\\bohne\\b|${TOTAL} ht\\b`],
  ['subtotal', `su[bh]\\W{0,2}${TOTAL}|zwischens|zw\\W{0,2}summe`],
  [
    'tax',
    `^\\W*(?:${TOTAL}\\W+(?:sales )?)?${TAX}(?!.*in[ck]l)|${TAX} (?:payable|total|gesamt)|enthalten|davon`,
  ],
  [
    'finalTotal',
    `(?:grand|final|rounded|invoice|order)\\W*${TOTAL}|${TOTAL}\\W+(?:\\w+ )?(?:rounded|after|due|ttc)` +
      '|payable|to (?:be )?pa(?:y|id)\\b|(?:amount|amt|balance) due|zu zahlen' +
      '|(?:rechnungs|gesamt|end|zahl|zahlungs)(?:betrag|summe)',
  ],
  [
    'card',
    'visa|master|maestro|amex|card\\b|karte|\\bec\\b|debit|credit|contactless|kontaktlos|paypal',
  ],
  [
    'tender',
    '\\bcash\\b|\\bbar\\b|bargeld|barzahlung|gegeben|\\bgeg\\b|tender|received|paid|payment|bezahlt',
  ],
  ['total', `${TOTAL}.*(?:\\bin[ck]|\\bwith\\b)`],
  ['discount', 'disc|rabatt|nachlass|coupon|voucher|gutschein'],
  ['rounding', 'round|rundung|\\badj'],
  ['surcharge', '\\btip\\b|gratuity|trinkgeld|\\bserv|shipping|delivery|versand'],
  ['tax', TAX],
  ['other', `${TOTAL}\\W+(?:q[tl]?y|quantity|items?\\b)`],
  // "Net total" is the amount before tax on some receipts and the amount due on others.
  [
    'weakTotal',
    `\\bnett?\\b|\\bamount\\b|\\bamt\\b|\\bbetrag|brutto|gross|\\bbalance\\b|\\bdue\\b|preis\\b`,
  ],
  ['total', TOTAL],
] as const;

export type AmountRole = (typeof ROLE_PATTERNS)[number][0];

const ROLE_MATCHERS = ROLE_PATTERNS.map(([role, source]) => ({
  role,
  pattern: new RegExp(source),
}));

/** Two decimals after either mark, excluding parts of dates, longer numbers and percentages. */
const AMOUNT_PATTERN =
  /(?<!\d[.,:/]?)(\d{1,3}(?:[.,']\d{3}){1,2}|\d{1,7}) ?[.,] ?(\d{2})(?![.,:/]?\d| ?%)/g;
/** The end of a whole amount, which counts only beside a currency symbol or in the form "12,-". */
const WHOLE_AMOUNT_END = /(?<=[$£€] ?\d+(?:[.,]\d{3})?)$|(?<=\d)(?:[.,]--?(?!\d)|(?= ?(?:€|eur)$))/;
/** Suggested tips and early-payment discounts state totals that were not charged. */
const HYPOTHETICAL_TOTAL = /skonto|(?:%.*\btip\b|\btip\b.*%).*total/;

export interface AmountLine {
  role: AmountRole;
  /** Every amount on the line, in hundredths and without sign. */
  amounts: number[];
  /** The last of `amounts`. */
  amount: number;
  isNegative: boolean;
  confidenceFactor: number;
}

export function getRole(label: string): AmountRole {
  const text = label.replace(/total (?:amount|amt)|amount total|summe brutto/, 'total');
  return ROLE_MATCHERS.find(({ pattern }) => pattern.test(text))?.role ?? 'other';
}

/** Reads the letter O as zero, regroups "1 234,56", and gives a whole amount two decimals. */
function normaliseAmounts(lineText: string): string {
  const text = lineText
    .replace(/[\do]+[.,][\do]{2}/g, (amount) =>
      /\d/.test(amount) ? amount.replaceAll('o', '0') : amount,
    )
    .replace(/(?<=(?:[a-z]{3}:?|[€£$]) \d{1,3}) (?=\d{3},\d\d)/, '.');
  return text.search(AMOUNT_PATTERN) < 0 ? text.replace(WHOLE_AMOUNT_END, '.00') : text;
}

/** Splits a line wherever a new label follows an amount, as in "Cash 20.00 Change 4.80". */
function parseLine(line: TextLine, precedingLabel: string): AmountLine[] {
  const text = normaliseAmounts(getSearchText(line));
  if (HYPOTHETICAL_TOTAL.test(text)) return [];
  const amountLines: AmountLine[] = [];
  let labelIndex = 0;
  for (const match of text.matchAll(AMOUNT_PATTERN)) {
    const label = text.slice(labelIndex, match.index);
    labelIndex = match.index + match[0].length;
    const amount = Number(match[0].replace(/\D/g, ''));
    const hasLabel = /[a-z]{3}/.test(label.replace(/\b(?:eur|usd|gbp|chf)\b/g, ''));
    const continued = hasLabel ? undefined : amountLines.pop();
    amountLines.push({
      role: continued?.role ?? getRole(hasLabel ? label : precedingLabel),
      amounts: [...(continued?.amounts ?? []), amount],
      amount,
      isNegative: /(?:^|[^-])-[$£€]?$/.test(label) || /^-(?: |$)/.test(text.slice(labelIndex)),
      confidenceFactor: getConfidenceFactor(line, match.index),
    });
  }
  return amountLines;
}

export function hasAmount(line: TextLine): boolean {
  return parseLine(line, '').length > 0;
}

const MAX_LABEL_WORDS = 3;

/** Finds the lines with amounts. An amount without a label takes a short line above as its label. */
export function findAmountLines(lines: TextLine[]): AmountLine[] {
  return lines.flatMap((line, index) => {
    const previousLine = lines[index - 1] ?? [];
    const isLabel =
      previousLine.length <= MAX_LABEL_WORDS && !/\d/.test(getSearchText(previousLine));
    return parseLine(line, isLabel ? getSearchText(previousLine) : '');
  });
}
