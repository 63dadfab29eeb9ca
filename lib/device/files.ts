import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

const APPLE_TYPES = { 'text/csv': 'public.comma-separated-values-text', 'application/json': 'public.json' };

export type MimeType = keyof typeof APPLE_TYPES;
export type PickedFile = Pick<Blob, 'size' | 'arrayBuffer'>;

/** If sharing is unavailable this rejects, and the file stays in the cache. */
export async function shareFile(name: string, mimeType: MimeType, text: string): Promise<void> {
  const file = new File(Paths.cache, name);
  file.write(new TextEncoder().encode(text));
  if (!(await Sharing.isAvailableAsync())) throw new Error('Sharing is unavailable');
  await Sharing.shareAsync(file.uri, { mimeType, UTI: APPLE_TYPES[mimeType] });
}

export async function pickFile(): Promise<PickedFile | null> {
  // Messengers and drives label JSON in many ways, so a type filter would hide real backups.
  const asset = (await getDocumentAsync()).assets?.[0];
  return asset ? new File(asset.uri) : null;
}

/** Removes exports, and the picker's copies of backups. */
export async function clearCachedFiles(): Promise<void> {
  for (const item of Paths.cache.list()) {
    if (item.name.startsWith('income-') || item.name === 'DocumentPicker') item.delete();
  }
}
