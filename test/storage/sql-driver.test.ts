import { expect, test, vi } from 'vitest';

import { createSqlDriver, MAX_CACHED_STATEMENTS } from '@/services/device/sql-driver';

/** Each statement returns its latest parameters as its row, as one shared cursor would. */
function createDriver() {
  const statements = [];
  async function prepareAsync() {
    let boundParameters;
    const statement = {
      finalizeAsync: vi.fn(async () => {}),
      executeForRawResultAsync: vi.fn(async (parameters) => {
        boundParameters = parameters;
        return { getAllAsync: async () => [boundParameters] };
      }),
    };
    statements.push(statement);
    return statement;
  }
  return { driver: createSqlDriver({ prepareAsync }), statements };
}

test('a repeated statement is prepared once', async () => {
  const { driver, statements } = createDriver();
  await driver.executeQuery('select ?', [1]);
  expect(await driver.executeQuery('select ?', [2])).toEqual([[2]]);
  expect(statements).toHaveLength(1);
});

test('concurrent runs of one statement get their own rows', async () => {
  const { driver } = createDriver();
  await driver.executeQuery('select ?', [0]);
  const results = await Promise.all(
    [1, 2].map((value) => driver.executeQuery('select ?', [value])),
  );
  expect(results).toEqual([[[1]], [[2]]]);
});

test('a statement that failed is prepared again', async () => {
  const { driver, statements } = createDriver();
  await driver.executeQuery('select ?', [1]);
  statements[0].executeForRawResultAsync.mockRejectedValueOnce(new Error('disk is full'));
  await expect(driver.executeQuery('select ?', [2])).rejects.toThrow('disk is full');
  await driver.executeQuery('select ?', [3]);
  expect(statements).toHaveLength(2);
});

test('a full cache finalises the least recently used statement', async () => {
  const { driver, statements } = createDriver();
  const indexes = [...Array(MAX_CACHED_STATEMENTS).keys(), 0, MAX_CACHED_STATEMENTS];
  for (const index of indexes) await driver.executeQuery(`select ${index}`, []);
  const finalised = statements.filter(({ finalizeAsync }) => finalizeAsync.mock.calls.length > 0);
  expect(finalised).toEqual([statements[1]]);
});
