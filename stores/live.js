import { followMotion, STEADY } from '../flight/motion.js'
import { BEFORE_FLIGHT } from '../flight/step.js'
import { extendTrend } from '../flight/trend.js'
import { storeOf } from './store.js'

const LIST_REFRESH_MS = 900

/** The flight's state after the latest sample, with what the screens keep of earlier ones. */
export const NOTHING_HEARD = {
  ...BEFORE_FLIGHT,
  motion: STEADY,
  trend: [],
  // The latest sample that had a position, however old.
  lastFix: null,
  // The same, about once a second, for lists.
  slowFix: null,
}

export const createLive = () => storeOf(NOTHING_HEARD)

export function withHistory(before, now) {
  const { sample, reading } = now
  const fix = sample.fixQuality === 'none' ? null : sample
  const isDue = fix && sample.rxMs - (before.slowFix?.rxMs ?? -Infinity) >= LIST_REFRESH_MS
  return {
    ...now,
    motion: followMotion(before.motion, sample),
    trend: extendTrend(before.trend, sample.rxMs, reading.deviationPct),
    lastFix: fix ?? before.lastFix,
    slowFix: isDue ? fix : before.slowFix,
  }
}

/** The aircraft's position as it is now, or null without a signal or a fix. */
export const liveFix = ({ sample, lastFix, lost }) => (!lost && sample === lastFix ? sample : null)
