import { Parser } from 'htmlparser2'
import escape from 'lodash/escape.js'
import { StripFileError } from './stripLimits.js'

const CHUNK_CHARACTERS = 32768

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n'

/** An element that holds text, or nothing when there is none to hold. */
export const textElement = (name, text) =>
  text === null || text === '' ? '' : `<${name}>${escape(text)}</${name}>`

const localName = (name) => name.slice(name.indexOf(':') + 1).toLowerCase()

/**
 * Streams through XML. `readerFor(root)` gives `{ element, read }`, and `read` is called for each
 * such element with its attributes and its texts, as `[path, text]` in lower case: 'point/coordinates'.
 */
export async function readElements(text, readerFor, pace) {
  const path = []
  let reader, record, content
  let ended = false

  const parser = new Parser(
    {
      onopentag(tag, attributes) {
        const name = localName(tag)
        reader ??= readerFor(name)
        if (record) path.push(name)
        else if (name === reader.element) record = { attributes, texts: [] }
        content = ''
      },
      ontext(piece) {
        if (record) content += piece
      },
      onclosetag() {
        if (ended) throw new StripFileError('cutShort')
        if (!record) return
        if (path.length) {
          record.texts.push([path.join('/'), content.trim()])
          path.pop()
          content = ''
          return
        }
        reader.read(record)
        record = null
      },
    },
    { xmlMode: true }
  )
  for (let at = 0; at < text.length; at += CHUNK_CHARACTERS) {
    parser.write(text.slice(at, at + CHUNK_CHARACTERS))
    await pace(at / text.length)
  }
  ended = true
  parser.end()
}

/** The words of a piece of HTML, a line to each paragraph. */
export function htmlToText(html) {
  let text = ''
  let hidden = false
  const parser = new Parser({
    onopentagname(tag) {
      hidden = tag === 'script' || tag === 'style'
      text += /^(br|p|div|li|tr|h\d)$/.test(tag) ? '\n' : /^t[dh]$/.test(tag) ? ' ' : ''
    },
    onclosetag: () => (hidden = false),
    ontext: (piece) => (text += hidden ? '' : piece),
  })
  parser.end(html)
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean)
    .join('\n')
}
