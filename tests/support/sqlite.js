import Sqlite from 'better-sqlite3';

/** The app's Sql interface on real SQLite. Like iOS, better-sqlite3 binds every number as a double. */
export function connect(file = ':memory:') {
  const raw = new Sqlite(file);
  const step = (work) => async (source, params) => {
    // Yielding first lets overlapping callers interleave, as they would across the bridge.
    await Promise.resolve();
    sql.beforeStatement(source);
    return work(source, params);
  };
  const sql = {
    raw,
    /** Tests replace this to watch statements or make them fail. */
    beforeStatement: () => {},
    execAsync: step((source) => void raw.exec(source)),
    runAsync: step((source, params) => raw.prepare(source).run(params)),
    getAllAsync: step((source, params) => raw.prepare(source).all(params)),
    closeAsync: async () => void raw.close(),
  };
  return sql;
}

export const dump = ({ raw }) =>
  Object.fromEntries(
    ['missions', 'entries', 'milestones', 'presets', 'settings'].map((table) => [
      table,
      raw.prepare(`SELECT * FROM ${table} ORDER BY rowid`).all(),
    ]),
  );

export function failOn(sql, pattern, message = 'disk I/O error') {
  sql.beforeStatement = (source) => {
    if (pattern.test(source)) throw new Error(message);
  };
  return () => (sql.beforeStatement = () => {});
}
