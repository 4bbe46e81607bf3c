import { SIGNAL_LOST_MS } from '../link/timing.js'

export const TREND_MS = 60000

/** Adds a sample's deviation, which may be null, and drops what is older than the trend shows. */
export function extendTrend(trend, rxMs, deviationPct) {
  const firstKept = trend.findIndex((point) => rxMs - point.rxMs <= TREND_MS)
  return [...(firstKept < 0 ? [] : trend.slice(firstKept)), { rxMs, deviationPct }]
}

/** The unbroken stretches of a trend, as `{ ageMs, deviationPct }`. No line crosses a gap. */
export function trendStretches(trend) {
  const stretches = []
  trend.forEach(({ rxMs, deviationPct }, index) => {
    if (deviationPct === null) return
    const before = trend[index - 1]
    const joined = before && before.deviationPct !== null && rxMs - before.rxMs < SIGNAL_LOST_MS
    if (!joined) stretches.push([])
    stretches.at(-1).push({ ageMs: trend.at(-1).rxMs - rxMs, deviationPct })
  })
  return stretches
}
