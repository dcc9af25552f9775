import { describe, expect, test } from 'vitest';

import { findNumberPatternError, normaliseNumberPattern } from '@/domain/documents/numbering';
import { deleteDraft, saveDraft } from '@/features/documents/repositories/drafts';
import { previewNextNumber, saveNumbering } from '@/features/documents/repositories/numbering';
import { seriesLetterValue } from '@/storage/local-values';

import { openInvoicingStore } from '../support/invoicing';

async function issueNumber(app, overrides = {}) {
  return (await app.issueDocument({ dueDate: '2029-01-01', ...overrides })).number;
}

describe('pattern', () => {
  test.each([
    ['{YYYY}', 'Add {seq}'],
    ['', 'Add {seq}'],
    ['{seq}-{seq:2}', 'only once'],
    ['{MM}-{seq}', 'Only {YYYY}'],
    ['{seq:0}', 'Only {YYYY}'],
    ['{YYYY-{seq}', 'Only {YYYY}'],
    [`${'x'.repeat(40)}{seq}`, 'at most 40'],
  ])('%j is refused', (pattern, expectedMessage) => {
    expect(findNumberPatternError(pattern)).toContain(expectedMessage);
  });

  test('case and spaces are corrected inside placeholders only', () => {
    expect(normaliseNumberPattern(' Re {yyyy}/{ SEQ: 3 } ')).toBe('Re {YYYY}/{seq:3}');
  });

  test('an invalid pattern is not saved', async () => {
    const app = await openInvoicingStore();

    await expect(app.runCommand(saveNumbering, { numberPattern: '{YYYY}' })).rejects.toMatchObject({
      field: 'numberPattern',
    });
  });

  test('a sequence grows past its width', async () => {
    const app = await openInvoicingStore();
    await app.runCommand(saveNumbering, { lastSequence: 9_999 });

    expect(await issueNumber(app)).toBe('2027-10000');
  });
});

describe('series', () => {
  test('deleting a draft leaves no gap', async () => {
    const app = await openInvoicingStore();
    await issueNumber(app);
    const draft = await app.runCommand(saveDraft, app.buildClientDraft());
    await app.runCommand(deleteDraft, draft.id);

    expect(await issueNumber(app)).toBe('2027-0002');
  });

  test('each type counts on its own', async () => {
    const app = await openInvoicingStore();

    expect(await issueNumber(app, { type: 'estimate' })).toBe('EST-2027-0001');
    expect(await issueNumber(app, { type: 'delivery_note' })).toBe('DN-2027-0001');
    expect(await issueNumber(app)).toBe('2027-0001');
  });

  test('a pattern with a year counts within the year of the issue date', async () => {
    const app = await openInvoicingStore();
    await issueNumber(app, { issueDate: '2026-12-30' });

    expect(await issueNumber(app, { issueDate: '2027-01-02' })).toBe('2027-0001');
    expect(await issueNumber(app, { issueDate: '2026-12-31' })).toBe('2026-0002');
  });

  test('a pattern without a year continues across years', async () => {
    const app = await openInvoicingStore({ profile: { numberPattern: 'R{seq}' } });
    await issueNumber(app, { issueDate: '2026-12-30' });

    expect(await issueNumber(app)).toBe('R2');
  });

  test('a phone with a series letter counts on its own', async () => {
    const app = await openInvoicingStore();
    await app.runCommand(saveNumbering, { lastSequence: 41 });
    await issueNumber(app);
    await app.store.write(({ db }) => seriesLetterValue.write(db, 'B'));

    expect(await issueNumber(app)).toBe('2027-B-0001');
  });
});

describe('changing start or pattern', () => {
  test('a start applies to this year only', async () => {
    const app = await openInvoicingStore();
    await app.runCommand(saveNumbering, { lastSequence: 41 });

    expect(await issueNumber(app)).toBe('2027-0042');
    expect(await issueNumber(app, { issueDate: '2028-01-03' })).toBe('2028-0001');
  });

  test('a lowered start repeats no number', async () => {
    const app = await openInvoicingStore();
    await app.runCommand(saveNumbering, { lastSequence: 41 });
    await issueNumber(app);
    await app.runCommand(saveNumbering, { lastSequence: 0 });

    expect(await issueNumber(app)).toBe('2027-0043');
  });

  test('a new pattern skips a number that the old pattern produced', async () => {
    const app = await openInvoicingStore({ profile: { numberPattern: '1{seq}' } });
    expect(await issueNumber(app)).toBe('11');
    await app.runCommand(saveNumbering, { numberPattern: '{seq}', lastSequence: 10 });

    expect(await issueNumber(app)).toBe('12');
  });

  test('an invoice never takes the number of an estimate', async () => {
    const app = await openInvoicingStore();
    await issueNumber(app, { type: 'estimate' });
    await app.runCommand(saveNumbering, { numberPattern: 'EST-{YYYY}-{seq:4}' });

    expect(await issueNumber(app)).toBe('EST-2027-0002');
  });

  test('a preview shows the effect of a change without saving it', async () => {
    const app = await openInvoicingStore();
    const change = { numberPattern: 'R{seq:3}', lastSequence: 7 };

    expect((await app.runQuery(previewNextNumber, '2027-01-07', change)).number).toBe('R008');
    expect(await issueNumber(app)).toBe('2027-0001');
  });
});
