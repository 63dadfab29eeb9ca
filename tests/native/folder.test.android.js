import { screen } from 'expo-router/testing-library';
import { readBackup } from '@/lib/domain/files/backup';
import { device } from '../support/deviceStandIns';
import { id, launch, tap, withMission } from './phone';

test('a backup can go to a folder, and backing out of that is no backup', async () => {
  await (await withMission()).log(4000);
  await launch();
  for (const testId of ['tab-settings', 'save-backup', 'confirm']) await tap(testId);
  expect(id('save-backup')).toHaveTextContent(/No backup made yet/);
  expect(screen.queryByTestId('toast')).toBeNull();

  device.pickedFolder = 'Documents';
  for (const testId of ['save-backup', 'confirm']) await tap(testId);
  expect(readBackup(device.files.get('Documents/income-backup-2027-03-01.json')).entries).toHaveLength(1);
  expect(id('save-backup')).toHaveTextContent(/Last backup: Today/);
});
