import round from 'lodash/round.js'
import i18n from '../localization/i18n.js'
import { BYTE_ORDER_MARK, csvRows } from './csv.js'
import { fileName } from './fileName.js'

// Each column's field, with the quantity that gives its unit and the decimals that it keeps.
const FIGURES = [
  ['durationS', null, 1],
  ['targetRateLph', 'rate', 4],
  ['swathWidthM', 'length', 2],
  ['areaHa', 'area', 4],
  ['litres', 'volume', 3],
  ['meanSpeedKn', 'speed', 1],
  ['meanRateLph', 'rate', 4],
  ['deviationPct', null, 2],
  ['inTolerancePct', null, 1],
  ['dryAreaHa', 'area', 4],
]
const LABELS = ['job', 'source', 'row', 'pass', 'load', 'swath', 'startedAt']

/** A row for each pass, then one for each load, then one for the job, in the pilot's units. */
export function reportCsv(job, source, report, format) {
  const text = (key, values) => i18n.t(`report:csv.${key}`, values)
  const header = [
    ...LABELS.map((label) => text(label)),
    ...FIGURES.map(([field, quantity]) => text(field, { unit: quantity && format.unit(quantity) })),
    text('complete'),
  ]
  const toRow = (kind) => (figures) => [
    job.name,
    text(`sources.${source}`),
    text(`rows.${kind}`),
    kind === 'pass' ? figures.seq + 1 : null,
    figures.loadNumber,
    figures.swathIndex,
    figures.startedAt,
    ...FIGURES.map(([field, quantity, decimals]) => {
      const value = quantity ? format.toShown(quantity, figures[field]) : figures[field]
      return Number.isFinite(value) ? round(value, decimals) : null
    }),
    text(figures.incomplete ? 'no' : 'yes'),
  ]
  const rows = [
    header,
    ...report.passes.map(toRow('pass')),
    ...report.loads.map(toRow('load')),
    toRow('job')(report.job),
  ]
  return {
    name: fileName([job.name, 'flow report', source === 'sim' && 'simulated'], 'csv'),
    mimeType: 'text/csv',
    parts: [BYTE_ORDER_MARK + csvRows(rows)],
  }
}
