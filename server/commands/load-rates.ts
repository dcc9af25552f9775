import { readFile } from 'node:fs/promises';

import { addDaysToDate, toLocalDate } from '@/domain/dates';

import { runDatabaseCommand } from './run-command';
import { parseEcbCsv } from '../fx/ecb-csv';
import { saveReferenceRates } from '../fx/rates';

runDatabaseCommand(async (db) => {
  const [filePath, ...extraArguments] = process.argv.slice(2);
  if (!filePath || extraArguments.length > 0) {
    throw new Error('Usage: npm run server:load-rates -- FILE.csv');
  }
  const tomorrow = addDaysToDate(toLocalDate(Date.now()), 1);
  const rates = parseEcbCsv(await readFile(filePath, 'utf8'), tomorrow);
  await saveReferenceRates(db, rates);
  const dates = [...new Set(rates.map((rate) => rate.date))].sort();
  console.log(`Rates loaded: ${rates.length}, dated ${dates[0]} to ${dates.at(-1)}.`);
});
