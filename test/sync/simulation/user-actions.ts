import { saveCashEntry } from '@/features/cashbook/repositories/cash-entries';
import { removeClient } from '@/features/clients/repositories/client-commands';
import { toggleHomeOfficeDay } from '@/features/home-office/repositories/home-office-days';
import { updateTaxSettings } from '@/features/taxes/repositories/tax-settings';

import { ACTIONS, CLIENTS } from '../../documents/random-actions';
import { buildExpense } from '../../support/records';

/** These actions use few ids, so that phones often write the same record. */
const CONTENDED_ACTIONS = {
  saveClient: (tx, { clientId, index }) =>
    tx.saveRecord('client', { ...CLIENTS.find(({ id }) => id === clientId), phone: `${index}` }),
  removeClient: (tx, { clientId }) => removeClient(tx, clientId),
  saveExpense: (tx, { index, method, receiptFileId }) =>
    tx.saveRecord(
      'expense',
      buildExpense({ id: `expense-${index % 2}`, netMinor: index * 100, method, receiptFileId }),
    ),
  deleteExpense: (tx, { index }) => tx.deleteRecord('expense', `expense-${index % 2}`),
  saveCashEntry: (tx, { index, percent }) =>
    saveCashEntry(tx, {
      id: `cash-${index % 3}`,
      date: tx.today,
      direction: index % 3 === 0 ? 'out' : 'in',
      amountMinor: percent * 100,
      description: 'Till',
    }),
  toggleHomeOfficeDay: (tx) => toggleHomeOfficeDay(tx, '2026-10-01'),
  changeTaxYear: (tx, { index }) => updateTaxSettings(tx, 2027, { openingProfitMinor: index }),
};

export const USER_ACTIONS = { ...ACTIONS, ...CONTENDED_ACTIONS };
export const CONTENDED_ACTION_NAMES = [
  ...Object.keys(CONTENDED_ACTIONS),
  'saveDraft',
  'finaliseDraft',
];
