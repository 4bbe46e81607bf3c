import { swathOffsetM } from '../../flight/plan.js'
import { fromWorld } from '../../utils/mercator.js'
import { metresPerPoint, toScreen } from './camera.js'
import Line from './Line.js'

// The line runs on past the field, for the pilot to line up on.
const RUN_IN_M = 1500

/** The line to fly: blue, or grey while there is no guidance to it. */
export default function CurrentSwath({ camera, plan, line, aircraft, greyed }) {
  const alongOf = ({ lat, lon }) => plan.plane.project(lat, lon).alongM
  const middleM = alongOf(fromWorld(camera))
  const reachM = Math.hypot(camera.width, camera.height) * metresPerPoint(camera)
  const flownM = aircraft && !plan.boundary ? alongOf(aircraft) : plan.startM
  // Only the stretch in view is drawn, since the whole of a long line bows on this projection.
  const fromM = Math.max(middleM - reachM, Math.min(plan.startM, flownM) - RUN_IN_M)
  const toM = Math.min(middleM + reachM, Math.max(plan.endM, flownM) + RUN_IN_M)
  if (fromM >= toM) return null

  const acrossM = swathOffsetM(plan, line.currentSwath, line.lineShiftM)
  const [from, to] = [fromM, toM].map((alongM) =>
    toScreen(camera, plan.plane.unproject(alongM, acrossM))
  )
  return (
    <Line
      testID='current-swath'
      {...{ camera, from, to }}
      tone={greyed ? 'stale' : 'swath'}
      width={camera.zoom < 14 ? 3 : 6}
    />
  )
}
