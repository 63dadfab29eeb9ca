import type { SqlValue } from './sql';

// Reads rows straight from a database's bytes, since SQLite gives up on a whole table when one page that
// leads to it is lost. The layout is that of https://www.sqlite.org/fileformat2.html.

const PAGE_SIZE = 4096;
const TABLE_LEAF = 13;
/** By serial type. Types 8 and 9 are the numbers 0 and 1, and odd ones from 13 are text. */
const VALUE_SIZES = [0, 1, 2, 3, 4, 6, 8, 8, 0, 0];

function rowAt(bytes: Uint8Array, offset: number, decoder: TextDecoder): SqlValue[] {
  function varint(): number {
    let value = 0;
    do value = value * 128 + (bytes[offset]! & 127);
    while (bytes[offset++]! & 128);
    return value;
  }

  const [length] = [varint(), varint()];
  if (length > PAGE_SIZE) return [];
  const start = offset;
  const headerEnd = start + Math.min(length, varint());
  const row: SqlValue[] = [];
  let valueEnd = headerEnd;
  while (offset < headerEnd) {
    const type = varint();
    const value = bytes.subarray(valueEnd, (valueEnd += VALUE_SIZES[type] ?? (type - 13) / 2));
    if (valueEnd > Math.min(start + length, bytes.length)) return [];
    if (type > 9) row.push(decoder.decode(value));
    else if (value.length === 0) row.push(type ? type - 8 : null);
    else row.push(value.reduce((number, byte) => number * 256 + byte, value[0]! > 127 ? -1 : 0));
  }
  return valueEnd === start + length ? row : [];
}

/** The rows of every table, each as the values of its columns. */
export function scanRows(bytes: Uint8Array): SqlValue[][] {
  const decoder = new TextDecoder();
  const twoBytesAt = (offset: number) => bytes[offset]! * 256 + bytes[offset + 1]!;
  const rows: SqlValue[][] = [];
  for (let page = 0; page < bytes.length; page += PAGE_SIZE) {
    if (bytes[page] !== TABLE_LEAF) continue;
    for (let cell = 0; cell < twoBytesAt(page + 3); cell++)
      rows.push(rowAt(bytes, page + twoBytesAt(page + 8 + 2 * cell), decoder));
  }
  return rows;
}
