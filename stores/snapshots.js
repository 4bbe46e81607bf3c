import uniqBy from 'lodash/uniqBy.js'
import { isoNow } from '../utils/clock.js'
import { newId } from '../utils/ids.js'
import { liveFix } from './live.js'
import { storeOf, watch } from './store.js'

/** The snapshots of the job in flight, newest first. */
export function createSnapshots(app) {
  const { clock, flight, live, storage } = app
  const store = storeOf({ snapshots: [] })

  async function load(owner) {
    const saved = await storage.select('snapshots', owner)
    if (flight.getState().owner !== owner) return
    store.setState(({ snapshots }) => ({
      snapshots: uniqBy([...snapshots, ...saved.reverse()], 'id'),
    }))
  }

  /** With no live fix a snapshot has no point of its own, and still keeps the swath and shift. */
  function take(position = liveFix(live.getState())) {
    const { currentSwath, appliedAreaHa, lineShiftM, lastFlow } = live.getState().progress
    const { lat = null, lon = null, headingDeg = null } = position ?? {}
    const snapshot = {
      ...flight.getState().owner,
      id: newId(clock),
      takenAt: isoNow(clock),
      swathIndex: currentSwath,
      ...{ lat, lon, headingDeg, appliedAreaHa, lineShiftM, lastFlow },
    }
    store.setState(({ snapshots }) => ({ snapshots: [snapshot, ...snapshots] }))
    storage.put('snapshots', snapshot)
    storage.save()
    return snapshot
  }

  function resume(snapshot) {
    flight.moveLine({ currentSwath: snapshot.swathIndex, lineShiftM: snapshot.lineShiftM })
    app.destination.goTo(snapshot.lat === null ? 'lastFlow' : 'snapshot', snapshot.id)
  }

  /**
   * Resume after a refill. If other swaths were sprayed since the newest snapshot, going back to it
   * would dose them twice, so the work goes on from where it stopped.
   */
  function resumeLatest() {
    const [latest] = store.getState().snapshots
    const sprayed = live.getState().progress.lastFlow?.swathIndex
    const isCurrent = latest && [latest.swathIndex, latest.lastFlow?.swathIndex].includes(sprayed)
    resume(isCurrent ? latest : take(null))
  }

  watch(flight, 'owner', (owner) => {
    store.setState({ snapshots: [] })
    if (owner) load(owner).catch(app.reportReadFault)
  })

  return Object.assign(store, { take, resume, resumeLatest })
}
