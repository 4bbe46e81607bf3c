import isEqual from 'lodash/isEqual.js'
import { useTranslation } from 'react-i18next'
import { useSelect } from '../../stores/hooks.js'
import { geodesic } from '../../utils/geodesic.js'
import { along, isInView, toScreen } from '../map/camera.js'
import Line from '../map/Line.js'
import Mark from '../map/Mark.js'
import Pin from '../map/Pin.js'
import StripMark from './StripMark.js'

function WayLine({ camera, aircraft, place }) {
  const [from, end] = [aircraft, place].map((position) => toScreen(camera, position))
  // To a far place, the straight line on this projection is not the bearing to fly.
  const leavesView = isInView(camera, from, 0) && !isInView(camera, end, camera.height)
  const length = Math.hypot(camera.width, camera.height)
  const to = leavesView ? along(camera, from, geodesic(aircraft, place).bearingDeg, length) : end
  return <Line testID='way-line' {...{ camera, from, to }} tone='way' width={5} />
}

/**
 * The destination and the line to it, and where liquid last flowed before a snapshot: the one being
 * flown to, or else the newest, until the job's own last flow has moved on from there.
 */
export default function WayMarks({ camera, aircraft, target, jobLastFlow }) {
  const { t } = useTranslation('strips')
  const homeId = useSelect('strips', ({ home }) => home?.id)
  const newest = useSelect('snapshots', ({ snapshots }) => snapshots[0]?.lastFlow)
  const lastFlow = target?.snapshot
    ? target.snapshot.lastFlow
    : isEqual(newest, jobLastFlow) && newest
  return (
    <>
      {target && aircraft && <WayLine camera={camera} aircraft={aircraft} place={target.place} />}
      {target?.kind === 'strip' && (
        <StripMark way camera={camera} strip={target.place} isHome={target.place.id === homeId} />
      )}
      {target?.kind === 'snapshot' && (
        <Mark testID='snapshot-mark' camera={camera} place={target.place}>
          <Pin way icon='bookmark' />
        </Mark>
      )}
      {lastFlow && (
        <Mark
          testID='last-flow-mark'
          camera={camera}
          place={lastFlow}
          headingDeg={lastFlow.headingDeg}
          name={t('way.lastFlowMark')}
        >
          <Pin way icon='arrow-up' />
        </Mark>
      )}
    </>
  )
}
