import { wrap180 } from '../utils/angles.js'
import { geodesic } from '../utils/geodesic.js'
import { MPS_PER_KN } from '../utils/units.js'

// Below this speed a track is noise and a time to go is meaningless.
export const MOVING_KN = 5
// Just under 50 m, so that rounding does not take the bearing away at exactly 50 m.
const ARRIVED_M = 49.999
// Faster than a taxi and slower than any aeroplane flies.
const GROUND_KN = 25
// A strip is one point, and the loader can stand at the far end of its runway.
const NEAR_STRIP_M = 1500

export const isOnGround = (sample) => sample.speedKn < GROUND_KN

/** The way from a sample with a fix to `{ lat, lon, elevationFt? }`. What is not known is null. */
export function wayTo(sample, place) {
  const { distanceM, bearingDeg } = geodesic(sample, place)
  const arrived = distanceM < ARRIVED_M
  const moving = sample.speedKn >= MOVING_KN
  const elevationFt = place.elevationFt ?? null
  const secondsToGo = moving ? distanceM / (sample.speedKn * MPS_PER_KN) : null
  return {
    distanceM,
    arrived,
    bearingDeg: arrived ? null : bearingDeg,
    turnDeg: arrived || !moving ? null : wrap180(bearingDeg - sample.headingDeg),
    secondsToGo,
    etaMs: moving ? Date.parse(sample.t) + secondsToGo * 1000 : null,
    aboveFt: elevationFt === null ? null : sample.altFt - elevationFt,
    landed: isOnGround(sample) && distanceM < NEAR_STRIP_M,
  }
}
