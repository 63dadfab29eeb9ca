import { backupOf } from '../support/generate.mjs';
import { DAY, expect, NOW, test } from './fixtures.mjs';

test.use({ permissions: ['notifications'] });

test('Today follows a mission from its first minute to its result', async ({ app }) => {
  await app.startMission();
  await app.shows({ status: 'Just started', 'today-to-go': 'UGX 100,000' });
  await app.log('43500');
  await app.shows({ 'today-to-go': 'UGX 56,500', today: 'UGX 43,500', 'today-goal': 'UGX 100,000' });
  await app.tap('last-entry');
  await app.saveEntry({ amount: '120000' });
  await app.shows({ 'today-card': /goal is met/, toast: 'Saved UGX 120,000. Today’s goal is met.' });

  for (const id of ['required-daily', 'status', 'today-goal']) {
    await app.tap(id);
    await app.shows({ workings: /880,000 to go ÷ 10 days.*10 working days.*within 5%/ });
    await app.tap('sheet-close');
  }

  for (const id of ['tab-settings', 'rest-day-2', 'tab-home']) await app.tap(id);
  await app.returnAt(NOW + DAY);
  await app.shows({ 'today-card': /Rest day/ });
  await app.returnAt(NOW + 2 * DAY);
  await app.shows({ streak: '1', 'today-goal': 'UGX 125,715' });
  await app.returnAt('2027-03-11T13:59:00+03:00');
  await app.shows({ 'today-card': /UGX\s880,000 to go by 2:00\sPM/ });

  await app.returnAt(NOW + 10 * DAY);
  await app.shows({ result: 'Short by UGX 880,000' });
  await expect(app.id('today-card')).toBeHidden();
  await app.tap('tab-intel');
  await expect(app.text('days after the deadline')).toBeVisible();
  await expect(app.text('required daily')).toHaveCount(0);
});

test('with the longest name and large amounts, Home needs no scrolling for what matters', async ({
  app,
  page,
}) => {
  const mission = { name: 'Wholesale warehouse and two motorbikes W', targetMinor: 1e12 };
  await app.restore(
    backupOf({ now: NOW, mission, entries: [{ at: NOW + DAY, amountMinor: 2e11 }, { amountMinor: 1e10 }] }),
  );
  for (const id of ['next-milestone', 'reminder-offer'])
    await expect(app.id(id)).toBeInViewport({ ratio: 1 });
  await page.setViewportSize({ width: 360, height: 640 });
  for (const id of ['required-daily', 'today-card', 'log-income'])
    await expect(app.id(id)).toBeInViewport({ ratio: 0.99 });
});

test('the eye hides every amount, from screen readers too and after a restart, but not the one being typed', async ({
  app,
  page,
}) => {
  async function expectNoAmountAfter(...ids) {
    for (const id of ids.slice(0, -1)) await app.tap(id);
    await app.id(ids.at(-1)).first().waitFor();
    expect(await page.locator('body').ariaSnapshot()).not.toMatch(/\d,\d{3}|UGX\s\d/);
  }

  const settings = { briefingEnabled: true, weeklyEnabled: true, reminderAmountsShown: true };
  await app.restore(backupOf({ now: NOW, settings, entries: [{ amountMinor: 240_000 }, { at: NOW + DAY }] }));
  await app.tap('hide-amounts');
  await app.shows({ earned: '••••' });
  await page.reload();
  for (const id of ['log-income', 'preset-5000']) await app.tap(id);
  await app.shows({ 'entry-save': 'Save UGX 5,000' });

  await expectNoAmountAfter('entry-save', 'toast');
  await expectNoAmountAfter('log-income', 'preset-5000', 'entry-save', 'celebration');
  await expectNoAmountAfter('celebration-continue', 'status', 'workings');
  await expectNoAmountAfter('sheet-close', 'next-milestone', 'milestone-row');
  await expectNoAmountAfter('back', 'tab-history', 'entry-row');
  await expectNoAmountAfter('tab-intel', 'source-row');
  await expectNoAmountAfter('tab-settings', 'upcoming-weekly');
});

test('Home offers one thing at a time: a backup, then the reminders once', async ({ app }) => {
  await app.restore(
    backupOf({
      now: NOW - 20 * DAY,
      entries: Array.from({ length: 14 }, (_, days) => ({ at: NOW - days * DAY })),
      mission: { deadlineAt: NOW + 90 * DAY },
    }),
  );
  await app.id('backup-offer').waitFor();
  await expect(app.id('reminder-offer')).toBeHidden();
  for (const id of ['dismiss-offer', 'reminder-offer']) await app.tap(id);
  await expect(app.id('briefing-toggle')).toBeInViewport();
  await app.tap('back');
  await expect(app.id('dismiss-offer')).toBeHidden();

  await app.returnAt(NOW + 31 * DAY);
  await app.download('backup-offer');
  await expect(app.id('dismiss-offer')).toBeHidden();
});

test.describe('in Egypt', () => {
  test.use({ locale: 'ar-EG' });

  test('a caption keeps its order and its side', async ({ app }) => {
    await app.startMission({ currency: 'EGP' });
    const [amountLeft, wordsLeft] = await app.text('to go in').evaluate(({ firstChild: node }) =>
      [
        [0, node.data.indexOf(' to go')],
        [node.data.indexOf('to go'), node.length],
      ].map(([start, end]) => {
        const range = new Range();
        range.setStart(node, start);
        range.setEnd(node, end);
        return range.getBoundingClientRect().left;
      }),
    );
    expect(amountLeft).toBeCloseTo(16, 0);
    expect(wordsLeft).toBeGreaterThan(amountLeft);
  });
});
