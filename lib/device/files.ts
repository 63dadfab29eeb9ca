import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';

const APPLE_TYPES = {
  'text/csv': 'public.comma-separated-values-text',
  'application/json': 'public.json',
  'text/plain': 'public.plain-text',
};

export type MimeType = keyof typeof APPLE_TYPES;
export type PickedFile = Pick<Blob, 'size' | 'arrayBuffer'>;

/** If sharing is unavailable this rejects, and the file stays in the cache. */
export async function shareFile(name: string, mimeType: MimeType, text: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.write(new TextEncoder().encode(text));
  if (!(await Sharing.isAvailableAsync())) throw new Error('Sharing is unavailable');
  await Sharing.shareAsync(file.uri, { mimeType, UTI: APPLE_TYPES[mimeType] });
}

async function saveInChosenFolder(name: string, mimeType: MimeType, text: string): Promise<boolean> {
  const folder = await Directory.pickDirectoryAsync().catch((error) => {
    if (error.code !== 'ERR_PICKER_CANCELLED') throw error;
  });
  folder?.createFile(name, mimeType).write(new TextEncoder().encode(text));
  return folder !== undefined;
}

/** Android's share sheet may offer no way to keep a file on the phone. Resolves to whether a folder was chosen. */
export const saveToFolder = Platform.OS === 'android' ? saveInChosenFolder : null;

/** Null if the user backs out of the picker. */
export async function withPickedFile<Result>(
  read: (file: PickedFile) => Promise<Result>,
): Promise<Result | null> {
  // Messengers and drives label files in many ways, so a type filter would hide real ones.
  const asset = (await getDocumentAsync({ copyToCacheDirectory: Platform.OS === 'android' })).assets?.[0];
  if (!asset) return null;
  // Either way this is a copy: iOS always makes its own, and without one Android would give the user's file.
  const copy = new File(asset.uri);
  return read(copy).finally(() => copy.delete());
}

/** Removes exports, and any copy of a picked file that a crash left behind. */
export async function clearCachedFiles(): Promise<void> {
  for (const item of Paths.cache.list()) {
    if (item.name.startsWith('income-') || item.name === 'DocumentPicker') item.delete();
  }
}
