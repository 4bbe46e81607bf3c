import sumBy from 'lodash/sumBy.js'
import { MPS_PER_KN } from '../utils/units.js'
import { deviationFrom } from './flow.js'

/** The figures of one pass or of many. Means use painted ground only, and are null without any. */
export function summarise(passes) {
  const total = (field) => sumBy(passes, field)
  const areaHa = total('areaHa')
  const painted = areaHa > 0
  const targetLitres = total((pass) => pass.areaHa * pass.targetRateLph)
  return {
    passCount: passes.length,
    areaHa,
    litres: total('litres'),
    durationS: total('durationS'),
    dryAreaHa: total('dryAreaHa'),
    drySwaths: [...new Set(passes.filter((pass) => pass.dryAreaHa).map((pass) => pass.swathIndex))],
    incomplete: passes.some((pass) => pass.incomplete),
    meanSpeedKn: painted ? total('lengthM') / total('paintedS') / MPS_PER_KN : null,
    meanRateLph: painted ? total('paintedLitres') / areaHa : null,
    deviationPct: painted ? deviationFrom(targetLitres, total('paintedLitres')) : null,
    inTolerancePct: painted ? (total('inToleranceS') / total('paintedS')) * 100 : null,
  }
}

/**
 * A job's flow report. Loads are numbered as the job used them; passes flown with no load set are
 * grouped under a null `load`.
 */
export function flowReport(passes, loads, progress) {
  const loadIds = [...new Set(passes.map((pass) => pass.loadId))]
  const numbered = loadIds.filter(Boolean)
  const loadNumber = (id) => (id ? numbered.indexOf(id) + 1 : null)
  const job = summarise(passes)
  return {
    job: { ...job, incomplete: job.incomplete || Boolean(progress?.incomplete) },
    loads: loadIds.map((id) => ({
      ...summarise(passes.filter((pass) => pass.loadId === id)),
      loadNumber: loadNumber(id),
      load: loads.find((load) => load.id === id) ?? null,
    })),
    passes: passes.map((pass) => ({
      ...pass,
      ...summarise([pass]),
      loadNumber: loadNumber(pass.loadId),
    })),
  }
}
