import { memo, useCallback, useDeferredValue, useMemo, useState } from 'react'
import { planOutline } from '../../flight/plan.js'
import { MOVING_KN } from '../../flight/way.js'
import { useApp, useInView, useLive, useSelect } from '../../stores/hooks.js'
import { liveFix } from '../../stores/live.js'
import { coverageCorners } from '../map/coveragePaths.js'
import MapView from '../map/MapView.js'
import StripMarks, { stripAt } from '../strips/StripMarks.js'
import WayMarks from '../strips/WayMarks.js'

/** At a standstill the unit's track is noise, which must not spin the map. */
function useAircraft(fix) {
  const [parkedDeg, setParkedDeg] = useState(null)
  const isParked = fix !== null && fix.speedKn < MOVING_KN
  if (isParked !== (parkedDeg !== null)) setParkedDeg(isParked ? fix.headingDeg : null)
  return fix && { lat: fix.lat, lon: fix.lon, headingDeg: parkedDeg ?? fix.headingDeg }
}

const MovingMap = memo(function MovingMap({
  flight: { plan, runs },
  live,
  viewpoint,
  onStripTap,
  ...overlay
}) {
  const { memory, strips } = useApp()
  const trackUp = useSelect('memory', (state) => state.trackUp)
  const target = useSelect('destination', (destination) => destination.target)
  const aircraft = useAircraft(live.fix)
  const wholeJob = useMemo(
    () => plan && [...planOutline(plan), ...coverageCorners(runs)],
    [plan, runs]
  )

  const onTrackUp = useCallback((isOn) => memory.change({ trackUp: isOn }), [memory])
  const onTap = useCallback(
    (position, point) => {
      const strip = stripAt(strips.getState().strips, viewpoint.shown(), position, point)
      if (strip) onStripTap(strip)
    },
    [strips, viewpoint, onStripTap]
  )

  return (
    <MapView
      {...{ viewpoint, aircraft, trackUp, onTrackUp, onTap }}
      stale={live.stale}
      places={target || !plan ? [aircraft, target?.place].filter(Boolean) : wholeJob}
      ground={{ plan, runs, line: live.line, openRun: live.openRun, boundary: plan?.boundary }}
      marks={(camera) => (
        <>
          <WayMarks {...{ camera, aircraft, target }} jobLastFlow={live.line?.lastFlow} />
          <StripMarks camera={camera} targetId={target?.place.id} />
        </>
      )}
      {...overlay}
    />
  )
})

/** The lightbar and the figures take the first frame after a sample, and the map the next. */
export default function FlyMap(props) {
  const flight = useInView('flight', ({ plan, runs }) => ({ plan, runs }))
  const live = useLive((state) => ({
    fix: state.lastFix,
    stale: state.sample !== null && !liveFix(state),
    line: state.progress,
    openRun: state.run,
  }))
  return <MovingMap flight={useDeferredValue(flight)} live={useDeferredValue(live)} {...props} />
}
