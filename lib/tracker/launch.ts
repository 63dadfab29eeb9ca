import { withFilesReady } from '@/lib/device/databaseFiles';
import { openSqlite } from '@/lib/device/sqlite';
import type { Sql } from '@/lib/storage/sql';
import { noteError } from './errorLog';
import { openServices, type Services } from './services';

let connection: Sql | undefined;
let opening: Promise<Services> | undefined;

/** The database opens once, and stays open until `closeServices`. */
export function launchServices(): Promise<Services> {
  opening ??= withFilesReady(async () => openServices((connection = await openSqlite())));
  return opening;
}

/** Lets the next launch start afresh. */
export async function closeServices(): Promise<void> {
  const closing = connection?.closeAsync();
  connection = opening = undefined;
  await closing?.catch((error) => noteError('Closing the database', error));
}
