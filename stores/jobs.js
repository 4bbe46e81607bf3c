import omit from 'lodash/omit.js'
import { JOB_LIMITS } from '../flight/jobRules.js'
import i18n from '../localization/i18n.js'
import { isoNow } from '../utils/clock.js'
import { newId } from '../utils/ids.js'
import { shorten } from '../utils/text.js'
import { storeOf } from './store.js'

/** Every job's plan, and its progress by source: `progress[jobId].real` and `.sim`. */
export async function createJobs({ clock, storage }) {
  const store = storeOf({ jobs: await storage.select('jobs'), progress: {} })
  const find = (id) => store.getState().jobs.find((job) => job.id === id) ?? null
  const others = (id) => store.getState().jobs.filter((job) => job.id !== id)

  function showProgress(row) {
    store.setState(({ progress }) => ({
      progress: { ...progress, [row.jobId]: { ...progress[row.jobId], [row.source]: row } },
    }))
  }

  /** Saves a new job, or changes to the one with `fields.id`. */
  function save(fields) {
    const now = isoNow(clock)
    const before = find(fields.id) ?? { id: newId(clock), status: 'draft', createdAt: now }
    const job = { ...before, ...fields, id: before.id, updatedAt: now }
    storage.put('jobs', job)
    store.setState({ jobs: [...others(job.id), job] })
    storage.save()
    return job
  }

  for (const row of await storage.select('progress')) showProgress(row)

  return Object.assign(store, {
    find,
    save,
    duplicate: (job) =>
      save({
        ...omit(job, 'id', 'status', 'createdAt'),
        name: shorten(i18n.t('jobs:copyOf', { name: job.name }), JOB_LIMITS.nameLength),
      }),
    remove(id) {
      // This ends the job's flight, whose last rows must be held before the delete that takes them.
      store.setState({ jobs: others(id) })
      store.setState(({ progress }) => ({ progress: omit(progress, [id]) }))
      storage.remove('jobs', { id })
      return storage.save()
    },
    putProgress(row) {
      showProgress(row)
      storage.put('progress', row)
    },
  })
}
