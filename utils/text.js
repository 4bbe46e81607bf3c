// What XML cannot hold: control characters, and the two that Unicode reserves.
const UNPRINTABLE = /[^\t\n\r\u0020-\ufffd]/g

export const tidyLine = (text) => tidyText(text).replace(/\s+/g, ' ')

export const tidyText = (text) => text.replace(UNPRINTABLE, '').replace(/\r\n?/g, '\n').trim()

/** Counts an emoji as one character, as a person would. */
const characterCount = (text) => [...text].length

export const shorten = (text, length) =>
  characterCount(text) <= length
    ? text
    : `${[...text]
        .slice(0, length - 1)
        .join('')
        .trimEnd()}…`

/** `{ value }` for a name of 1 to `max` characters, or `{ error }`. */
export function readName(text, max) {
  const value = tidyLine(text)
  if (!value) return { error: { code: 'nameEmpty' } }
  return characterCount(value) > max ? { error: { code: 'nameLong', max } } : { value }
}
