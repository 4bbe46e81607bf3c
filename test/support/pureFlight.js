import { JOB } from '../../dev/driver/telemetry.js'
import { planJob } from '../../flight/plan.js'
import { startProgress } from '../../flight/record.js'
import { BEFORE_FLIGHT, stepFlight, switchJob } from '../../flight/step.js'
import { readLine, toSample } from '../../link/protocol.js'

/** 30 L/ha × 20 m × 120 kn × 1852 m/h ÷ 3600 × 0.006 */
export const TARGET_LPM = 222.24

/** The state after each message. They are 200 ms apart unless they carry an `rx`. */
export function flyMessages(messages, { job, line, settings } = {}) {
  const plan = planJob({ ...JOB, ...job })
  const context = {
    plan,
    settings: { tolerancePct: 10, ledMetersPerStep: 1, ...settings },
    loadId: null,
  }
  let state = switchJob(BEFORE_FLIGHT, { ...startProgress(plan), ...line })
  return messages.map((message, index) => {
    const rxMs = message.rx ?? index * 200
    const { telemetry } = readLine(JSON.stringify(message))
    state = stepFlight(state, toSample(telemetry, rxMs, rxMs), context)
    return state
  })
}

export const readingOf = (message, options) => flyMessages([message], options)[0].reading
