import { wrap180 } from '../utils/angles.js'
import { degreeLengths } from '../utils/nearby.js'

/**
 * The ground under one segment of a run: a rectangle of the run's width along the track, as four
 * `[lat, lon]` corners, anticlockwise. `run.points` is the track, flat: lat, lon, lat, lon, …
 */
export function segmentRectangle({ points, widthM }, segment) {
  const fromLat = points[2 * segment]
  const fromLon = points[2 * segment + 1]
  const toLat = points[2 * segment + 2]
  const toLon = points[2 * segment + 3]
  const { latM, lonM } = degreeLengths((fromLat + toLat) / 2)
  const eastM = wrap180(toLon - fromLon) * lonM
  const northM = (toLat - fromLat) * latM
  const halfWidths = widthM / 2 / (Math.sqrt(eastM * eastM + northM * northM) || Infinity)
  const rightLat = (-eastM * halfWidths) / latM
  const rightLon = (northM * halfWidths) / lonM
  return [
    [fromLat + rightLat, wrap180(fromLon + rightLon)],
    [toLat + rightLat, wrap180(toLon + rightLon)],
    [toLat - rightLat, wrap180(toLon - rightLon)],
    [fromLat - rightLat, wrap180(fromLon - rightLon)],
  ]
}

export const segmentCount = (run) => run.points.length / 2 - 1

/** A run's outline as a closed, anticlockwise ring of `[lat, lon]`. */
export function runRing(run) {
  const rectangles = Array.from({ length: segmentCount(run) }, (_, at) => segmentRectangle(run, at))
  return [
    ...rectangles.map((corners) => corners[0]),
    ...rectangles.at(-1).slice(1, 3),
    ...rectangles.map((corners) => corners[3]).reverse(),
    rectangles[0][0],
  ]
}
