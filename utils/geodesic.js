import { RAD, wrap180, wrap360 } from './angles.js'
import { EQUATOR_RADIUS_M, FLATTENING as F, POLAR_RADIUS_M } from './ellipsoid.js'

const { abs, atan2, cos, sin, sqrt, tan } = Math
const SECOND_ECCENTRICITY_SQ = (EQUATOR_RADIUS_M / POLAR_RADIUS_M) ** 2 - 1
// The iteration never settles near the antipode. Its last round is within 0.5 % of the distance.
const MAX_ROUNDS = 30

/** The distance and the initial true bearing between two `{ lat, lon }`, by Vincenty's method. */
export function geodesic(from, to) {
  const lonGap = wrap180(to.lon - from.lon) * RAD
  const tanU1 = (1 - F) * tan(from.lat * RAD)
  const tanU2 = (1 - F) * tan(to.lat * RAD)
  const cosU1 = 1 / sqrt(1 + tanU1 * tanU1)
  const cosU2 = 1 / sqrt(1 + tanU2 * tanU2)
  const cosCos = cosU1 * cosU2
  const sinSin = tanU1 * tanU2 * cosCos

  let lambda = lonGap
  let east, north, sinArc, cosArc, arc, cosSqAzimuth, cosMid
  for (let round = 0; round < MAX_ROUNDS; round++) {
    const cosLambda = cos(lambda)
    east = cosU2 * sin(lambda)
    north = cosCos * (tanU2 - tanU1 * cosLambda)
    sinArc = sqrt(east * east + north * north)
    if (sinArc === 0) return { distanceM: 0, bearingDeg: 0 }
    cosArc = sinSin + cosCos * cosLambda
    arc = atan2(sinArc, cosArc)
    const sinAzimuth = (cosU1 * east) / sinArc
    cosSqAzimuth = 1 - sinAzimuth * sinAzimuth
    cosMid = cosSqAzimuth > 1e-15 ? cosArc - (2 * sinSin) / cosSqAzimuth : 0
    const c = (F / 16) * cosSqAzimuth * (4 + F * (4 - 3 * cosSqAzimuth))
    const series = arc + c * sinArc * (cosMid + c * cosArc * (2 * cosMid * cosMid - 1))
    const change = lonGap + (1 - c) * F * sinAzimuth * series - lambda
    if (abs(change) < 1e-12) break
    lambda += change
  }

  const uSq = cosSqAzimuth * SECOND_ECCENTRICITY_SQ
  const a = 1 + (uSq / 16384) * (4096 + uSq * (-768 + uSq * (320 - 175 * uSq)))
  const b = (uSq / 1024) * (256 + uSq * (-128 + uSq * (74 - 47 * uSq)))
  const cosMidSq = cosMid * cosMid
  const third = (b / 6) * cosMid * (4 * sinArc * sinArc - 3) * (4 * cosMidSq - 3)
  const arcGap = b * sinArc * (cosMid + (b / 4) * (cosArc * (2 * cosMidSq - 1) - third))
  return {
    distanceM: POLAR_RADIUS_M * a * (arc - arcGap),
    bearingDeg: wrap360(atan2(east, north) / RAD),
  }
}
