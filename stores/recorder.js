import { SAMPLE_MS } from '../link/timing.js'
import { isoNow } from '../utils/clock.js'
import { newId } from '../utils/ids.js'

// After this long without a sample, the next one begins another log.
const NEW_LOG_AFTER_MS = 30 * 60000

/** Writes down one job's flight from one source: `owner` is `{ jobId, source }`. */
export function createRecorder({ clock, jobs, storage }, owner) {
  let log = null
  let startMs, loggedSecond

  function close() {
    if (log) storage.put('logs', { ...log, open: false })
    log = null
  }

  function logSample(sample, addedHa) {
    if (log && Date.parse(sample.t) - Date.parse(log.endedAt) > NEW_LOG_AFTER_MS) close()
    if (!log) {
      log = { ...owner, id: newId(clock), startedAt: sample.t, areaHa: 0, sampleCount: 0 }
      startMs = sample.rxMs
      loggedSecond = -1
    }
    const elapsedMs = sample.rxMs - startMs
    log = { ...log, endedAt: sample.t, durationS: elapsedMs / 1000, areaHa: log.areaHa + addedHa }
    // Half a sample of grace, so that jitter does not drop one from a unit that sends at 1 Hz.
    const second = Math.floor((elapsedMs + SAMPLE_MS / 2) / 1000)
    if (second > loggedSecond) {
      loggedSecond = second
      storage.put('logSamples', { ...sample, logId: log.id, seq: log.sampleCount++ })
    }
    storage.put('logs', { ...log, open: true })
  }

  /** Holds what changed between two flight states. The next save writes all of it together. */
  function record(before, now) {
    const sampled = now.sample && now.sample !== before.sample
    if (now.progress !== before.progress || (sampled && !log)) {
      jobs.putProgress({ ...now.progress, ...owner, updatedAt: isoNow(clock) })
    }
    if (sampled) logSample(now.sample, now.progress.appliedAreaHa - before.progress.appliedAreaHa)
    if (now.endedPass) storage.put('passes', { ...now.endedPass, ...owner, open: false })
    if (now.pass && now.pass !== before.pass) {
      storage.put('passes', { ...now.pass, ...owner, open: true })
    }
    if (now.run && now.run !== before.run) {
      storage.put('coverage', { ...now.run, ...owner, logId: log.id })
    }
  }

  return { record, close }
}

/** Closes what a crash left open. A pass that was cut off went on spraying, uncounted. */
export async function closeInterrupted(storage) {
  for (const pass of await storage.select('passes', { open: true })) {
    const { jobId, source, loadId } = pass
    storage.put('passes', { ...pass, open: false, incomplete: true })
    storage.update('progress', { jobId, source }, { incomplete: true })
    storage.update('loads', { id: loadId }, { incomplete: true })
  }
  for (const log of await storage.select('logs', { open: true })) {
    storage.put('logs', { ...log, open: false })
  }
  await storage.save()
}
