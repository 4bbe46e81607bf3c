import sortBy from 'lodash/sortBy.js'

const CODECS = {
  BOOLEAN: { write: Number, read: Boolean },
  JSON_TEXT: { write: JSON.stringify, read: JSON.parse },
  // Eight decimals are about a millimetre.
  DEGREES_TEXT: {
    write: (list) => JSON.stringify(Array.from(list, (degrees) => Math.round(degrees * 1e8) / 1e8)),
    read: (text) => new Float64Array(JSON.parse(text)),
  },
}

/** The statements for one table, each as `[sql, values]`. Only values come from callers' data. */
function describeTable(name, columnInfo) {
  const columns = columnInfo.map((column) => column.name)
  const keyInfo = columnInfo.filter((column) => column.pk)
  const keys = sortBy(keyInfo, 'pk').map((column) => column.name)
  const codecs = Object.fromEntries(columnInfo.map((column) => [column.name, CODECS[column.type]]))
  const converted = columns.filter((column) => codecs[column])

  const write = (column, value = null) =>
    value !== null && codecs[column] ? codecs[column].write(value) : value
  const valuesOf = (fields) => Object.entries(fields).map((field) => write(...field))
  const each = (fields, test) => Object.keys(fields).map((column) => `${column} ${test} ?`)
  const marks = (list) => `(${list.map(() => '?')})`
  const overwrite = columns
    .filter((column) => !keys.includes(column))
    .map((column) => `${column} = excluded.${column}`)

  return {
    keyOf: (row) => keys.map((key) => row[key]).join('/'),
    decode(row) {
      for (const column of converted) {
        if (row[column] !== null) row[column] = codecs[column].read(row[column])
      }
      return row
    },
    put: (rows) => [
      `INSERT INTO ${name} (${columns}) VALUES ${rows.map(() => marks(columns))}
       ON CONFLICT (${keys}) DO UPDATE SET ${overwrite}`,
      rows.flatMap((row) => columns.map((column) => write(column, row[column]))),
    ],
    update: (where, fields) => [
      `UPDATE ${name} SET ${each(fields, '=')} WHERE ${each(where, 'IS').join(' AND ')}`,
      [...valuesOf(fields), ...valuesOf(where)],
    ],
    remove: (where) => [
      `DELETE FROM ${name} WHERE ${each(where, 'IS').join(' AND ')}`,
      valuesOf(where),
    ],
    page(where, after, size) {
      const order = keys.filter((key) => !(key in where))
      const tests = ['1', ...each(where, 'IS'), ...(after ? [`(${order}) > ${marks(order)}`] : [])]
      return [
        `SELECT * FROM ${name} WHERE ${tests.join(' AND ')} ORDER BY ${keys} LIMIT ${size}`,
        [...valuesOf(where), ...(after ? order.map((key) => after[key]) : [])],
      ]
    },
  }
}

/** Reads the tables' shapes from the database itself, so that the schema is written only once. */
export async function describeTables(db) {
  const columns = await db.getAllAsync(
    `SELECT t.name AS tableName, c.name, c.type, c.pk
     FROM sqlite_schema t, pragma_table_info(t.name) c WHERE t.type = 'table'`,
    []
  )
  const names = [...new Set(columns.map((column) => column.tableName))]
  const columnsOf = (name) => columns.filter((column) => column.tableName === name)
  return Object.fromEntries(names.map((name) => [name, describeTable(name, columnsOf(name))]))
}
