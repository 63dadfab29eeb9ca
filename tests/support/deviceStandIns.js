import { readdirSync, readFileSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { connect } from './sqlite';

const appStateListeners = new Set();

/** The phone around the app: what tests set up, and what the app did to it. */
export const device = {
  reset() {
    Object.assign(device, {
      sql: connect(),
      /** Set this to keep the database in real files, in place of `sql`. */
      databaseFolder: null,
      openError: null,
      locale: { languageTag: 'en-US', regionCode: 'UG' },
      calendar: { timeZone: 'Africa/Kampala', firstWeekday: 2, uses24hourClock: true },
      appGroups: {},
      widgetReloads: 0,
      widgetError: null,
      /** Contents by path. */
      files: new Map(),
      canShare: true,
      shared: [],
      /** What the user picks. Null backs out. */
      picked: null,
      pickedFolder: null,
    });
  },

  enter: (state) => appStateListeners.forEach((listener) => listener(state)),
};
device.reset();

export const appState = {
  addEventListener(_, listener) {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  },
};

export const sqlite = {
  async openDatabaseAsync(name) {
    if (device.openError) throw device.openError;
    const sql = device.databaseFolder
      ? connect(join(device.databaseFolder, name))
      : { ...device.sql, closeAsync: async () => {} };
    return {
      ...sql,
      prepareAsync: async (source) => ({
        async executeAsync(params) {
          const rows = await (sql.raw.prepare(source).reader ? sql.getAllAsync : sql.runAsync)(
            source,
            params,
          );
          return { getAllAsync: async () => rows };
        },
        finalizeAsync: async () => {},
      }),
    };
  },
};

export const localization = { getLocales: () => [device.locale], getCalendars: () => [device.calendar] };

class ExtensionStorage {
  static reloadWidget = () => device.widgetReloads++;

  constructor(group) {
    this.group = group;
  }

  set(key, value) {
    if (device.widgetError) throw device.widgetError;
    device.appGroups[this.group] = { [key]: value };
  }
}
export const appleTargets = { ExtensionStorage };

class File {
  constructor(...path) {
    this.uri = path.map((part) => part.uri ?? part).join('/');
    this.name = this.uri.split('/').at(-1);
    this.size = device.files.get(this.uri)?.length;
  }

  write = (bytes) => device.files.set(this.uri, bytes);
  arrayBuffer = async () => Uint8Array.from(device.files.get(this.uri)).buffer;
  delete = () => device.files.delete(this.uri);
}

class DatabaseFile extends File {
  bytes = async () => readFileSync(this.uri);
  rename = (name) => renameSync(this.uri, join(device.databaseFolder, name));
  delete = () => rmSync(this.uri);
}

class Directory {
  static async pickDirectoryAsync() {
    if (!device.pickedFolder)
      throw Object.assign(new Error('The file picker was cancelled'), { code: 'ERR_PICKER_CANCELLED' });
    return { createFile: (name) => new File(device.pickedFolder, name) };
  }

  list = () =>
    (device.databaseFolder ? readdirSync(device.databaseFolder) : []).map(
      (name) => new DatabaseFile(device.databaseFolder, name),
    );
}

const cache = {
  uri: 'cache',
  list: () =>
    [...device.files.keys()].filter((path) => path.startsWith('cache/')).map((path) => new File(path)),
};
export const fileSystem = { File, Directory, Paths: { cache } };

export const sharing = {
  isAvailableAsync: async () => device.canShare,
  shareAsync: async (uri, { mimeType }) => void device.shared.push({ uri, mimeType }),
};

export const documentPicker = {
  /** iOS always copies the file to tmp. Android gives the user's own unless it is asked for a copy. */
  async getDocumentAsync({ copyToCacheDirectory = true } = {}) {
    if (!device.picked) return { canceled: true, assets: null };
    const onIos = require('react-native').Platform.OS === 'ios';
    const paths = [
      'Downloads/picked',
      onIos && 'tmp/picked',
      copyToCacheDirectory && 'cache/DocumentPicker',
    ].filter(Boolean);
    for (const path of paths) device.files.set(path, device.picked);
    return { assets: [{ uri: paths.at(-1) }] };
  },
};
