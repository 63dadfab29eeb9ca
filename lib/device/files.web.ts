import { getDocumentAsync } from 'expo-document-picker';
import type { MimeType, PickedFile } from './files';

let lastDownload = '';

export async function shareFile(name: string, mimeType: MimeType, text: string): Promise<void> {
  await clearCachedFiles();
  lastDownload = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href: lastDownload, download: name }).click();
}

export const saveToFolder = null;

export async function withPickedFile<Result>(
  read: (file: PickedFile) => Promise<Result>,
): Promise<Result | null> {
  const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
  return file ? read(file) : null;
}

export async function clearCachedFiles(): Promise<void> {
  URL.revokeObjectURL(lastDownload);
}
