import { incomeSince } from '@/lib/domain/entries/periodIncome';
import { searchTerms } from '@/lib/domain/entries/search';
import { CURRENCY_CODES } from '@/lib/domain/money/currencies';
import { DAY, HOUR } from '@/lib/domain/time/calendar';
import { generatedBackup } from '../support/generate.mjs';
import { english, MISSION, openWorld, parseBackup, START } from '../support/world';

async function search({ tracker }, query, { source = null, count = 50 } = {}) {
  const filter = { terms: searchTerms(query, ['UGX', 'EUR'], english), source };
  return { ...(await tracker.history(filter, count)), matches: await tracker.matches(filter) };
}

describe('search', () => {
  let world;
  beforeAll(async () => {
    world = await openWorld();
    await world.log(4000, { note: 'Café' });
    await world.log(40_000, { note: 'ЗАКАЗ', source: 'Sales' });
    await world.log(50, { note: 'logo job', source: 'Freelance' });
    await world.log(700, { note: '50% deposit' });
    await world.log(900, { note: `a_b "it's"; --` });
    await world.tracker.startMission({ ...MISSION, currency: 'EUR' });
    await world.log(1250, { note: 'logo tweak', source: 'Other' });
    await world.log(1905, { note: 'fare', source: 'Other' });
    await world.log(4000, { note: 'forty euros', source: 'Other' });
  });

  test.each([
    ['cafe', ['Café']],
    ['заказ', ['ЗАКАЗ']],
    ['  JOB   logo ', ['logo job']],
    ['50%', ['50% deposit']],
    ['%', ['50% deposit']],
    ['_', [`a_b "it's"; --`]],
    ['it’s"; --', [`a_b "it's"; --`]],
    ['sales', ['ЗАКАЗ']],
    ['4000', ['Café']],
    ['4,000', ['Café']],
    ['UGX 4 000 cafe', ['Café']],
    ['12,5', ['logo tweak']],
    ['€12.50', ['logo tweak']],
    ['12', ['logo tweak']],
    ['12.00', []],
    ...['19', '19.', '19.0', '19.05'].map((query) => [query, ['fare']]),
    ['19.1', []],
    ['logo 50', ['logo job']],
    ['logo rent', []],
    ['1 '.repeat(200), []],
  ])('%j', async (query, notes) => {
    expect((await search(world, query)).entries.map(({ note }) => note)).toEqual(notes);
  });

  test.each([1, 50])('matches are counted and totalled per currency, with %i to a page', async (count) => {
    const { matches } = await search(world, 'logo', { count });
    expect(matches.count).toBe(2);
    expect(matches.totals.due).toEqual(
      expect.arrayContaining([
        { currency: 'EUR', amountMinor: 1250 },
        { currency: 'UGX', amountMinor: 50 },
      ]),
    );
  });

  test.each([12, 100])('%i numbers in every currency stay within SQLite’s limits', async (count) => {
    const terms = searchTerms('111 '.repeat(count), CURRENCY_CODES, english);
    expect((await world.tracker.matches({ terms, source: null })).count).toBe(0);
  });

  test('the source filter narrows a search', async () => {
    expect((await search(world, 'logo', { source: 'Freelance' })).entries).toMatchObject([
      { note: 'logo job' },
    ]);
  });
});

test('a day’s total is whole when the day spans pages, and paging skips no entry at an equal instant', async () => {
  const world = await openWorld();
  await world.log(1000, { occurredAt: START - DAY });
  for (const amount of [1, 2, 4, 8, 16]) await world.log(amount);
  const outline = ({ rows }) =>
    rows.map((row) =>
      row.kind === 'day' ? `total ${row.totals.due[0].amountMinor}` : row.entry.amountMinor,
    );

  const first = await search(world, '', { count: 2 });
  expect(outline(first)).toEqual(['total 31', 16, 8]);
  const all = await search(world, '', { count: 9 });
  expect([outline(all), all.hasMore]).toEqual([['total 31', 16, 8, 4, 2, 1, 'total 1000', 1000], false]);
});

test('days follow the current zone', async () => {
  const world = await openWorld();
  await world.log(1, { occurredAt: START - 10 * HOUR });
  await world.log(2);
  const days = async () => (await search(world, '')).rows.filter(({ kind }) => kind === 'day').length;
  expect(await days()).toBe(1);
  setZone('America/New_York');
  expect(await days()).toBe(2);
});

test('the oldest of 10,000 entries can be found', async () => {
  const world = await openWorld();
  const backup = generatedBackup({ count: 10_000, seed: 7, now: START });
  backup.entries[0].note = 'The very first';
  await world.tracker.replaceRecords(parseBackup(backup));
  expect((await search(world, 'very first')).entries).toMatchObject([{ id: backup.entries[0].id }]);
});

test('notes are trimmed, blank ones are null, and ones that look like other data stay text', async () => {
  const world = await openWorld();
  for (const note of [' \n ', ' 007 ', 'null', '{"a":1}', 'a\0b', 'a\\u0041', '007'])
    await world.log(1, { note });
  expect((await world.tracker.allRecords()).entries.map(({ note }) => note)).toEqual([
    null,
    '007',
    'null',
    '{"a":1}',
    'ab',
    'a\\u0041',
    '007',
  ]);
  expect((await world.tracker.recentNotes()).map(({ note }) => note)).toEqual([
    '007',
    'a\\u0041',
    'ab',
    '{"a":1}',
    'null',
  ]);
});

test('upcoming money is named beside a day’s total and a search’s, and is in neither', async () => {
  const world = await openWorld();
  await world.log(100);
  for (const amount of [20, 3]) await world.log(amount, { occurredAt: START + HOUR });
  const totals = {
    due: [{ currency: 'UGX', amountMinor: 100 }],
    upcoming: [{ currency: 'UGX', amountMinor: 23 }],
  };
  for (const count of [1, 9]) {
    const { rows, matches } = await search(world, 'business', { count });
    expect([rows[0].totals, matches.totals]).toEqual([totals, totals]);
  }
});

test('the source breakdown takes due entries of every mission in the currency, and says when it left others out', async () => {
  const world = await openWorld();
  await world.log(100, { source: 'Sales' });
  await world.tracker.startMission({ ...MISSION, currency: 'EUR' });
  await world.log(9999, { occurredAt: START - 20 * DAY });
  await world.tracker.startMission(MISSION);
  await world.log(200);
  await world.log(700, { occurredAt: START - DAY });
  await world.log(5000, { occurredAt: START + HOUR });
  const since = async (from) => [
    await world.tracker.incomeBySource(from, START + DAY),
    incomeSince(world.state(), from)(from, START).leavesOutOtherCurrencies,
  ];

  expect(await since(START - HOUR)).toEqual([
    [
      { source: 'Business', amountMinor: 200, percent: 67 },
      { source: 'Sales', amountMinor: 100, percent: 33 },
    ],
    false,
  ]);
  expect(await since(START - 50 * DAY)).toMatchObject([[{ percent: 90 }, { percent: 10 }], true]);
});

test('the amounts logged most often are offered as presets', async () => {
  const world = await openWorld();
  for (const amount of [3500, 1500, 3500, 9000, 1500, 3500]) await world.log(amount);
  expect(await world.tracker.frequentAmounts('UGX')).toEqual([3500, 1500]);
  expect(await world.tracker.frequentAmounts('USD')).toEqual([]);
});

test('a search walks the index that holds the searched text, and sorts nothing', async () => {
  const world = await openWorld();
  const { raw } = world.sql;
  const statements = [];
  world.sql.beforeStatement = (source) => statements.push(source);
  await search(world, 'logo');

  const rows = statements.find((source) => source.includes('searchText'));
  const plan = raw.prepare(`EXPLAIN QUERY PLAN ${rows}`).all('logo', 50);
  expect(plan.map(({ detail }) => detail).filter((detail) => /entries|ORDER/.test(detail))).toEqual([
    'SCAN entries USING INDEX entriesByTime',
  ]);
  expect(raw.pragma('index_info(entriesByTime)').map(({ name }) => name)).toContain('searchText');
});
