import { useState } from 'react'
import { storeOf } from '../../stores/store.js'
import { toWorld } from '../../utils/mercator.js'
import { clampZoom, dragged, framing } from './camera.js'

const FOLLOW_ZOOM = 17
const NOWHERE = [{ lat: 0, lon: 0 }]
// Track up, the aircraft sits low so that most of the map is what lies ahead.
const AIRCRAFT_DOWN = { trackUp: 0.68, northUp: 0.55 }
const AIRCRAFT_CLEARANCE = 32

/**
 * What a map looks at. Its mode is 'follow' (the aircraft), 'frame' (a set of places) or 'held'
 * (wherever the pilot has moved it).
 */
function createViewpoint(mode) {
  const store = storeOf({ mode, zoom: FOLLOW_ZOOM, held: null })
  let shown = null

  const hold = (change = (camera) => camera) =>
    store.setState(({ mode: before, held }) => ({
      mode: 'held',
      held: { ...change(before === 'held' ? held : shown), following: false },
    }))

  return Object.assign(store, {
    hold,
    shown: () => shown,
    setShown(camera) {
      shown = camera
    },
    follow: () => store.setState({ mode: 'follow' }),
    frame: () => store.setState({ mode: 'frame' }),
    drag: (right, down) => hold((camera) => dragged(camera, right, down)),
    goTo: (place) => hold((camera) => framing(camera, [place], { top: 0, right: 0 })),
    zoomBy(levels) {
      if (shown.following) store.setState(({ zoom }) => ({ zoom: clampZoom(zoom + levels) }))
      else hold((camera) => ({ ...camera, zoom: clampZoom(camera.zoom + levels) }))
    },
  })
}

export const useViewpoint = (mode) => useState(() => createViewpoint(mode))[0]

export function cameraFor(
  { mode, zoom, held },
  { width, height, inset, places, aircraft, trackUp }
) {
  if (mode === 'held') return { ...held, width, height }
  const view = { width, height, bearingDeg: trackUp && aircraft ? aircraft.headingDeg : 0 }
  if (mode === 'frame' || !aircraft) return framing(view, places.length ? places : NOWHERE, inset)
  const usualY = height * AIRCRAFT_DOWN[trackUp ? 'trackUp' : 'northUp']
  const y = Math.min(Math.max(usualY, inset.top + AIRCRAFT_CLEARANCE), height - AIRCRAFT_CLEARANCE)
  const onAircraft = { ...view, ...toWorld(aircraft.lat, aircraft.lon), zoom, following: true }
  return dragged(onAircraft, 0, y - height / 2)
}
