import clamp from 'lodash/clamp.js'
import { RAD } from '../../utils/angles.js'
import { eastOf, fromWorld, toWorld, worldWidthM } from '../../utils/mercator.js'

// A camera is `{ x, y, zoom, bearingDeg, width, height }`: the point of the world in the middle of a
// view of that size, and the true bearing that points up.

export const TILE_SIZE = 256
export const clampZoom = (zoom) => clamp(zoom, 4, 20)

const worldSize = (zoom) => TILE_SIZE * 2 ** zoom

function turn(x, y, degrees) {
  const [sin, cos] = [Math.sin(degrees * RAD), Math.cos(degrees * RAD)]
  return { x: x * cos - y * sin, y: x * sin + y * cos }
}

export function worldToScreen(camera, world) {
  const size = worldSize(camera.zoom)
  const { x, y } = turn(eastOf(camera.x, world.x), world.y - camera.y, -camera.bearingDeg)
  return { x: camera.width / 2 + x * size, y: camera.height / 2 + y * size }
}

function screenToWorld(camera, screen) {
  const size = worldSize(camera.zoom)
  const { x, y } = turn(
    screen.x - camera.width / 2,
    screen.y - camera.height / 2,
    camera.bearingDeg
  )
  return { x: camera.x + x / size, y: camera.y + y / size }
}

export const toScreen = (camera, { lat, lon }) => worldToScreen(camera, toWorld(lat, lon))

export const toPosition = (camera, screen) => fromWorld(screenToWorld(camera, screen))

export const metresPerPoint = (camera) =>
  worldWidthM(fromWorld(camera).lat) / worldSize(camera.zoom)

export const isInView = ({ width, height }, { x, y }, margin) =>
  x > -margin && x < width + margin && y > -margin && y < height + margin

/** The screen point `length` from another along a true bearing. */
export function along(camera, from, bearingDeg, length) {
  const { x, y } = turn(0, -length, bearingDeg - camera.bearingDeg)
  return { x: from.x + x, y: from.y + y }
}

/** The camera after the map is dragged by so many points. */
export function dragged(camera, right, down) {
  const { x, y } = screenToWorld(camera, {
    x: camera.width / 2 - right,
    y: camera.height / 2 - down,
  })
  return { ...camera, x: x - Math.floor(x), y: clamp(y, 0, 1) }
}

const FRAME_MARGIN = 36
const ONE_PLACE_ZOOM = 15
const CLOSEST_FRAME_ZOOM = 17.5

/** The camera that shows every one of `places` in the part of the view that `inset` leaves clear. */
export function framing(view, places, inset) {
  const start = { ...view, ...toWorld(places[0].lat, places[0].lon), zoom: 0 }
  const points = places.map((place) => toScreen(start, place))
  const [across, down] = ['x', 'y'].map((axis) => {
    const values = points.map((point) => point[axis])
    const [low, high] = [Math.min(...values), Math.max(...values)]
    return { span: high - low, middle: (low + high) / 2 }
  })
  const room = (length) => Math.max(FRAME_MARGIN, length - 2 * FRAME_MARGIN)
  const scale = Math.min(
    room(view.width - inset.right) / across.span,
    room(view.height - inset.top) / down.span
  )
  // In steps, so that the scale holds still while one of the places moves.
  const fitting = Math.min(CLOSEST_FRAME_ZOOM, Math.floor(Math.log2(scale) * 4) / 4)
  const middle = screenToWorld(start, { x: across.middle, y: down.middle })
  const zoom = clampZoom(scale === Infinity ? ONE_PLACE_ZOOM : fitting)
  return dragged({ ...view, ...middle, zoom }, -inset.right / 2, inset.top / 2)
}
