import keyBy from 'lodash/keyBy.js'
import omit from 'lodash/omit.js'
import union from 'lodash/union.js'
import without from 'lodash/without.js'
import { REFUSALS } from '../link/LinkError.js'
import { isoNow } from '../utils/clock.js'
import { storeOf } from './store.js'

// Faults of the phone, which no retry mends, as opposed to faults of one unit.
const OBSTACLES = [...REFUSALS, 'bluetoothOff', 'bluetoothMissing', 'locationOff']

/**
 * The units that we know of: `known` were seen at some time, and `found` answered the last scan.
 * `obstacles` holds, for each transport, what stops it from working.
 */
export async function createUnits(app) {
  const { clock, memory, services, storage } = app
  const known = keyBy(await storage.select('units'), 'id')
  const store = storeOf({ known, found: {}, obstacles: {}, scanning: false })

  const setIn = (field, key, value) =>
    store.setState((state) => ({ [field]: { ...state[field], [key]: value } }))

  function noteOutcome(transport, error) {
    setIn('obstacles', transport, OBSTACLES.includes(error?.kind) ? error.kind : null)
  }

  function remember({ id, transport, name }, details = {}) {
    const firmware = details.firmware ?? store.getState().known[id]?.firmware ?? null
    const unit = { id, transport, name, firmware, lastSeen: isoNow(clock) }
    setIn('known', id, unit)
    storage.put('units', unit)
    storage.saveSoon()
  }

  function onFound(unit) {
    setIn('found', unit.id, unit)
    remember(unit)
  }

  async function scan() {
    if (store.getState().scanning) return
    store.setState({ scanning: true, found: {} })
    // A unit may take only one client, so the one in use is not probed.
    const addresses = without(
      union(services.defaultAddresses, memory.getState().addresses),
      app.connection.getState().unit?.id
    )
    const scanOver = (transport) =>
      services.links[transport]?.scan({ addresses, onFound }).then(
        () => noteOutcome(transport, null),
        (error) => noteOutcome(transport, error)
      )
    await Promise.all(['ble', 'wifi'].map(scanOver))
    store.setState({ scanning: false })
  }

  const addAddress = (address) =>
    memory.change({ addresses: union(memory.getState().addresses, [address]) })

  function forget(id) {
    store.setState((state) => ({ known: omit(state.known, [id]), found: omit(state.found, [id]) }))
    storage.remove('units', { id })
    memory.change({ addresses: without(memory.getState().addresses, id) })
  }

  return Object.assign(store, { scan, remember, noteOutcome, addAddress, forget })
}
