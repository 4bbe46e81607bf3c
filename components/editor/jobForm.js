import { boundaryFault, JOB_LIMITS, lineFault } from '../../flight/jobRules.js'
import { DEFAULT_SWATH_COUNT } from '../../flight/plan.js'
import { positionFields } from '../../utils/coordinates.js'
import { quantityText, readPlace, readQuantity, readWhole } from '../../utils/formEntry.js'
import { geodesic } from '../../utils/geodesic.js'
import { readName } from '../../utils/text.js'

const pointOf = (job, name) => job && { lat: job[`${name}Lat`], lon: job[`${name}Lon`] }

/** A job, or null for a new one, as the editor's fields. A rate or width is never guessed. */
export const jobFields = (format, job) => ({
  name: job?.name ?? '',
  rate: quantityText(format, 'rate', job?.targetRateLph),
  width: quantityText(format, 'length', job?.swathWidthM),
  pattern: job?.pattern ?? 'backforth',
  count: String(job?.swathCount ?? DEFAULT_SWATH_COUNT),
  a: positionFields(pointOf(job, 'a')),
  b: positionFields(pointOf(job, 'b')),
  boundary: job?.boundary ?? [],
})

export const needsCount = ({ pattern, boundary }) => pattern !== 'backforth' && !boundary.length

/**
 * Gives each field as `{ value }` or `{ error }`. `lines` is enough of a job to draw its swaths,
 * once the fields for that are sound, and `job` is the job to save, once all are.
 */
export function readJobFields(fields, format, before) {
  const quantity = (text, name, field) =>
    readQuantity(text, {
      format,
      quantity: name,
      limits: JOB_LIMITS[field],
      stored: before?.[field],
    })
  const [a, b] = ['a', 'b'].map((name) => readPlace(fields[name], pointOf(before, name)))
  const lengthM = a.value && b.value ? geodesic(a.value, b.value).distanceM : null
  const checked = (value, code) => {
    const { min, max } = JOB_LIMITS.lineM
    const limits = { min: format.chosen('length', min), max: format.amount('distance', max) }
    return code
      ? { error: { code, ...limits, length: format.amount('length', lengthM) } }
      : { value }
  }
  const corners = fields.boundary.length ? fields.boundary : null

  const read = {
    a,
    b,
    name: readName(fields.name, JOB_LIMITS.nameLength),
    rate: quantity(fields.rate, 'rate', 'targetRateLph'),
    width: quantity(fields.width, 'length', 'swathWidthM'),
    count: needsCount(fields)
      ? readWhole(fields.count, JOB_LIMITS.swathCount)
      : { value: before?.swathCount ?? DEFAULT_SWATH_COUNT },
    line: checked(lengthM, lengthM !== null && lineFault(a.value, b.value)),
    boundary: checked(corners, corners && boundaryFault(corners, a.value)),
  }
  const areSound = (names) => names.every((name) => !read[name].error)
  const lines = areSound(['a', 'b', 'line', 'width', 'count'])
    ? {
        ...{ aLat: a.value.lat, aLon: a.value.lon, bLat: b.value.lat, bLon: b.value.lon },
        swathWidthM: read.width.value,
        pattern: fields.pattern,
        swathCount: read.count.value,
        boundary: read.boundary.value ?? null,
      }
    : null
  const job = areSound(Object.keys(read))
    ? { ...lines, id: before?.id, name: read.name.value, targetRateLph: read.rate.value }
    : null
  return { ...read, lines, job }
}
