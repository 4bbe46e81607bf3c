import { createReadStream } from 'node:fs'
import { parseArgs } from 'node:util'
import pick from 'lodash/pick.js'
import { planJob } from '../../flight/plan.js'
import { startProgress } from '../../flight/record.js'
import { BEFORE_FLIGHT, stepFlight, switchJob } from '../../flight/step.js'
import { wayTo } from '../../flight/way.js'
import { createDecoder } from '../../link/decoder.js'
import { toSample } from '../../link/protocol.js'
import { SAMPLE_MS } from '../../link/timing.js'
import { describeError } from '../../localization/describeError.js'
import { describeBadLine } from '../../stores/diagnostics.js'
import { DEFAULT_SETTINGS } from '../../stores/settings.js'
import { readPosition } from '../../utils/coordinates.js'
import { printLine, runCommand, userPath } from './command.js'
import { readJobFile } from './jobFile.js'

const USAGE = 'Usage: npm run -s replay -- --job JOB.json [--strip=LAT,LON] STREAM.ndjson'
const READING = ['targetLpm', 'deviationPct', 'outOfTolerance', 'xteM', 'turn', 'leds']
const NO_WAY = { bearingDeg: null, distanceM: null, secondsToGo: null }

function readStrip(text) {
  // Here the only comma is the one between latitude and longitude.
  const { value, error } = readPosition(text.replace(/^([^,]*),([^,]*)$/, '$1;$2'))
  if (error) throw new Error(`--strip: ${describeError(error)}`)
  return value
}

function toLine({ sample, reading, progress, alarm }, strip) {
  const way = strip && (sample.fixQuality === 'none' ? NO_WAY : wayTo(sample, strip))
  return {
    ...pick(reading, READING),
    ...pick(progress, 'appliedAreaHa', 'appliedLitres'),
    alert: alarm.alert,
    ...pick(way, Object.keys(NO_WAY)),
  }
}

function arrivalMs({ rx }, before) {
  if (rx === undefined) return before ? before.rxMs + SAMPLE_MS : 0
  if (typeof rx === 'number' && rx >= (before?.rxMs ?? -Infinity)) return rx
  throw new Error(
    `"rx" must be a time in ms that never goes back, and ${JSON.stringify(rx)} is not.`
  )
}

runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { job: { type: 'string' }, strip: { type: 'string' } },
    allowPositionals: true,
  })
  if (!values.job || positionals.length !== 1) throw new Error(USAGE)
  const job = await readJobFile(values.job)
  const strip = values.strip === undefined ? null : readStrip(values.strip)
  const plan = planJob(job)
  const context = { plan, settings: DEFAULT_SETTINGS, loadId: null }
  let state = switchJob(BEFORE_FLIGHT, {
    ...startProgress(plan),
    currentSwath: job.currentSwath ?? plan.order[0],
    lineShiftM: job.lineShiftM,
  })

  const decode = createDecoder((message) => {
    if (message.type === 'bad') console.error(describeBadLine(message))
    if (message.type !== 'tel') return
    const rxMs = arrivalMs(message.fields, state.sample)
    state = stepFlight(state, toSample(message.telemetry, rxMs, rxMs), context)
    printLine(toLine(state, strip))
  })
  for await (const chunk of createReadStream(userPath(positionals[0]))) decode(chunk)
  decode(Buffer.from('\n'))
  if (!state.sample) throw new Error(`${positionals[0]} holds no valid "tel" line.`)
})
