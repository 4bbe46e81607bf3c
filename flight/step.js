import { SIGNAL_LOST_MS } from '../link/timing.js'
import { NO_ALARM, stepAlarm } from './alerts.js'
import { judgeFlow } from './flow.js'
import { flyingDirection, guide, NO_GUIDANCE } from './guidance.js'
import { measureInterval, whyUnrecorded } from './interval.js'
import { passFits, recordSpray } from './record.js'
import { followSpray, hasSettled } from './spray.js'

// What only the latest step did: each step starts from these.
const NO_NEWS = {
  endedPass: null,
  // Everything that went through the meter, with spray on or off.
  meteredLitres: 0,
  // Spray was on at one end of a signal loss, so liquid went out uncounted.
  missedSpray: false,
}

export const BEFORE_FLIGHT = {
  ...NO_NEWS,
  sample: null,
  reading: null,
  lost: false,
  joinedLate: false,
  direction: 0,
  spray: null,
  alarm: NO_ALARM,
  progress: null,
  pass: null,
  run: null,
}

export const endPass = (state) => ({
  ...state,
  ...NO_NEWS,
  endedPass: state.pass,
  pass: null,
  run: null,
})

const missSpray = (state) => ({
  ...state,
  missedSpray: true,
  progress: state.progress && { ...state.progress, incomplete: true },
})

function read({ sample, direction: before, progress }, { plan, settings }) {
  const guided = plan && sample.fixQuality !== 'none'
  const direction = guided ? flyingDirection(plan, sample.headingDeg, before) : before
  const guidance = guided
    ? guide(plan, progress, sample, direction, settings.ledMetersPerStep)
    : NO_GUIDANCE
  const reading = {
    ...judgeFlow(sample, plan, settings.tolerancePct),
    ...guidance,
    unrecordedBy: sample.sprayOn ? whyUnrecorded(sample, plan) : null,
  }
  return { direction, reading }
}

/** After `endPass`, carries on with another job's progress, or with none. */
export const switchJob = (state, progress) => ({
  ...state,
  progress,
  direction: 0,
  alarm: NO_ALARM,
})

/** Reads the last sample again, after the line, the job or a setting has changed. */
export const reread = (state, context) => ({
  ...state,
  ...NO_NEWS,
  ...(state.sample && read(state, context)),
})

/** Nothing is known of the time until the next sample, so the pass and its coverage end here. */
export function loseSignal(state) {
  const next = { ...endPass(state), lost: true, spray: null }
  if (state.lost || !state.sample?.sprayOn) return next
  return missSpray({ ...next, endedPass: state.pass && { ...state.pass, incomplete: true } })
}

/**
 * One sample's work, as a pure function. `context` is `{ plan, settings, loadId }`, where `plan` is
 * null with no job in flight.
 */
export function stepFlight(state, sample, context) {
  const gapMs = state.sample ? sample.rxMs - state.sample.rxMs : 0
  const before = gapMs >= SIGNAL_LOST_MS ? loseSignal(state) : { ...state, ...NO_NEWS }
  const unbroken = before.sample !== null && !before.lost
  const next = { ...before, sample, lost: false, spray: followSpray(before.spray, sample) }
  Object.assign(next, read(next, context))
  next.joinedLate = sample.sprayOn && (before.lost || before.joinedLate)

  const interval = unbroken ? measureInterval(before.sample, sample, context.plan) : null
  next.meteredLitres = interval?.litres ?? 0

  if (context.plan) {
    if (next.pass && (next.spray.passOver || !passFits(next.pass, context))) {
      next.endedPass = next.pass
      next.pass = null
    }
    if (interval?.sprayed) {
      const readings = [before.reading, next.reading]
      const { joinedLate } = next
      Object.assign(next, recordSpray(next, interval, readings, { ...context, joinedLate }))
    } else {
      next.run = null
    }
    next.alarm = stepAlarm(before.alarm, {
      sprayOn: sample.sprayOn,
      settled: hasSettled(next.spray, sample.rxMs),
      reading: next.reading,
      elapsedMs: unbroken ? gapMs : 0,
    })
  }
  return before.lost && sample.sprayOn ? missSpray(next) : next
}
