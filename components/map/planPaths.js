import memoize from 'lodash/memoize.js'
import { swathOffsetM, swathSpan } from '../../flight/plan.js'
import { fromWorld, toWorld } from '../../utils/mercator.js'
import { TILE_SIZE } from './camera.js'
import { createPen, tileWidthM } from './tiles.js'

// Closer than this, lines would be a grey wash over the coverage.
const MIN_SPACING = 3
// With no boundary a line has no end, so it is drawn well past A and B.
const OPEN_END_M = 1500
const SWATHS_PER_BLOCK = 10
const MARGIN = 4

/** The swaths to draw. With no boundary, back-and-forth grows a block at a time as it is flown. */
export function swathsToDraw(plan, currentSwath) {
  if (!plan) return []
  if (plan.boundary || plan.pattern !== 'backforth') return [plan.leftSwath, plan.rightSwath]
  const block = (swath) => Math.floor(swath / SWATHS_PER_BLOCK) * SWATHS_PER_BLOCK
  return [
    Math.min(plan.leftSwath, block(currentSwath)),
    Math.max(plan.rightSwath, block(currentSwath + 2) + SWATHS_PER_BLOCK - 1),
  ]
}

/** Gives the function that draws a plan's swath lines, from `first` to `last`, in a tile. */
export function swathLines(plan, lineShiftM, first, last) {
  const { plane, swathWidthM } = plan
  const beyondM = plan.boundary ? 0 : OPEN_END_M
  const spanOf = memoize((swath) => swathSpan(plan, swathOffsetM(plan, swath, 0)))

  return (tile) => {
    const widthM = tileWidthM(tile)
    if ((swathWidthM / widthM) * TILE_SIZE < MIN_SPACING) return ''
    const { lat, lon } = fromWorld(tile)
    const middle = plane.project(lat, lon)
    const reachM = widthM * Math.SQRT1_2
    const swathAt = (acrossM) => Math.round((acrossM - lineShiftM) / swathWidthM)
    const pen = createPen(tile, MARGIN)
    const end = Math.min(last, swathAt(middle.acrossM + reachM))
    for (let swath = Math.max(first, swathAt(middle.acrossM - reachM)); swath <= end; swath++) {
      const span = spanOf(swath)
      const fromM = Math.max(span?.startM - beyondM, middle.alongM - reachM)
      const toM = Math.min(span?.endM + beyondM, middle.alongM + reachM)
      if (!(fromM < toM)) continue
      const acrossM = swathOffsetM(plan, swath, lineShiftM)
      const ends = [fromM, toM].map((alongM) => plane.unproject(alongM, acrossM))
      pen.draw(ends.map((point) => toWorld(point.lat, point.lon)))
    }
    return pen.path()
  }
}

/** Gives the function that draws a boundary in a tile. */
export function boundaryLine(boundary) {
  const ring = [...boundary, boundary[0]].map(([lat, lon]) => toWorld(lat, lon))
  return (tile) => {
    const pen = createPen(tile, MARGIN)
    pen.draw(ring)
    return pen.path()
  }
}
