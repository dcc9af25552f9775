import { jest } from '@jest/globals';
import { Database } from '@signalapp/sqlcipher';

import { File } from './expo-file-system';

/** The part of expo-sqlite that the app uses, on real SQLCipher. Column names must be distinct. */
export const openDatabaseAsync = jest.fn(async (databaseName, _options, directoryUri) => {
  const database = new Database(new File(directoryUri, databaseName).path);
  return {
    execAsync: async (sql) => database.exec(sql),
    closeAsync: async () => database.close(),
    async prepareAsync(sql) {
      const statement = database.prepare(sql);
      return {
        async executeForRawResultAsync(parameters) {
          const rows = Array.from(statement.all(parameters), (row) => Object.values(row));
          return { getAllAsync: async () => rows };
        },
        finalizeAsync: async () => statement.close(),
      };
    },
  };
});
