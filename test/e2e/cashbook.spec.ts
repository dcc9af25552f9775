import { fillFields, getButton, getTextField } from './support/controls';
import { expect, test } from './support/fixtures';
import { buildCashEntry } from '../support/books';
import { buildFinalisedDocument, buildPayment } from '../support/records';

const DEPOSIT_AND_WITHDRAWAL = [
  buildCashEntry({ date: '2027-01-01', amountMinor: 10_000 }),
  buildCashEntry({
    date: '2027-01-10',
    direction: 'out',
    amountMinor: 8_000,
    description: 'To the bank',
  }),
];

async function enterCashOut(page, amount) {
  await getButton(page, 'New cash entry').click();
  await page.getByRole('radio', { name: 'Cash out' }).click();
  await fillFields(page, { Amount: amount });
}

test('acceptance 7: cash out of 60 is refused with a balance of 50', async ({ app, page }) => {
  await app.open({ path: '/cashbook' });
  await getButton(page, 'Record cash in').click();
  await fillFields(page, { Amount: '50' });
  await getButton(page, 'Save').click();
  await expect(page.getByLabel('Balance today €50.00')).toBeVisible();

  await enterCashOut(page, '60');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toContainText('cash balance would be €10.00 short');
  await expect(getTextField(page, 'Amount')).toHaveValue('60');
  expect(await app.executeSql('select amount_minor from cash_entries')).toEqual([[5_000]]);
});

test('refuses backdated cash out, naming the later day that it leaves short', async ({
  app,
  page,
}) => {
  await app.open({ path: '/cashbook', records: { cashEntry: DEPOSIT_AND_WITHDRAWAL } });
  await enterCashOut(page, '30');
  await getButton(page, /^Date:/).click();
  await page.getByRole('checkbox', { name: 'January 5, 2027' }).click();
  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toContainText('€10.00 short on Jan 10, 2027');
});

test('refuses to delete cash in that a later entry spends', async ({ app, page }) => {
  await app.open({ path: '/cashbook', records: { cashEntry: DEPOSIT_AND_WITHDRAWAL } });
  await getButton(page, /^Opening balance/).click();
  await getButton(page, 'Delete entry').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByRole('alert')).toContainText('€80.00 short on Jan 10, 2027');
  expect(await app.executeSql('select count(*) from cash_entries')).toEqual([[2]]);
});

test('opens the invoice of a cash payment', async ({ app, page }) => {
  const invoice = buildFinalisedDocument();
  const payment = buildPayment({ invoiceId: invoice.id, amountMinor: 5_000, method: 'cash' });
  await app.open({ path: '/cashbook', records: { document: [invoice], payment: [payment] } });
  await getButton(page, /^Payment from Müller GmbH/).click();

  await expect(page.getByRole('heading', { name: '2027-0001' })).toBeVisible();
});

test('covers a refused cash expense with the owner’s money', async ({ app, page }) => {
  await app.open({ path: '/cashbook', records: { cashEntry: [buildCashEntry()] } });
  await getButton(page, 'New cash entry').click();
  await getButton(page, /^Record a purchase/).click();
  await fillFields(page, { Vendor: 'Timber yard', Total: '80' });
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alertdialog')).toContainText('€30.00 short on Jan 7, 2027');
  await getButton(page, 'Add my money and save').click();

  await expect(getButton(page, /^Own money paid in .*\+€30\.00 Balance €80\.00/)).toBeVisible();
  await expect(getButton(page, /^Timber yard Expense −€80\.00 Balance €0\.00/)).toBeVisible();
});
