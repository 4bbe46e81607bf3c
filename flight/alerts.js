import clamp from 'lodash/clamp.js'

const ALERT_MS = 3000
const HEALTHY = { pull: -1, fault: null }
const CANNOT_TELL = { pull: 0, fault: null }
const faulty = (fault) => ({ pull: 1, fault })

export const NO_ALARM = { timerMs: 0, pull: 0, fault: null, alert: null }

function diagnose(sprayOn, settled, reading) {
  if (!sprayOn) {
    if (!reading.flowing) return HEALTHY
    return settled && reading.hiddenBy === 'sprayOff' ? faulty('leak') : CANNOT_TELL
  }
  if (!reading.flowing) return faulty('noFlow')
  if (reading.hiddenBy) return CANNOT_TELL
  if (!reading.outOfTolerance) return HEALTHY
  return settled ? faulty(reading.deviationPct < 0 ? 'low' : 'high') : CANNOT_TELL
}

/**
 * One timer serves every fault: it runs up during one and down otherwise. The alert rises when the
 * timer is full and clears when it is empty, so a hunting valve raises one alert and noise none.
 */
export function stepAlarm(before, { sprayOn, settled, reading, elapsedMs }) {
  const { pull, fault: found } = diagnose(sprayOn, settled, reading)
  const timerMs = clamp(before.timerMs + ((before.pull + pull) / 2) * elapsedMs, 0, ALERT_MS)
  const fault = found ?? before.fault
  const raised = before.alert ? timerMs > 0 : timerMs === ALERT_MS
  return { timerMs, pull, fault, alert: raised ? fault : null }
}
