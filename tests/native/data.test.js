import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from 'expo-router/testing-library';
import { device } from '../support/deviceStandIns';
import { system } from '../support/notificationsStandIn';
import { dump } from '../support/sqlite';
import { id, launch, tap, type, withMission } from './phone';

beforeEach(async () => {
  await (await withMission()).log(4000, { note: 'Café, Nile' });
  await launch();
});

test('an export is written with a BOM and shared; without sharing it is kept and the failure shows', async () => {
  device.canShare = false;
  await tap('tab-intel');
  await tap('export-csv');
  expect(id('toast')).toHaveTextContent('Export failed, try again');
  expect(Buffer.from(device.cache.get('income-2027-03-01.csv')).toString()).toBe(
    '\ufeffdate,time,amount,currency,source,note\r\n2027-03-01,14:00,4000,UGX,Business,"Café, Nile"',
  );

  device.canShare = true;
  await tap('export-csv');
  expect(device.shared).toEqual([{ uri: 'income-2027-03-01.csv', mimeType: 'text/csv' }]);
});

test('a file over 100 MB is refused unread', async () => {
  device.picked = { length: 101 * 2 ** 20 };
  await tap('tab-settings');
  await tap('restore-backup');
  expect(screen.getByText(/at most 100 MB/)).toBeOnTheScreen();
});

test('deleting all data also clears notifications, cached files and flags, and a backup brings the records back', async () => {
  await tap('tab-settings');
  for (const testId of ['briefing-toggle', 'confirm', 'send-test', 'save-backup']) await tap(testId);
  expect(id('save-backup')).toHaveTextContent(/Last backup: Today, 14:00/);
  device.picked = device.cache.get('income-backup-2027-03-01.json');
  const traces = async () => [
    Object.values(dump(device.sql)).flat().length,
    system.pending.size,
    system.tray.size,
    device.cache.size,
    (await AsyncStorage.getAllKeys()).length,
  ];

  await tap('delete-all');
  await tap('confirm');
  expect(await traces()).not.toContain(0);
  await type('delete-all-word', 'DELETE ');
  await tap('confirm');
  expect(await traces()).toEqual([0, 0, 0, 0, 0]);
  expect(screen).toHavePathname('/onboarding');

  await tap('restore-backup');
  await tap('confirm');
  expect(id('earned')).toHaveTextContent('UGX 4,000');
});
