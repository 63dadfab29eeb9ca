import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { writeBackup } from '@/lib/domain/files/backup';
import { sum } from '@/lib/domain/money/arithmetic';
import { isDamage } from '@/lib/domain/records/damage';
import { defaultSettings } from '@/lib/domain/records/settings';
import { salvage } from '@/lib/storage/salvage';
import { closeServices, launchServices } from '@/lib/tracker/launch';
import { recordsWitness } from '@/lib/tracker/recordsWitness';
import { readDamagedDatabase, startOver } from '@/lib/tracker/recovery';
import { progressOf } from '@/lib/tracker/state';
import { device } from '../support/deviceStandIns';
import { generatedBackup, seededRandom } from '../support/generate.mjs';
import { MONDAY, parseBackup, START } from '../support/world';

jest.mock('react-native', () => ({
  Platform: { OS: 'ios' },
  AppState: require('../support/deviceStandIns').appState,
}));
jest.mock('expo-sqlite', () => require('../support/deviceStandIns').sqlite);
jest.mock('expo-file-system', () => require('../support/deviceStandIns').fileSystem);
jest.mock('expo-localization', () => require('../support/deviceStandIns').localization);
jest.mock('expo-sharing', () => require('../support/deviceStandIns').sharing);
jest.mock('expo-document-picker', () => require('../support/deviceStandIns').documentPicker);
jest.mock('expo-notifications', () => require('../support/notificationsStandIn'));
jest.mock('expo-crypto', () => require('node:crypto'));

const PAGE = 4096;
const COUNT = 150;
const backup = parseBackup(
  generatedBackup({ count: COUNT, seed: 3, now: Date.now(), settings: { restDays: [0, 6] } }),
);
const earned = sum(backup.entries.map(({ amountMinor }) => amountMinor));
const folder = mkdtempSync(join(tmpdir(), 'income-'));
const file = join(folder, 'income.db');
let sound;

beforeAll(async () => {
  device.databaseFolder = folder;
  await (await launchServices()).dataFiles.restore(backup);
  await closeServices();
  sound = readFileSync(file);
});
afterEach(closeServices);
afterAll(() => rmSync(folder, { recursive: true }));

/** Uses the app on these bytes. Gives what can be read if that leads to the recovery screen, and null if all works. */
async function launchOn(bytes) {
  await closeServices();
  writeFileSync(file, bytes);
  await recordsWitness.write('UGX');
  try {
    const { tracker, dataFiles } = await launchServices();
    expect(progressOf(tracker.store.getState()).pace.earnedMinor).toBe(earned);
    await tracker.logIncome({ id: 'new', amountMinor: 1, source: 'Sales', note: '' });
    await tracker.deleteEntry('new');
    expect((await tracker.history({ terms: [] }, COUNT)).entries).toHaveLength(COUNT);
    expect((await tracker.allRecords()).entries).toEqual(backup.entries);
    await dataFiles.restore(backup);
    return null;
  } catch (error) {
    if (!isDamage(error)) throw error;
    return parseBackup(writeBackup((await readDamagedDatabase()).records, Date.now()));
  }
}

async function expectRecovery(readable) {
  await startOver();
  const { tracker, dataFiles } = await launchServices();
  for (const restored of [readable, backup]) {
    await dataFiles.restore(restored);
    expect((await tracker.allRecords()).entries).toEqual(restored.entries);
  }
  expect(readdirSync(folder).join()).toMatch('damaged-');
  await dataFiles.deleteAll();
  expect(readdirSync(folder).join()).not.toMatch('damaged-');
}

test('with any one page zeroed, the app works or recovers all but that page, and a good backup restores', async () => {
  const readableCounts = [];
  for (let start = 0; start < sound.length; start += PAGE) {
    const readable = await launchOn(Buffer.from(sound).fill(0, start, start + PAGE));
    if (!readable) continue;
    const entries = readable.entries.filter(({ id }) => id !== 'new');
    expect(backup.entries).toEqual(expect.arrayContaining(entries));
    expect(readable.missions).toMatchObject([
      { currency: 'UGX', targetMinor: backup.missions[0].targetMinor },
    ]);
    readableCounts.push(entries.length);
    await expectRecovery(readable);
  }
  expect(readableCounts[0]).toBe(COUNT);
  expect(readableCounts.length).toBeGreaterThan(15);
  expect(Math.min(...readableCounts)).toBeGreaterThan(COUNT - 35);
});

test('a cut file gives up what is left of it, with its presets and settings', async () => {
  const readable = await launchOn(sound.subarray(0, -2.5 * PAGE));
  expect(readable).toMatchObject({
    missions: backup.missions,
    presets: backup.presets,
    settings: backup.settings,
  });
  expect(readable.entries.length).toBeGreaterThan(COUNT / 2);
  await expectRecovery(readable);
});

test('an empty file on a device that had records is reported, and one emptied on purpose is not', async () => {
  await expectRecovery(await launchOn(''));
  await closeServices();
  expect((await launchServices()).tracker.store.getState().missions).toEqual([]);
});

test('a flipped bit that SQLite reads without complaint is found when the app is put away', async () => {
  const { missionId, amountMinor, occurredAt } = backup.entries[0];
  const [amount, instant] = [Buffer.alloc(2), Buffer.alloc(6)];
  amount.writeInt16BE(amountMinor);
  instant.writeIntBE(occurredAt, 0, 6);
  const inIndex = Buffer.concat([Buffer.from(missionId), instant, amount]);
  const flipped = Buffer.from(sound);
  flipped[sound.indexOf(inIndex) + inIndex.length - 1] ^= 1;
  writeFileSync(file, flipped);

  const { keepCurrent, reminders } = await launchServices();
  let stop;
  const reported = new Promise((resolve) => (stop = keepCurrent(resolve)));
  device.enter('background');
  expect(isDamage(await reported)).toBe(true);
  stop();
  await reminders.sync();
});

test('whatever is salvaged from scrambled bytes makes a valid backup', () => {
  const random = seededRandom(7);
  for (let round = 0; round < 100; round++) {
    const bytes = Buffer.from(sound);
    for (let hit = 0; hit < 200; hit++) bytes[Math.floor(random() * bytes.length)] = random() * 256;
    const { records } = salvage([bytes], 'UGX', defaultSettings(MONDAY));
    expect(parseBackup(writeBackup(records, START)).entries).toHaveLength(records.entries.length);
  }
});
