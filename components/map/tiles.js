import sortBy from 'lodash/sortBy.js'
import { eastOf, fromWorld, worldWidthM } from '../../utils/mercator.js'
import { isInView, TILE_SIZE, worldToScreen } from './camera.js'

// A tile is wanted a little before it comes into view.
const AHEAD = 48

/** The tiles of a whole zoom `level` that a camera needs, nearest to its middle first. */
export function tilesInView(camera, level) {
  const count = 2 ** level
  const size = TILE_SIZE * 2 ** (camera.zoom - level)
  const margin = size * Math.SQRT1_2 + AHEAD
  const reach = Math.min(
    count / 2 - 1,
    Math.ceil(Math.hypot(camera.width, camera.height) / 2 / size) + 1
  )
  const [middleColumn, middleRow] = [Math.floor(camera.x * count), Math.floor(camera.y * count)]
  const tiles = []
  for (let east = -reach; east <= reach; east++) {
    for (let south = -reach; south <= reach; south++) {
      const [column, row] = [(middleColumn + east + count) % count, middleRow + south]
      const middle = { x: (column + 0.5) / count, y: (row + 0.5) / count }
      if (row < 0 || row >= count || !isInView(camera, worldToScreen(camera, middle), margin))
        continue
      tiles.push({ key: `${column}/${row}`, count, ...middle, distance: east ** 2 + south ** 2 })
    }
  }
  return sortBy(tiles, 'distance')
}

/** A point of the world in the tile's own coordinates, which stay small enough for 32-bit floats. */
const inTile = (tile, { x, y }) => ({
  x: (eastOf(tile.x, x) * tile.count + 0.5) * TILE_SIZE,
  y: ((y - tile.y) * tile.count + 0.5) * TILE_SIZE,
})

export const tileWidthM = (tile) => worldWidthM(fromWorld(tile).lat) / tile.count

/** A pen that writes lines of world points as an SVG path, leaving out what misses the tile. */
export function createPen(tile, margin) {
  const isOutside = (a, b) => Math.max(a, b) < -margin || Math.min(a, b) > TILE_SIZE + margin
  const text = ({ x, y }) => `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`
  let path = ''
  let restsAt = null
  return {
    path: () => path,
    draw(points) {
      let from = inTile(tile, points[0])
      for (let index = 1; index < points.length; index++) {
        const to = inTile(tile, points[index])
        if (!isOutside(from.x, to.x) && !isOutside(from.y, to.y)) {
          const start = text(from)
          if (start !== restsAt) path += `M${start}`
          restsAt = text(to)
          path += `L${restsAt}`
        }
        from = to
      }
    },
  }
}
