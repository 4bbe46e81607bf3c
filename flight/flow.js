import { MPS_PER_KN } from '../utils/units.js'

export const MIN_SPRAY_SPEED_KN = 40
const TRICKLE_SHARE = 0.02
// Keeps a value that is exactly on a limit from crossing it by rounding.
const ROUNDING = 1e-9

export const targetFlowLpm = ({ targetRateLph, swathWidthM }, speedKn) =>
  targetRateLph * swathWidthM * speedKn * MPS_PER_KN * 0.006

export const deviationFrom = (target, actual) => ((actual - target) / target) * 100

export const exceeds = (deviationPct, tolerancePct) =>
  Math.abs(deviationPct) > tolerancePct + ROUNDING

function whyHidden(sample, plan) {
  if (!plan) return 'noJob'
  if (sample.fixQuality === 'none') return 'noFix'
  if (sample.speedKn < MIN_SPRAY_SPEED_KN) return 'slow'
  return sample.sprayOn ? null : 'sprayOff'
}

/** One sample's flow against its target. `hiddenBy` says why there is no deviation. */
export function judgeFlow(sample, plan, tolerancePct) {
  const targetLpm =
    plan && sample.fixQuality !== 'none' ? targetFlowLpm(plan, sample.speedKn) : null
  const hiddenBy = whyHidden(sample, plan)
  const deviationPct = hiddenBy ? null : deviationFrom(targetLpm, sample.flowLpm)
  return {
    targetLpm,
    hiddenBy,
    deviationPct,
    outOfTolerance: !hiddenBy && exceeds(deviationPct, tolerancePct),
    appliedRateLph: hiddenBy ? null : (plan.targetRateLph * sample.flowLpm) / targetLpm,
    flowing: sample.flowLpm > (targetLpm ?? 0) * TRICKLE_SHARE + ROUNDING,
  }
}
