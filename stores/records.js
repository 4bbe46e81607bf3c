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
    const [[log], samples, runs] = await Promise.all([
      storage.select('logs', { id }),
      storage.select('logSamples', { logId: id }),
      storage.select('coverage', { logId: id }),
    ])
    return { ...log, job: jobs.find(log.jobId), samples, runs }
  },
})
