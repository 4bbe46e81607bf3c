// Enough for a row or two. Longer statements are too many and too rare to keep.
const MOST_VALUES_KEPT = 40

/** Runs statements, and keeps those of each save prepared: that is one call to SQLite for three. */
export function createWriter(db) {
  const kept = new Map()
  return async function write(sql, values) {
    const statement = kept.get(sql) ?? (await db.prepareAsync(sql))
    kept.delete(sql)
    try {
      await statement.executeAsync(values)
      if (values.length <= MOST_VALUES_KEPT) kept.set(sql, statement)
    } finally {
      // Finalising a statement that failed reports its error again.
      if (!kept.has(sql)) await statement.finalizeAsync().catch(() => {})
    }
  }
}
