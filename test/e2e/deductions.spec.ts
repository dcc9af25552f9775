import { fillFields, getButton, getTextField } from './support/controls';
import { expect, test } from './support/fixtures';
import { buildTrip } from '../support/books';
import { buildProfile } from '../support/records';

const TRIP_DETAILS = { Start: 'Workshop', Destination: 'Potsdam', Purpose: 'Site visit' };

function buildCountryProfile(country, currency) {
  return { currency, address: { ...buildProfile().address, country } };
}

test('refuses an odometer that runs backwards, then saves the corrected trip', async ({
  app,
  page,
}) => {
  await app.open({ path: '/trips' });
  await getButton(page, 'New trip').click();
  await page.getByRole('radio', { name: 'Odometer' }).click();
  await fillFields(page, { ...TRIP_DETAILS, 'Odometer start': '48200', 'Odometer end': '48100' });
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText(
    'The end reading must be higher than the start.',
  );

  await fillFields(page, { 'Odometer start': '48000' });
  await getButton(page, 'Save').click();
  await expect(getButton(page, /^Potsdam From Workshop · Site visit 100 km/)).toBeVisible();
  await expect(page.getByLabel('Deduction €30.00')).toBeVisible();
});

test('refuses a distance of 0, and keeps what was typed', async ({ app, page }) => {
  await app.open({ path: '/edit-trip' });
  await fillFields(page, { ...TRIP_DETAILS, Distance: '0' });
  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toHaveText('The distance must be more than 0.');
  await expect(getTextField(page, 'Destination')).toHaveValue('Potsdam');
});

test('records miles in the United States', async ({ app, page }) => {
  await app.open({ path: '/trips', profile: buildCountryProfile('US', 'USD') });
  await getButton(page, 'New trip').click();
  await fillFields(page, { ...TRIP_DETAILS, Distance: '12.5' });
  await getButton(page, 'Save').click();

  await expect(page.getByLabel('Distance 12.5 mi')).toBeVisible();
  await expect(page.getByLabel('Deduction $9.50')).toBeVisible();
});

test('asks for the trip rate where no preset has one', async ({ app, page }) => {
  await app.open({
    path: '/trips',
    profile: buildCountryProfile('FR', 'EUR'),
    records: { trip: [buildTrip()] },
  });
  await getButton(page, 'Set the rate').click();
  await fillFields(page, { 'Rate per km': '0.529' });
  await getButton(page, 'Save').click();

  await expect(page.getByLabel('Deduction €22.22')).toBeVisible();
});

test('a tap marks or clears a home-office day', async ({ app, page }) => {
  await app.open({ path: '/home-office', records: { homeOfficeDay: [{ id: '2027-01-04' }] } });
  for (const day of [4, 5, 6]) {
    await page.getByRole('checkbox', { name: `January ${day}, 2027` }).click();
  }

  await expect(page.getByRole('checkbox', { checked: true })).toHaveText(['5', '6']);
  await expect(page.getByLabel('Deduction €12.00')).toBeVisible();
});

test('holds the home-office deduction at the cap that the user sets', async ({ app, page }) => {
  const homeOfficeDay = ['2027-01-04', '2027-01-05', '2027-01-06'].map((id) => ({ id }));
  await app.open({
    path: '/home-office',
    profile: buildCountryProfile('US', 'USD'),
    records: { homeOfficeDay },
  });
  await getButton(page, 'Set the rate').click();
  await fillFields(page, { 'Rate per day': '5', 'Yearly cap': '12' });
  await getButton(page, 'Save').click();

  await expect(page.getByLabel('Deduction $12.00')).toBeVisible();
});

test('the trip list moves to the year of a saved trip', async ({ app, page }) => {
  await app.open({ path: '/trips' });
  await getButton(page, 'Previous year').click();
  await getButton(page, 'Log a trip').click();
  await fillFields(page, { Start: 'Home', Destination: 'Otley', Purpose: 'Job', Distance: '20' });
  await getButton(page, 'Save').click();

  await expect(getButton(page, /^Otley/)).toBeVisible();
});
