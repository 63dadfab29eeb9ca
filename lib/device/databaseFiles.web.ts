// expo-sqlite's worker holds its files for as long as the page lives, and cannot start twice in one page.
// So whatever needs them free is done after a reload.

const SQLITE_FOLDER = 'expo-sqlite';
const SET_ASIDE_FOLDER = 'set-aside';
const START_AFRESH = 'startAfresh';
const RELOADS = 'reloadsToOpen';
const MOST_TRIES = 20;
/** The library's header and one page, which is too little to hold a record. */
const EMPTY_FILE_SIZE = 12_288;

const pause = (milliseconds: number) => new Promise<void>((resolve) => setTimeout(resolve, milliseconds));

const folderNamed = async (name: string) =>
  (await navigator.storage.getDirectory()).getDirectoryHandle(name, { create: true });

async function removeFolder(name: string, triesLeft = MOST_TRIES): Promise<void> {
  await folderNamed(name);
  await (
    await navigator.storage.getDirectory()
  )
    .removeEntry(name, { recursive: true })
    .catch(async (error) => {
      if (triesLeft === 0) throw error;
      await pause(250);
      await removeFolder(name, triesLeft - 1);
    });
}

async function sqliteFiles(): Promise<File[]> {
  const files = [];
  for await (const handle of (await folderNamed(SQLITE_FOLDER)).values()) {
    if (handle.kind === 'file') files.push(await handle.getFile());
  }
  return files;
}

export const readDatabaseFiles = async () =>
  Promise.all((await sqliteFiles()).map(async (file) => new Uint8Array(await file.arrayBuffer())));

export async function setDatabaseAside(): Promise<void> {
  const folder = await folderNamed(SET_ASIDE_FOLDER);
  for (const file of await sqliteFiles()) {
    const copy = await folder.getFileHandle(file.name, { create: true });
    await file.stream().pipeTo(await copy.createWritable());
  }
  sessionStorage.setItem(START_AFRESH, 'true');
}

export const deleteSetAsideFiles = () => removeFolder(SET_ASIDE_FOLDER);

/** Mends what the user need not hear of: the last page's worker still closing, and a first load cut short. */
export async function withFilesReady<Opened>(open: () => Promise<Opened>): Promise<Opened> {
  const isOnlyTab = new Promise<boolean>((resolve) =>
    navigator.locks.request(SQLITE_FOLDER, () => new Promise(() => resolve(true))),
  );
  if (sessionStorage.getItem(START_AFRESH)) {
    sessionStorage.removeItem(START_AFRESH);
    await removeFolder(SQLITE_FOLDER);
  }
  const reloads = Number(sessionStorage.getItem(RELOADS));
  sessionStorage.removeItem(RELOADS);

  try {
    return await open();
  } catch (error) {
    if (/NoModificationAllowed/.test(String(error))) {
      if (reloads >= MOST_TRIES || !(await Promise.race([isOnlyTab, pause(1000)]))) throw error;
      await pause(250);
    } else {
      if (reloads > 0 || (await sqliteFiles()).some(({ size }) => size > EMPTY_FILE_SIZE)) throw error;
      sessionStorage.setItem(START_AFRESH, 'true');
    }
    sessionStorage.setItem(RELOADS, String(reloads + 1));
    location.reload();
    return new Promise(() => {});
  }
}

/** Otherwise a browser that is short of space may clear them. */
export const askToKeepFiles = async () => void (await navigator.storage.persist());
