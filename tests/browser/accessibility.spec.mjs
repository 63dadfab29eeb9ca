import { AxeBuilder } from '@axe-core/playwright';
import { backupOf } from '../support/generate.mjs';
import { DAY, expect, NOW, test } from './fixtures.mjs';
import { doubleTextSize, fadesOver, layoutFaults } from './layout.mjs';

test.use({ permissions: ['notifications'], reducedMotion: 'reduce' });

const EXTREMES = backupOf({
  now: NOW,
  mission: { name: 'Wholesale warehouse and two motorbikes W', targetMinor: 1e12 },
  presets: [2000, 999_999_999_999],
  entries: [
    {
      amountMinor: 999_999_999_999,
      source: 'Investment',
      note: 'A long note about a large payment. '.repeat(5).trim(),
    },
    { amountMinor: 999_999_999_999, at: NOW + 40 * DAY },
  ],
});

/** Visits every screen and state. Each step gives its name, the taps that lead to it, and a test id that it shows. */
async function walk(app, inspect) {
  async function visit(name, taps, landmark) {
    for (const id of taps) await app.id(id).last().click();
    await expect(app.id(landmark).first()).toBeVisible();
    await inspect(name, app.id(landmark).first());
  }

  await visit('onboarding', ['mission-save'], 'mission-save');
  await visit('currencies', ['mission-currency'], 'currency-search');
  await app.tap('sheet-close');
  await app.chooseFile(EXTREMES);
  await visit('dialog', [], 'confirm');
  await app.tap('confirm');
  await app.shows({ toast: /Restored/ });
  await visit('log-error', ['log-income', 'entry-save'], 'entry-error');
  await visit('log', ['preset-999999999999'], 'entry-save');
  await visit('home', ['sheet-close', 'confirm'], 'log-income');
  await visit('workings', ['status'], 'workings');
  await visit('milestones', ['sheet-close', 'next-milestone'], 'add-milestone');
  await visit('add-milestone', ['add-milestone', 'milestone-save'], 'milestone-save');
  await visit('history', ['sheet-close', 'back', 'tab-history'], 'day-heading');
  await visit('edit-entry', ['entry-row'], 'entry-save');
  await visit('filter', ['sheet-close', 'history-filter'], 'sheet-close');
  await visit('intel', ['sheet-close', 'tab-intel'], 'source-row');
  await visit(
    'settings',
    ['tab-settings', 'briefing-toggle', 'confirm', 'weekly-toggle', 'upcoming-weekly'],
    'weekly-time',
  );
  await visit('presets', ['edit-presets'], 'presets-save');
  await visit('edit-mission', ['back', 'edit-mission'], 'mission-save');
  await visit('new-mission', ['back', 'new-mission'], 'mission-save');
  await app.tap('back');
  await app.chooseFile('date,amount,note\n2027-03-01,999999999,Fare\n2027-01-01,5,\nnone,5,', 'import-csv');
  await visit('import', [], 'import-summary');
  await visit('delete-all', ['back', 'delete-all'], 'confirm');
  await app.returnAt(NOW + 6 * DAY);
  await visit('missed', ['cancel', 'tab-home'], 'status');
  await visit('celebration', ['log-income', 'preset-2000', 'entry-save'], 'celebration-continue');
  await visit('repeat', ['celebration-continue', 'repeat-mission'], 'carry-entries');
  await visit('past-missions', ['mission-save', 'tab-settings', 'past-missions'], 'past-mission-row');
}

test('axe finds no serious fault on any screen', async ({ app, page }) => {
  await walk(app, async (name) => {
    await fadesOver(page);
    const { violations } = await new AxeBuilder({ page }).analyze();
    const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
    expect
      .soft(
        serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`)),
        name,
      )
      .toEqual([]);
  });
});

for (const [width, height, largeText] of [
  [320, 568, false],
  [320, 568, true],
  [390, 844, true],
]) {
  test(`the largest figures fit ${width}×${height}${largeText ? ' at 200% text' : ''}`, async ({
    app,
    page,
  }, testInfo) => {
    await page.setViewportSize({ width, height });
    await walk(app, async (name, landmark) => {
      await fadesOver(page);
      if (largeText) await page.evaluate(doubleTextSize);
      await landmark.evaluate((element) => element.scrollIntoView({ block: 'center' }));
      await page.screenshot({ path: testInfo.outputPath(`${name}.png`) });
      await expect.soft(landmark, name).toBeInViewport({ ratio: 0.99 });
      expect.soft(await page.evaluate(layoutFaults), name).toEqual([]);
    });
  });
}

test('the keyboard alone sets a mission, logs income and flips a switch, and focus returns from sheets', async ({
  app,
  page,
}) => {
  const { keyboard } = page;
  async function tabTo(id) {
    await app.id(id).waitFor();
    for (
      let presses = 0;
      presses < 60 && !(await app.id(id).evaluate((element) => element.matches(':focus')));
      presses++
    )
      await keyboard.press('Tab');
    await expect(app.id(id)).toBeFocused();
  }
  async function choose(id, key = 'Enter') {
    await tabTo(id);
    await keyboard.press(key);
  }

  await tabTo('mission-name');
  await keyboard.type('Keys');
  await tabTo('mission-target');
  await keyboard.type('900');
  await choose('mission-currency');
  await choose('currency-EUR', 'Space');
  await expect(app.id('mission-currency')).toBeFocused();
  await choose('mission-save');

  await choose('log-income');
  await expect(app.id('entry-amount')).toBeFocused();
  await keyboard.type('12.5');
  await tabTo('entry-save');
  await keyboard.press('Tab');
  await expect(app.id('entry-yesterday')).toBeFocused();
  await choose('entry-amount');
  await expect(page.getByRole('alert')).toHaveText(/Saved/);
  await expect(app.id('log-income')).toBeFocused();
  await app.shows({ earned: '€12.50' });

  await choose('tab-settings');
  await choose('amounts-toggle', 'Space');
  await expect(app.id('amounts-toggle')).toBeChecked();
});
