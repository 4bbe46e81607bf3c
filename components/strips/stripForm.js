import round from 'lodash/round.js'
import { STRIP_LIMITS } from '../../flight/stripRules.js'
import { positionFields } from '../../utils/coordinates.js'
import { quantityText, readPlace, readQuantity, readWhole } from '../../utils/formEntry.js'
import { readName, tidyText } from '../../utils/text.js'

const UNKNOWN = { value: null }

const headingText = (format, strip) =>
  Number.isFinite(strip?.runwayHeadingDeg) ? format.direction(strip.runwayHeadingDeg, strip) : ''

/** The first of "Strip 1", "Strip 2", … that no strip has. */
export function freeName(strips, nameFor) {
  const taken = new Set(strips.map((strip) => strip.name))
  let number = 1
  while (taken.has(nameFor(number))) number++
  return nameFor(number)
}

/** `strip` is a saved strip, the start of a new one, or undefined. */
export const stripFields = (format, strip) => ({
  name: strip?.name,
  position: positionFields(strip),
  heading: headingText(format, strip),
  elevation: quantityText(format, 'height', strip?.elevationFt),
  note: strip?.note ?? '',
})

function readHeading(text, format, strip, position) {
  if (!text.trim()) return UNKNOWN
  if (text === headingText(format, strip)) return { value: strip.runwayHeadingDeg }
  const typed = readWhole(text.replace('°', ''), STRIP_LIMITS.runwayHeadingDeg)
  if (typed.error || !position) return typed
  return { value: Math.round(format.toTrue(typed.value, position)) % 360 }
}

/** Gives each field as `{ value }` or `{ error }`, and the `strip` to save when none has an error. */
export function readStripFields(fields, format, before) {
  const name = readName(fields.name, STRIP_LIMITS.nameLength)
  const position = readPlace(fields.position, before)
  const heading = readHeading(fields.heading, format, before, position.value)
  const elevation = fields.elevation.trim()
    ? readQuantity(fields.elevation, {
        format,
        quantity: 'height',
        limits: STRIP_LIMITS.elevationFt,
        stored: before?.elevationFt,
      })
    : UNKNOWN
  const isSound = [name, position, heading, elevation].every((field) => !field.error)
  const strip = isSound && {
    ...before,
    ...position.value,
    name: name.value,
    runwayHeadingDeg: heading.value,
    elevationFt: elevation.value && round(elevation.value, 2),
    note: tidyText(fields.note),
  }
  return { name, position, heading, elevation, strip }
}
