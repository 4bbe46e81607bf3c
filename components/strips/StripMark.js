import { along, metresPerPoint, toScreen } from '../map/camera.js'
import Line from '../map/Line.js'
import Mark from '../map/Mark.js'
import Pin from '../map/Pin.js'

// A strip has no stored length, so its runway is a symbol of this size, and never too small to see.
const RUNWAY = { halfM: 300, leastHalf: 30 }
const CENTRELINE = { halfM: 3000, leastHalf: 90 }

/** A strip with its runway. The one that is the `way` to go also has its centreline extended. */
export default function StripMark({ camera, strip, isHome, way }) {
  function ends({ halfM, leastHalf }) {
    const half = Math.max(leastHalf, halfM / metresPerPoint(camera))
    const end = (length) => along(camera, toScreen(camera, strip), strip.runwayHeadingDeg, length)
    return { camera, from: end(-half), to: end(half) }
  }
  const hasRunway = strip.runwayHeadingDeg !== null
  return (
    <>
      {hasRunway && way && (
        <Line testID='centreline' {...ends(CENTRELINE)} tone='white' width={1.5} />
      )}
      {hasRunway && <Line testID='runway' {...ends(RUNWAY)} tone='white' width={9} />}
      <Mark testID='strip-mark' camera={camera} place={strip} name={strip.name}>
        <Pin icon={isHome ? 'home' : 'flag'} way={way} />
      </Mark>
    </>
  )
}
