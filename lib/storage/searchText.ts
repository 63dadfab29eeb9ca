import type { Entry } from '@/lib/domain/records/records';
import { fold } from '@/lib/domain/text/fold';
import { type Sql, table } from './sql';

type Searchable = Pick<Entry, 'note' | 'source'>;

export const searchTextOf = ({ note, source }: Searchable) => fold(`${note ?? ''} ${source}`);

/** For the migration that follows a change to `fold`. */
export async function rebuildSearchText(sql: Sql): Promise<void> {
  const noted = await table<Searchable & { position: number; searchText: string }>(sql, 'entries', [
    'position',
    'note',
    'source',
    'searchText',
  ]).select('WHERE note NOT NULL');
  const outdated = noted.filter((entry) => entry.searchText !== searchTextOf(entry));
  await sql.runAsync(
    'UPDATE entries SET searchText = value ->> 1 FROM json_each(?) WHERE position = value ->> 0',
    [JSON.stringify(outdated.map((entry) => [entry.position, searchTextOf(entry)]))],
  );
}
