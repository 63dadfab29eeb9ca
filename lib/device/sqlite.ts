import { openDatabaseAsync, type SQLiteExecuteAsyncResult, type SQLiteStatement } from 'expo-sqlite';
import type { Sql, SqlValue } from '@/lib/storage/sql';

export const DATABASE_NAME = 'income.db';

export async function openSqlite(): Promise<Sql> {
  const connection = await openDatabaseAsync(DATABASE_NAME);
  // Values are always bound, so there are few of these. The library finalizes them as it closes.
  const statements = new Map<string, SQLiteStatement>();

  async function execute<Row, Result>(
    source: string,
    params: SqlValue[],
    read: (result: SQLiteExecuteAsyncResult<Row>) => Promise<Result>,
  ) {
    const statement = statements.get(source) ?? (await connection.prepareAsync(source));
    statements.set(source, statement);
    try {
      return await read(await statement.executeAsync<Row>(params));
    } catch (error) {
      statements.delete(source);
      // Finalizing a failed statement fails too. The library's shorthands let that error hide the real cause.
      await statement.finalizeAsync().catch(() => {});
      throw error;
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
