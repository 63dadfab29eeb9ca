import { readDatabaseFiles, setDatabaseAside } from '@/lib/device/databaseFiles';
import { localeStore } from '@/lib/device/locale';
import { defaultSettings } from '@/lib/domain/records/settings';
import type { Salvage } from '@/lib/storage/salvage';
import { closeServices } from './launch';
import { recordsWitness } from './recordsWitness';

export async function readDamagedDatabase(): Promise<Salvage> {
  await closeServices();
  const { salvage } = await import('@/lib/storage/salvage');
  const { homeCurrency, firstWeekday } = localeStore.getState();
  return salvage(
    await readDatabaseFiles(),
    (await recordsWitness.read()) ?? homeCurrency,
    defaultSettings(firstWeekday),
  );
}

/** The next launch begins with no records. The damaged files stay on the device until Delete all data. */
export async function startOver(): Promise<void> {
  await closeServices();
  await setDatabaseAside();
  await recordsWitness.forget();
}
