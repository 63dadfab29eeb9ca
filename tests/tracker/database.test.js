import { copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { searchTerms } from '@/lib/domain/entries/search';
import { writeBackup } from '@/lib/domain/files/backup';
import { openDatabase } from '@/lib/storage/database';
import { MIGRATIONS } from '@/lib/storage/migrations';
import { explainFailure } from '@/lib/tracker/failures';
import sample from '../fixtures/backup.json';
import { connect, dump } from '../support/sqlite';
import { english, openWorld, parseBackup } from '../support/world';

let folder, file;
beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'income-'));
  file = join(folder, 'income.db');
});
afterEach(() => rmSync(folder, { recursive: true }));

const failureOf = (promise) =>
  promise.then(
    () => null,
    (error) => explainFailure(error, 'unexplained'),
  );

test.each(MIGRATIONS.map((_, index) => index + 1))(
  'a database of format %i opens whole, and takes new entries',
  async (format) => {
    copyFileSync(join(__dirname, `../fixtures/database-${format}.sqlite`), file);
    const world = await openWorld({ sql: connect(file), mission: null, now: Date.parse(sample.exportedAt) });
    expect(JSON.parse(writeBackup(await world.tracker.allRecords(), world.now))).toMatchObject(sample);
    expect(
      (await world.tracker.history({ terms: [{ word: 'cafe', amounts: [] }], source: null }, 5)).entries,
    ).toHaveLength(1);
    expect(world.state().settings.restDays).toEqual(format > 1 ? [0] : []);
    await world.log(35_000);
    expect(world.progress().pace.percent).toBe(30);
    await world.sql.closeAsync();
  },
);

test.each([
  [
    'newer version',
    () =>
      connect(file)
        .raw.exec(`PRAGMA user_version = ${MIGRATIONS.length + 1}`)
        .close(),
  ],
  ['damaged', () => writeFileSync(file, 'not a database '.repeat(500))],
])('a %s file is explained and left untouched', async (cause, create) => {
  create();
  const before = readFileSync(file);
  expect(await failureOf(openDatabase(connect(file)))).toMatch(cause);
  expect(readFileSync(file).equals(before)).toBe(true);
});

test('a full disk is explained, loses nothing, and saving works again once there is room', async () => {
  const world = await openWorld();
  world.sql.raw.pragma('max_page_count = 1');
  let saved = 0;
  let failure;
  while (!(failure = await failureOf(world.log(1, { note: 'x'.repeat(200) })))) saved++;

  expect(failure).toMatch('Storage is full');
  expect([dump(world.sql).entries.length, world.progress().pace.earnedMinor]).toEqual([saved, saved]);
  world.sql.raw.pragma('max_page_count = 1000');
  await world.log(1);
  expect(dump(world.sql).entries).toHaveLength(saved + 1);
});

test('after deleting all data no note is readable in the files, edited or not', async () => {
  const world = await openWorld({ sql: connect(file) });
  const onDisk = () =>
    readdirSync(folder)
      .map((name) => readFileSync(join(folder, name), 'latin1'))
      .join();
  for (let index = 0; index < 200; index++)
    await world.log(1, { id: `e${index}`, note: `Confidential ${index}` });
  await world.tracker.editEntry({ id: 'e7', amountMinor: 1, source: 'Other', note: '' });
  expect(/confidential/i.test(onDisk())).toBe(true);

  await world.tracker.clearRecords();
  await world.tracker.scrub();
  expect(/confidential|school fees/i.test(onDisk())).toBe(false);
  await world.sql.closeAsync();
});

test('format 1 has its search text rebuilt and its half emoji mended', async () => {
  copyFileSync(join(__dirname, '../fixtures/database-1.sqlite'), file);
  const { raw } = connect(file);
  const halfEmoji = (length) => `json_extract('"${'x'.repeat(length - 1)}\\ud83d"', '$')`;
  raw
    .exec(
      `
    UPDATE entries SET note = 'バイト', searchText = 'バイト sales' WHERE position = 1;
    UPDATE entries SET note = ${halfEmoji(200)} WHERE position = 2;
    UPDATE missions SET name = ${halfEmoji(40)};
  `,
    )
    .close();

  const world = await openWorld({ sql: connect(file), mission: null, now: Date.parse(sample.exportedAt) });
  expect((await world.tracker.matches({ terms: searchTerms('ばいと', [], english) })).count).toBe(1);
  await world.log(1_000_000);
  const records = await world.tracker.allRecords();
  expect(parseBackup(writeBackup(records, world.now))).toMatchObject({
    missions: records.missions,
    entries: records.entries,
  });
  await world.sql.closeAsync();
});

test('committed records do not stay in the write-ahead log', async () => {
  const world = await openWorld({ sql: connect(file) });
  for (let count = 0; count < 20; count++) await world.log(1000);
  await world.tracker.recentNotes();
  expect(readFileSync(`${file}-wal`)).toHaveLength(0);
  copyFileSync(file, join(folder, 'alone.db'));
  expect(dump(connect(join(folder, 'alone.db'))).entries).toHaveLength(20);
  await world.sql.closeAsync();
});
