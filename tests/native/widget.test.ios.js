import config from '@/app.json';
import { DAY } from '@/lib/domain/time/calendar';
import { device } from '../support/deviceStandIns';
import { MISSION, START } from '../support/world';
import { foreground, id, launch, logPreset, tap, type, withMission } from './phone';

const written = () =>
  JSON.parse(device.appGroups[`group.${config.expo.ios.bundleIdentifier}`].widgetPayload ?? 'null');

beforeEach(async () => {
  await withMission();
  await launch();
});

test('acceptance 12: logging writes the new percentage and asks for a reload', async () => {
  expect(written().timeline[0].percent).toBe('0%');
  const reloads = device.widgetReloads;
  await logPreset(50_000);

  expect(written().timeline[0].percent).toBe('5%');
  expect(written().snapshot).toEqual({
    earnedMinor: 50_000,
    targetMinor: 1_000_000,
    currency: 'UGX',
    deadlineAt: MISSION.deadlineAt,
    requiredDailyMinor: 95_000,
    status: 'Ahead',
    streak: 1,
    updatedAt: expect.closeTo(Date.now(), -3),
  });
  expect(device.widgetReloads).toBe(reloads + 1);
});

test('a failed write keeps the previous snapshot and the save, and a foreground writes again', async () => {
  device.widgetError = new Error('No container');
  await logPreset(50_000);
  expect(id('percent')).toHaveTextContent('5%');
  expect(written().snapshot.earnedMinor).toBe(0);

  device.widgetError = null;
  jest.setSystemTime(START + 5 * DAY);
  await foreground();
  expect(written().snapshot).toMatchObject({
    earnedMinor: 50_000,
    requiredDailyMinor: 190_000,
    status: 'Behind',
  });
});

test('deleting all data clears the snapshot', async () => {
  await tap('tab-settings');
  await tap('delete-all');
  await type('delete-all-word', 'DELETE');
  await tap('confirm');
  expect(written()).toBeNull();
});
