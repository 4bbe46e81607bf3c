import { useLayoutEffect } from 'react'
import { useStore } from 'zustand'
import { useApp, useSelect } from '../../stores/hooks.js'
import Aeroplane from '../svg/Aeroplane.js'
import useSize from '../useSize.js'
import { metresPerPoint } from './camera.js'
import { CONTROL_PITCH, controlColumns } from './controlColumns.js'
import CurrentSwath from './CurrentSwath.js'
import Ground from './Ground.js'
import ImageryLayer from './ImageryLayer.js'
import MapFrame, { SceneContext } from './MapFrame.js'
import Mark from './Mark.js'
import { cameraFor } from './viewpoint.js'

// An imagery provider's logo stands at the bottom of the map, and must stay in view.
const LOGO_HEIGHT = 32
const PADDING = 8

/**
 * The app's one map.
 * - `viewpoint` says what it looks at, and `places` is what it frames.
 * - `ground` is `{ plan, line, boundary, runs, openRun }`, where `line` is the swath and shift.
 * - `aircraft` is `{ lat, lon, headingDeg }`, drawn grey when it is `stale`.
 * - `marks(camera)` draws above the ground and under the aircraft.
 * - `children` stack from the top. The buttons, or a `drawer`, take the room that they leave.
 */
export default function MapView({ places, ground, aircraft, stale, marks, ...frame }) {
  const { viewpoint, trackUp } = frame
  const { services, diagnostics } = useApp()
  const hasImagery = useSelect('settings', ({ imagery }) => imagery && Boolean(services.Imagery))
  const [{ width, height }, onLayout] = useSize()
  const [room, onRoomLayout] = useSize()
  const looking = useStore(viewpoint)

  const canFollow = Boolean(aircraft)
  const paddingBottom = hasImagery ? LOGO_HEIGHT : PADDING
  const inset = {
    top: room.width ? height - paddingBottom - room.height : 0,
    right: controlColumns(room, canFollow).length * CONTROL_PITCH,
  }
  const camera = cameraFor(looking, { width, height, inset, places, aircraft, trackUp })
  useLayoutEffect(() => viewpoint.setShown(camera))

  const scene = width > 0 && (
    <>
      {hasImagery && (
        <ImageryLayer
          Provider={services.Imagery}
          camera={camera}
          onFailure={(error) => diagnostics.note('warn', 'NO_IMAGERY', { cause: error.message })}
        />
      )}
      <Ground camera={camera} {...ground} />
      {ground?.plan && ground.line && (
        <CurrentSwath
          {...{ camera, aircraft }}
          plan={ground.plan}
          line={ground.line}
          greyed={stale}
        />
      )}
      {marks?.(camera)}
      {aircraft && (
        <Mark testID='aircraft' camera={camera} place={aircraft} headingDeg={aircraft.headingDeg}>
          <Aeroplane size={48} tone={stale ? 'stale' : 'white'} />
        </Mark>
      )}
    </>
  )

  return (
    <SceneContext value={scene}>
      <MapFrame
        {...frame}
        {...{ onLayout, room, onRoomLayout, paddingBottom, canFollow }}
        mode={looking.mode}
        metresPerPoint={Number(metresPerPoint(camera).toPrecision(3))}
      />
    </SceneContext>
  )
}
