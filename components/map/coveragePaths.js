import simplify from 'simplify-js'
import { wrap180 } from '../../utils/angles.js'
import { eastOf, fromWorld, toWorld, worldWidthM } from '../../utils/mercator.js'
import { TILE_SIZE } from './camera.js'
import { createPen, tileWidthM } from './tiles.js'

// Each pass is a path of its own, so that ground flown twice shows darker. A tile with more passes
// than this is too far out to show it, and its passes share paths.
const PATHS_PER_TILE = 16
const SIMPLIFY_POINTS = 0.25

const shapes = new WeakMap()

/** A run with its bounds in the world: a middle and half of each side. */
export function shapeOf(run) {
  if (shapes.has(run)) return shapes.get(run)
  const { points, widthM } = run
  let [south, north, west, east] = [points[0], points[0], 0, 0]
  for (let at = 2; at < points.length; at += 2) {
    const eastDeg = wrap180(points[at + 1] - points[1])
    south = Math.min(south, points[at])
    north = Math.max(north, points[at])
    west = Math.min(west, eastDeg)
    east = Math.max(east, eastDeg)
  }
  const [from, to] = [toWorld(north, points[1] + west), toWorld(south, points[1] + east)]
  const edge = widthM / 2 / worldWidthM(north)
  const shape = {
    run,
    x: (from.x + to.x) / 2,
    y: (from.y + to.y) / 2,
    halfX: (to.x - from.x) / 2 + edge,
    halfY: (to.y - from.y) / 2 + edge,
  }
  shapes.set(run, shape)
  return shape
}

export const touches = (tile, shape) =>
  Math.abs(shape.y - tile.y) < shape.halfY + 0.5 / tile.count &&
  Math.abs(eastOf(tile.x, shape.x)) < shape.halfX + 0.5 / tile.count

function trackOf({ points }) {
  const track = []
  for (let at = 0; at < points.length; at += 2) {
    track.push(toWorld(points[at], points[1] + wrap180(points[at + 1] - points[1])))
  }
  return track
}

const simplified = new WeakMap()

/** A run's track with only the points that show at a tile's level, worked out once for all its tiles. */
function simpleTrackOf(run, { count }) {
  if (simplified.get(run)?.count !== count) {
    simplified.set(run, {
      count,
      track: simplify(trackOf(run), SIMPLIFY_POINTS / TILE_SIZE / count),
    })
  }
  return simplified.get(run).track
}

/**
 * Runs as strokes of their swath's width: `{ key, d, width, dry }`. An `exact` path keeps every
 * point, so that it stays the same in the tiles that a growing run has left behind.
 */
export function coveragePaths(tile, runs, exact = false) {
  const pointsPerM = TILE_SIZE / tileWidthM(tile)
  const strokes = new Map()
  let passes = 0
  runs.forEach((run, index) => {
    if (run.passSeq !== runs[index - 1]?.passSeq) passes++
    const key = `${passes % PATHS_PER_TILE}/${run.widthM}/${run.dry}`
    const width = run.widthM * pointsPerM
    if (!strokes.has(key))
      strokes.set(key, { key, width, dry: run.dry, pen: createPen(tile, width) })
    strokes.get(key).pen.draw(exact ? trackOf(run) : simpleTrackOf(run, tile))
  })
  return [...strokes.values()]
    .map(({ pen, ...stroke }) => ({ ...stroke, d: pen.path() }))
    .filter((stroke) => stroke.d)
}

/** Two opposite corners of all the ground that runs cover, or none. */
export function coverageCorners(runs) {
  if (!runs.length) return []
  const startX = shapeOf(runs[0]).x
  return [-1, 1].map((side) => {
    const farthest = (edgeOf) =>
      side * runs.reduce((most, run) => Math.max(most, edgeOf(shapeOf(run))), -Infinity)
    return fromWorld({
      x: startX + farthest((shape) => side * eastOf(startX, shape.x) + shape.halfX),
      y: farthest((shape) => side * shape.y + shape.halfY),
    })
  })
}
