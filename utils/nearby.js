import { RAD, wrap180 } from './angles.js'
import { ECCENTRICITY_SQ, primeRadiusM } from './ellipsoid.js'

/** The length of one degree of latitude and of longitude at a latitude. */
export function degreeLengths(lat) {
  const sinLat = Math.sin(lat * RAD)
  const primeM = primeRadiusM(sinLat) * RAD
  return {
    latM: (primeM * (1 - ECCENTRICITY_SQ)) / (1 - ECCENTRICITY_SQ * sinLat * sinLat),
    lonM: primeM * Math.cos(lat * RAD),
  }
}

/** The distance between points up to a few kilometres apart, such as two samples. */
export function stepLengthM(from, to) {
  const { latM, lonM } = degreeLengths((from.lat + to.lat) / 2)
  const eastM = wrap180(to.lon - from.lon) * lonM
  const northM = (to.lat - from.lat) * latM
  return Math.sqrt(eastM * eastM + northM * northM)
}

/** Where a steady true heading leads over a short distance. */
export function stepFrom(from, headingDeg, distanceM) {
  const northM = distanceM * Math.cos(headingDeg * RAD)
  const eastM = distanceM * Math.sin(headingDeg * RAD)
  const { latM, lonM } = degreeLengths(from.lat + northM / degreeLengths(from.lat).latM / 2)
  return { lat: from.lat + northM / latM, lon: wrap180(from.lon + eastM / lonM) }
}
