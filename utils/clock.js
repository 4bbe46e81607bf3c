/** `now` is monotonic and measures durations. `wallMs` is the time of day, which can jump. */
export const systemClock = {
  now: () => performance.now(),
  wallMs: () => Date.now(),
  setTimeout: (run, delayMs) => setTimeout(run, delayMs),
  clearTimeout: (timer) => clearTimeout(timer),
}

export const isoNow = (clock) => new Date(clock.wallMs()).toISOString()
