import { runDatabaseCommand } from './run-command';
import { resetSyncHistory } from '../account/reset-history';

runDatabaseCommand(async (db) => {
  const accountCount = await resetSyncHistory(db);
  console.log(`Accounts reset: ${accountCount}. Phones sync everything at their next sign-in.`);
});
