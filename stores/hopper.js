import keyBy from 'lodash/keyBy.js'
import { isoNow } from '../utils/clock.js'
import { newId } from '../utils/ids.js'
import { storeOf, watch } from './store.js'

/** The load in the hopper. It outlasts jobs, and the simulator has one of its own. */
export async function createHopper({ clock, flight, storage }) {
  const inUse = keyBy(await storage.select('loads', { endedAt: null }), 'source')
  const source = () => flight.getState().source
  // `replaced` is what the last refill took the place of, while that can be undone.
  const asSaved = () => ({ load: inUse[source()] ?? null, replaced: null })
  const store = storeOf(asSaved())

  function keep(load) {
    inUse[source()] = load
    store.setState({ load })
    if (load) storage.put('loads', load)
  }

  function change(fields) {
    keep({ ...store.getState().load, ...fields })
  }

  function finish() {
    if (store.getState().load) change({ endedAt: isoNow(clock) })
    keep(null)
    store.setState({ replaced: null })
    storage.save()
  }

  watch(flight, 'source', () => store.setState(asSaved()))

  return Object.assign(store, {
    finish,
    drain({ meteredLitres, missedSpray }) {
      const { load } = store.getState()
      if (!load || !(meteredLitres || missedSpray)) return
      change({
        meteredLitres: load.meteredLitres + meteredLitres,
        incomplete: load.incomplete || missedSpray,
      })
    },
    refill(litres) {
      const replaced = { load: store.getState().load }
      finish()
      keep({
        id: newId(clock),
        source: source(),
        filledAt: isoNow(clock),
        endedAt: null,
        litres,
        meteredLitres: 0,
        incomplete: false,
        actualLitres: null,
      })
      store.setState({ replaced })
    },
    /** The refill never happened, so whatever was sprayed since came from the load before it. */
    undoRefill() {
      const { load: undone, replaced } = store.getState()
      if (!replaced) return
      flight.endPass()
      keep(
        replaced.load && {
          ...replaced.load,
          meteredLitres: replaced.load.meteredLitres + undone.meteredLitres,
          incomplete: replaced.load.incomplete || undone.incomplete,
        }
      )
      store.setState({ replaced: null })
      storage.update('passes', { loadId: undone.id }, { loadId: replaced.load?.id ?? null })
      storage.remove('loads', { id: undone.id })
      storage.save()
    },
    resize(litres) {
      change({ litres })
      storage.save()
    },
    checkMeter(load, actualLitres) {
      storage.update('loads', { id: load.id }, { actualLitres })
      return storage.save()
    },
  })
}
