import { nearestStrips } from '../flight/stripRules.js'
import { wayTo } from '../flight/way.js'
import { liveFix } from './live.js'
import { storeOf, watch } from './store.js'

// Spray coming on this near a resumed snapshot means that the pilot is back at work.
const BACK_AT_WORK_M = 2000

/**
 * Where the pilot is heading. `target` is `{ kind, place, snapshot? }`, and its kind is 'strip',
 * 'snapshot' or 'lastFlow'.
 */
export function createDestination({ connection, live, memory, snapshots, strips }) {
  const store = storeOf({ target: null })

  function findTarget() {
    const { kind, id, source } = memory.getState().destination ?? {}
    const linkSource = connection.getState().source
    if (!id || (source && linkSource && source !== linkSource)) return null
    if (kind === 'strip') {
      const place = strips.getState().strips.find((strip) => strip.id === id)
      return place ? { kind, place } : null
    }
    const snapshot = snapshots.getState().snapshots.find((saved) => saved.id === id)
    const place = kind === 'snapshot' ? snapshot : snapshot?.lastFlow
    return place ? { kind, place, snapshot } : null
  }

  const refresh = () => store.setState({ target: findTarget() })
  const goTo = (kind, id) =>
    memory.change({ destination: { kind, id, source: connection.getState().source } })
  const stop = () => memory.change({ destination: null })

  watch(live, 'lastFix', (fix, before) => {
    const { target } = store.getState()
    const sprayCameOn = fix?.sprayOn && before && !before.sprayOn
    if (!target?.snapshot || !sprayCameOn) return
    const { distanceM, landed } = wayTo(fix, target.place)
    if (distanceM < BACK_AT_WORK_M && !landed) stop()
  })
  watch(memory, 'destination', refresh)
  strips.subscribe(refresh)
  snapshots.subscribe(refresh)
  refresh()

  return Object.assign(store, {
    goTo,
    stop,
    /** Starts for home, or else the nearest strip. False when neither can be told. */
    goHome() {
      const { home, strips: offered } = strips.getState()
      const fix = liveFix(live.getState())
      const strip = home ?? (fix && nearestStrips(offered, fix, 1)[0])
      if (strip) goTo('strip', strip.id)
      return Boolean(strip)
    },
  })
}
