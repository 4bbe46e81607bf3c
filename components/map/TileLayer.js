import differenceBy from 'lodash/differenceBy.js'
import intersectionBy from 'lodash/intersectionBy.js'
import { useEffect, useEffectEvent, useState } from 'react'
import { View } from 'react-native'
import { eastOf } from '../../utils/mercator.js'
import { TILE_SIZE } from './camera.js'
import { shapeOf, touches } from './coveragePaths.js'
import Tile from './Tile.js'
import { tilesInView } from './tiles.js'

const TILES_PER_FRAME = 2
// Tiles are placed from an origin at most this many tiles away, to keep their offsets small.
const ORIGIN_TILES = 256

/**
 * The tiles of one zoom level, fixed to the earth under a parent that the camera moves. They are
 * mounted a few at a time, so that no frame stalls. A layer that is not `current` mounts no more.
 */
export default function TileLayer({
  camera,
  level,
  current,
  hidden,
  onFilled,
  openRun,
  ...content
}) {
  const [tiles, setTiles] = useState([])
  const wanted = current ? tilesInView(camera, level) : tiles
  const missing = differenceBy(wanted, tiles, 'key')
  const isFilled = missing.length === 0

  const mountNext = useEffectEvent(() =>
    setTiles([...intersectionBy(tiles, wanted, 'key'), ...missing.slice(0, TILES_PER_FRAME)])
  )
  useEffect(() => {
    if (isFilled) return
    const frame = requestAnimationFrame(() => mountNext())
    return () => cancelAnimationFrame(frame)
  }, [isFilled, tiles])
  useEffect(() => {
    if (current && isFilled) onFilled(level)
  }, [current, isFilled, level, onFilled])

  const size = TILE_SIZE * 2 ** level
  const step = ORIGIN_TILES / 2 ** level
  const origin = { x: Math.round(camera.x / step) * step, y: Math.round(camera.y / step) * step }
  const transform = [
    { rotate: `${-camera.bearingDeg}deg` },
    { scale: 2 ** (camera.zoom - level) },
    { translateX: (origin.x - camera.x) * size },
    { translateY: (origin.y - camera.y) * size },
  ]
  const [left, top] = [camera.width / 2, camera.height / 2]
  return (
    <View
      testID='map-ground'
      style={{ position: 'absolute', left, top, transform, opacity: hidden ? 0 : 1 }}
    >
      {tiles.map((tile) => (
        <Tile
          key={tile.key}
          tile={tile}
          left={Math.round((camera.x + eastOf(camera.x, tile.x) - origin.x) * size) - TILE_SIZE / 2}
          top={Math.round((tile.y - origin.y) * size) - TILE_SIZE / 2}
          openRun={openRun && touches(tile, shapeOf(openRun)) ? openRun : null}
          {...content}
        />
      ))}
    </View>
  )
}
