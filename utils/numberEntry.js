export const MINUS_SIGNS = /[\u2010-\u2015\u2212]/g
const PLAIN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/
const GROUPED = /^([+-]?[1-9]\d{0,2}(?=([.,'’\s]))(?:\2\d{3})+)(?:(?!\2)[.,](\d+))?$/

/** Writes out a spreadsheet's "-3.3912E+01". Any other text is left as it is. */
export const withoutExponent = (text) =>
  text.replace(/^\s*-?\d([.,]\d+)?E[+-]\d\d?\s*$/i, (number) =>
    Number(number.replace(',', '.')).toFixed(12)
  )

/** The decimal mark that a number shows beyond doubt, or null. */
export function decimalMarkOf(text) {
  const trimmed = text.trim()
  return PLAIN.test(trimmed) && !GROUPED.test(trimmed) ? (/[.,]/.exec(trimmed)?.[0] ?? null) : null
}

/**
 * Reads a number as people write it, to `{ value }` or `{ error }`. "12,5" is 12.5 and "1 250,5" is
 * 1250.5. Only "1,250" and "1.250" can be read two ways: `marks` says which of the marks is taken as
 * a `decimal` point and which for `thousands`, and one that is in neither is refused.
 */
export function readNumber(text, marks = { decimal: '.' }) {
  const clean = text.replace(MINUS_SIGNS, '-').trim()
  if (!clean) return { error: { code: 'numberEmpty' } }
  const plain = PLAIN.test(clean) ? Number(clean.replace(',', '.')) + 0 : null
  const groups = GROUPED.exec(clean)
  if (!groups) return plain === null ? { error: { code: 'notNumber', text } } : { value: plain }

  const [, whole, mark, fraction = '0'] = groups
  const grouped = Number(`${whole.split(mark).join('')}.${fraction}`)
  if (plain === null || marks.thousands?.includes(mark)) return { value: grouped }
  if (marks.decimal?.includes(mark)) return { value: plain }
  return { error: { code: 'numberAmbiguous', text: clean, grouped, plain } }
}
