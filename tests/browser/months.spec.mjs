import { backupOf, seededRandom } from '../support/generate.mjs';
import { DAY, expect, HOUR, NOW, test } from './fixtures.mjs';

const ugx = (amount) => `UGX ${amount.toLocaleString('en-US')}`;

test('a rider’s month of fifteen fares a day, the last day tap by tap', async ({ app }) => {
  const random = seededRandom(42);
  const fare = () => (random() < 0.7 ? 2000 : 5000);
  const entries = Array.from({ length: 29 * 15 }, (_, index) => ({
    at: NOW + Math.floor(index / 15) * DAY + ((index % 15) * HOUR) / 2,
    amountMinor: fare(),
  }));
  const lastDay = Array.from({ length: 15 }, fare);
  const sum = (amounts) => amounts.reduce((total, amount) => total + amount, 0);
  const targetMinor = sum(entries.map(({ amountMinor }) => amountMinor)) + sum(lastDay);

  await app.returnAt(NOW + 29 * DAY);
  await app.restore(
    backupOf({
      now: NOW,
      entries,
      presets: [2000, 5000],
      mission: { targetMinor, startAt: NOW, deadlineAt: NOW + 31 * DAY },
    }),
  );
  for (const [index, amount] of lastDay.entries()) {
    await app.shows({
      'required-daily': ugx(sum(lastDay.slice(index)) / 2),
      today: ugx(sum(lastDay.slice(0, index))),
    });
    for (const id of ['log-income', `preset-${amount}`, 'entry-save']) await app.tap(id);
  }

  await app.shows({ celebration: /100%.*Mission completed/ });
  await app.tap('celebration-continue');
  await app.shows({ streak: '30', status: 'Completed' });
  await app.tap('tab-intel');
  await app.shows({
    'days-active': '30',
    'average-day': ugx(Math.round(targetMinor / 30)),
    'projected-finish': 'Reached',
  });
});

test.describe('in Germany', () => {
  test.use({ locale: 'de-DE', timezoneId: '' });

  test('a freelancer’s month of large invoices, with a trip to New York', async ({ app, page, context }) => {
    const session = await context.newCDPSession(page);
    async function arriveIn(timezoneId, time) {
      await session.send('Emulation.setTimezoneOverride', { timezoneId });
      await app.returnAt(time);
    }

    await arriveIn('Europe/Berlin', '2027-03-01T12:00:05+01:00');
    await app.startMission({ currency: null, target: '12.000', deadline: '2027-03-31T12:00' });
    await app.returnAt('2027-03-05T01:30:00+01:00');
    await app.log('1.234,50 €', { note: 'Müller GmbH' });
    await app.returnAt('2027-03-05T15:00:00+01:00');
    await app.log('1.500', { note: 'MÜLLER, Rest' });
    await app.shows({ earned: '2.734,50 €', streak: '1' });

    await arriveIn('America/New_York', '2027-03-05T22:00:00-05:00');
    await app.shows({ streak: '2', today: '1.500,00 €', 'required-daily': '356,37 €' });
    await app.tap('tab-history');
    await app.id('history-search').fill('muller');
    await app.shows({ 'match-summary': '2 entries2.734,50 €', 'entry-row': [/9:00/, /19:30/] });

    await arriveIn('Europe/Berlin', '2027-03-29T12:00:00+02:00');
    await app.shows({ 'day-heading': [/5. März/], 'entry-row': [/15:00/, /1:30/] });
    await app.tap('tab-home');
    await app.shows({ countdown: '2d 0h 0m', 'required-daily': '4.632,75 €' });
    await app.tap('tab-intel');
    expect((await app.download('export-csv')).text).toContain(
      '2027-03-05,01:30,1234.50,EUR,Business,Müller GmbH',
    );
  });
});

test('a month in dollars with a typo, a missed deadline, an extension and a second mission', async ({
  app,
}) => {
  await app.startMission({ currency: 'USD', target: '3000', deadline: '2027-03-21T14:00' });
  await app.log('5000');
  for (const id of ['celebration-continue', 'tab-history', 'entry-row', 'key-backspace']) await app.tap(id);
  await app.saveEntry();
  await app.tap('tab-home');
  await app.shows({ percent: '16%', status: 'Ahead' });

  await app.returnAt(NOW + 21 * DAY);
  await app.log('100');
  await app.shows({ status: 'Missed', toast: 'Saved $100.00. Short by $2,400.00.' });
  await app.press('Extend deadline');
  await app.shows({ 'mission-preview': '7 days · $342.86 a day' });
  await app.tap('mission-save');
  await app.shows({ status: 'Behind', 'required-daily': '$342.86' });

  await app.returnAt(NOW + 27 * DAY);
  await app.log('2,400');
  await app.shows({ celebration: /Mission completed/ });
  await app.tap('celebration-continue');
  await app.press('Start new mission');
  await app.startMission({ name: 'April', currency: null, target: '900', deadline: null });
  await app.shows({ percent: '0%', 'required-daily': '$30.00', streak: '1' });
  await app.tap('tab-history');
  await app.shows({ 'entry-row': Array(3).fill(/Earlier mission: School fees/) });
});
