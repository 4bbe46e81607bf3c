import once from 'lodash/once.js'
import { storeOf } from './store.js'

const REPEAT_MS = 5000
const CODES = { low: 'LOW_FLOW', high: 'HIGH_FLOW', noFlow: 'NO_FLOW', leak: 'LEAK' }

/** Sounds a flow alert every few seconds, until it clears or the pilot silences it. */
export function createAlerts({ diagnostics, live, services, settings }) {
  const store = storeOf({ silenced: false })
  const noteNoTone = once((error) => diagnostics.note('warn', 'NO_TONE', { cause: error.message }))
  let soundedMs = 0

  live.subscribe(({ alarm, sample }, before) => {
    if (!alarm.alert) return
    const isNew = !before.alarm.alert
    if (isNew) {
      store.setState({ silenced: false })
      diagnostics.note('error', CODES[alarm.alert])
    }
    if (store.getState().silenced || (!isNew && sample.rxMs - soundedMs < REPEAT_MS)) return
    soundedMs = sample.rxMs
    services.alarm.vibrate()
    if (settings.getState().alertSound) services.alarm.playTone().catch(noteNoTone)
  })

  return Object.assign(store, { silence: () => store.setState({ silenced: true }) })
}
