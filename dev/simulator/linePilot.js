import clamp from 'lodash/clamp.js'
import { swathSpan } from '../../flight/plan.js'
import { RAD, wrap360 } from '../../utils/angles.js'
import { MPS_PER_KN } from '../../utils/units.js'
import { turnRadiusM, turnTo } from './aircraft.js'

const OVERRUN_M = 60
const LOOK_AHEAD_S = 1.6

/**
 * A pilot who follows the lightbar. They know the field's direction and ends from `plan`, and learn
 * where the line is only from `guide` messages, after starting on the one at `startLineM`.
 */
export function createLinePilot(plan, startLineM) {
  let lineM = startLineM
  let direction = 1
  // In a turn: `side` is where the next line lies, and `awayDeg` is how far to swing away first.
  let turn = null

  const courseDeg = () => plan.courseDeg + (direction > 0 ? 0 : 180)
  const locate = (aircraft) => plan.plane.project(aircraft.lat, aircraft.lon)

  function intercept(aircraft, rightM) {
    const lookAheadM = Math.max(20, aircraft.speedKn * MPS_PER_KN * LOOK_AHEAD_S)
    // No steeper than leaves room to roll out on the line.
    const steepest = Math.acos(
      Math.max(0, 1 - Math.abs(rightM) / (2 * turnRadiusM(aircraft.speedKn)))
    )
    return turnTo(
      aircraft,
      courseDeg() + clamp(Math.atan(rightM / lookAheadM), -steepest, steepest) / RAD
    )
  }

  // The ag turn: away from the next line, then the long way round and back onto it.
  function steerTurn(aircraft) {
    const towardDeg = wrap360((aircraft.headingDeg - courseDeg()) * turn.side + 135) - 135
    if (towardDeg <= -turn.awayDeg) turn.awayDeg = -Infinity
    const turnDeg = 90 * turn.side * (turn.awayDeg > 0 ? -1 : 1)
    if (towardDeg > 120) {
      direction = -direction
      turn = null
    }
    return turnDeg
  }

  return {
    hearGuide(aircraft, xteM) {
      const along = Math.cos((aircraft.trackDeg - plan.courseDeg) * RAD)
      // Across the lines, the sign of the error could belong to either direction.
      if (Math.abs(along) > 0.5) lineM = locate(aircraft).acrossM + xteM * Math.sign(along)
    },

    /** Heads for the field from wherever the aircraft has been. */
    rejoin(aircraft) {
      turn = null
      direction = locate(aircraft).alongM < (plan.startM + plan.endM) / 2 ? 1 : -1
    },

    /** The degrees to turn now. */
    steer(aircraft) {
      const { alongM, acrossM } = locate(aircraft)
      const rightM = (lineM - acrossM) * direction
      const pastEndM = direction > 0 ? alongM - plan.endM : plan.startM - alongM
      if (!turn && pastEndM > OVERRUN_M) {
        const room = Math.min(1, Math.abs(rightM) / (2 * turnRadiusM(aircraft.speedKn)))
        // Rolling from one bank into the other carries the swing on by about 12°.
        turn = { side: rightM < 0 ? -1 : 1, awayDeg: Math.acos(room) / RAD - 12 }
      }
      return turn ? steerTurn(aircraft) : intercept(aircraft, rightM)
    },

    isOverSwath(aircraft) {
      const { alongM, acrossM } = locate(aircraft)
      const span = swathSpan(plan, lineM)
      const onLine = !turn && Math.abs(acrossM - lineM) < plan.swathWidthM
      return onLine && span !== null && alongM >= span.startM && alongM <= span.endM
    },
  }
}
