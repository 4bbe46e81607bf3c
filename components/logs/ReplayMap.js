import findLast from 'lodash/findLast.js'
import { useMemo } from 'react'
import { planJob, planOutline } from '../../flight/plan.js'
import { areJoined, runsFinishedAt, runUpTo } from '../../flight/playback.js'
import { toScreen } from '../map/camera.js'
import { coverageCorners } from '../map/coveragePaths.js'
import Line from '../map/Line.js'
import MapView from '../map/MapView.js'
import { useViewpoint } from '../map/viewpoint.js'

const TRAIL_SAMPLES = 30

function Trail({ camera, samples }) {
  const points = samples.map((sample) => toScreen(camera, sample))
  return samples.map(
    (sample, at) =>
      areJoined(samples[at - 1], sample) && (
        <Line
          key={at}
          camera={camera}
          from={points[at - 1]}
          to={points[at]}
          tone='white'
          width={2}
        />
      )
  )
}

/** A log as it stood at one of its samples. */
export default function ReplayMap({ log, index }) {
  const viewpoint = useViewpoint('frame')
  const plan = useMemo(() => planJob(log.job), [log])
  const places = useMemo(() => [...planOutline(plan), ...coverageCorners(log.runs)], [plan, log])
  const { t, lat } = log.samples[index]
  const finished = index === log.samples.length - 1 ? log.runs.length : runsFinishedAt(log.runs, t)
  const runs = useMemo(() => log.runs.slice(0, finished), [log, finished])
  const trail = log.samples.slice(Math.max(0, index - TRAIL_SAMPLES), index + 1)
  return (
    <MapView
      viewpoint={viewpoint}
      places={places}
      ground={{ runs, openRun: runUpTo(log.runs[finished], t), boundary: plan.boundary }}
      aircraft={findLast(log.samples, (sample) => sample.lat !== null, index)}
      stale={lat === null}
      marks={(camera) => <Trail camera={camera} samples={trail} />}
    />
  )
}
