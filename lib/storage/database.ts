import { Refusal } from '@/lib/domain/records/refusal';
import { MIGRATIONS } from './migrations';
import { createRepository, type Repository } from './repository';
import type { Sql } from './sql';

/** Sole use of the connection, for as long as the work that was given it runs. */
export interface SoleAccess {
  repository: Repository;
  transaction<Result>(work: () => Promise<Result>): Promise<Result>;
  /** Rewrites the files so that nothing deleted can be read from them. */
  scrub(): Promise<void>;
  /** Reads the whole file, and rejects if any of it is damaged. */
  verify(): Promise<void>;
}

/** Runs work in the order asked. Overlapping transactions on one connection would commit each other's rows. */
export type Database = <Result>(work: (access: SoleAccess) => Promise<Result>) => Promise<Result>;

const EMPTY_THE_LOG = 'PRAGMA wal_checkpoint(TRUNCATE)';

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
    const migration = MIGRATIONS[step]!;
    await inTransaction(sql, async () => {
      await (typeof migration === 'string' ? sql.execAsync(migration) : migration(sql));
      await sql.execAsync(`PRAGMA user_version = ${step + 1}`);
    });
  }
}

/** `onError` hears of every failure, whether or not its caller does too. */
export async function openDatabase(sql: Sql, onError?: (error: unknown) => void): Promise<Database> {
  await prepare(sql);

  let queue: Promise<unknown> = Promise.resolve();
  const database: Database = (work) => {
    const result = queue.then(() => work(access));
    queue = result.catch((error) => onError?.(error));
    return result;
  };

  const access: SoleAccess = {
    repository: createRepository(sql),
    async transaction(work) {
      const result = await inTransaction(sql, work);
      // SQLite drops a damaged log without a word, so each commit moves into the main file straight after.
      database(() => sql.execAsync(EMPTY_THE_LOG));
      return result;
    },
    scrub: () => sql.execAsync(`VACUUM; ${EMPTY_THE_LOG}`),
    async verify() {
      const [finding] = await sql.getAllAsync<{ integrity_check: string }>('PRAGMA integrity_check(1)', []);
      if (finding?.integrity_check !== 'ok')
        throw new Error(`The database is malformed: ${finding?.integrity_check}`);
    },
  };
  return database;
}
