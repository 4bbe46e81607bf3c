import { runRing } from '../flight/coverageShape.js'
import { areJoined } from '../flight/playback.js'
import i18n from '../localization/i18n.js'
import { mapBatches } from '../utils/slices.js'
import { M_PER_FT } from '../utils/units.js'
import { csvRows } from './csv.js'
import { fileName, fileTime } from './fileName.js'
import { textElement, XML_DECLARATION } from './xml.js'

const FIELDS = 't lat lon altFt speedKn headingDeg fixQuality flowLpm sprayOn'.split(' ')

const nameFor = (log, extension) =>
  fileName([log.job.name, fileTime(log.startedAt), log.source === 'sim' && 'simulated'], extension)

export async function logCsv(log, onProgress) {
  const source = log.source === 'sim' ? 'simulated' : 'real'
  const toRows = (samples) =>
    csvRows(samples.map((sample) => [...FIELDS.map((field) => sample[field]), source]))
  return {
    name: nameFor(log, 'csv'),
    mimeType: 'text/csv',
    parts: [
      csvRows([[...FIELDS, 'source']]),
      ...(await mapBatches(log.samples, 500, toRows, onProgress)),
    ],
  }
}

// KML colours are alpha, blue, green, red.
const areaStyle = (id, colour) =>
  `<Style id="${id}"><PolyStyle><color>${colour}</color><outline>0</outline></PolyStyle></Style>\n`
const STYLES =
  '<Style id="track"><LineStyle><color>ffffffff</color><width>2</width></LineStyle></Style>\n' +
  areaStyle('sprayed', '995ec522') +
  areaStyle('dry', '992626dc')

const lonLat = (lat, lon) => `${lon.toFixed(7)},${lat.toFixed(7)}`

function coveragePlacemark(run) {
  const name = i18n.t(run.dry ? 'logs:kml.dry' : 'logs:kml.swath', { swath: run.swathIndex })
  const ring = runRing(run).map(([lat, lon]) => lonLat(lat, lon))
  return (
    `<Placemark>${textElement('name', name)}<styleUrl>#${run.dry ? 'dry' : 'sprayed'}</styleUrl>` +
    `<Polygon><outerBoundaryIs><LinearRing><coordinates>${ring.join(' ')}</coordinates>` +
    '</LinearRing></outerBoundaryIs></Polygon></Placemark>\n'
  )
}

/** Writes the track a sample at a time. No line is drawn across a loss of fix or signal. */
function trackWriter(samples) {
  let next = 1
  let continues = false
  return (sample) => {
    const continued = continues
    continues = areJoined(sample, samples[next++])
    if (!continued && !continues) return ''
    return (
      (continued ? ' ' : '<LineString><altitudeMode>absolute</altitudeMode><coordinates>') +
      `${lonLat(sample.lat, sample.lon)},${(sample.altFt * M_PER_FT).toFixed(1)}` +
      (continues ? '' : '</coordinates></LineString>\n')
    )
  }
}

export async function logKml(log, onProgress = () => {}) {
  const title = i18n.t(`logs:kml.title.${log.source}`, { name: log.job.name, time: log.startedAt })
  const written = (items, size, write, from) =>
    mapBatches(
      items,
      size,
      (batch) => batch.map(write).join(''),
      (share) => onProgress(from + share / 2)
    )
  return {
    name: nameFor(log, 'kml'),
    mimeType: 'application/vnd.google-earth.kml+xml',
    parts: [
      `${XML_DECLARATION}<kml xmlns="http://www.opengis.net/kml/2.2"><Document>`,
      `${textElement('name', title)}\n${STYLES}`,
      `<Placemark>${textElement('name', i18n.t('logs:kml.track'))}`,
      '<styleUrl>#track</styleUrl><MultiGeometry>\n',
      ...(await written(log.samples, 500, trackWriter(log.samples), 0)),
      `</MultiGeometry></Placemark>\n<Folder>${textElement('name', i18n.t('logs:kml.coverage'))}\n`,
      ...(await written(log.runs, 10, coveragePlacemark, 0.5)),
      '</Folder></Document></kml>\n',
    ],
  }
}
