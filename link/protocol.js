import round from 'lodash/round.js'

export const FIX_QUALITIES = ['none', 'gps', 'sbas']
export const LEVELS = ['info', 'warn', 'error']

const between = (min, max) => (value) => typeof value === 'number' && value >= min && value <= max
const isText = (value) => typeof value === 'string'

const ALWAYS = Object.entries({
  fix: (value) => FIX_QUALITIES.includes(value),
  flow: between(0, 20000),
  spray: (value) => typeof value === 'boolean',
})
const WITH_FIX = ALWAYS.concat(
  Object.entries({
    lat: between(-90, 90),
    lon: between(-180, 180),
    alt: between(-2000, 60000),
    spd: between(0, 500),
    hdg: between(0, 360),
  })
)
const DIAG = Object.entries({ lvl: (value) => LEVELS.includes(value), code: isText, msg: isText })

export const badLine = (reason, line, field) => ({
  type: 'bad',
  reason,
  field,
  excerpt: line.slice(0, 120),
})

function faultIn(message, checks, line) {
  const [field] = checks.find(([name, isSound]) => !isSound(message[name])) ?? []
  return field && badLine(field in message ? 'impossible' : 'missing', line, field)
}

function readTelemetry(message, line) {
  const fixed = message.fix !== 'none'
  const ifFixed = (value) => (fixed ? value : null)
  return (
    faultIn(message, fixed ? WITH_FIX : ALWAYS, line) ?? {
      type: 'tel',
      telemetry: {
        lat: ifFixed(message.lat),
        lon: ifFixed(message.lon),
        altFt: ifFixed(message.alt),
        speedKn: ifFixed(message.spd),
        headingDeg: fixed ? message.hdg % 360 : null,
        fixQuality: message.fix,
        flowLpm: message.flow,
        sprayOn: message.spray,
      },
      fields: message,
    }
  )
}

const readDiagnostic = (message, line) =>
  faultIn(message, DIAG, line) ?? {
    type: 'diag',
    level: message.lvl,
    code: message.code,
    text: message.msg,
  }

/** One line from the unit as a `tel`, `diag` or `bad` message, or null for one to pass over. */
export function readLine(line) {
  if (!line.trim()) return null
  let message
  try {
    message = JSON.parse(line)
  } catch {
    return badLine('notJson', line)
  }
  if (!isText(message?.type)) return badLine('missing', line, 'type')
  if (message.type === 'tel') return readTelemetry(message, line)
  return message.type === 'diag' ? readDiagnostic(message, line) : null
}

/** A sample is checked telemetry with its arrival: `rxMs` for durations and `t` for people. */
export const toSample = (telemetry, rxMs, wallMs) => ({
  ...telemetry,
  rxMs,
  t: new Date(wallMs).toISOString(),
})

/** The answer to a sample with a fix, while a job is in flight. */
export const repliesTo = (reading) => [
  { type: 'guide', xte: round(reading.xteM, 3), turn: reading.turn },
  { type: 'target', lpm: round(reading.targetLpm, 3) },
]

const encoder = new TextEncoder()

export const encodeLine = (message) => encoder.encode(`${JSON.stringify(message)}\n`)
