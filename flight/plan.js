import { geodesic } from '../utils/geodesic.js'
import { tangentPlane } from '../utils/tangentPlane.js'
import { patternOrder } from './patterns.js'

export const DEFAULT_SWATH_COUNT = 20
// A swath that overlaps the field by less than this only grazes its edge.
const GRAZE_M = 0.01

function fieldExtent(corners, widthM) {
  const across = corners.map((corner) => corner.acrossM)
  const along = corners.map((corner) => corner.alongM)
  const leftM = Math.min(...across)
  const rightM = Math.max(...across)
  const leftSwath = Math.floor((leftM + GRAZE_M) / widthM + 0.5)
  return {
    leftSwath,
    rightSwath: Math.max(leftSwath, Math.floor((rightM - GRAZE_M) / widthM + 0.5)),
    sweep: Math.abs(leftM) <= Math.abs(rightM) + GRAZE_M ? 1 : -1,
    startM: Math.min(...along),
    endM: Math.max(...along),
  }
}

/**
 * A job's swath lines, worked out once. They lie in `plane` (from A toward B), run from `startM` to
 * `endM`, and are numbered `leftSwath` to `rightSwath`. `order` lists them as they are flown, and
 * `sweep` is 1 when the work moves to the right of A→B and −1 when it moves to the left.
 */
export function planJob(job) {
  const a = { lat: job.aLat, lon: job.aLon }
  const b = { lat: job.bLat, lon: job.bLon }
  const { distanceM, bearingDeg } = geodesic(a, b)
  const plane = tangentPlane(a, bearingDeg)
  const corners = job.boundary?.map(([lat, lon]) => plane.project(lat, lon))
  const extent = corners
    ? fieldExtent(corners, job.swathWidthM)
    : {
        leftSwath: 0,
        rightSwath: (job.swathCount ?? DEFAULT_SWATH_COUNT) - 1,
        sweep: 1,
        startM: 0,
        endM: distanceM,
      }
  const { leftSwath, rightSwath, sweep } = extent
  const first = sweep > 0 ? leftSwath : rightSwath
  const places = patternOrder(job.pattern, rightSwath - leftSwath + 1)
  return {
    ...extent,
    a,
    b,
    plane,
    courseDeg: bearingDeg,
    order: places.map((place) => first + sweep * place),
    pattern: job.pattern,
    boundary: job.boundary ?? null,
    corners,
    swathWidthM: job.swathWidthM,
    targetRateLph: job.targetRateLph,
  }
}

/** How far a swath's line lies to the right of A→B. */
export const swathOffsetM = (plan, swathIndex, lineShiftM) =>
  swathIndex * plan.swathWidthM + lineShiftM

/** The swath after (`step` 1) or before (−1) this one, or null at an end of the pattern. */
export function neighbourSwath(plan, swathIndex, step) {
  if (plan.pattern === 'backforth') return swathIndex + step * plan.sweep
  return plan.order[plan.order.indexOf(swathIndex) + step] ?? null
}

/** Where a swath centred `acrossM` from A→B enters and leaves the field, or null if it misses. */
export function swathSpan({ corners, swathWidthM, startM, endM }, acrossM) {
  if (!corners) return { startM, endM }
  const edgesM = [acrossM - swathWidthM / 2, acrossM + swathWidthM / 2]
  const along = []
  let from = corners.at(-1)
  for (const to of corners) {
    if (to.acrossM >= edgesM[0] && to.acrossM <= edgesM[1]) along.push(to.alongM)
    for (const edgeM of edgesM) {
      const share = (edgeM - from.acrossM) / (to.acrossM - from.acrossM)
      if (share > 0 && share < 1) along.push(from.alongM + share * (to.alongM - from.alongM))
    }
    from = to
  }
  return along.length ? { startM: Math.min(...along), endM: Math.max(...along) } : null
}

/** The corners of the ground that a job's swaths cover. */
export function planOutline(plan) {
  if (plan.boundary) return plan.boundary.map(([lat, lon]) => ({ lat, lon }))
  return [plan.startM, plan.endM].flatMap((alongM) =>
    [plan.leftSwath, plan.rightSwath].map((swath) =>
      plan.plane.unproject(alongM, swathOffsetM(plan, swath, 0))
    )
  )
}
