import clamp from 'lodash/clamp.js'
import { geodesic } from '../../utils/geodesic.js'
import { MPS_PER_KN } from '../../utils/units.js'
import { turnTo } from './aircraft.js'

const BRAKING_MPS2 = 3
const PARKED_M = 15
const GLIDE_FT_PER_M = 0.2
const ROLL_OUT_M = 200

/** What a pilot wants on the way to a place, to land there at `groundFt` and park. */
export function ferry(aircraft, place, groundFt, cruiseKn) {
  const { distanceM, bearingDeg } = geodesic(aircraft, place)
  const isThere = distanceM < PARKED_M
  const turnDeg = isThere ? 0 : turnTo(aircraft, bearingDeg)
  const stoppingKn = Math.sqrt(2 * BRAKING_MPS2 * distanceM) / MPS_PER_KN
  // Close in and pointing away, only a slow turn is tight enough not to orbit.
  const turningKn = Math.abs(turnDeg) > 30 ? distanceM / 5 : Infinity
  const wantedFt = groundFt + clamp((distanceM - ROLL_OUT_M) * GLIDE_FT_PER_M, 0, 500)
  return {
    turnDeg,
    speedKn: isThere ? 0 : Math.min(cruiseKn, stoppingKn, turningKn),
    climbFpm: climbTo(aircraft, wantedFt),
  }
}

export const climbTo = (aircraft, altFt) => clamp((altFt - aircraft.altFt) * 60, -2500, 1200)
