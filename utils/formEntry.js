import clamp from 'lodash/clamp.js'
import isEqual from 'lodash/isEqual.js'
import { positionFields, readPositionFields } from './coordinates.js'
import { asChosen } from './figures.js'
import { readNumber } from './numberEntry.js'

// A form shows rounded values in the pilot's units. A field that still reads as it was shown gives
// back the `stored` value itself, so that opening and saving a form changes nothing.

export const quantityText = (format, quantity, value) =>
  Number.isFinite(value) ? asChosen(format.toShown(quantity, value)) : ''

/** Reads a quantity typed in the pilot's units to `{ value }` in the stored unit, or `{ error }`. */
export function readQuantity(text, { format, quantity, limits: { min, max }, stored }) {
  if (text && text === quantityText(format, quantity, stored)) return { value: stored }
  // Where a thousand is in range, "1.500" may well mean it.
  const typed = readNumber(
    text,
    format.toShown(quantity, max) < 1000 ? undefined : { thousands: ',' }
  )
  if (typed.error) return typed
  const [lowest, highest] = [min, max].map(
    (limit) => readNumber(quantityText(format, quantity, limit)).value
  )
  if (typed.value < lowest || typed.value > highest) {
    const range = { min: quantityText(format, quantity, min), max: format.chosen(quantity, max) }
    return { error: { code: 'numberRange', ...range } }
  }
  return { value: clamp(format.toStored(quantity, typed.value), min, max) }
}

export function readWhole(text, { min, max }) {
  const typed = readNumber(text)
  if (typed.error) return typed
  if (typed.value < min || typed.value > max) return { error: { code: 'numberRange', min, max } }
  return Number.isInteger(typed.value) ? typed : { error: { code: 'notWhole' } }
}

export const readPlace = (fields, stored) =>
  stored && isEqual(fields, positionFields(stored))
    ? { value: { lat: stored.lat, lon: stored.lon } }
    : readPositionFields(fields)
