import round from 'lodash/round.js'
import { STRIP_LIMITS } from '../flight/stripRules.js'
import { shorten, tidyLine, tidyText } from '../utils/text.js'
import { MAX_STRIPS, StripFileError } from './stripLimits.js'

const isOutside = (value, { min, max }) => value !== null && !(value >= min && value <= max)

/**
 * Gathers what a reader finds, and holds each format to the same rules. `where` is `{ row }` or
 * `{ point }`. Each of `position`, `elevationFt` and `headingDeg` comes as `{ value }` or `{ error }`.
 */
export function createCollector() {
  const strips = []
  const skipped = []

  const skip = (where, name, error) => skipped.push({ ...where, name: tidyLine(name), error })

  function add(where, found) {
    const { position, elevationFt = UNKNOWN, headingDeg = UNKNOWN, note = '' } = found
    const fullName = tidyLine(found.name)
    const error =
      position.error ??
      elevationFt.error ??
      headingDeg.error ??
      ((!fullName && { code: 'noName' }) ||
        (isOutside(elevationFt.value, STRIP_LIMITS.elevationFt) && { code: 'elevationRange' }) ||
        (isOutside(headingDeg.value, STRIP_LIMITS.runwayHeadingDeg) && { code: 'headingRange' }))
    if (error) return skip(where, fullName, error)
    if (strips.length === MAX_STRIPS) throw new StripFileError('tooMany')

    const name = shorten(fullName, STRIP_LIMITS.nameLength)
    strips.push({
      name,
      ...position.value,
      runwayHeadingDeg: headingDeg.value === null ? null : Math.round(headingDeg.value) % 360,
      elevationFt: elevationFt.value === null ? null : round(elevationFt.value, 2) + 0,
      note: tidyText(name === fullName ? note : `${fullName}\n${tidyText(note)}`),
      simulated: Boolean(found.simulated),
    })
  }

  return { strips, skipped, add, skip }
}

export const UNKNOWN = { value: null }
