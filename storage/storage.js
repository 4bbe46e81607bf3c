import { statementsFor, withChanges } from './changes.js'
import { migrate } from './migrate.js'
import { describeTables } from './tables.js'
import { transaction } from './transaction.js'
import { createWriter } from './writer.js'

// Two and a half samples, so that a save falls between two of them.
const SAVE_AFTER_MS = 500
const RETRY_MS = 2000
const ROWS_PER_READ = 1000

/**
 * One connection and one queue for all database work. Changes are held in memory until a save
 * writes all of them in one transaction. A save that fails keeps them and tries again, and
 * `onFault` hears its error, then null once a save works. Reads see held changes too.
 */
export async function openStorage(db, clock, onFault = () => {}) {
  await migrate(db)
  const tables = await describeTables(db)
  const write = createWriter(db)
  const held = new Map()
  let queue = Promise.resolve()
  let nextSave = null
  let timer = null
  let dueMs
  let failing = false

  function enqueue(task) {
    const result = queue.then(task)
    queue = result.catch(() => {})
    return result
  }

  function hold(change, key = change) {
    held.delete(key)
    held.set(key, change)
  }

  async function writeHeld() {
    nextSave = null
    const batch = [...held]
    if (!batch.length) return
    try {
      await transaction(db, async () => {
        const changes = batch.map(([, change]) => change)
        for (const statement of statementsFor(changes)) await write(...statement)
      })
      for (const [key, change] of batch) if (held.get(key) === change) held.delete(key)
      if (failing) onFault(null)
      failing = false
    } catch (error) {
      if (!failing) onFault(error)
      failing = true
      saveSoon()
    }
  }

  function save() {
    clock.clearTimeout(timer)
    timer = null
    nextSave ??= enqueue(writeHeld)
    return nextSave
  }

  /** For each sample. It looks at the clock itself, since Android stops timers in the background. */
  function saveSoon() {
    if (timer === null) {
      const waitMs = failing ? RETRY_MS : SAVE_AFTER_MS
      dueMs = clock.now() + waitMs
      timer = clock.setTimeout(save, waitMs)
    } else if (clock.now() >= dueMs) {
      save()
    }
  }

  /** Rows in the order of their key, read a page at a time so that saves and samples go on. */
  async function select(name, where = {}) {
    const table = tables[name]
    const unsaved = [...held.values()].filter((change) => change.table === table)
    const rows = []
    for (let page; !page || page.length === ROWS_PER_READ;) {
      page = await enqueue(() => db.getAllAsync(...table.page(where, rows.at(-1), ROWS_PER_READ)))
      rows.push(...page.map(table.decode))
    }
    return withChanges(table, rows, where, unsaved)
  }

  return {
    select,
    put: (name, row) => hold({ table: tables[name], row }, `${name}/${tables[name].keyOf(row)}`),
    update: (name, where, fields) => hold({ table: tables[name], where, fields }),
    remove: (name, where) => hold({ table: tables[name], where }),
    save,
    saveSoon,
  }
}
