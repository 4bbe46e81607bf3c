import round from 'lodash/round.js'
import { swathSpan } from '../../flight/plan.js'
import { FIRMWARE_CODE } from '../../link/assumptions.js'
import { createDecoder } from '../../link/decoder.js'
import { encodeLine } from '../../link/protocol.js'
import { SAMPLE_MS } from '../../link/timing.js'
import { storeOf } from '../../stores/store.js'
import { RAD } from '../../utils/angles.js'
import { geodesic } from '../../utils/geodesic.js'
import { stepFrom } from '../../utils/nearby.js'
import { fly, turnRadiusM, turnTo } from './aircraft.js'
import { nextFlow } from './boom.js'
import { climbTo, ferry } from './ferry.js'
import { createLinePilot } from './linePilot.js'

export const GROUND_FT = 860
const SPRAY_HEIGHT_FT = 12
const RUN_IN_M = 150
const CLIMB_FPM = 600
// The share of the wind's drift that the pilot does not correct for.
const UNCORRECTED = 0.4

const START = { lat: -33.912, lon: 147.221, headingDeg: 92, trackDeg: 92, turnRate: 0 }
const START_CONTROLS = {
  speedKn: 120,
  flowErrorPct: 0,
  windKn: 0,
  sprayOn: false,
  heldFlowLpm: null,
  boom: 'clear',
  climb: 0,
  fixQuality: 'sbas',
  feedOn: true,
  // 'line', 'heading', or 'landing' at or 'passing' over the destination
  mode: 'line',
  heldHeadingDeg: 0,
  destination: null,
  // Whether the pilot also switches spray and asks for the next swath.
  working: false,
}
const DIAGNOSTICS = {
  info: { code: 'SBAS_LOCK', msg: 'Correction signal locked' },
  warn: { code: 'FLOW_LOW', msg: 'Pulse count low' },
  error: { code: 'VALVE_STALL', msg: 'Control valve did not reach its position' },
}

function readReply(line) {
  try {
    return JSON.parse(line)
  } catch {
    return null
  }
}

/** A unit in an aircraft with a pilot. It flies while something is connected to it. */
export function createSimulator({ clock, onSwathDone = () => {} }) {
  const controls = storeOf(START_CONTROLS)
  const clients = new Set()
  let levelFt = GROUND_FT + SPRAY_HEIGHT_FT
  let aircraft = { ...START, altFt: levelFt, speedKn: START_CONTROLS.speedKn }
  let field = null
  let flowLpm = 0
  let targetLpm = 150
  let timer, flownToMs, dueMs

  function say(message) {
    if (controls.getState().feedOn) clients.forEach((send) => send(encodeLine(message)))
  }

  function steer({ mode, destination, heldHeadingDeg }) {
    if (mode === 'heading') return turnTo(aircraft, heldHeadingDeg)
    if (mode === 'line') return field?.pilot.steer(aircraft) ?? 0
    const { distanceM, bearingDeg } = geodesic(aircraft, destination)
    if (distanceM < turnRadiusM(aircraft.speedKn)) followLine()
    return turnTo(aircraft, bearingDeg)
  }

  function wishes({ mode, destination, speedKn, climb }) {
    if (mode === 'landing') {
      return ferry(aircraft, destination, destination.elevationFt ?? GROUND_FT, speedKn)
    }
    if (climb) levelFt = aircraft.altFt
    return {
      turnDeg: steer(controls.getState()),
      speedKn,
      climbFpm: climb ? climb * CLIMB_FPM : climbTo(aircraft, levelFt),
    }
  }

  function work({ sprayOn, mode }) {
    const wanted = mode === 'line' && field.pilot.isOverSwath(aircraft)
    if (wanted === sprayOn) return
    controls.setState({ sprayOn: wanted })
    if (!wanted && mode === 'line') onSwathDone()
  }

  function tick() {
    const nowMs = clock.now()
    const seconds = Math.min(1, (nowMs - flownToMs) / 1000)
    flownToMs = nowMs
    dueMs = Math.max(dueMs + SAMPLE_MS, nowMs)
    timer = clock.setTimeout(tick, dueMs - nowMs)

    const airborne = aircraft.speedKn > 30
    const wander = airborne ? Math.sin(nowMs / 2300) + 0.4 * Math.sin(nowMs / 970) : 0
    const acrossWind = Math.cos((aircraft.headingDeg - (field?.plan.courseDeg ?? 0)) * RAD)
    const windDeg = Math.atan2(controls.getState().windKn * acrossWind, aircraft.speedKn) / RAD
    const driftDeg = airborne ? windDeg * UNCORRECTED + 0.45 * wander : 0
    aircraft = fly(aircraft, wishes(controls.getState()), driftDeg, seconds)
    if (field && controls.getState().working) work(controls.getState())
    flowLpm = nextFlow(flowLpm, controls.getState(), targetLpm, seconds)

    const { fixQuality, sprayOn } = controls.getState()
    const position = fixQuality !== 'none' && {
      lat: round(aircraft.lat, 8),
      lon: round(aircraft.lon, 8),
      alt: round(aircraft.altFt + 2 * wander, 1),
      spd: round(aircraft.speedKn, 1),
      hdg: round(aircraft.trackDeg, 1),
    }
    say({ type: 'tel', ...position, fix: fixQuality, flow: round(flowLpm, 3), spray: sprayOn })
  }

  function hear({ type, xte, lpm }) {
    if (type === 'guide' && Number.isFinite(xte)) field?.pilot.hearGuide(aircraft, xte)
    if (type === 'target' && Number.isFinite(lpm)) targetLpm = lpm
  }

  function followLine() {
    field?.pilot.rejoin(aircraft)
    controls.setState({ mode: 'line' })
  }

  const holdHeading = () =>
    controls.setState({ mode: 'heading', heldHeadingDeg: Math.round(aircraft.headingDeg) % 360 })

  return {
    controls,
    emitDiagnostic: (lvl) => say({ type: 'diag', lvl, ...DIAGNOSTICS[lvl] }),

    /** `send` gets the unit's bytes. Returns `receive` for the app's bytes, and `close`. */
    connect(send) {
      if (!clients.size) {
        flownToMs = clock.now()
        dueMs = flownToMs + SAMPLE_MS
        timer = clock.setTimeout(tick, SAMPLE_MS)
      }
      clients.add(send)
      say({ type: 'diag', lvl: 'info', code: FIRMWARE_CODE, msg: 'sim-1.0' })
      return {
        receive: createDecoder(hear, readReply),
        close() {
          clients.delete(send)
          if (!clients.size) clock.clearTimeout(timer)
        },
      }
    },

    /** Puts the aircraft on the run-in to a line of a plan, with spray off. `plan` may be null. */
    lineUp(plan, lineM) {
      field = plan && { plan, pilot: createLinePilot(plan, lineM) }
      flowLpm = 0
      controls.setState({ sprayOn: false })
      if (!plan) return
      const { startM } = swathSpan(plan, lineM) ?? plan
      levelFt = GROUND_FT + SPRAY_HEIGHT_FT
      aircraft = {
        ...plan.plane.unproject(startM - RUN_IN_M, lineM),
        ...{ headingDeg: plan.courseDeg, trackDeg: plan.courseDeg, turnRate: 0 },
        ...{ altFt: levelFt, speedKn: controls.getState().speedKn },
      }
      controls.setState({ mode: 'line' })
    },

    followLine,
    holdHeading,
    /** Lands and parks at a place. */
    flyTo: (destination) => controls.setState({ sprayOn: false, mode: 'landing', destination }),
    /** Flies to a place, and from there back onto the line. */
    flyOver: (destination) => controls.setState({ sprayOn: false, mode: 'passing', destination }),
    skipAhead(distanceM) {
      aircraft = { ...aircraft, ...stepFrom(aircraft, aircraft.trackDeg, distanceM), turnRate: 0 }
      controls.setState({ sprayOn: false })
      holdHeading()
    },
  }
}
