import { useMemo, useState } from 'react'
import { shapeOf } from './coveragePaths.js'
import { boundaryLine, swathLines, swathsToDraw } from './planPaths.js'
import TileLayer from './TileLayer.js'

const NO_RUNS = []
// Scaled further than this, the last level is no stand-in for the next.
const STAND_IN_LEVELS = 2

/** The grid, the swath lines, the coverage and the boundary. */
export default function Ground({ camera, plan, line, boundary, runs = NO_RUNS, openRun }) {
  const level = Math.round(camera.zoom)
  const [filledLevel, setFilledLevel] = useState(null)
  const [first, last] = swathsToDraw(plan, line?.currentSwath ?? 0)
  const shiftM = line?.lineShiftM ?? 0
  const content = {
    openRun,
    shapes: useMemo(() => runs.map(shapeOf), [runs]),
    drawSwaths: useMemo(
      () => plan && swathLines(plan, shiftM, first, last),
      [plan, shiftM, first, last]
    ),
    drawBoundary: useMemo(() => (boundary?.length ? boundaryLine(boundary) : null), [boundary]),
  }

  // After a zoom, the last level stays on view until the new one is whole.
  const standsIn =
    filledLevel !== null &&
    filledLevel !== level &&
    Math.abs(filledLevel - level) <= STAND_IN_LEVELS
  return (standsIn ? [filledLevel, level] : [level]).map((shown) => (
    <TileLayer
      key={shown}
      camera={camera}
      level={shown}
      current={shown === level}
      hidden={standsIn && shown === level}
      onFilled={setFilledLevel}
      {...content}
    />
  ))
}
