import Papa from 'papaparse'
import { unescapeCell } from './csv.js'
import * as cells from './csvCells.js'
import { findColumns } from './csvColumns.js'
import { UNKNOWN } from './stripCollector.js'
import { StripFileError } from './stripLimits.js'

const DELIMITERS = [',', ';', '\t', '|']
const CHUNK_CHARACTERS = 32768
// How far down a header, and the evidence for the file's decimal mark, are looked for.
const PREVIEW_ROWS = 100
const NOT_STRIPS = {
  closed: /^closed/,
  heliport: /^heli/,
  seaplane: /^sea.?plane/,
  balloon: /^balloon/,
}

function findLayout(text) {
  const top = text.slice(0, 2 * CHUNK_CHARACTERS)
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse(top, { delimiter, newline: '\n', preview: PREVIEW_ROWS })
    const headerAt = data.findIndex(findColumns)
    if (headerAt < 0) continue
    const columns = findColumns(data[headerAt])
    if (!columns.name) throw new StripFileError('noNameColumn')
    const under = (column) => data.slice(headerAt + 1).map((row) => row[column?.index] ?? '')
    const marks = cells.elevationMarks(under(columns.elevation), under(columns.lat))
    return { delimiter, header: data[headerAt], headerRow: headerAt + 1, columns, marks }
  }
  throw new StripFileError('noHeader')
}

function readRow(row, where, { header, columns, marks }, { found, nowMs }) {
  const isBlank = (text) => !text.trim()
  if (row.every(isBlank) || row.every((text, at) => text === header[at])) return
  const cell = (role) => unescapeCell(row[columns[role]?.index]?.trim() ?? '')
  const name = cell('name')
  const skip = (code) => found.skip(where, name, { code })

  if (row.every((text) => isBlank(text) || text.startsWith('#'))) return skip('tagRow')
  // An unquoted comma has moved every cell after it, so none of them can be trusted.
  if (!row.slice(columns.count).every(isBlank)) return skip('extraCells')
  const kinds = [cell('type'), cell('status')].map((text) => text.toLowerCase())
  const [unfit] = Object.entries(NOT_STRIPS).find(([, is]) => kinds.some((k) => is.test(k))) ?? []
  if (unfit) return skip(unfit)

  const position = cells.readPositionCells(cell, columns)
  const role = cell('heading') ? 'heading' : 'runway'
  const numbersOnly = cells.isRunwayNumber(cell(role), role === 'runway')
  found.add(where, {
    name,
    position,
    elevationFt: cells.readElevationCell(cell('elevation'), columns.elevation, marks),
    headingDeg: numbersOnly
      ? UNKNOWN
      : cells.readHeadingCell(cell(role), columns[role], position.value, nowMs),
    note: numbersOnly ? `RWY ${cell(role)}\n${cell('note')}` : cell('note'),
    simulated: /^(yes|true|1)$/i.test(cell('simulated')),
  })
}

export async function readCsvStrips(original, reading) {
  const text = original.replace(/\r\n?/g, '\n')
  const layout = findLayout(text)
  let row = 0
  await new Promise((resolve, reject) => {
    async function readChunk({ data, errors, meta }, parser) {
      parser.pause()
      // A quote that never closes swallows the rows after it.
      const unclosed = errors.find((error) => error.type === 'Quotes' && error.row < data.length)
      if (unclosed) throw new StripFileError('openQuote', { row: row + unclosed.row + 1 })
      for (const values of data) {
        if (++row > layout.headerRow) readRow(values, { row }, layout, reading)
      }
      await reading.pace(meta.cursor / text.length)
      parser.resume()
    }
    Papa.parse(text, {
      delimiter: layout.delimiter,
      newline: '\n',
      chunkSize: CHUNK_CHARACTERS,
      chunk: (results, parser) => readChunk(results, parser).catch(reject),
      complete: resolve,
    })
  })
}
