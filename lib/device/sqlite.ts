import { openDatabaseAsync, type SQLiteExecuteAsyncResult } from 'expo-sqlite';
import type { Sql, SqlValue } from '@/lib/storage/sql';

export const DATABASE_NAME = 'income.db';

export async function openSqlite(): Promise<Sql> {
  const connection = await openDatabaseAsync(DATABASE_NAME);

  async function execute<Row, Result>(
    source: string,
    params: SqlValue[],
    read: (result: SQLiteExecuteAsyncResult<Row>) => Promise<Result>,
  ) {
    const statement = await connection.prepareAsync(source);
    try {
      return await read(await statement.executeAsync<Row>(params));
    } finally {
      // Finalizing a failed statement fails too. The library's shorthands let that error hide the real cause.
      await statement.finalizeAsync().catch(() => {});
    }
  }

  return {
    execAsync: (source) => connection.execAsync(source),
    runAsync: (source, params) => execute(source, params, async () => {}),
    getAllAsync: <Row>(source: string, params: SqlValue[]) =>
      execute(source, params, (result: SQLiteExecuteAsyncResult<Row>) => result.getAllAsync()),
    closeAsync: () => connection.closeAsync(),
  };
}
