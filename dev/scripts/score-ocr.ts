import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { distance } from 'fastest-levenshtein';
import { z } from 'zod';

import { runCommand } from '../../server/commands/run-command';
import { createOcrPool } from '../../server/ocr/ocr-pool';

import type { ReceiptFields } from '@/protocol/ocr';

const USAGE = 'Usage: npm run -s ocr:score -- DIRECTORY [--month-first]';
const TIMEOUT_MS = 120_000;
const MAX_VENDOR_EDIT_FRACTION = 0.2;

const truthSchema = z
  .array(
    z.object({ file: z.string(), date: z.string(), total: z.coerce.number(), vendor: z.string() }),
  )
  .min(1);
type Truth = z.infer<typeof truthSchema>[number];

const METRICS = ['date', 'total', 'vendor', 'wrongTotal'] as const;
type Outcome = Record<(typeof METRICS)[number], boolean>;

function normaliseVendor(vendor: string): string {
  return vendor.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

function compareFields(actual: ReceiptFields, expected: Truth): Outcome {
  const expectedVendor = normaliseVendor(expected.vendor);
  const editCount = distance(normaliseVendor(actual.vendor ?? ''), expectedVendor);
  const isTotalCorrect = actual.total !== null && Number(actual.total) === expected.total;
  return {
    date: actual.date === expected.date,
    total: isTotalCorrect,
    vendor: editCount <= expectedVendor.length * MAX_VENDOR_EDIT_FRACTION,
    wrongTotal: actual.total !== null && !isTotalCorrect,
  };
}

function describeMismatches(outcome: Outcome, actual: ReceiptFields, expected: Truth): string {
  return (['date', 'total', 'vendor'] as const)
    .filter((field) => !outcome[field])
    .map((field) => `${field} is ${actual[field]}, expected ${expected[field]}`)
    .join('; ');
}

runCommand(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { 'month-first': { type: 'boolean' } },
  });
  if (positionals.length !== 1) throw new Error(USAGE);
  const directory = path.resolve(process.env.INIT_CWD ?? '', ...positionals);
  const dateOrder = values['month-first'] ? 'month_first' : 'day_first';
  const truths = truthSchema.parse(
    JSON.parse(await readFile(path.join(directory, 'truth.json'), 'utf8')),
  );

  const pool = createOcrPool({ workerCount: 1, timeoutMs: TIMEOUT_MS });
  const outcomes: Outcome[] = [];
  const durationsMs: number[] = [];
  for (const expected of truths) {
    const startTime = performance.now();
    const actual = await readFile(path.join(directory, expected.file))
      .then((content) => pool.recogniseReceipt(content, dateOrder))
      .catch((error: unknown) => {
        console.error(`${expected.file}: ${error}`);
        return { date: null, total: null, vendor: null };
      });
    const durationMs = Math.round(performance.now() - startTime);
    const outcome = compareFields(actual, expected);
    outcomes.push(outcome);
    durationsMs.push(durationMs);
    console.log(
      `${expected.file} ${durationMs} ms ${describeMismatches(outcome, actual, expected)}`,
    );
  }
  await pool.close();

  console.log(`Median: ${durationsMs.sort((a, b) => a - b)[Math.floor(truths.length / 2)]} ms`);
  const percentages = METRICS.map((metric) => {
    const count = outcomes.filter((outcome) => outcome[metric]).length;
    return [metric, Number(((100 * count) / truths.length).toFixed(1))];
  });
  console.log(JSON.stringify(Object.fromEntries(percentages)));
});
