import { useMemo } from 'react'
import { Gesture } from 'react-native-gesture-handler'
import { toPosition } from './camera.js'

const TAP_SLOP = 10

/** Drag, pinch and tap. `onTap(position, screenPoint)` may be left out. */
export default function useMapGestures(viewpoint, onTap) {
  return useMemo(() => {
    const drag = Gesture.Pan()
      .runOnJS(true)
      .minDistance(TAP_SLOP)
      .averageTouches(true)
      .onChange(({ changeX, changeY, numberOfPointers }) => {
        // Fingers drift in a pinch, and that must not stop the map from following the aircraft.
        if (numberOfPointers === 1 || !viewpoint.shown().following) viewpoint.drag(changeX, changeY)
      })
    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ scaleChange }) => scaleChange > 0 && viewpoint.zoomBy(Math.log2(scaleChange)))
    const tap = Gesture.Tap()
      .runOnJS(true)
      .maxDistance(TAP_SLOP)
      .onEnd((point, landed) => landed && onTap?.(toPosition(viewpoint.shown(), point), point))
    return Gesture.Race(Gesture.Simultaneous(drag, pinch), tap)
  }, [viewpoint, onTap])
}
