import { Directory, File } from 'expo-file-system';
import { defaultDatabaseDirectory } from 'expo-sqlite';
import { DATABASE_NAME } from './sqlite';

const SET_ASIDE = 'damaged-';

// Set-aside files stay in SQLite's folder, which is kept out of cloud backups.
const filesStarting = (prefix: string) =>
  new Directory(`file://${defaultDatabaseDirectory}`)
    .list()
    .filter((item): item is File => item instanceof File && item.name.startsWith(prefix));

export const readDatabaseFiles = async (): Promise<Uint8Array[]> =>
  Promise.all(filesStarting(DATABASE_NAME).map((file) => file.bytes()));

/** The connection must be closed. The log goes too, or SQLite would apply it to the next database. */
export async function setDatabaseAside(): Promise<void> {
  const prefix = `${SET_ASIDE}${Date.now()}-`;
  for (const file of filesStarting(DATABASE_NAME)) file.rename(prefix + file.name);
}

export async function deleteSetAsideFiles(): Promise<void> {
  for (const file of filesStarting(SET_ASIDE)) file.delete();
}

/** Only a browser's files need tending around their opening. */
export const withFilesReady = <Opened>(open: () => Promise<Opened>) => open();

/** A phone never clears an app's files unasked. */
export const askToKeepFiles = async () => {};
