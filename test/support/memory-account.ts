import { hasOpeningAmount } from '@/domain/tax/opening-amounts';
import { countBatchRecords } from '@/protocol/batch';
import { formatRecordKey, MONEY_ENTITIES, remoteRecordSchema } from '@/protocol/sync';

import { chooseSeriesLetter } from '../../server/account/series';
import { planPush } from '../../server/sync/plan-push';
import { isProfileProtected } from '../../server/sync/profile-rule';
import { validateRecords } from '../../server/sync/validate-records';

const toRemoteRecord = (row) => remoteRecordSchema.parse(row);
const isMoney = (row) =>
  row.data &&
  (row.isFinalised ||
    MONEY_ENTITIES.includes(row.entity) ||
    (row.entity === 'taxSettings' && hasOpeningAmount(row.data)));

/** One account's data in memory, merged by the server's own pure rules. */
export function createMemoryAccount(id, epoch) {
  const rowsByKey = new Map();
  const files = new Map();
  const seriesOwners = new Map();
  let lastVersion = 0;

  const listRows = () => [...rowsByKey.values()].sort((a, b) => a.version - b.version);

  function pushRecords(records) {
    const { validRecords, rejected } = validateRecords(records);
    const revisions = listRows();
    const storedProfile = revisions.find(({ entity }) => entity === 'profile');
    const pushedProfile = validRecords.find(({ entity }) => entity === 'profile');
    const keepsProfile =
      storedProfile &&
      pushedProfile &&
      isProfileProtected(storedProfile, pushedProfile, revisions.some(isMoney));

    const plan = planPush(validRecords, { revisions, lastVersion, keepsProfile });
    for (const row of plan.writes) rowsByKey.set(formatRecordKey(row), row);
    lastVersion = plan.lastVersion;
    return {
      accepted: plan.accepted,
      conflicts: plan.conflictKeys.map((key) =>
        toRemoteRecord(rowsByKey.get(formatRecordKey(key))),
      ),
      rejected,
      missingFileIds: [...plan.fileIds].filter((fileId) => !files.has(fileId)),
    };
  }

  function pullRecords({ since, limit }) {
    const newerRows = listRows().filter(({ version }) => version > since);
    const page = newerRows.slice(0, countBatchRecords(newerRows.slice(0, limit)));
    return {
      records: page.map(toRemoteRecord),
      hasMore: newerRows.length > page.length,
      lastVersion,
    };
  }

  function assignSeries(installationId, preferredLetter) {
    const letters = [...seriesOwners.keys()];
    const ownLetter =
      letters.find((letter) => seriesOwners.get(letter) === installationId) ??
      chooseSeriesLetter(letters, preferredLetter);
    seriesOwners.set(ownLetter, installationId);
    return ownLetter;
  }

  return {
    id,
    epoch,
    historyId: 'memory',
    files,
    seriesOwners,
    listRecords: () => listRows().map(toRemoteRecord),
    pushRecords,
    pullRecords,
    assignSeries,
  };
}
