import Papa from 'papaparse'

// A spreadsheet runs text that starts like this as a formula, unless an apostrophe comes first.
// Apostrophes that were already there count too, so that taking one off gives the text back.
const FORMULA = /^'*[=+\-@\t\r]/

/** Tells a spreadsheet that the file is UTF-8. */
export const BYTE_ORDER_MARK = '\ufeff'

export const csvRows = (rows) => `${Papa.unparse(rows, { escapeFormulae: FORMULA })}\r\n`

export const unescapeCell = (text) =>
  text.startsWith("'") && FORMULA.test(text) ? text.slice(1) : text
