import { Refusal } from '@/lib/domain/refusal';
import { MIGRATIONS } from './migrations';
import { createRepository, type Repository } from './repository';
import type { Sql } from './sql';

/** Sole use of the connection, for as long as the work that was given it runs. */
export interface Turn {
  repository: Repository;
  transaction<Result>(work: () => Promise<Result>): Promise<Result>;
  /** Rewrites the files so that nothing deleted can be read from them. */
  scrub(): Promise<void>;
}

/** Runs work in the order asked. Overlapping transactions on one connection would commit each other's rows. */
export type Database = <Result>(work: (turn: Turn) => Promise<Result>) => Promise<Result>;

async function inTransaction<Result>(sql: Sql, work: () => Promise<Result>): Promise<Result> {
  try {
    await sql.execAsync('BEGIN');
    const result = await work();
    await sql.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After some errors, a full disk among them, SQLite has already rolled back and says so.
    await sql.execAsync('ROLLBACK').catch(() => {});
    throw error;
  }
}

async function prepare(sql: Sql): Promise<void> {
  // The app has one connection, and an exclusive lock lets WAL work in browsers, which lack shared memory.
  await sql.execAsync('PRAGMA locking_mode = EXCLUSIVE');
  const [header] = await sql.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const format = header!.user_version;
  if (format > MIGRATIONS.length) {
    throw new Refusal('Your data was saved by a newer version of the app. Update the app to open it.');
  }

  await sql.execAsync(`
    PRAGMA journal_mode = WAL;
    PRAGMA synchronous = FULL;
    PRAGMA foreign_keys = ON;
    PRAGMA secure_delete = ON;
    PRAGMA temp_store = MEMORY;
    PRAGMA cache_size = -40000;
  `);
  for (let step = format; step < MIGRATIONS.length; step++) {
    await inTransaction(sql, () => sql.execAsync(`${MIGRATIONS[step]} PRAGMA user_version = ${step + 1};`));
  }
}

export async function openDatabase(sql: Sql): Promise<Database> {
  try {
    await prepare(sql);
  } catch (error) {
    await sql.closeAsync().catch(() => {});
    throw error;
  }

  const turn: Turn = {
    repository: createRepository(sql),
    transaction: (work) => inTransaction(sql, work),
    scrub: () => sql.execAsync('VACUUM; PRAGMA wal_checkpoint(TRUNCATE);'),
  };
  let queue: Promise<unknown> = Promise.resolve();
  return (work) => {
    const result = queue.then(() => work(turn));
    queue = result.catch(() => {});
    return result;
  };
}
