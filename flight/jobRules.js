import isEqual from 'lodash/isEqual.js'
import { geodesic } from '../utils/geodesic.js'
import { crossesItself, polygonAreaM2 } from '../utils/polygon.js'
import { tangentPlane } from '../utils/tangentPlane.js'
import { M2_PER_HA } from '../utils/units.js'

export const JOB_LIMITS = {
  nameLength: 60,
  targetRateLph: { min: 0.5, max: 200 },
  swathWidthM: { min: 5, max: 60 },
  swathCount: { min: 2, max: 500 },
  lineM: { min: 100, max: 50000 },
}
const SMALLEST_FIELD_M2 = 100

function inPlane(boundary) {
  const plane = tangentPlane({ lat: boundary[0][0], lon: boundary[0][1] })
  // A corner given twice running, or again to close the ring, is one corner.
  return boundary
    .filter((corner, at) => !isEqual(corner, boundary.at(at - 1)))
    .map(([lat, lon]) => plane.project(lat, lon))
}

export const fieldAreaHa = (boundary) => polygonAreaM2(inPlane(boundary)) / M2_PER_HA

/** What is wrong with an A–B line, or null. */
export function lineFault(a, b) {
  const { distanceM } = geodesic(a, b)
  if (distanceM < JOB_LIMITS.lineM.min - 0.005) return 'lineShort'
  return distanceM > JOB_LIMITS.lineM.max ? 'lineLong' : null
}

/** What is wrong with a boundary, or null. `a` may not be set yet. */
export function boundaryFault(boundary, a) {
  if (boundary.length < 3) return 'boundaryFew'
  const isFar = ([lat, lon]) => geodesic(a, { lat, lon }).distanceM > JOB_LIMITS.lineM.max
  if (a && boundary.some(isFar)) return 'boundaryFar'
  const corners = inPlane(boundary)
  if (crossesItself(corners)) return 'boundaryCrosses'
  return polygonAreaM2(corners) < SMALLEST_FIELD_M2 ? 'boundaryEmpty' : null
}

/** Whether an edit moves a job's swath lines. */
export const movesLines = (before, after) =>
  ['aLat', 'aLon', 'bLat', 'bLon', 'swathWidthM'].some((field) => before[field] !== after[field])
