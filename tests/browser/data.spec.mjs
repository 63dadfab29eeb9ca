import { readFileSync } from 'node:fs';
import { backupOf, generatedBackup } from '../support/generate.mjs';
import { expect, NOW, test } from './fixtures.mjs';

const sample = readFileSync('tests/fixtures/backup.json', 'utf8');
const recordsOf = (text) => ({ ...JSON.parse(text), exportedAt: null });

test('backup, delete all and restore gives the same records', async ({ app }) => {
  await app.returnAt(JSON.parse(sample).exportedAt);
  await app.restore(`\ufeff${sample.replaceAll('\n', '\r\n')}`);
  await app.tap('tab-settings');
  const { name, text } = await app.download('save-backup');
  expect(name).toBe('income-backup-2027-03-05.json');

  await app.deleteAll();
  await app.restore(text);
  await app.shows({ earned: 'UGX 265,000' });
  await app.tap('tab-settings');
  expect(recordsOf((await app.download('save-backup')).text)).toMatchObject(recordsOf(sample));
});

test('a bad file changes nothing, and a good one first offers to save what it would replace', async ({
  app,
}) => {
  await app.startMission();
  await app.log('7000', { note: 'only here' });
  await app.tap('tab-settings');
  await app.chooseFile(sample.slice(0, 500));
  await expect(app.text('incomplete or damaged')).toBeVisible();

  await app.chooseFile(sample);
  await expect(app.text(/1 mission and 3 entries.*1 entry here is not in it/)).toBeVisible();
  expect(await app.download('alternative')).toEqual({
    name: expect.stringMatching(/^income-backup-2027-03-01-before-restore-\d+\.json$/),
    text: expect.stringContaining('only here'),
  });
  await app.tap('confirm');
  await app.tap('tab-history');
  await expect(app.id('entry-row')).toHaveCount(3);
});

test('presets can be removed, changed, added and reordered', async ({ app, page }) => {
  await app.startMission();
  await app.tap('tab-settings');
  await app.tap('edit-presets');
  await expect(app.text('Add preset')).toBeHidden();
  for (const position of [6, 5, 4, 3]) await app.press(`Remove preset ${position}`);
  await page.getByRole('textbox', { name: 'Preset 1' }).fill('1,500');
  await app.press('Add preset');
  await page.keyboard.type('5000');
  await app.tap('presets-save');
  await expect(app.text('already have this preset')).toBeVisible();

  await page.getByRole('textbox', { name: 'Preset 3' }).fill('7 000');
  await app.press('Move preset 3 up');
  await app.tap('presets-save');
  await app.shows({ toast: 'Presets saved.' });
  for (const id of ['tab-home', 'log-income']) await app.tap(id);
  await expect(app.id(/^preset-/)).toHaveText(['1,500', '7,000', '5,000']);
});

for (const [locale, span, weekBefore, total] of [
  ['en-GB', '4 Jan – 10 Jan', 'UGX 1', /UGX\s6$/],
  ['en-US', 'Jan 10 – Jan 16', 'UGX 3', /UGX\s4$/],
]) {
  test.describe(locale, () => {
    test.use({ locale });

    test(`the week of Sunday 10 January 2027 is ${span}`, async ({ app, page }) => {
      const noon = (day) => Date.UTC(2027, 0, day, 9);
      await app.returnAt(noon(10));
      await app.restore(
        backupOf({
          now: noon(10),
          entries: [3, 4, 10].map((day, index) => ({ at: noon(day), amountMinor: 2 ** index })),
        }),
      );
      await app.tap('tab-intel');

      await expect(app.text(span)).toHaveCount(2);
      await page.getByRole('button', { name: /^Sun UGX/ }).click();
      await app.shows({ 'picked-day': 'Today: UGX 4' });
      await app.tap('week-earlier');
      await app.shows({ 'week-total': weekBefore });
      await app.shows({ 'source-row': total });
      await app.tap('sources-earlier');
      await app.shows({ 'source-row': `Business 100%${weekBefore}` });
      await page.getByRole('tab', { name: 'Month' }).click();
      await app.shows({ 'source-row': 'Business 100%UGX 7' });
    });
  });
}

test('restore, export and backup of 10,000 entries show that they are busy, and then finish', async ({
  app,
  page,
}) => {
  await page.evaluate(() => {
    window.seenBusy = new Set();
    new MutationObserver(() => {
      const spinner = document.querySelector('[aria-busy=true] [role=progressbar]');
      if (spinner) window.seenBusy.add(spinner.closest('[aria-busy]').dataset.testid);
    }).observe(document.body, { subtree: true, childList: true });
  });

  await app.restore(generatedBackup({ count: 10_000, seed: 5, now: NOW }));
  await app.tap('tab-intel');
  expect((await app.download('export-csv')).text.split('\r\n')).toHaveLength(10_001);
  await app.tap('tab-settings');
  expect(JSON.parse((await app.download('save-backup')).text).entries).toHaveLength(10_000);

  expect(await page.evaluate(() => [...window.seenBusy])).toEqual([
    'restore-backup',
    'export-csv',
    'save-backup',
  ]);
  await expect(page.locator('[aria-busy=true]')).toHaveCount(0);
});

test('the preset editor offers frequent amounts, and a move that is undone is no change', async ({
  app,
  page,
}) => {
  await app.restore(
    backupOf({ now: NOW, entries: [3500, 3500, 5000, 5000, 900].map((amountMinor) => ({ amountMinor })) }),
  );
  for (const id of ['tab-settings', 'edit-presets']) await app.tap(id);
  await app.press('Move preset 1 down');
  await app.press('Move preset 2 up');
  for (const id of ['back', 'edit-presets', 'frequent-amount']) await app.tap(id);
  await expect(page.getByRole('textbox', { name: 'Preset 3' })).toHaveValue('3,500');
});

test('on a small phone Onboarding shows Restore and its error, which then goes', async ({ app, page }) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await expect(app.id('restore-backup')).toBeInViewport({ ratio: 1 });
  await app.chooseFile('[]');
  await expect(app.text('not a backup')).toBeInViewport({ ratio: 1 });
  await page.clock.runFor(10_000);
  await expect(app.text('not a backup')).toBeHidden();
});

test('a spreadsheet is previewed, questioned and imported, with one celebration, and only once', async ({
  app,
}) => {
  const csv = 'Takings\nDate;Paid;Note\n01/03/2027;300.000;Stall\n01/02/2027;250.000;\n;550.000;Total';
  async function preview() {
    await app.tap('tab-settings');
    await app.chooseFile(csv, 'import-csv');
    await app.shows({ 'import-summary': 'Choose the column for the amount.' });
    await app.tap('import-amount');
    await app.text('Paid').click();
    await expect(app.id('import-save')).toBeDisabled();
    await app.press('Day first');
  }

  await app.startMission();
  await preview();
  await app.shows({ 'left-out-row': [/^Line 4: .*before the mission/, 'Line 5: It has no date.'] });
  await app.tap('import-move-start');
  await app.shows({ 'import-summary': '2 entriesUGX 550,000Feb 1 – Mar 1 · 1 row left out' });
  for (const id of ['import-save', 'celebration-continue']) await app.tap(id);
  await app.shows({ earned: 'UGX 550,000' });

  await preview();
  await app.shows({ 'import-summary': '0 entries3 rows left out' });
  await app.tap('back');
  await app.chooseFile(csv);
  await app.shows({ toast: /use Import CSV/ });
});
