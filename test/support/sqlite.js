import initSqlJs from 'sql.js'

const engine = initSqlJs()

/** Real SQLite behind the three calls that the app makes of expo-sqlite. */
export async function openSqlite(bytes) {
  const db = new (await engine).Database(bytes)

  function all(sql, values = []) {
    const statement = db.prepare(sql, values)
    const rows = []
    while (statement.step()) rows.push(statement.getAsObject())
    statement.free()
    return rows
  }

  const sqlite = {
    all,
    run: async (sql, values) => void db.run(sql, values),
    execAsync: async (sql) => void db.exec(sql),
    prepareAsync: async (sql) => ({
      executeAsync: (values) => sqlite.run(sql, values),
      finalizeAsync: async () => {},
    }),
    getAllAsync: async (sql, values) => all(sql, values),
    fileBytes: () => db.export(),
    /** SQLite then fails with "database or disk is full" when it needs another page. */
    fillDisk: () => db.exec('PRAGMA max_page_count = 1'),
    freeDisk: () => db.exec('PRAGMA max_page_count = 1000000'),
  }
  return sqlite
}
