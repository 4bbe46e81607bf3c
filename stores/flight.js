import round from 'lodash/round.js'
import { neighbourSwath, planJob } from '../flight/plan.js'
import { startProgress } from '../flight/record.js'
import { endPass, loseSignal, reread, stepFlight, switchJob } from '../flight/step.js'
import { repliesTo } from '../link/protocol.js'
import { sourceToShow } from './connection.js'
import { NOTHING_HEARD, withHistory } from './live.js'
import { createRecorder } from './recorder.js'
import { storeOf, watch } from './store.js'

/**
 * The job in flight, and the path of every sample: one pure step, the replies to the unit, and then
 * the stores. The database is written later, in one save. `runs` is the finished coverage; the
 * open run is in the live store.
 */
export function createFlight(app) {
  const { connection, jobs, live, memory, settings, storage } = app
  const store = storeOf({
    job: null,
    plan: null,
    owner: null,
    source: 'real',
    runs: [],
    lastPass: null,
  })
  let recorder = null

  const context = () => ({
    plan: store.getState().plan,
    settings: settings.getState(),
    loadId: app.hopper.getState().load?.id ?? null,
  })

  function advance(now) {
    const before = live.getState()
    if (before.run && before.run.seq !== now.run?.seq) {
      store.setState(({ runs }) => ({ runs: [...runs, before.run] }))
    }
    if (now.endedPass?.areaHa) store.setState({ lastPass: now.endedPass })
    app.hopper.drain(now)
    recorder?.record(before, now)
    storage.saveSoon()
    // Last, because a listener may act on the flight, as the demo's pilot does.
    live.setState(now, true)
  }

  function takeSample(sample) {
    const before = live.getState()
    const now = stepFlight(before, sample, context())
    if (now.reading.xteM !== null) repliesTo(now.reading).forEach(connection.send)
    advance(withHistory(before, now))
  }

  const refresh = (fields) => advance(reread({ ...live.getState(), ...fields }, context()))

  function moveLine(fields) {
    refresh({ progress: { ...live.getState().progress, ...fields } })
    storage.save()
  }

  // Guidance starts at once from the progress in memory, and the earlier coverage joins it.
  async function loadRecord(owner, { runCount }) {
    const read = (table) => storage.select(table, owner)
    const [runs, passes] = await Promise.all([read('coverage'), read('passes')])
    if (store.getState().owner !== owner) return
    store.setState((state) => ({
      runs: [...runs.filter((run) => run.seq < runCount), ...state.runs],
      lastPass: state.lastPass ?? passes.findLast((pass) => pass.areaHa && !pass.open) ?? null,
    }))
  }

  function switchTo(job) {
    advance(endPass(live.getState()))
    recorder?.close()
    const records = job && jobs.getState().progress[job.id]
    const source = sourceToShow(connection.getState().source, records)
    const owner = job && { jobId: job.id, source }
    const plan = job && planJob(job)
    const progress = job && (records?.[source] ?? startProgress(plan))
    recorder = job && createRecorder(app, owner)
    live.setState(reread(switchJob(live.getState(), progress), { ...context(), plan }), true)
    store.setState({ job, plan, owner, source, runs: [], lastPass: null })
    memory.change({ flightJobId: job?.id ?? null })
    return job && loadRecord(owner, progress).catch(app.reportReadFault)
  }

  // Nothing heard from one source may be taken for the next one's.
  watch(connection, 'source', () => {
    const { progress, lost } = live.getState()
    live.setState({ ...NOTHING_HEARD, progress, lost }, true)
    switchTo(store.getState().job)
  })

  watch(jobs, 'jobs', () => {
    const flown = store.getState().job
    const job = flown && jobs.find(flown.id)
    if (job === flown) return
    if (job?.status !== 'active') return switchTo(null)
    const isFlown = jobs.getState().progress[job.id]?.[store.getState().source]
    if (!isFlown) return switchTo(job)
    store.setState({ job, plan: planJob(job) })
    refresh()
  })

  settings.subscribe(() => refresh())

  return Object.assign(store, {
    takeSample,
    moveLine,
    endPass: () => advance(endPass(live.getState())),
    loseSignal: () => advance(loseSignal(live.getState())),
    fly(job) {
      if (store.getState().job?.id === job.id) return
      return switchTo(jobs.save({ id: job.id, status: 'active' }))
    },
    end: () => switchTo(null),
    /** Next (1) or Previous (−1). */
    stepSwath(step) {
      const { currentSwath } = live.getState().progress
      const next = neighbourSwath(store.getState().plan, currentSwath, step)
      if (next !== null) moveLine({ currentSwath: next })
    },
    /** Moves the line to the pilot's right, whichever way the aircraft is flying. */
    shiftLine(rightM) {
      const { progress, direction } = live.getState()
      moveLine({ lineShiftM: round(progress.lineShiftM + rightM * (direction || 1), 4) })
    },
  })
}
