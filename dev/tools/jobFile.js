import { readFile } from 'node:fs/promises'
import { boundaryFault, JOB_LIMITS, lineFault } from '../../flight/jobRules.js'
import { PATTERNS } from '../../flight/patterns.js'
import { DEFAULT_SWATH_COUNT } from '../../flight/plan.js'
import { userPath } from './command.js'

const LAT = { min: -90, max: 90 }
const LON = { min: -180, max: 180 }
const RANGES = {
  targetRateLph: JOB_LIMITS.targetRateLph,
  swathWidthM: JOB_LIMITS.swathWidthM,
  swathCount: JOB_LIMITS.swathCount,
  ...{ aLat: LAT, aLon: LON, bLat: LAT, bLon: LON },
}
const FAULTS = {
  lineShort: 'A and B must be at least 100 m apart',
  lineLong: 'A and B can be at most 50 km apart',
  boundaryFew: 'the boundary needs at least 3 corners',
  boundaryFar: 'the boundary must lie within 50 km of A, as [lat, lon] pairs',
  boundaryCrosses: 'the boundary crosses itself',
  boundaryEmpty: 'the boundary encloses no ground',
}

function jobFault(job) {
  for (const [field, { min, max }] of Object.entries(RANGES)) {
    const isSound = typeof job[field] === 'number' && job[field] >= min && job[field] <= max
    if (!isSound) return `${field} must be a number from ${min} to ${max}`
  }
  if (!PATTERNS.includes(job.pattern)) return `pattern must be one of ${PATTERNS.join(', ')}`
  if (!Number.isFinite(job.lineShiftM)) return 'lineShiftM must be a number'
  if (!Number.isInteger(job.currentSwath ?? 0)) return 'currentSwath must be a whole number'
  const isCorner = (corner) =>
    Array.isArray(corner) && [0, 1].every((i) => Number.isFinite(corner[i]))
  if (job.boundary && !job.boundary.every?.(isCorner)) return 'boundary must list [lat, lon] pairs'
  const a = { lat: job.aLat, lon: job.aLon }
  const b = { lat: job.bLat, lon: job.bLon }
  return FAULTS[lineFault(a, b) ?? (job.boundary && boundaryFault(job.boundary, a))]
}

/** A job from a JSON file with the spec's fields, held to the editor's rules. */
export async function readJobFile(path) {
  const defaults = { pattern: 'backforth', swathCount: DEFAULT_SWATH_COUNT, lineShiftM: 0 }
  try {
    const job = {
      ...defaults,
      ...JSON.parse(new TextDecoder().decode(await readFile(userPath(path)))),
    }
    const fault = jobFault(job)
    if (fault) throw new Error(fault)
    return job
  } catch (error) {
    throw new Error(`${path}: ${error.message}`)
  }
}
