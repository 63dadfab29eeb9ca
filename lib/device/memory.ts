import AsyncStorage from '@react-native-async-storage/async-storage';

/** A small value that belongs to this device, so it stays out of the database and backups. */
export const deviceMemory = <Value>(key: string, initial: Value) => ({
  read: async (): Promise<Value> => JSON.parse((await AsyncStorage.getItem(key)) ?? 'null') ?? initial,
  write: (value: Value) => AsyncStorage.setItem(key, JSON.stringify(value)),
  forget: () => AsyncStorage.removeItem(key),
});

export async function clearDeviceMemory(): Promise<void> {
  // On iOS, clear() rejects if nothing was ever stored.
  if ((await AsyncStorage.getAllKeys()).length) await AsyncStorage.clear();
}
