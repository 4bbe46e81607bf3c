import { MINUS_SIGNS, withoutExponent } from './numberEntry.js'

const MAX_LENGTH = 100
const AXES = {
  lat: { limit: 90, letters: 'NS', degreeDigits: 2 },
  lon: { limit: 180, letters: 'EW', degreeDigits: 3 },
}
const NUMBER = String.raw`(\d+(?:[.,]\d+)?|\.\d+)`
const MINUTES = String.raw`(?:(?: ?[°:] ?|[ -])${NUMBER}(?:(?: ?[':] ?|[ -])${NUMBER}(?: ?")?| ?')?| ?°)`
const ANGLE = new RegExp(`^([NSEW])? ?([+-])? ?${NUMBER}${MINUTES}? ?([NSEW])?$`)

const BRACKETED = /^\s*[([]([^()[\]]*)[)\]]\s*$/
const LABELLED = /^\s*lat[a-z]*[:=\s]*(.+?)[,;\s]+l[on][a-z]*[:=\s]*(.+)$/is

const refuse = (code, details) => ({ error: { code, ...details } })

/** Brings the many spellings of marks and hemispheres down to ° ' " and N S E W. */
const normalise = (text) =>
  withoutExponent(text.replace(MINUS_SIGNS, '-'))
    .replace(/(m\s*[\d.,]+\s*)s/g, '$1"')
    .toUpperCase()
    .replace(/NORTH|SOUTH|EAST|WEST/g, (word) => word[0])
    .replace(/[″”“]|['′’‘´`]{2}|SEC(?:OND)?S?/g, '"')
    .replace(/[º˚*]|DEG(?:REES?)?|D/g, '°')
    .replace(/[′’‘´`]|MIN(?:UTES?)?|M/g, "'")
    .replace(/\s+/g, ' ')
    .trim()

/** Splits 335443 or 3354.72, which only a hemisphere letter tells from a mistyped number. */
function unpack(number, { degreeDigits }) {
  const pattern = new RegExp(String.raw`^(\d{${degreeDigits}})(\d\d)?(\d\d(?:[.,]\d+)?)$`)
  return pattern.exec(number)?.slice(1).filter(Boolean) ?? [number]
}

function matchAngle(text) {
  const match = ANGLE.exec(text.trim())
  if (!match || (match[1] && match[6])) return null
  return { letter: match[1] ?? match[6], sign: match[2], parts: match.slice(3, 6).filter(Boolean) }
}

function angleValue({ letter, sign, parts: written }, axis) {
  const rules = AXES[axis]
  if (letter && !rules.letters.includes(letter)) return refuse('wrongLetter', { axis, letter })
  if (letter && sign) return refuse('signAndLetter', { letter })
  const parts = letter && written.length === 1 ? unpack(written[0], rules) : written
  if (parts.slice(0, -1).some((part) => /[.,]/.test(part))) return refuse('fractionFirst')
  const [degrees, minutes = 0, seconds = 0] = parts.map((part) => Number(part.replace(',', '.')))
  if (minutes >= 60) return refuse('minutesRange')
  if (seconds >= 60) return refuse('secondsRange')
  const size = degrees + minutes / 60 + seconds / 3600
  if (size > rules.limit) return refuse('degreesRange', { axis })
  return { value: sign === '-' || letter === rules.letters[1] ? 0 - size : size }
}

/** Reads a latitude (`axis` 'lat') or a longitude ('lon') to `{ value }` or `{ error }`. */
export function readAngle(text, axis) {
  if (!text.trim()) return refuse('angleEmpty', { axis })
  // A spreadsheet may write −33.912 as (33.912), and a person may mean nothing by the brackets.
  if (BRACKETED.test(text)) return refuse('brackets')
  const angle = text.length <= MAX_LENGTH && matchAngle(normalise(text))
  return angle ? angleValue(angle, axis) : refuse('notAngle', { axis })
}

/** Every way to cut the text into two angles that are written alike. */
function cuts(text) {
  const found = new Map()
  for (let at = 1; at < text.length; at++) {
    const [gap] = /^ ?[,;/|]? ?/.exec(text.slice(at))
    if (!gap && !/[NSEW]/.test(text[at - 1] + text[at])) continue
    const [first, second] = [text.slice(0, at), text.slice(at + gap.length)].map(matchAngle)
    if (!first || !second || !first.letter !== !second.letter) continue
    const plainlyApart = first.letter || /, |[;/|]/.test(gap)
    if (plainlyApart || first.parts.length === second.parts.length) {
      found.set(JSON.stringify([first, second]), [first, second])
    }
  }
  return [...found.values()]
}

function pairValue([first, second]) {
  const lonFirst = /[EW]/.test(first.letter ?? '')
  const lat = angleValue(lonFirst ? second : first, 'lat')
  const lon = angleValue(lonFirst ? first : second, 'lon')
  const error = lat.error ?? lon.error
  return error ? { error } : { value: { lat: lat.value, lon: lon.value } }
}

/** Reads a pair to `{ value: { lat, lon } }` or `{ error }`. Without letters, latitude is first. */
export function readPosition(text) {
  const clean =
    text.length <= MAX_LENGTH
      ? normalise(text.replace(BRACKETED, '$1').replace(LABELLED, '$1; $2'))
      : ''
  if (/^[+-]?\d+,\d+$/.test(clean)) return refuse('pairAmbiguous')
  const readings = cuts(clean).map(pairValue)
  const sound = readings.filter((reading) => reading.value)
  if (sound.length > 1) return refuse('pairAmbiguous')
  return sound[0] ?? readings[0] ?? refuse('notPair')
}

/**
 * Reads a latitude field and a longitude field, either of which may hold a pasted pair. An error
 * comes with the `field` that it belongs beside.
 */
export function readPositionFields(fields) {
  const angles = { lat: readAngle(fields.lat, 'lat'), lon: readAngle(fields.lon, 'lon') }
  const unread = ['lat', 'lon'].filter((field) => angles[field].error)
  for (const field of unread) {
    // "33 61" is a slip in the minutes, not the pair 33°N 61°E.
    if (!['notAngle', 'fractionFirst', 'brackets'].includes(angles[field].error.code)) continue
    const pair = readPosition(fields[field])
    if (pair.error?.code !== 'notPair') return { ...pair, field, pasted: true }
  }
  if (unread.length) return { ...angles[unread[0]], field: unread[0] }
  return { value: { lat: angles.lat.value, lon: angles.lon.value } }
}

/** Decimal degrees to about a centimetre, with no exponent and no trailing zeros. */
export const degreesText = (degrees) =>
  degrees
    .toFixed(7)
    .replace(/\.?0+$/, '')
    .replace(/^-0$/, '0')

/** A position as a chart gives it: 33°54.720'S 147°13.260'E. */
export function positionText(position) {
  const angleText = (axis) => {
    const thousandths = Math.round(Math.abs(position[axis]) * 60000)
    const minutes = ((thousandths % 60000) / 1000).toFixed(3).padStart(6, '0')
    const letter = AXES[axis].letters[position[axis] < 0 && thousandths ? 1 : 0]
    return `${Math.floor(thousandths / 60000)}°${minutes}'${letter}`
  }
  return `${angleText('lat')} ${angleText('lon')}`
}

/** A position, or null, as the text of a latitude field and a longitude field. */
export const positionFields = (position) => ({
  lat: position ? degreesText(position.lat) : '',
  lon: position ? degreesText(position.lon) : '',
})
