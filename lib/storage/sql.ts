export type SqlValue = string | number | null;

/** The part of expo-sqlite's database that the app uses. */
export interface Sql {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

const ROWS_PER_STATEMENT = 2000;

const AS_JSON = {
  plain: (column: string) => column,
  flag: (column: string) => `json(iif(${column}, 'true', 'false'))`,
  list: (column: string) => `json(${column})`,
};

/**
 * Reads and writes whole records of one table. Rows cross the bridge as one JSON text instead of value
 * by value, which also keeps integers as integers on iOS, where numbers are bound as doubles.
 */
export function table<Row>(
  sql: Sql,
  name: string,
  columns: (keyof Row & string)[],
  kinds: Partial<Record<keyof Row, keyof typeof AS_JSON>> = {},
) {
  const asJson = columns.map((column) => `'${column}', ${AS_JSON[kinds[column] ?? 'plain'](column)}`);
  const upsert = `
    INSERT INTO ${name} (${columns})
    SELECT ${columns.map((_, index) => `value ->> ${index}`)} FROM json_each(?) WHERE true
    ON CONFLICT (id) DO UPDATE SET ${columns.filter((column) => column !== 'id').map((column) => `${column} = excluded.${column}`)}`;

  return {
    async select(clauses: string, params: SqlValue[] = []): Promise<Row[]> {
      const [result] = await sql.getAllAsync<{ json: string }>(
        `SELECT json_group_array(json_object(${asJson})) AS json FROM (SELECT ${columns} FROM ${name} ${clauses})`,
        params,
      );
      return JSON.parse(result!.json);
    },

    /** Inserts each row, or updates the one that has its id. */
    async save(rows: readonly Row[]): Promise<void> {
      for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
        const values = rows
          .slice(start, start + ROWS_PER_STATEMENT)
          .map((row) => columns.map((column) => row[column]));
        await sql.runAsync(upsert, [JSON.stringify(values)]);
      }
    },

    remove: (id: string) => sql.runAsync(`DELETE FROM ${name} WHERE id = ?`, [id]),

    clear: () => sql.execAsync(`DELETE FROM ${name}`),
  };
}
