import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

const casesDirectory = path.resolve(process.env.CASES_DIR || 'test/cases');

/** Returns the cases in `fileName`, or none when the cases directory does not hold that file. */
export function loadCases(fileName) {
  if (!existsSync(casesDirectory)) throw new Error(`CASES_DIR does not exist: ${casesDirectory}`);
  const filePath = path.join(casesDirectory, fileName);
  return existsSync(filePath) ? JSON.parse(new TextDecoder().decode(readFileSync(filePath))) : [];
}
