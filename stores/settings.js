import i18n from '../localization/i18n.js'
import { createFormatter } from '../utils/formatter.js'
import { storeOf } from './store.js'

export const DEFAULT_SETTINGS = {
  units: 'metric',
  speedUnit: 'kn',
  // With none chosen, long distances follow `units`.
  distanceUnit: null,
  headings: 'true',
  ledBrightness: 7,
  ledMetersPerStep: 1,
  tolerancePct: 10,
  imagery: true,
  alertSound: true,
  // Hoppers differ tenfold, so the first refill asks.
  usualLoadL: null,
}

// What the app keeps in mind across a restart.
const DEFAULT_MEMORY = {
  lastUnit: null,
  addresses: [],
  flightJobId: null,
  homes: {},
  destination: null,
  trackUp: true,
}

async function savedStore(storage, defaults) {
  const rows = await storage.select('settings')
  const saved = rows.filter(({ key }) => key in defaults).map(({ key, value }) => [key, value])
  const store = storeOf({ ...defaults, ...Object.fromEntries(saved) })
  return Object.assign(store, {
    change(fields) {
      for (const [key, value] of Object.entries(fields)) storage.put('settings', { key, value })
      store.setState(fields)
      return storage.save()
    },
  })
}

export const createMemory = ({ storage }) => savedStore(storage, DEFAULT_MEMORY)

export const createSettings = ({ storage }) => savedStore(storage, DEFAULT_SETTINGS)

/** A store whose state is the formatter for the present settings. */
export function createFormat({ settings, clock }) {
  const formatter = () => createFormatter(settings.getState(), i18n.t, clock)
  const store = storeOf(formatter())
  settings.subscribe(() => store.setState(formatter(), true))
  return store
}
