import { REFUSALS } from './LinkError.js'
import { toSample } from './protocol.js'
import { RETRY_MS, SIGNAL_LOST_MS } from './timing.js'

// In the background, a silence this long means that the app was paused and samples have piled up.
const BACKLOG_MS = 1500

/**
 * Keeps one unit connected over one of `links`, with one timer that is the watchdog while samples
 * come and the retry while they do not.
 *
 * It reports through `on`: `phase` ('idle', 'connecting', 'live' or 'lost'), `opened`, `failed`,
 * `sample` and `message` (a `diag` or a `bad` line).
 */
export function createSupervisor({ links, clock, on }) {
  let unit = null
  let phase = 'idle'
  let stopListening, timer, attempt
  let heardMs = 0
  let sampleMs = 0
  let away = null

  const link = () => links[unit.transport]

  function enter(next) {
    if (phase === next) return
    phase = next
    on.phase(next)
  }

  function arm(delayMs, run) {
    clock.clearTimeout(timer)
    timer = clock.setTimeout(run, delayMs)
  }

  function retry() {
    if (attempt) arm(RETRY_MS, retry)
    else dial()
  }

  async function dial() {
    const mine = {}
    attempt = mine
    arm(RETRY_MS, retry)
    try {
      const details = await link().connect(unit)
      if (attempt !== mine) return
      attempt = null
      heardMs = clock.now()
      if (phase !== 'live') arm(RETRY_MS, retry)
      on.opened(details)
    } catch (error) {
      if (attempt !== mine) return
      attempt = null
      on.failed(error)
      // Trying again would only raise the system's prompt every five seconds.
      if (REFUSALS.includes(error.kind)) disconnect()
    }
  }

  function loseSignal() {
    enter('lost')
    arm(RETRY_MS - SIGNAL_LOST_MS, retry)
  }

  /** Old samples wait in the connection, so a new one is the only way to be rid of them. */
  function dropBacklog() {
    if (!away || attempt || clock.now() - heardMs < BACKLOG_MS) return false
    if (phase === 'live') enter('lost')
    dial()
    return true
  }

  function countMissed() {
    const silentMs = clock.now() - sampleMs
    if (away?.wasLive && silentMs >= BACKLOG_MS) {
      // A phone's monotonic clock may stand still while it sleeps.
      away.missedMs += Math.max(silentMs, clock.wallMs() - away.sampleWallMs)
    }
  }

  function takeTelemetry(telemetry) {
    if (dropBacklog()) return
    countMissed()
    const sample = toSample(telemetry, clock.now(), clock.wallMs())
    heardMs = sampleMs = sample.rxMs
    if (away) away.sampleWallMs = clock.wallMs()
    arm(SIGNAL_LOST_MS, loseSignal)
    on.sample(sample)
    enter('live')
  }

  function receive(message) {
    if (message.type === 'tel') takeTelemetry(message.telemetry)
    else if (message.type === 'closed') on.failed(message.error)
    else on.message(message)
  }

  function disconnect() {
    if (!unit) return
    attempt = null
    clock.clearTimeout(timer)
    stopListening()
    link().disconnect()
    unit = null
    enter('idle')
  }

  return {
    disconnect,
    connect(next) {
      disconnect()
      unit = next
      stopListening = link().onMessage(receive)
      enter('connecting')
      dial()
    },
    send: (message) => unit && link().send(message),
    leave() {
      away ??= { wasLive: phase === 'live', missedMs: 0, sampleWallMs: clock.wallMs() }
    },
    /** Returns how long went unrecorded since `leave`, in ms. */
    comeBack() {
      if (unit) {
        dropBacklog()
        countMissed()
      }
      const missedMs = away?.missedMs ?? 0
      away = null
      return missedMs
    },
  }
}
