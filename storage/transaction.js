/** expo-sqlite's own helper hides the first error when SQLite has already rolled back. */
export async function transaction(db, work) {
  await db.execAsync('BEGIN IMMEDIATE')
  try {
    await work()
    await db.execAsync('COMMIT')
  } catch (error) {
    await db.execAsync('ROLLBACK').catch(() => {})
    throw error
  }
}
