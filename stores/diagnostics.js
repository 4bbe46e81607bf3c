import { diagnosticsZip } from '../formats/writeDiagnostics.js'
import i18n from '../localization/i18n.js'
import { isoNow } from '../utils/clock.js'
import { storeOf } from './store.js'

const MAX_MESSAGES = 2000
const BAD_LINE_EVERY_MS = 5000

export const describeBadLine = ({ reason, field, excerpt }) =>
  i18n.t(`diagnostics:badLine.${reason}`, { field, excerpt })

export function createDiagnostics(app) {
  const { clock } = app
  const store = storeOf({ messages: [] })
  let lastId = 0
  let badLineMs = -Infinity
  let unreported = 0

  function add({ level, code, text }) {
    const simulated = app.connection?.getState().source === 'sim'
    const message = { id: ++lastId, t: isoNow(clock), level, code, text, simulated }
    store.setState(({ messages }) => ({ messages: [...messages.slice(1 - MAX_MESSAGES), message] }))
  }

  /** A message of the app's own. Its code names its text. */
  const note = (level, code, values) =>
    add({ level, code, text: i18n.t(`diagnostics:codes.${code}`, values) })

  function reportRest() {
    note('warn', 'BAD_LINES', { count: unreported })
    unreported = 0
    badLineMs = clock.now()
  }

  /** The first bad line is shown. Those that follow it closely are counted into one message. */
  function badLine(message) {
    const waitMs = badLineMs + BAD_LINE_EVERY_MS - clock.now()
    if (waitMs > 0 || unreported) {
      if (++unreported === 1) clock.setTimeout(reportRest, waitMs)
      return
    }
    badLineMs = clock.now()
    add({ level: 'warn', code: 'BAD_LINE', text: describeBadLine(message) })
  }

  const clear = () => store.setState({ messages: [] })

  const toZip = () =>
    diagnosticsZip(store.getState().messages, {
      exportedAt: isoNow(clock),
      version: app.services.version,
      connectedTo: app.connection.getState().unit,
      units: Object.values(app.units.getState().known),
      settings: app.settings.getState(),
    })

  return Object.assign(store, { add, note, badLine, clear, toZip })
}
