import { expect, test } from './fixtures.mjs';

test.use({ permissions: ['notifications'] });

test('an open page shows each reminder as Settings promised, and a click opens its screen', async ({
  app,
  page,
}) => {
  await page.evaluate(() => {
    window.shown = [];
    window.Notification = class extends Notification {
      constructor(...details) {
        super(...details);
        window.shown.push(this);
      }
    };
  });
  await app.startMission();
  await app.log('50000');
  for (const id of [
    'tab-settings',
    'briefing-toggle',
    'confirm',
    'weekly-toggle',
    'streak-toggle',
    'weekly-day',
  ])
    await app.tap(id);
  await page.getByRole('radio', { name: 'Tuesday' }).click();
  await app.id('weekly-time').fill('07:31');
  await app.id('briefing-time').fill('07:30');
  await app.shows({
    'upcoming-briefing': /^Next: Tomorrow, 7:30\sAMUGX\s105,556 to go today/,
    'upcoming-weekly': /^Next: Tomorrow, 7:31\sAMUGX\s50,000 from 1 entry/,
    'upcoming-streak': /^Next: Tomorrow, 9:00\sPM1-day streak/,
  });
  const promised = await Promise.all(
    ['briefing', 'weekly'].map(
      async (kind) => (await app.id(`upcoming-${kind}`).textContent()).split('AM')[1],
    ),
  );

  await page.clock.pauseAt('2027-03-02T07:31:00+03:00');
  await page.clock.resume();
  expect(await page.evaluate(() => window.shown.map(({ title, body }) => title + body))).toEqual(promised);
  await app.shows({ 'upcoming-briefing': /118,750 to go today/ });
  await page.evaluate(() => window.shown[1].dispatchEvent(new Event('click')));
  await expect(page).toHaveURL(/\/intel/);
});
