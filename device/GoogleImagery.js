import { useEffect, useEffectEvent, useLayoutEffect, useMemo, useRef, useState } from 'react'
import { StyleSheet } from 'react-native'
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps'

const ZOOM_SLACK = 0.02
const SETTLE_MS = 150

/**
 * Google's satellite tiles as an imagery provider. Its zoom and bearing mean what our camera's do:
 * the world is 256 × 2^zoom points wide, and the bearing points up.
 */
export default function GoogleImagery({ camera: { lat, lon, zoom, bearingDeg }, onFailure }) {
  const map = useRef(null)
  // Android says "ready" again each time the view is attached anew, and needs the camera again.
  const [timesReady, setTimesReady] = useState(0)
  const [linedUp, setLinedUp] = useState(true)
  // Android crashes on a camera without a pitch or a heading.
  const camera = useMemo(
    () => ({ center: { latitude: lat, longitude: lon }, heading: bearingDeg, pitch: 0, zoom }),
    [lat, lon, zoom, bearingDeg]
  )
  const [initialCamera] = useState(camera)
  const fail = useEffectEvent(onFailure)

  // iOS ignores the `camera` prop while the map moves, and animating would slide it under the lines.
  useLayoutEffect(() => {
    if (timesReady) map.current.setCamera(camera)
  }, [camera, timesReady])

  // Google limits the zoom without a word, and imagery at another scale would misplace the field.
  useEffect(() => {
    if (!timesReady) return
    const compare = (actual) => setLinedUp(Math.abs(actual.zoom - zoom) < ZOOM_SLACK)
    const timer = setTimeout(
      () => map.current.getCamera().then(compare, (error) => fail(error)),
      SETTLE_MS
    )
    return () => clearTimeout(timer)
  }, [zoom, timesReady])

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      mapType='satellite'
      style={[StyleSheet.absoluteFill, { opacity: linedUp ? 1 : 0 }]}
      initialCamera={initialCamera}
      onMapReady={() => setTimesReady((times) => times + 1)}
      showsCompass={false}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      pitchEnabled={false}
      rotateEnabled={false}
      scrollEnabled={false}
      zoomEnabled={false}
    />
  )
}
