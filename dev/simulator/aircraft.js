import clamp from 'lodash/clamp.js'
import { RAD, wrap180, wrap360 } from '../../utils/angles.js'
import { stepFrom } from '../../utils/nearby.js'
import { MPS_PER_KN } from '../../utils/units.js'

const TURN_DEG_PER_S = 18
const ROLL_DEG_PER_S2 = 40
const HEADING_GAIN = 2
const SPEED_KN_PER_S = 12

const toward = (value, goal, most) => value + clamp(goal - value, -most, most)

export const turnRadiusM = (speedKn) => Math.max(1, (speedKn * MPS_PER_KN) / (TURN_DEG_PER_S * RAD))

/**
 * Flies on for `seconds` toward what the pilot wants: `turnDeg` more of heading (right is positive),
 * `speedKn` over the ground and `climbFpm`. `driftDeg` is the angle between heading and track.
 */
export function fly(aircraft, wanted, driftDeg, seconds) {
  const speedKn = toward(aircraft.speedKn, wanted.speedKn, SPEED_KN_PER_S * seconds)
  const wantedRate = clamp(wanted.turnDeg * HEADING_GAIN, -TURN_DEG_PER_S, TURN_DEG_PER_S)
  const turnRate = toward(aircraft.turnRate, wantedRate, ROLL_DEG_PER_S2 * seconds)
  const headingDeg = wrap360(aircraft.headingDeg + turnRate * seconds)
  const trackDeg = wrap360(headingDeg + driftDeg)
  return {
    ...stepFrom(aircraft, trackDeg, ((aircraft.speedKn + speedKn) / 2) * MPS_PER_KN * seconds),
    altFt: clamp(aircraft.altFt + (wanted.climbFpm * seconds) / 60, 0, 15000),
    ...{ speedKn, turnRate, headingDeg, trackDeg },
  }
}

export const turnTo = (aircraft, headingDeg) => wrap180(headingDeg - aircraft.headingDeg)
