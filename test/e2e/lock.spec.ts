import { buildClient, buildFinalisedDocument } from '../support/records';
import { expect, test } from './support/fixtures';

const client = buildClient({ name: 'Müller GmbH' });
const invoice = buildFinalisedDocument({ clientId: client.id });

const getLockHeading = (page) => page.getByRole('heading', { name: 'Billwren is locked' });
const getLockSwitch = (page) => page.getByRole('switch', { name: 'Lock Billwren' });

function answerPrompt(page, name) {
  return page
    .getByRole('dialog', { name: 'Simulated biometric prompt' })
    .getByRole('button', { name })
    .click();
}

async function openWithLockEnabled({ app, page }) {
  await app.open({ path: '/settings/lock', records: { client: [client], document: [invoice] } });
  await getLockSwitch(page).click();
  await answerPrompt(page, 'Correct passcode');
  await expect(getLockSwitch(page)).toBeChecked();
}

async function returnAfterOneHour(app) {
  await app.setAppState('background');
  await app.setNow('2027-01-07T13:00:00');
  await app.setAppState('active');
}

test('acceptance 12: the passcode is offered after three failures, and no data shows until unlock', async ({
  app,
  page,
}) => {
  const passcodeButton = page.getByRole('button', { name: 'Use passcode' });
  await openWithLockEnabled({ app, page });

  await app.relaunch('/');
  await answerPrompt(page, 'Wrong fingerprint');
  await page.getByRole('button', { name: 'Unlock' }).click();
  await answerPrompt(page, 'Wrong fingerprint');
  await page.getByRole('button', { name: 'Unlock' }).click();
  await expect(passcodeButton).toBeHidden();
  await answerPrompt(page, 'Wrong fingerprint');

  await expect(passcodeButton).toBeVisible();
  await expect(page.locator('body')).not.toContainText(/Lindner|Müller|€/);

  await passcodeButton.click();
  await answerPrompt(page, 'Correct passcode');
  await expect(page.getByRole('heading', { name: 'Lindner Tischlerei' })).toBeVisible();
});

test('a deep link shows its document only after unlock', async ({ app, page }) => {
  await openWithLockEnabled({ app, page });

  await app.relaunch(`/documents/${invoice.id}`);
  await expect(getLockHeading(page)).toBeVisible();
  await expect(page.locator('body')).not.toContainText(invoice.number);

  await answerPrompt(page, 'Matching fingerprint');
  await expect(page.getByRole('heading', { name: invoice.number })).toBeVisible();
});

test('an open sheet is hidden while locked, and returns with its input', async ({ app, page }) => {
  const amountField = page.getByRole('textbox', { name: 'Amount' });
  await openWithLockEnabled({ app, page });
  await app.relaunch(`/documents/${invoice.id}`);
  await answerPrompt(page, 'Matching fingerprint');
  await page.getByRole('button', { name: 'Record payment' }).click();
  await amountField.fill('42');

  await returnAfterOneHour(app);
  await expect(getLockHeading(page)).toBeVisible();
  await expect(amountField).toHaveCount(0);

  await answerPrompt(page, 'Matching fingerprint');
  await expect(amountField).toHaveValue('42');
});

test('the switch is disabled with its reason when no biometrics are enrolled', async ({
  app,
  page,
}) => {
  await app.open({ path: '/settings/lock' });
  await expect(getLockSwitch(page)).toBeEnabled();

  await app.setAppState('background');
  await app.setBiometrics('not_enrolled');
  await app.setAppState('active');

  await expect(getLockSwitch(page)).toBeDisabled();
  await expect(getLockSwitch(page)).toContainText('Add a face or fingerprint');
});
