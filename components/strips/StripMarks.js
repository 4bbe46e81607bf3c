import { useMemo } from 'react'
import { nearestStrips } from '../../flight/stripRules.js'
import { useSelect } from '../../stores/hooks.js'
import { fromWorld } from '../../utils/mercator.js'
import { isInView, toScreen } from '../map/camera.js'
import StripMark from './StripMark.js'

const MOST_SHOWN = 12
// The nearest strips are looked for again only when the map has moved to another cell of about 2 km.
const CELLS_ROUND_WORLD = 2 ** 14
const TAP_REACH = 32

/** The strip that a tap on the map lands on, or null. */
export function stripAt(strips, camera, position, point) {
  const [nearest] = nearestStrips(strips, position, 1)
  if (!nearest) return null
  const { x, y } = toScreen(camera, nearest)
  return Math.hypot(x - point.x, y - point.y) <= TAP_REACH ? nearest : null
}

/** The strips nearest to the middle of the map, but for the one that WayMarks draws. */
export default function StripMarks({ camera, targetId }) {
  const { strips, home } = useSelect('strips', (state) => state)
  const [x, y] = [camera.x, camera.y].map(
    (share) => Math.round(share * CELLS_ROUND_WORLD) / CELLS_ROUND_WORLD
  )
  const near = useMemo(() => nearestStrips(strips, fromWorld({ x, y }), MOST_SHOWN), [strips, x, y])
  return near
    .filter(
      (strip) => strip.id !== targetId && isInView(camera, toScreen(camera, strip), TAP_REACH)
    )
    .map((strip) => (
      <StripMark key={strip.id} camera={camera} strip={strip} isHome={strip === home} />
    ))
}
