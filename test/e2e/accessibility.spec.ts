import axe from 'axe-core';

import { fillFields, getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { visitEveryRoute } from './support/routes';

test.beforeEach(({ page }) => page.addInitScript(axe.source));

async function expectNoSeriousViolations(page, screenName) {
  const violations = await page.evaluate(async () => {
    // A colour is measured wrongly in the middle of its transition.
    for (const animation of document.getAnimations()) {
      if (animation instanceof CSSTransition) animation.finish();
    }
    // The frames hold printed pages, and their sandbox does not let axe run in them.
    const results = await window.axe.run({ iframes: false, resultTypes: ['violations'] });
    return results.violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  });
  expect.soft(violations, screenName).toEqual([]);
}

test('every route of the sample business passes axe', async ({ app, page }) => {
  test.slow();
  await app.openSample({ today: '2027-09-16' });
  const [[documentId, clientId]] = await app.executeSql(
    "select id, client_id from document_summaries where status = 'partially_paid'",
  );

  await visitEveryRoute(page, { documentId, clientId }, (path) =>
    expectNoSeriousViolations(page, path),
  );
});

test('every step of onboarding passes axe', async ({ app, page }) => {
  await app.open({ profile: null });
  await getButton(page, /^Country/).waitFor();
  await expectNoSeriousViolations(page, 'country step');
  await getButton(page, 'Continue').click();
  await fillFields(page, { 'Business name': 'Lindner Tischlerei' });
  await expectNoSeriousViolations(page, 'business step');
  await getButton(page, 'Continue').click();
  await getButton(page, 'Finish').waitFor();
  await expectNoSeriousViolations(page, 'tax step');
});

test.describe('in the dark theme, 320 wide', () => {
  test.use({ colorScheme: 'dark', viewport: { width: 320, height: 640 } });

  test('every route of an empty business passes axe', async ({ app, page }) => {
    test.slow();
    await app.open();

    await visitEveryRoute(page, { documentId: 'missing', clientId: 'missing' }, (path) =>
      expectNoSeriousViolations(page, path),
    );
  });

  test('the sheets of the editor pass axe', async ({ app, page }) => {
    await app.open({ path: '/edit-document' });
    for (const buttonName of [/^Client:/, 'New client', 'From catalog', /^Issue date:/]) {
      await getButton(page, buttonName).click();
      await page.getByRole('dialog').waitFor();
      await expectNoSeriousViolations(page, String(buttonName));
      await getButton(page, 'Close').click();
    }
  });
});
