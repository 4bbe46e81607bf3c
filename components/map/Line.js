import { View } from 'react-native'
import palette from '../palette.json'

const LENGTH = 1000

/** The part of a line that is within the view, as shares of its length, or null. */
function visiblePart(camera, from, to, margin) {
  let [start, end] = [0, 1]
  for (const [axis, size] of Object.entries({ x: camera.width, y: camera.height })) {
    const run = to[axis] - from[axis] || 1e-9
    const crossings = [-margin, size + margin].map((edge) => (edge - from[axis]) / run)
    start = Math.max(start, Math.min(...crossings))
    end = Math.min(end, Math.max(...crossings))
  }
  return start < end ? { start, end } : null
}

/** A straight line between two screen points. It is a view that only moves, so nothing is painted. */
export default function Line({ camera, from, to, tone, width, testID }) {
  const part = visiblePart(camera, from, to, width)
  if (!part) return null
  const [runX, runY] = [to.x - from.x, to.y - from.y]
  const middle = (part.start + part.end) / 2
  return (
    <View
      testID={testID}
      style={{
        position: 'absolute',
        left: -LENGTH / 2,
        top: -width / 2 - 1,
        width: LENGTH,
        height: width + 2,
        backgroundColor: palette[tone],
        borderTopWidth: 1,
        borderBottomWidth: 1,
        borderColor: palette.black,
        transform: [
          { translateX: from.x + runX * middle },
          { translateY: from.y + runY * middle },
          { rotate: `${Math.atan2(runY, runX).toFixed(6)}rad` },
          { scaleX: (Math.hypot(runX, runY) * (part.end - part.start)) / LENGTH },
        ],
      }}
    />
  )
}
