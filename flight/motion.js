const WINDOW_MS = 2500
const MIN_SPAN_MS = 1500
// An arrow shows from these rates and stays until half of them, so that it does not blink.
const CLIMB_FPM = 200
const ACCELERATION_KN_PER_S = 0.8

export const STEADY = { recent: [], climbFpm: 0, accelerationKnPerS: 0 }

/** The least-squares slope of a field of the samples, per second. */
function slope(samples, field) {
  const meanMs = samples.reduce((sum, sample) => sum + sample.rxMs, 0) / samples.length
  let rise = 0
  let spread = 0
  for (const sample of samples) {
    rise += (sample.rxMs - meanMs) * (sample[field] - samples[0][field])
    spread += (sample.rxMs - meanMs) ** 2
  }
  return (rise / spread) * 1000
}

const notable = (rate, shown, threshold) =>
  Math.abs(rate) >= (shown ? threshold / 2 : threshold) ? rate : 0

/** How fast altitude and speed are changing. Each rate is 0 while its value is steady. */
export function followMotion(before, sample) {
  if (sample.fixQuality === 'none') return STEADY
  const recent = [...before.recent.filter(({ rxMs }) => sample.rxMs - rxMs <= WINDOW_MS), sample]
  if (sample.rxMs - recent[0].rxMs < MIN_SPAN_MS) return { ...STEADY, recent }
  return {
    recent,
    climbFpm: notable(slope(recent, 'altFt') * 60, before.climbFpm, CLIMB_FPM),
    accelerationKnPerS: notable(
      slope(recent, 'speedKn'),
      before.accelerationKnPerS,
      ACCELERATION_KN_PER_S
    ),
  }
}
