import { unzipSync } from 'fflate/browser'
import { describeError } from '../localization/describeError.js'
import i18n from '../localization/i18n.js'
import { createPacer } from '../utils/slices.js'
import { readCsvStrips } from './readCsvStrips.js'
import { readXmlStrips } from './readXmlStrips.js'
import { createCollector } from './stripCollector.js'
import { MAX_FILE_BYTES, StripFileError } from './stripLimits.js'

const isZip = (bytes) => [0x50, 0x4b, 0x03, 0x04].every((byte, at) => bytes[at] === byte)

/** The KML files in a KMZ, without the copies of their attributes that a Mac adds. */
function unpackKml(bytes) {
  let unpackedBytes = 0
  function filter({ name, originalSize }) {
    if (!/\.kml$/i.test(name) || /(^|\/)(__MACOSX\/|\._)/.test(name)) return false
    unpackedBytes += originalSize
    if (unpackedBytes > MAX_FILE_BYTES) throw new StripFileError('tooLarge')
    return true
  }
  const files = Object.values(orRefuse('brokenZip', () => unzipSync(bytes, { filter })))
  if (!files.length) throw new StripFileError('noKml')
  return files
}

function orRefuse(code, work) {
  try {
    return work()
  } catch (error) {
    throw error instanceof StripFileError ? error : new StripFileError(code)
  }
}

/**
 * Reads a CSV, GPX, KML or KMZ `file`, `{ size, bytes() }`, to `{ strips, skipped }`. Its content
 * tells its kind. Throws a StripFileError for a file that cannot be read at all.
 */
export async function readStrips(file, { nowMs, onProgress }) {
  if (file.size > MAX_FILE_BYTES) throw new StripFileError('tooLarge')
  const bytes = await file.bytes()
  const reading = { found: createCollector(), pace: createPacer(onProgress), nowMs }
  for (const part of isZip(bytes) ? unpackKml(bytes) : [bytes]) {
    const text = orRefuse('notUtf8', () => new TextDecoder('utf-8', { fatal: true }).decode(part))
    const [first] = /\S/.exec(text) ?? []
    if (!first) throw new StripFileError('empty')
    await (first === '<' ? readXmlStrips : readCsvStrips)(text, reading)
  }
  const { strips, skipped } = reading.found
  if (!strips.length && !skipped.length) throw new StripFileError('noStrips')
  return { strips, skipped }
}

export const describeRefusal = (error) =>
  error instanceof StripFileError
    ? i18n.t(`stripFiles:refused.${error.code}`, error.values)
    : i18n.t('stripFiles:refused.unreadable', { cause: error.message })

/** Where a skipped row or point is, and why it was skipped. */
export const describeSkip = ({ row, point, name, error }) => ({
  where: [row ? i18n.t('stripFiles:row', { row }) : i18n.t('stripFiles:point', { point }), name]
    .filter(Boolean)
    .join(' · '),
  why: describeError(error),
})
