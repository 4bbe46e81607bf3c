// Scripted flights, laid out with GeographicLib so that they owe nothing to the app's geometry.
import geographiclib from 'geographiclib-geodesic'

export const WGS84 = geographiclib.Geodesic.WGS84
export const A = { lat: -33.912, lon: 147.221 }

export function travel({ lat, lon }, bearingDeg, distanceM) {
  const { lat2, lon2, azi2 } = WGS84.Direct(lat, lon, bearingDeg, distanceM)
  return { lat: lat2, lon: lon2, bearingDeg: azi2 }
}

/** The place `alongM` down a line from `a` and `acrossM` to its right. Ours runs east from A. */
export function fieldPoint(alongM, acrossM, a = A, courseDeg = 90) {
  const foot = travel(a, courseDeg, alongM)
  const { lat, lon } = travel(foot, foot.bearingDeg + 90, acrossM)
  return { lat, lon }
}

const B = fieldPoint(1000, 0)

export const JOB = {
  name: 'North paddock',
  targetRateLph: 30,
  swathWidthM: 20,
  pattern: 'backforth',
  swathCount: 20,
  ...{ aLat: A.lat, aLon: A.lon, bLat: B.lat, bLon: B.lon },
  boundary: null,
}

/** A `tel` message: on the line at 120 kn, with spray off, unless `fields` says otherwise. */
export const tel = (fields) => ({
  ...{ type: 'tel', ...A, alt: 872, spd: 120, hdg: 90, fix: 'sbas', flow: 0, spray: false },
  ...fields,
})

/** Gives a function for the next sample of a straight run east, `stepS` after the one before. */
export function straightRun({ acrossM = 0, fromM = 0, stepS = 0.2 } = {}) {
  let alongM = null
  return (fields) => {
    alongM = alongM === null ? fromM : alongM + ((tel(fields).spd * 1852) / 3600) * stepS
    return tel({ ...fieldPoint(alongM, acrossM), ...fields })
  }
}
