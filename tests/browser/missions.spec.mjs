import { expect, test } from './fixtures.mjs';

test.describe('in Uganda', () => {
  test.use({ locale: 'en-UG' });

  test('the form starts on the region’s currency, names each problem and previews the daily figure', async ({
    app,
    page,
  }) => {
    await app.shows({ 'mission-currency': /UGX/ });
    await app.fillMission({ target: '0', deadline: '2027-03-01T13:00' });
    await app.tap('mission-save');
    await expect(page.getByRole('alert')).toHaveText([/Enter a name/, /more than zero/, /in the past/]);

    await app.fillMission({ name: 'Motorbike', target: '700.000' });
    await app.press('7 days');
    await app.shows({ 'mission-preview': '7 days · USh 100,000 a day' });
    await app.press('End of day');
    await expect(app.id('mission-deadline')).toHaveValue('2027-03-08T23:59');
    await app.fillMission({ start: '2027-03-02' });
    await app.tap('mission-save');
    await app.shows({ 'required-daily': 'USh 87,500' });
    await expect(app.text('Mission starts: Tomorrow')).toBeVisible();
  });
});

test('a change of currency keeps face value', async ({ app }) => {
  await app.startMission({ currency: 'USD', target: '500.50' });
  await app.log('100');
  await app.tap('tab-settings');
  await app.tap('edit-mission');
  await app.fillMission({ currency: 'UGX' });
  await app.shows({ 'mission-preview': '10 days · UGX 41 a day' });
  for (const id of ['mission-save', 'confirm', 'tab-home']) await app.tap(id);
  await app.shows({ earned: 'UGX 100', 'required-daily': 'UGX 41' });
});

test('a change that would lose cents changes nothing, and offers a new mission', async ({ app }) => {
  await app.startMission({ currency: 'USD', target: '500' });
  await app.log('12.50');
  await app.tap('tab-settings');
  await app.tap('edit-mission');
  await app.fillMission({ currency: 'UGX' });
  await app.tap('mission-save');
  await app.tap('confirm');
  await expect(app.text('would lose its cents')).toBeVisible();
  await app.tap('confirm');

  await expect(app.text('presets will be reset to round UGX')).toBeVisible();
  await app.startMission({ name: 'Second', currency: null });
  await app.tap('tab-intel');
  await expect(app.text('Log income to see intel')).toBeVisible();
  await expect(app.id('export-csv')).toBeVisible();

  await app.tap('tab-history');
  await app.shows({ 'entry-row': /Earlier mission: School fees\$12.50/ });
  await app.tap('entry-row');
  await app.shows({ 'entry-save': 'Save $12.50' });
  await app.press('Log again');
  await app.shows({ 'entry-save': 'Save' });
});

test('backing out of a new mission loses nothing', async ({ app }) => {
  await app.startMission();
  await app.log('5000');
  await app.tap('tab-settings');
  await app.tap('new-mission');
  await app.fillMission({ name: 'Abandoned' });
  for (const id of ['back', 'confirm', 'tab-home']) await app.tap(id);
  await app.shows({ earned: 'UGX 5,000' });
});

test('a deadline can be typed key by key, mistakes included', async ({ app, page }) => {
  await app.fillMission({ target: '310' });
  await app.id('mission-deadline').focus();
  await page.keyboard.press('Backspace');
  await page.keyboard.type('040120270130');
  await expect(app.id('mission-deadline')).toHaveValue('2027-04-01T13:30');
  await app.shows({ 'mission-preview': '31 days · $10.00 a day' });
});
