import sortedLastIndexBy from 'lodash/sortedLastIndexBy.js'
import { SIGNAL_LOST_MS } from '../link/timing.js'
import { segmentCount } from './coverageShape.js'

/** How many of a log's runs were finished at the time `t`. */
export const runsFinishedAt = (runs, t) => sortedLastIndexBy(runs, { endedAt: t }, 'endedAt')

/** The part of a run that was flown by the time `t`, or null. */
export function runUpTo(run, t) {
  if (!run) return null
  const startMs = Date.parse(run.startedAt)
  const share = (Date.parse(t) - startMs) / (Date.parse(run.endedAt) - startMs)
  const segments = Math.round(share * segmentCount(run))
  return segments > 0 ? { ...run, points: run.points.subarray(0, 2 * segments + 2) } : null
}

/** Whether a track runs between two logged samples: both have a fix, with no signal loss between. */
export const areJoined = (from, to) =>
  Number.isFinite(from?.lat) &&
  Number.isFinite(to?.lat) &&
  Date.parse(to.t) - Date.parse(from.t) < SIGNAL_LOST_MS
