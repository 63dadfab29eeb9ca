import { askToKeepFiles } from '@/lib/device/databaseFiles';
import { deviceMemory } from '@/lib/device/memory';
import { RecordsLost } from '@/lib/domain/records/damage';
import type { Tracker } from './tracker';

/**
 * Remembers outside the database that it holds records, and in which currency.
 * Without this, one that has lost them would look like a new install.
 */
export const recordsWitness = deviceMemory<string | null>('currencyOfRecords', null);

const currencyOfRecords = ({ store }: Tracker) => store.getState().missions.at(-1)?.currency ?? null;

export async function updateWitness(tracker: Tracker): Promise<void> {
  const known = await recordsWitness.read();
  const currency = currencyOfRecords(tracker);
  if (currency === null || currency === known) return;
  await recordsWitness.write(currency);
  await askToKeepFiles();
}

export async function refuseLostRecords(tracker: Tracker): Promise<void> {
  if (currencyOfRecords(tracker) === null && (await recordsWitness.read()))
    throw new RecordsLost('The database is empty');
}
