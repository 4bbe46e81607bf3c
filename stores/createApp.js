import i18n from '../localization/i18n.js'
import { openStorage } from '../storage/storage.js'
import { createAlerts } from './alerts.js'
import { createConnection } from './connection.js'
import { createDestination } from './destination.js'
import { createDiagnostics } from './diagnostics.js'
import { createFlight } from './flight.js'
import { createHopper } from './hopper.js'
import { createJobs } from './jobs.js'
import { createLive } from './live.js'
import { createNotices } from './notices.js'
import { closeInterrupted } from './recorder.js'
import { createRecords } from './records.js'
import { createFormat, createMemory, createSettings } from './settings.js'
import { createSnapshots } from './snapshots.js'
import { createStripImport } from './stripImport.js'
import { createStrips } from './strips.js'
import { createUnits } from './units.js'

// In order: each may use those before it as it starts.
const STORES = {
  settings: createSettings,
  format: createFormat,
  memory: createMemory,
  jobs: createJobs,
  records: createRecords,
  units: createUnits,
  connection: createConnection,
  live: createLive,
  flight: createFlight,
  hopper: createHopper,
  alerts: createAlerts,
  strips: createStrips,
  stripImport: createStripImport,
  snapshots: createSnapshots,
  destination: createDestination,
}

/** Picks up the link and the flight that were going when the app last ran. */
function carryOn({ connection, flight, jobs, live, memory, services }) {
  const { lastUnit, flightJobId } = memory.getState()
  if (services.links[lastUnit?.transport]) {
    // The restart was a loss of signal: spray that is on at the first sample began unseen.
    live.setState({ lost: true })
    connection.connect(lastUnit)
  }
  const job = jobs.find(flightJobId)
  if (job) flight.fly(job)
}

/** All of the app but its screens, built on the services that an entry hands in. */
export async function createApp(services) {
  const app = { services, clock: services.clock }
  app.notices = createNotices(app)
  app.diagnostics = createDiagnostics(app)
  app.reportReadFault = (error) => {
    app.diagnostics.note('error', 'READ_FAILED', { cause: error.message })
    app.notices.show({ text: i18n.t('readFailed', { cause: error.message }), stays: true })
  }
  app.storage = await openStorage(await services.openDatabase(), app.clock, (error) => {
    app.notices.setState({ saveFault: error })
    if (error) app.diagnostics.note('error', 'SAVE_FAILED', { cause: error.message })
    else app.diagnostics.note('info', 'SAVED')
  })
  await closeInterrupted(app.storage)
  for (const [name, create] of Object.entries(STORES)) app[name] = await create(app)

  app.leave = () => {
    app.connection.leave()
    return app.storage.save()
  }
  app.comeBack = () => {
    const missedMs = app.connection.comeBack()
    if (!missedMs || !app.flight.getState().job) return
    const duration = app.format.getState().duration(missedMs / 1000)
    app.diagnostics.note('warn', 'UNRECORDED', { duration })
    app.notices.show({ text: i18n.t('diagnostics:codes.UNRECORDED', { duration }), stays: true })
  }

  services.simulator?.attach(app)
  carryOn(app)
  return app
}
