import minBy from 'lodash/minBy.js'

/** A clock that moves only when a test says so. */
export function createFakeClock(startIso = '2027-01-07T02:00:00.000Z') {
  const timers = new Set()
  let nowMs = 0

  return {
    now: () => nowMs,
    wallMs: () => Date.parse(startIso) + nowMs,
    setTimeout(run, delayMs = 0) {
      const timer = { run, dueMs: nowMs + delayMs }
      timers.add(timer)
      return timer
    },
    clearTimeout: (timer) => timers.delete(timer),
    timerCount: () => timers.size,
    advance(byMs) {
      const untilMs = nowMs + byMs
      for (;;) {
        const next = minBy([...timers], 'dueMs')
        if (!next || next.dueMs > untilMs) break
        timers.delete(next)
        nowMs = Math.max(nowMs, next.dueMs)
        next.run()
      }
      nowMs = untilMs
    },
    /** Time passes and no timer fires, as in an app that the system has paused. */
    skip(byMs) {
      nowMs += byMs
    },
  }
}
