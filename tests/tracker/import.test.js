import * as fc from 'fast-check';
import { totalUpTo } from '@/lib/domain/entries/ledger';
import { writeCsv } from '@/lib/domain/files/csv';
import { awaitsCelebration } from '@/lib/domain/missions/milestones';
import { CURRENCY_CODES } from '@/lib/domain/money/currencies';
import { SOURCES } from '@/lib/domain/records/records';
import { DAY, HOUR, isoDate, wallTime } from '@/lib/domain/time/calendar';
import { dump } from '../support/sqlite';
import { csvRequest, MISSION, openWorld, START } from '../support/world';

const QUARTER = { ...MISSION, currency: 'USD', startOn: Date.parse('2027-01-01T12:00:00+03:00') };
const described = ({ occurredAt, amountMinor, source, note }) => [
  isoDate(occurredAt),
  wallTime(occurredAt),
  amountMinor,
  source,
  note,
];

async function preview(text, choices, mission = QUARTER) {
  return (await openWorld({ mission })).tracker.previewImport(csvRequest(text, choices));
}

test('an export comes back whole, and importing it again adds nothing', async () => {
  const entry = fc.record({
    amountMinor: fc.oneof(fc.constant(5000), fc.integer({ min: 1, max: 1e12 })),
    source: fc.constantFrom(...SOURCES),
    note: fc.oneof(
      fc.constantFrom('', 'transfer'),
      fc.string({ unit: 'grapheme' }),
      fc.string({ unit: fc.constantFrom(...`=+-@;,'" \t\na`) }),
    ),
    occurredAt: fc.oneof(fc.constant(START), fc.integer({ min: START - 400 * DAY, max: START + 20 * DAY })),
  });
  const zones = fc.constantFrom('Africa/Kampala', 'America/New_York', 'Asia/Kathmandu');
  await fc.assert(
    fc.asyncProperty(
      zones,
      fc.constantFrom(...CURRENCY_CODES),
      fc.array(entry, { minLength: 1 }),
      async (zone, currency, drafts) => {
        setZone(zone);
        const [from, to] = [
          await openWorld({ mission: { ...MISSION, currency } }),
          await openWorld({ mission: { ...MISSION, currency } }),
        ];
        for (const draft of [...drafts, drafts[0]]) await from.log(draft.amountMinor, draft);
        const { entries, missions } = await from.tracker.allRecords();
        const request = csvRequest(writeCsv(entries, missions), { movesStartBack: true });

        for (const world of [to, to, from]) {
          await world.tracker.importEntries(request);
          expect((await world.tracker.allRecords()).entries.map(described).sort()).toEqual(
            entries.map(described).sort(),
          );
        }
        expect(totalUpTo(to.progress().ledger, Infinity)).toBe(totalUpTo(from.progress().ledger, Infinity));
      },
    ),
    { numRuns: 60 },
  );
});

test.each([
  ['clean', 'date,amount,note\n2027-01-31,1250.50,Logo\n2027-02-01,40,'],
  [
    'semicolons, a BOM and decimal commas',
    '\ufeffDate;Amount;Note\r\n31.01.2027;1.250,50;Logo\r\n01.02.2027;40,00;\r\n',
  ],
  ['tabs and old Mac line ends', 'NOTE\tAMOUNT\tDATE\rLogo\t$1,250.50\t1/31/27\r\t$40\t2/1/27'],
  [
    'a title, gaps, extra columns and a total',
    'Income, 2027\n\n,,,\nRef,Date paid,Amount (USD),Notes\n1,31 Jan 2027,"1,250.50",Logo\n\n2,1-Feb-27,40,\n,Total,"1,290.50",',
  ],
  [
    'a delimiter hint and long dates',
    'sep=;\n date ; amount ; note\nSunday, January 31st, 2027;1 250,5 USD; Logo\nFeb 1, 2027;40;',
  ],
])('a file with %s', async (_, text) => {
  expect((await preview(text)).added.map(described)).toEqual([
    ['2027-01-31', '12:00', 125_050, 'Other', 'Logo'],
    ['2027-02-01', '12:00', 4000, 'Other', null],
  ]);
});

test.each([
  ['2027-01-31 14:05', '14:05'],
  ['2027-01-31T14:05:59', '14:05'],
  ['2027-01-31T11:05:00.000Z', '14:05'],
  ['2027-01-31T12:05+0100', '14:05'],
  ['31/01/2027 2:05\u202fPM', '14:05'],
  ['1/31/27 12:05 am', '00:05'],
  ['31.01.2027 14.05', '14:05'],
  ['31 Jan 2027 at 2pm', '14:00'],
])('the date and time %s', async (cell, time) => {
  expect(described((await preview(`date;amount\n${cell};5`)).added[0]).slice(0, 2)).toEqual([
    '2027-01-31',
    time,
  ]);
});

test('what reads two ways is asked, unless the column settles it', async () => {
  const text = 'date;amount\n03/02/2027;1.250';
  expect(await preview(text)).toMatchObject({
    added: [],
    doubtfulDate: '03/02/2027',
    doubtfulAmount: '1.250',
  });
  const first = async (...request) => described((await preview(...request)).added[0]).slice(0, 3);
  expect(await first(text, { dateOrder: 'month-first', decimalMark: ',' })).toEqual([
    '2027-03-02',
    '12:00',
    125_000,
  ]);
  expect(await first(`${text}\n13/02/2027;7,5`)).toEqual(['2027-02-03', '12:00', 125_000]);
  expect((await preview(`${text}\n13/02/2027;7.5`)).leftOut).toMatchObject([{ line: 2 }]);
  expect((await preview(`${text}\n13/02/2027;7\n02/13/2027;7`)).doubtfulDate).toBe('03/02/2027');
  expect(await first('date;amount\n2027-02-02;1.250', {}, { ...QUARTER, currency: 'UGX' })).toContain(1250);
});

test.each(['Day;Paid;For\n', ''])('columns headed %j can be chosen', async (header) => {
  const text = `${header}2027-01-31;12,50;Logo, large\n2027-02-01;3,00;`;
  expect(await preview(text)).toMatchObject({ isSettled: false, added: [] });
  expect((await preview(text, { date: 0, amount: 1, note: 2 })).added).toMatchObject([
    { amountMinor: 1250, note: 'Logo, large' },
    { amountMinor: 300 },
  ]);
});

test('each row left out has its line and reason', async () => {
  const rows = [
    ['2027-01-31,0,,,', 'zero or less'],
    ['2027-01-31,(5.00),,,', 'zero or less'],
    ['2027-01-31,5,,Expense,', 'marked “Expense”'],
    ['2027-01-31,5,EUR,,', 'another currency'],
    ['2027-01-31,€5,,,', '“€5” is not an amount in USD'],
    ['2027-02-30,5,,,', '“2027-02-30” is not a date'],
    ['2027-01-31 25:00,5,,,', 'not a date'],
    [',5,,,', 'no date'],
    [`2027-01-31,5,,,${'x'.repeat(201)}`, 'too long'],
    ['2026-12-31,5,,,', 'before the mission’s start'],
  ];
  const text = [
    'date,amount,currency,type,note',
    '2027-01-31,5,$,Income,"two\nlines"',
    ...rows.map(([row]) => row),
  ].join('\n');
  expect(await preview(text)).toMatchObject({
    added: [{ note: 'two\nlines' }],
    leftOut: rows.map(([, reason], index) => ({ line: index + 4, reason: expect.stringContaining(reason) })),
  });
  expect((await preview('date,Amount (EUR)\n2027-01-31,5')).leftOut[0].reason).toMatch('another currency');
});

test.each([
  ['a workbook', Buffer.from('504b030414000600', 'hex')],
  ['not UTF-8', Buffer.from('date,amount,note\n2027-01-31,5,Café', 'latin1')],
  ['not UTF-8', Buffer.from('\ufeffdate\tamount\n2027-01-31\t5', 'utf16le')],
  ['not UTF-8', Buffer.from('date\tamount\n2027-01-31\t5', 'utf16le')],
  ['use Restore a backup', '{"format": "income-goal-tracker"}'],
  ['is empty', '\ufeff\n'],
  ['no rows', 'date,amount\n'],
  ['quotation marks on line 3', 'date,amount,note\n2027-01-31,5,\n2027-01-31,5,"open\n2027-01-31,6,'],
  ['too many rows', `date,amount${'\n2027-01-31,5'.repeat(100_001)}`],
])('a refusal says: %s', (cause, file) => {
  expect(() => csvRequest(file)).toThrow(cause);
});

test('rows go to their missions, move the start only if asked, and lead to one celebration', async () => {
  const world = await openWorld({
    now: START - 9 * DAY,
    mission: { ...MISSION, deadlineAt: START - 5 * DAY },
  });
  world.now = START - 5 * HOUR;
  await world.tracker.startMission(MISSION);
  const text = 'date,amount\n2027-02-22,7\n2027-02-27,300000\n2027-03-01,500000';

  await world.tracker.importEntries(csvRequest(text));
  expect([world.progress().pace.earnedMinor, world.progress().mission.startAt]).toEqual([500_000, world.now]);
  world.now += HOUR;
  await world.tracker.importEntries(csvRequest(text, { movesStartBack: true }));
  expect([world.progress().pace.earnedMinor, isoDate(world.progress().mission.startAt)]).toEqual([
    800_000,
    '2027-02-27',
  ]);
  expect(dump(world.sql).entries[0]).toMatchObject({
    amountMinor: 7,
    missionId: world.state().missions[0].id,
  });
  expect(world.state().milestones.filter(awaitsCelebration)).toMatchObject([{ label: '75%' }]);
});
