import { flowReport } from '../flight/report.js'

/** What is read from the database only when a screen asks for it. */
export const createRecords = ({ jobs, storage }) => ({
  async report(jobId, source) {
    const [passes, loads] = await Promise.all([
      storage.select('passes', { jobId, source }),
      storage.select('loads', { source }),
    ])
    return flowReport(passes, loads, jobs.getState().progress[jobId]?.[source])
  },
  logs: () => storage.select('logs'),
  async log(id) {
    const [log] = await storage.select('logs', { id })
    const [samples, runs] = await Promise.all([
      storage.select('logSamples', { logId: id }),
      // With the whole of its key's prefix, SQLite reads the runs in order and need not sort them.
      storage.select('coverage', { jobId: log.jobId, source: log.source, logId: id }),
    ])
    return { ...log, job: jobs.find(log.jobId), samples, runs }
  },
})
