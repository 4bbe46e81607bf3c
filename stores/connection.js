import pick from 'lodash/pick.js'
import { configMessage, FIRMWARE_CODE } from '../link/assumptions.js'
import { createSupervisor } from '../link/supervisor.js'
import i18n from '../localization/i18n.js'
import { storeOf, watch } from './store.js'

const NO_LINK = { unit: null, source: null, phase: 'idle', failure: null, answerMs: null }

/** The one active link. `source` is 'sim' with the simulator, 'real' with a unit, or null. */
export function createConnection(app) {
  const { clock, diagnostics, memory, services, settings, units } = app
  const store = storeOf(NO_LINK)
  const activeUnit = () => store.getState().unit
  const sendConfig = () => supervisor.send(configMessage(settings.getState()))

  const supervisor = createSupervisor({
    links: services.links,
    clock,
    on: {
      sample: (sample) => app.flight.takeSample(sample),
      phase(phase) {
        const { unit, phase: before } = store.getState()
        if (before === 'live') {
          app.flight.loseSignal()
          units.remember(unit)
        }
        if (phase === 'lost') diagnostics.note('error', 'SIGNAL_LOST', unit)
        if (phase === 'live') diagnostics.note('info', 'CONNECTED', unit)
        if (phase === 'idle') diagnostics.note('info', 'DISCONNECTED', unit)
        store.setState(phase === 'idle' ? NO_LINK : { phase, failure: null })
      },
      opened(details) {
        store.setState({ answerMs: details.answerMs ?? null })
        units.noteOutcome(activeUnit().transport, null)
        units.remember(activeUnit(), details)
        sendConfig()
      },
      failed(error) {
        const { unit, failure: before } = store.getState()
        const failure = [i18n.t(`connection:failure.${error.kind ?? 'unreachable'}`), error.message]
          .join(' ')
          .trim()
        units.noteOutcome(unit.transport, error)
        if (error.kind !== before?.kind) {
          diagnostics.note('error', 'LINK_FAILED', { name: unit.name, failure })
        }
        store.setState({ failure: { kind: error.kind, text: failure } })
      },
      message(message) {
        if (message.type === 'bad') return diagnostics.badLine(message)
        if (message.code === FIRMWARE_CODE) units.remember(activeUnit(), { firmware: message.text })
        diagnostics.add(message)
      },
    },
  })

  watch(settings, 'ledBrightness', sendConfig)
  watch(settings, 'ledMetersPerStep', sendConfig)

  return Object.assign(store, {
    ...pick(supervisor, 'send', 'leave', 'comeBack'),
    connect(chosen) {
      const unit = pick(chosen, 'id', 'transport', 'name')
      supervisor.disconnect()
      store.setState({ unit, source: unit.transport === 'sim' ? 'sim' : 'real' })
      supervisor.connect(unit)
      memory.change({ lastUnit: unit })
    },
    disconnect() {
      supervisor.disconnect()
      memory.change({ lastUnit: null })
    },
  })
}

/** Which record to show: the link's or, with no link, the real one unless only the other exists. */
export const sourceToShow = (linkSource, records) =>
  linkSource ?? (records?.sim && !records.real ? 'sim' : 'real')
