import { stepLengthM } from '../utils/nearby.js'
import { MPS_PER_KN } from '../utils/units.js'
import { MIN_SPRAY_SPEED_KN } from './flow.js'

/** Why spray at this sample would go unrecorded, or null when it would be recorded. */
export function whyUnrecorded(sample, plan) {
  if (!plan) return 'noJob'
  if (sample.fixQuality === 'none') return 'noFix'
  return sample.speedKn > MIN_SPRAY_SPEED_KN ? null : 'slow'
}

function paintedLengthM(from, to, arrivalS, plan) {
  if (whyUnrecorded(from, plan) || whyUnrecorded(to, plan)) return null
  const lengthM = stepLengthM(from, to)
  const reachM = Math.max(from.speedKn, to.speedKn) * MPS_PER_KN * (arrivalS + 1)
  return lengthM <= reachM ? lengthM : null
}

/**
 * What happened between two samples with no signal loss between them. `lengthM` is null unless the
 * step is painted. Radios deliver in bursts, so a painted step is timed by its length and speed.
 */
export function measureInterval(from, to, plan) {
  const arrivalS = (to.rxMs - from.rxMs) / 1000
  const sprayed = from.sprayOn && to.sprayOn
  const lengthM = sprayed ? paintedLengthM(from, to, arrivalS, plan) : null
  const seconds =
    lengthM === null ? arrivalS : lengthM / (((from.speedKn + to.speedKn) / 2) * MPS_PER_KN)
  const litres = (((from.flowLpm + to.flowLpm) / 2) * seconds) / 60
  return { from, to, sprayed, lengthM, seconds, litres }
}
