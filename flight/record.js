import { M2_PER_HA } from '../utils/units.js'
import { segmentCount } from './coverageShape.js'

const RUN_SEGMENTS = 64

/** A job's progress before anything is flown. */
export const startProgress = (plan) => ({
  currentSwath: plan.order[0],
  lineShiftM: 0,
  appliedAreaHa: 0,
  appliedLitres: 0,
  incomplete: false,
  passCount: 0,
  runCount: 0,
  lastFlow: null,
})

const startPass = (progress, from, { plan, loadId, joinedLate }) => ({
  seq: progress.passCount,
  loadId,
  swathIndex: progress.currentSwath,
  startedAt: from.t,
  targetRateLph: plan.targetRateLph,
  swathWidthM: plan.swathWidthM,
  durationS: 0,
  litres: 0,
  lengthM: 0,
  areaHa: 0,
  dryAreaHa: 0,
  paintedS: 0,
  paintedLitres: 0,
  inToleranceS: 0,
  incomplete: joinedLate,
})

/** A pass keeps one rate, width and load, so a change of any of them starts another. */
export const passFits = (pass, { plan, loadId }) =>
  pass.loadId === loadId &&
  pass.targetRateLph === plan.targetRateLph &&
  pass.swathWidthM === plan.swathWidthM

function extendRun(run, { from, to }, dry, progress, pass) {
  const fits =
    run?.dry === dry &&
    run.passSeq === pass.seq &&
    run.swathIndex === progress.currentSwath &&
    segmentCount(run) < RUN_SEGMENTS
  if (fits) return { ...run, endedAt: to.t, points: Float64Array.of(...run.points, to.lat, to.lon) }
  return {
    seq: progress.runCount,
    passSeq: pass.seq,
    swathIndex: progress.currentSwath,
    widthM: pass.swathWidthM,
    dry,
    startedAt: from.t,
    endedAt: to.t,
    points: Float64Array.of(from.lat, from.lon, to.lat, to.lon),
  }
}

/**
 * Adds an interval with spray on to the job's progress, the open pass and the open run of coverage.
 * `readings` are those at its two ends. A dry run is ground flown with spray on and no flow.
 */
export function recordSpray(before, interval, readings, context) {
  const { from, to, lengthM, seconds, litres } = interval
  const progress = { ...before.progress }
  const pass = { ...(before.pass ?? startPass(progress, from, context)) }
  progress.passCount = pass.seq + 1
  progress.appliedLitres += litres
  pass.durationS += seconds
  pass.litres += litres
  if (lengthM === null) return { progress, pass, run: null }

  const areaHa = (lengthM * pass.swathWidthM) / M2_PER_HA
  const dry = readings.every((reading) => !reading.flowing)
  const run = extendRun(before.run, interval, dry, progress, pass)
  progress.runCount = run.seq + 1
  progress.appliedAreaHa += areaHa
  if (readings[1].flowing) {
    const { lat, lon, headingDeg } = to
    progress.lastFlow = { lat, lon, headingDeg, swathIndex: pass.swathIndex }
  }
  pass.lengthM += lengthM
  pass.areaHa += areaHa
  pass.dryAreaHa += dry ? areaHa : 0
  pass.paintedS += seconds
  pass.paintedLitres += litres
  pass.inToleranceS += (seconds * readings.filter((reading) => !reading.outOfTolerance).length) / 2
  return { progress, pass, run }
}
