import { parse } from 'csv-parse/sync';
import * as fc from 'fast-check';
import { readBackup, writeBackup } from '@/lib/domain/files/backup';
import { writeCsv } from '@/lib/domain/files/csv';
import { guardFormulas, removeGuards } from '@/lib/domain/files/formulaGuard';
import { restoreLosses } from '@/lib/domain/files/restoreLosses';
import { awaitsCelebration } from '@/lib/domain/missions/milestones';
import { CURRENCY_CODES } from '@/lib/domain/money/currencies';
import { MAX_BACKUP_MEGABYTES } from '@/lib/domain/records/limits';
import { SOURCES } from '@/lib/domain/records/records';
import { DAY, HOUR } from '@/lib/domain/time/calendar';
import sample from '../fixtures/backup.json';
import { backupOf } from '../support/generate.mjs';
import { dump } from '../support/sqlite';
import { MISSION, openWorld, parseBackup, START } from '../support/world';

async function csvOf({ tracker }) {
  const { entries, missions } = await tracker.allRecords();
  return writeCsv(entries, missions);
}
const backupText = async ({ tracker, now }) => writeBackup(await tracker.allRecords(), now);

describe('CSV', () => {
  test('an independent parser reads every mission back, oldest first', async () => {
    const world = await openWorld();
    const note = 'Καφές 👨‍👩‍👧, "paid"\nsecond line';
    await world.log(50_000, { note, source: 'Sales' });
    await world.tracker.startMission({ ...MISSION, currency: 'EUR' });
    await world.log(123_450, { occurredAt: START - 13.5 * HOUR });
    await world.log(5, { occurredAt: START + DAY });

    const csv = await csvOf(world);
    expect(csv.startsWith('\ufeffdate,time,amount,currency,source,note\r\n')).toBe(true);
    expect(parse(csv, { bom: true, from: 2 })).toEqual([
      ['2027-03-01', '00:30', '1234.50', 'EUR', 'Business', ''],
      ['2027-03-01', '14:00', '50000', 'UGX', 'Sales', note],
      ['2027-03-02', '14:00', '0.05', 'EUR', 'Business', ''],
    ]);
  });

  test('a note that a spreadsheet would run gets an apostrophe, in the file only', async () => {
    const world = await openWorld();
    const notes = ['=1+1', '-deposit', '+256', '@home', '\ttab', '\rreturn', '=A1\nsecond line'];
    await world.tracker.replaceRecords(
      parseBackup(backupOf({ now: START, entries: notes.map((note) => ({ note })) })),
    );
    expect(parse(await csvOf(world), { bom: true, columns: true }).map(({ note }) => note)).toEqual(
      notes.map((note) => `'${note}`),
    );
    expect(dump(world.sql).entries.map(({ note }) => note)).toEqual(notes);
  });

  test('no part of a note starts a formula wherever a spreadsheet splits, and the guards come off again', () => {
    expect(guardFormulas('a;=1+1\n-2\t"@x')).toBe(`a;'=1+1\n'-2\t'"@x`);
    fc.assert(
      fc.property(fc.string({ unit: fc.constantFrom(...`=+-@;,'" \t\r\na`) }), (note) => {
        expect(guardFormulas(note)).not.toMatch(/(^|[;\t\r\n])[" ]*[=+\-@]/);
        expect(removeGuards(guardFormulas(note))).toBe(note);
      }),
      { numRuns: 2000 },
    );
  });
});

describe('backup', () => {
  const pretty = JSON.stringify(sample, null, 2);

  test.each([
    ['as released', pretty],
    ['with a BOM', `\ufeff${pretty}`],
    ['with CRLF', `${pretty}\n`.replaceAll('\n', '\r\n')],
    ['with tabs', JSON.stringify(sample, null, '\t')],
    ['with an offset', pretty.replace('2027-03-11T11:00:00.000Z', '2027-03-11T14:00:00+03:00')],
  ])('format 1 restores whole %s', async (_, text) => {
    const world = await openWorld({ now: Date.parse(sample.exportedAt) });
    await world.tracker.replaceRecords(parseBackup(text));
    expect(JSON.parse(await backupText(world))).toEqual({
      ...sample,
      settings: { ...sample.settings, restDays: [] },
    });
    expect(world.progress().pace.earnedMinor).toBe(265_000);
  });

  const altered = (change) => {
    const file = JSON.parse(pretty);
    change(file);
    return file;
  };

  test.each([
    ['incomplete or damaged', pretty.slice(0, 900)],
    ['is empty', ''],
    ['use Import CSV', '\ufeffdate,time,amount,currency,source,note\r\n'],
    ['not a backup from this app', '[1, 2]'],
    ['newer version', altered((file) => (file.version = 2))],
    [
      'amountMinor of entry 2 cannot be used. The amount must be more than zero.',
      altered((file) => (file.entries[1].amountMinor = -5)),
    ],
    ['amountMinor of entry 1 must be a whole number', altered((file) => (file.entries[0].amountMinor = 1.5))],
    ['entry 3 has a duplicate id', altered((file) => (file.entries[2].id = file.entries[0].id))],
    ['entry 1 belongs to a mission that is missing', altered((file) => (file.entries[0].missionId = 'gone'))],
    [
      'more than one current mission',
      altered((file) => file.missions.push({ ...file.missions[0], id: 'b', status: 'missed' })),
    ],
    [
      'currency of mission 1 cannot be used. That is not one of',
      altered((file) => (file.missions[0].currency = 'XXX')),
    ],
    [
      'mission 1 does not start before',
      altered((file) => (file.missions[0].startAt = file.missions[0].deadlineAt)),
    ],
    [
      'occurredAt of entry 1 must be a date',
      altered((file) => (file.entries[0].occurredAt = '2027-02-30T10:00:00Z')),
    ],
    [
      'occurredAt of entry 2 must be a date',
      altered((file) => (file.entries[1].occurredAt = '2027-03-01T10:00:00')),
    ],
    [
      'note of entry 1 cannot be used. The note is too long',
      altered((file) => (file.entries[0].note = 'x'.repeat(201))),
    ],
    ['milestone 2 repeats', altered((file) => (file.milestones[1].label = '25%'))],
    ['settings.briefingTime must be a time', altered((file) => (file.settings.briefingTime = '25:00'))],
    ['entries is missing', altered((file) => delete file.entries)],
  ])('a bad file is told: %s', (cause, file) => {
    expect(() => parseBackup(file)).toThrow(cause);
  });

  test.each(['latin1', 'utf16le'])('a file saved as %s is refused, not misread', (encoding) => {
    expect(() => readBackup(Buffer.from(pretty, encoding))).toThrow('not UTF-8');
  });

  test('a restore celebrates nothing', async () => {
    const world = await openWorld();
    const backup = parseBackup(backupOf({ now: START, entries: [{ amountMinor: 600_000 }] }));

    await world.tracker.replaceRecords(backup);
    await world.relaunch();
    expect([world.reached(), world.state().milestones.some(awaitsCelebration)]).toEqual([
      ['25%', '50%'],
      false,
    ]);
  });

  test('a restore says what this device has that the file lacks or holds differently', async () => {
    const world = await openWorld();
    const entry = await world.log(2500);
    const backup = parseBackup(await backupText(world));
    const losses = async () => restoreLosses(await world.tracker.allRecords(), backup);
    world.now += 20 * DAY;
    await world.tracker.setToNow('lastBackupAt');
    expect(await losses()).toEqual([]);

    await world.tracker.editEntry({ ...entry, amountMinor: 25_000, note: 'corrected' });
    expect(await losses()).toEqual(['1 entry here is different in it and would be overwritten.']);
    await world.log(1);
    await world.tracker.editMission({ ...MISSION, name: 'Renamed' });
    await world.tracker.addMilestone({ label: 'Rent', thresholdMinor: 9 });
    await world.tracker.savePresets([1]);
    await world.tracker.changeSettings({ restDays: [0] });
    expect(await losses()).toEqual([
      '1 entry here is not in it and would be lost.',
      '1 entry here is different in it and would be overwritten.',
      'It differs from this device in its missions, milestones, presets, settings.',
    ]);

    await world.tracker.changeSettings({ amountsHidden: true });
    await world.tracker.replaceRecords(backup);
    expect(world.state().settings).toMatchObject({
      lastBackupAt: world.now,
      amountsHidden: true,
      restDays: [],
    });
  });

  test.each([
    ['a photo', Buffer.from('ffd8ffe000104a46494600010100002c01', 'hex')],
    ['nested brackets', Buffer.alloc(2e7, '[')],
    [
      'nested brackets under a header',
      Buffer.from(`{"format":"income-goal-tracker","entries":${'['.repeat(2e7)}`),
    ],
  ])('%s is not a backup, and is never parsed', (_, bytes) => {
    const parsing = jest.spyOn(JSON, 'parse');
    expect(() => readBackup(bytes)).toThrow('not a backup from this app');
    expect(parsing.mock.calls.filter(([text]) => text.length > 1e6)).toEqual([]);
    parsing.mockRestore();
  });

  test('what an earlier release wrote for half an emoji, or for equal labels, restores', () => {
    const file = altered(({ entries, missions, milestones }) => {
      entries[0].note = `${'['.repeat(199)}\ufffd\ufffd\ufffd`;
      missions[0].startAt = '1969-12-31T21:00:00.000Z';
      milestones.push({ ...milestones[0], id: 'twin', kind: 'custom' });
    });
    expect(parseBackup(file).entries[0].note).toBe(`${'['.repeat(199)}\ufffd`);
  });

  test.each(['😀', '\x01'])(
    '100,000 of the largest entries, noted in %j, fit the limit',
    async (character) => {
      const world = await openWorld();
      await world.log(1e12, { note: character.repeat(200) });
      const [entry] = JSON.parse(await backupText(world)).entries;
      const line = `${JSON.stringify({ ...entry, id: sample.entries[0].id, missionId: sample.missions[0].id })},\n`;
      expect(Buffer.byteLength(line) * 100_000).toBeLessThan(MAX_BACKUP_MEGABYTES * 2 ** 20);
    },
  );

  test('one is offered once 14 days’ entries are in none, and can be put off for 30 days', async () => {
    const world = await openWorld();
    const { backupIsDue, setToNow } = world.tracker;
    const logDays = async (first, last) => {
      for (let day = first; day <= last; day++) await world.log(1, { occurredAt: START - day * DAY });
    };
    await logDays(1, 13);
    await logDays(1, 13);
    expect(await backupIsDue()).toBe(false);
    await logDays(14, 14);
    expect(await backupIsDue()).toBe(true);

    await setToNow('backupOfferDismissedAt');
    world.now += 30 * DAY - 1;
    expect(await backupIsDue()).toBe(false);
    world.now++;
    expect(await backupIsDue()).toBe(true);

    await setToNow('lastBackupAt');
    expect(await backupIsDue()).toBe(false);
    world.now++;
    await logDays(1, 14);
    expect(await backupIsDue()).toBe(true);
  });

  test('backup, delete all and restore gives the same records', async () => {
    const amount = fc.integer({ min: 1, max: 1e12 });
    const entry = fc.record({
      amountMinor: amount,
      source: fc.constantFrom(...SOURCES),
      note: fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: 'binary-ascii' })),
      occurredAt: fc.oneof(fc.constant(START), fc.integer({ min: START - 900 * DAY, max: START + 20 * DAY })),
    });
    const mission = fc.record({
      targetMinor: amount,
      currency: fc.constantFrom(...CURRENCY_CODES),
      entries: fc.array(entry),
    });
    const settings = fc.record({
      weeklyDay: fc.nat(6),
      restDays: fc.uniqueArray(fc.nat(6), { maxLength: 6 }),
      briefingEnabled: fc.boolean(),
      reminderAmountsShown: fc.boolean(),
    });

    await fc.assert(
      fc.asyncProperty(
        fc.array(mission, { minLength: 1, maxLength: 3 }),
        fc.uniqueArray(amount, { maxLength: 6 }),
        settings,
        async (missions, presets, changes) => {
          const world = await openWorld({ mission: null });
          const { tracker } = world;
          for (const { entries, ...fields } of missions) {
            await tracker.startMission({ ...MISSION, ...fields });
            await tracker.addMilestone({ label: 'Ten times', thresholdMinor: fields.targetMinor * 10 });
            for (const draft of entries) await world.log(draft.amountMinor, draft);
            for (const { id } of world.state().milestones) await tracker.markCelebrated(id);
          }
          await tracker.savePresets(presets);
          await tracker.changeSettings(changes);
          await tracker.setToNow('lastBackupAt');
          const [before, text] = [dump(world.sql), await backupText(world)];

          await tracker.clearRecords();
          expect(Object.values(dump(world.sql)).flat()).toEqual([]);
          await tracker.replaceRecords(parseBackup(text));
          expect(dump(world.sql)).toEqual(before);
        },
      ),
      { numRuns: 50 },
    );
  });
});
