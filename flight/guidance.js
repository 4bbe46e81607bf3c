import { RAD, wrap360 } from '../utils/angles.js'
import { swathOffsetM } from './plan.js'

export const LEDS_PER_SIDE = 15
// Within 10° of square to the lines the direction holds, so that the LEDs do not chatter.
const FLIP_COSINE = Math.sin(10 * RAD)

export const NO_GUIDANCE = { xteM: null, turn: null, leds: null, courseDeg: null }

/** 1 when flying A→B and −1 when flying B→A. `before` is the last answer, or 0. */
export function flyingDirection(plan, headingDeg, before) {
  const along = Math.cos((headingDeg - plan.courseDeg) * RAD)
  if (before && Math.abs(along) < FLIP_COSINE) return before
  return along < 0 ? -1 : 1
}

/** Cross-track error from the pilot's seat: negative means that the line is to the left. */
export function guide(plan, progress, position, direction, ledMetersPerStep) {
  const lineM = swathOffsetM(plan, progress.currentSwath, progress.lineShiftM)
  const xteM = (lineM - plan.plane.project(position.lat, position.lon).acrossM) * direction
  return {
    xteM,
    turn: xteM < 0 ? 'L' : 'R',
    leds: Math.min(LEDS_PER_SIDE, Math.floor(Math.abs(xteM) / ledMetersPerStep + 1e-6)),
    courseDeg: direction > 0 ? plan.courseDeg : wrap360(plan.courseDeg + 180),
  }
}
