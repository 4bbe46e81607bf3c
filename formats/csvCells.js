import { wrap360 } from '../utils/angles.js'
import { readAngle, readPosition } from '../utils/coordinates.js'
import { declinationAt } from '../utils/magnetic.js'
import { decimalMarkOf, readNumber, withoutExponent } from '../utils/numberEntry.js'
import { M_PER_FT } from '../utils/units.js'
import { UNKNOWN } from './stripCollector.js'

const NOT_GIVEN = /^(|[-–—?]+|n\/?a|#n\/a|unknown|none|null|nan|tb[acd])$/i
const HEIGHT = /^(.*?)\s?(?:(m|metres?|meters?)|(ft|feet|['′]))?\.?$/is
const HEADING = /^(\d+(?:[.,]\d+)?)\s*(?:°|deg)?(?:\s*[/-]\s*(\d+)\s*(?:°|deg)?)?\s*([TM])?$/i
// 09/27 or 18L: the numbers painted on a runway, which give its heading only to the nearest 10°.
const RUNWAY_NUMBERS = /^\d\d?[LRC]?\s*[/-]\s*\d\d?[LRC]?$|^\d\d?[LRC]$/i

function readCoordinate(text, column, axis) {
  const angle = readAngle(text, axis)
  const isBare = !/[-+−NSEW]/i.test(text)
  return angle.value && column.negative && isBare ? { value: -angle.value } : angle
}

export function readPositionCells(cell, columns) {
  if (columns.position) return readPosition(cell('position'))
  const [lat, lon] = ['lat', 'lon'].map((axis) => readCoordinate(cell(axis), columns[axis], axis))
  const error = lat.error ?? lon.error
  return error ? { error } : { value: { lat: lat.value, lon: lon.value } }
}

/**
 * How a file means "1,000" and "1.000" as elevations. Nobody surveys a strip to three decimals, so
 * a comma is for thousands; a point is too, in a file whose decimals take a comma.
 */
export function elevationMarks(elevations, latitudes) {
  // A latitude has no thousands, so any mark in one is the decimal mark.
  const decimal =
    elevations.map(decimalMarkOf).find(Boolean) ?? /\d([.,])\d/.exec(latitudes.join(' '))?.[1]
  if (decimal === ',') return { thousands: ',.' }
  return { thousands: ',', decimal }
}

export function readElevationCell(text, column, marks) {
  if (NOT_GIVEN.test(text)) return UNKNOWN
  const [, figure, metres, feet] = HEIGHT.exec(withoutExponent(text))
  const { value, error } = readNumber(figure, marks)
  if (error)
    return { error: error.code === 'numberAmbiguous' ? error : { code: 'notElevation', text } }
  return { value: metres || (column.metres && !feet) ? value / M_PER_FT : value }
}

/** Whether a cell gives runway numbers, which go to the note, in place of a heading. */
export const isRunwayNumber = (text, inRunwayColumn) =>
  RUNWAY_NUMBERS.test(text) ||
  (inRunwayColumn &&
    !NOT_GIVEN.test(text) &&
    (!HEADING.test(text) || /^([0-2]?\d|3[0-6])$/.test(text)))

export function readHeadingCell(text, column, position, nowMs) {
  if (NOT_GIVEN.test(text)) return UNKNOWN
  const [, figure, , north] = HEADING.exec(withoutExponent(text)) ?? []
  if (!figure) return { error: { code: 'notHeading', text } }
  const value = Number(figure.replace(',', '.'))
  const magnetic = north ? /m/i.test(north) : column.magnetic
  if (!magnetic || !position || value > 360) return { value }
  return { value: wrap360(value + declinationAt(position, nowMs)) }
}
