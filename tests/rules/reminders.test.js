import { planReminders } from '@/lib/domain/reminders/reminderPlan';
import { DAY, HOUR } from '@/lib/domain/time/calendar';
import cases from '../fixtures/reminders.json';
import { booksOf, reminderTexts, START } from '../support/world';

const switchedOn = (settings) => ({
  ...settings,
  briefingEnabled: 'briefingTime' in settings,
  weeklyEnabled: 'weeklyTime' in settings,
  streakWarningEnabled: settings.streakWarning === true,
});

test.each(cases)('$name', (example) => {
  setZone(example.zone);
  const books = booksOf({ ...example, settings: switchedOn(example.settings) });
  const plan = planReminders(books, Date.parse(example.now));
  expect(
    plan.map((reminder) => ({ ...reminder, ...reminder.pace, toGoMinor: reminder.today?.toGoMinor ?? null })),
  ).toMatchObject(example.expect.map((reminder) => ({ ...reminder, at: Date.parse(reminder.at) })));
  expect(plan.map(({ id }) => id)).toEqual(
    example.expect.map(({ kind, at }) => `${kind}-${at.slice(0, 10)}`),
  );
});

const ALL_ON = {
  briefingEnabled: true,
  weeklyEnabled: true,
  streakWarningEnabled: true,
  reminderAmountsShown: true,
};

function texts({ entries, days = 10, ...settings }) {
  const books = booksOf({
    mission: { targetMinor: 1_000_000, startAt: START, deadlineAt: START + days * DAY },
    entries,
    settings: { ...ALL_ON, ...settings },
  });
  return reminderTexts(books, START + HOUR);
}

test('the wording follows a mission from ahead to missed, with today’s figure first and no stock praise', () => {
  expect(texts({ entries: [[START, 280_000]] })).toMatchObject({
    'briefing-2027-03-02':
      'UGX 80,000 to go today | Ahead at 28%, with 10 days left. Yesterday: UGX 280,000.',
    'streak-2027-03-02': '1-day streak at risk | Nothing is logged today, so it ends at midnight.',
    'briefing-2027-03-04': 'UGX 102,858 to go today | On track at 28%, with 8 days left.',
    'weekly-2027-03-07': 'UGX 280,000 from 1 entry in the last 7 days | Behind at 28%, with 4 days left.',
    'briefing-2027-03-11':
      'UGX 720,000 to go by 2:00 PM | Behind at 28%, with the deadline today at 2:00 PM.',
    'briefing-2027-03-12': 'Short by UGX 720,000 | Deadline missed, with 28% earned.',
    'weekly-2027-03-14':
      'No income logged in the last 7 days | Down UGX 280,000 on the 7 days before. Deadline missed, with 28% earned.',
  });
});

test('the evening before the deadline is not called the last day', () => {
  expect(texts({ entries: [[START, 900_000]], briefingTime: '20:00' })['briefing-2027-03-10']).toBe(
    'UGX 100,000 to go today | On track at 90%, with the deadline tomorrow at 2:00 PM.',
  );
});

test('an evening briefing says when the goal is met, and a first one does not say Behind', () => {
  const evening = (entries) => texts({ entries, briefingTime: '20:00' })['briefing-2027-03-01'];
  expect(evening([[START, 100_000]])).toMatch(/^Today’s goal is met \|/);
  expect(evening([])).toBe('UGX 100,000 to go today | Just started at 0%, with 10 days left.');
});

test('a completed mission and one met too late are told apart', () => {
  expect(texts({ entries: [[START, 1_100_000]] })['weekly-2027-03-07']).toMatch(
    /Completed, at 110% of your target.$/,
  );
  expect(texts({ entries: [[START + 10 * DAY + HOUR, 1_000_000]] })['briefing-2027-03-12']).toMatch(
    /^Target reached after the deadline/,
  );
});

test('until the user chooses to show amounts, today’s goal is a share of the target', () => {
  const hidden = texts({ entries: [[START, 280_000]], reminderAmountsShown: false });
  expect(hidden['briefing-2027-03-04']).toBe(
    '10.3% of your target to go today | On track at 28%, with 8 days left.',
  );
  expect(Object.values(hidden).join()).not.toMatch(/UGX|000/);
});

test('only the last of each kind in the window asks the user to open the app', () => {
  const asking = (options) =>
    Object.entries(texts({ entries: [], ...options }))
      .filter(([, text]) => text.includes('Open the app'))
      .map(([id]) => id);
  expect(asking({ days: 200 })).toEqual(['weekly-2027-04-11', 'briefing-2027-04-14']);
  expect(asking({ days: 200, restDays: [3] })).toEqual(['weekly-2027-04-11', 'briefing-2027-04-13']);
  expect(asking({ days: 10 })).toEqual([]);
});

test('the fullest plan fits in the 64 that iOS keeps', () => {
  const everyOtherDay = Array.from({ length: 30 }, (_, index) => [START + 2 * index * DAY, 1]);
  const ids = Object.keys(texts({ entries: everyOtherDay, days: 200 }));
  expect(ids.filter((id) => id.startsWith('streak'))).toHaveLength(7);
  expect(ids.length).toBeLessThanOrEqual(64);
});
