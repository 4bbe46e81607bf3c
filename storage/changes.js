import isMatch from 'lodash/isMatch.js'

// A change is `{ table, row }` to put a row, `{ table, where, fields }` to update rows, or
// `{ table, where }` to remove them.

const ROWS_PER_INSERT = 500

/** The statements that make the changes. Neighbouring puts to one table share an INSERT. */
export function* statementsFor(changes) {
  let rows = []
  for (const [at, { table, row, where, fields }] of changes.entries()) {
    if (!row) {
      yield fields ? table.update(where, fields) : table.remove(where)
      continue
    }
    rows.push(row)
    const next = changes[at + 1]
    if (next?.row && next.table === table && rows.length < ROWS_PER_INSERT) continue
    yield table.put(rows)
    rows = []
  }
}

/** The rows that match `filter` as they will be once a table's unsaved changes are made. */
export function withChanges(table, rows, filter, changes) {
  if (!changes.length) return rows
  const byKey = new Map(rows.map((row) => [table.keyOf(row), row]))
  for (const { row, where, fields } of changes) {
    if (row) {
      byKey.set(table.keyOf(row), row)
      continue
    }
    for (const [key, held] of byKey) {
      if (!isMatch(held, where)) continue
      if (fields) byKey.set(key, { ...held, ...fields })
      else byKey.delete(key)
    }
  }
  return [...byKey.values()].filter((row) => isMatch(row, filter))
}
