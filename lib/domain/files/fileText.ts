import { Refusal } from '@/lib/domain/records/refusal';

type FileKind = 'empty' | 'workbook' | 'json' | 'table' | 'other';

/** Told from the first bytes alone, and whatever the encoding, so that the wrong file is refused at once. */
export function kindOfFile(bytes: Uint8Array): FileKind {
  const start = String.fromCharCode(...bytes.subarray(0, 2000));
  if (/^(PK\x03\x04|\xd0\xcf\x11\xe0)/.test(start)) return 'workbook';
  const ascii = start.replace(/[\0\x80-\xff]/g, '').trim();
  if (ascii === '') return bytes.length < 2000 ? 'empty' : 'other';
  if (ascii.startsWith('{')) return 'json';
  const isText = /^(\xff\xfe|\xfe\xff)/.test(start) || !/[\x01-\x08]/.test(ascii);
  return isText && /[,;\t]/.test(ascii) && !ascii.startsWith('[') ? 'table' : 'other';
}

export function decodeUtf8(bytes: Uint8Array, remedy: string): string {
  const refusal = () => new Refusal(`This file is not UTF-8 text. ${remedy}`);
  // UTF-16 with no byte order mark is valid UTF-8 too, with a NUL beside each letter.
  if (bytes.subarray(0, 2).includes(0)) throw refusal();
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw refusal();
  }
}
