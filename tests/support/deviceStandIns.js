import { connect } from './sqlite';

/** The phone around the app: what tests set up, and what the app did to it. */
export const device = {
  reset() {
    Object.assign(device, {
      sql: connect(),
      openError: null,
      locale: { languageTag: 'en-US', regionCode: 'UG' },
      calendar: { timeZone: 'Africa/Kampala', firstWeekday: 2, uses24hourClock: true },
      appGroups: {},
      widgetReloads: 0,
      widgetError: null,
      cache: new Map(),
      canShare: true,
      shared: [],
      picked: null,
    });
  },
};
device.reset();

export const sqlite = {
  async openDatabaseAsync() {
    if (device.openError) throw device.openError;
    const { sql } = device;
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
    this.name = this.uri = path.at(-1);
    this.size = device.cache.get(this.name)?.length;
  }

  write = (bytes) => device.cache.set(this.name, bytes);
  arrayBuffer = async () => Uint8Array.from(device.cache.get(this.name)).buffer;
  delete = () => device.cache.delete(this.name);
}
export const fileSystem = {
  File,
  Paths: { cache: { list: () => [...device.cache.keys()].map((name) => new File(name)) } },
};

export const sharing = {
  isAvailableAsync: async () => device.canShare,
  shareAsync: async (uri, { mimeType }) => void device.shared.push({ uri, mimeType }),
};

export const documentPicker = {
  async getDocumentAsync() {
    device.cache.set('DocumentPicker', device.picked);
    return { assets: [{ uri: 'DocumentPicker' }] };
  },
};
