import { newId } from '../utils/ids.js'
import { sourceToShow } from './connection.js'
import { storeOf, watch } from './store.js'

/** `strips` are those on offer: with a real unit, none that came from the simulator. */
export async function createStrips({ clock, connection, memory, storage }) {
  let all = await storage.select('strips')
  const linkSource = () => connection.getState().source

  function offer() {
    const { homes } = memory.getState()
    const strips = linkSource() === 'real' ? all.filter((strip) => !strip.simulated) : all
    const homeSource = sourceToShow(linkSource(), homes)
    return { strips, homeSource, home: strips.find(({ id }) => id === homes[homeSource]) ?? null }
  }

  const store = storeOf(offer())
  const refresh = () => store.setState(offer())

  function replaceAll(strips) {
    all = strips
    refresh()
    return storage.save()
  }

  function put(fields) {
    const strip = { simulated: false, ...fields, id: fields.id ?? newId(clock) }
    storage.put('strips', strip)
    return strip
  }

  function setHome(source, id) {
    memory.change({ homes: { ...memory.getState().homes, [source]: id } })
  }

  watch(connection, 'source', refresh)
  watch(memory, 'homes', refresh)

  return Object.assign(store, {
    everyStrip: () => all,
    save(fields) {
      const strip = put(fields)
      replaceAll([...all.filter(({ id }) => id !== strip.id), strip])
      return strip
    },
    /** Adds every strip in one transaction. */
    addAll: (strips) => replaceAll([...all, ...strips.map(put)]),
    remove(id) {
      for (const [source, homeId] of Object.entries(memory.getState().homes)) {
        if (homeId === id) setHome(source, null)
      }
      storage.remove('strips', { id })
      replaceAll(all.filter((strip) => strip.id !== id))
    },
    makeHome: (strip) => setHome(linkSource() ?? (strip.simulated ? 'sim' : 'real'), strip.id),
    clearHome: () => setHome(store.getState().homeSource, null),
  })
}
