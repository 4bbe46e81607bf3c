import { MIGRATIONS } from './schema.js'
import { transaction } from './transaction.js'

export class NewerDatabaseError extends Error {}

/** Brings a database up to this release. One from a later release is left untouched. */
export async function migrate(db) {
  const [{ user_version: version }] = await db.getAllAsync('PRAGMA user_version', [])
  if (version > MIGRATIONS.length) throw new NewerDatabaseError(`Database version ${version}`)
  // A cache of up to 16 MB holds a day's job.
  await db.execAsync(
    'PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA cache_size = -16000'
  )
  for (let step = version; step < MIGRATIONS.length; step++) {
    await transaction(db, () =>
      db.execAsync(`${MIGRATIONS[step]} PRAGMA user_version = ${step + 1};`)
    )
  }
}
