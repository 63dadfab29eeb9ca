import { DAY, HOUR } from '@/lib/domain/calendar';
import { DEFAULT_SETTINGS } from '@/lib/domain/records';
import { planReminders } from '@/lib/domain/reminderPlan';
import { writeReminders } from '@/lib/domain/reminderText';
import cases from '../fixtures/reminders.json';
import { booksOf, english, plainSpaces, START } from '../support/world';

const settingsOf = ({ settings }) => ({
  ...DEFAULT_SETTINGS,
  ...settings,
  briefingEnabled: 'briefingTime' in settings,
  weeklyEnabled: 'weeklyTime' in settings,
  streakWarningEnabled: settings.streakWarning === true,
});

test.each(cases)('$name', (example) => {
  setZone(example.zone);
  const plan = planReminders(booksOf(example), settingsOf(example), Date.parse(example.now));
  expect(plan).toMatchObject(
    example.expect.map((reminder) => ({ ...reminder, at: Date.parse(reminder.at) })),
  );
  expect(plan.map(({ id }) => id)).toEqual(
    example.expect.map(({ kind, at }) => `${kind}-${at.slice(0, 10)}`),
  );
});

const ALL_ON = {
  ...DEFAULT_SETTINGS,
  briefingEnabled: true,
  weeklyEnabled: true,
  streakWarningEnabled: true,
};

function texts({ entries, days = 10, reminderAmountsShown = true }) {
  const books = booksOf({
    mission: { targetMinor: 1_000_000, startAt: START, deadlineAt: START + days * DAY },
    entries,
  });
  const plan = writeReminders(books, { ...ALL_ON, reminderAmountsShown }, START + HOUR, english);
  return Object.fromEntries(plan.map(({ id, title, body }) => [id, plainSpaces(`${title} | ${body}`)]));
}

test('the wording follows a mission from ahead to missed, main figure first', () => {
  expect(texts({ entries: [[START, 280_000]] })).toMatchObject({
    'briefing-2027-03-02':
      'UGX 72,000 needed today | Ahead at 28%, with 10 days left. Yesterday: UGX 280,000. Nicely done.',
    'streak-2027-03-02': '1-day streak at risk | Log today’s income before midnight to keep it going.',
    'briefing-2027-03-04':
      'UGX 90,000 needed today | On track at 28%, with 8 days left. Nothing logged yesterday. Keep it steady.',
    'briefing-2027-03-06':
      'UGX 120,000 needed today | Behind at 28%, with 6 days left. Nothing logged yesterday. Every entry closes the gap.',
    'weekly-2027-03-07':
      'UGX 280,000 this week, from 1 entry | Up UGX 280,000 on the week before. Behind at 28%, with 4 days left.',
    'briefing-2027-03-11': expect.stringMatching(
      /^UGX 720,000 needed on the last day \| Behind at 28%, with 1 day left/,
    ),
    'briefing-2027-03-12': expect.stringMatching(
      /^UGX 720,000 short as your mission ends .* Extend the deadline/,
    ),
    'weekly-2027-03-14':
      'No income logged this week | Down UGX 280,000 on the week before. Deadline missed, with 28% earned.',
  });
});

test('a completed mission and one met too late are told apart', () => {
  expect(texts({ entries: [[START, 1_100_000]] })['weekly-2027-03-07']).toMatch(
    'Completed, at 110% of your target.',
  );
  expect(texts({ entries: [[START + 10 * DAY + HOUR, 1_000_000]] })['briefing-2027-03-12']).toMatch(
    /^Target reached after the deadline/,
  );
});

test('no amount appears until the user has chosen to show them', () => {
  const hidden = texts({ entries: [[START, 280_000]], reminderAmountsShown: false });
  expect(hidden['briefing-2027-03-02']).toBe(
    '28% of your target so far | Ahead at 28%, with 10 days left. Nicely done.',
  );
  expect(Object.values(hidden).join()).not.toMatch(/UGX|000/);
});

test('only the last of each kind in the window asks the user to open the app', () => {
  const asking = (days) =>
    Object.entries(texts({ entries: [], days }))
      .filter(([, text]) => text.includes('Open the app'))
      .map(([id]) => id);
  expect(asking(200)).toEqual(['weekly-2027-04-11', 'briefing-2027-04-14']);
  expect(asking(10)).toEqual([]);
});

test('the fullest plan fits in the 64 that iOS keeps', () => {
  const everyOtherDay = Array.from({ length: 30 }, (_, index) => [START + 2 * index * DAY, 1]);
  const ids = Object.keys(texts({ entries: everyOtherDay, days: 200 }));
  expect(ids.filter((id) => id.startsWith('streak'))).toHaveLength(7);
  expect(ids.length).toBeLessThanOrEqual(64);
});
