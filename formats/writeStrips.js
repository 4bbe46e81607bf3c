import round from 'lodash/round.js'
import { mapBatches } from '../utils/slices.js'
import { M_PER_FT } from '../utils/units.js'
import { BYTE_ORDER_MARK, csvRows } from './csv.js'
import { fileName } from './fileName.js'
import { textElement, XML_DECLARATION } from './xml.js'

const BATCH = 200
const HEADER = ['name', 'latitude', 'longitude', 'runway_heading_true', 'elevation_ft', 'note']

export async function stripsCsv(strips, onProgress) {
  const toRow = (strip) => [
    ...['name', 'lat', 'lon', 'runwayHeadingDeg', 'elevationFt', 'note'].map((key) => strip[key]),
    strip.simulated ? 'yes' : '',
  ]
  const rows = await mapBatches(strips, BATCH, (batch) => csvRows(batch.map(toRow)), onProgress)
  return {
    name: fileName(['strips'], 'csv'),
    mimeType: 'text/csv',
    parts: [BYTE_ORDER_MARK + csvRows([[...HEADER, 'simulated']]), ...rows],
  }
}

// GPX takes no exponent, which JavaScript writes for anything under a millionth.
const decimal = (value) => (value && Math.abs(value) < 1e-6 ? value.toFixed(20) : String(value))

function waypoint({ name, lat, lon, elevationFt, note, runwayHeadingDeg, simulated }) {
  const extensions =
    textElement('lapwing:runwayHeadingDeg', runwayHeadingDeg) +
    textElement('lapwing:simulated', simulated || null)
  return [
    `<wpt lat="${decimal(lat)}" lon="${decimal(lon)}">`,
    textElement('ele', elevationFt === null ? null : round(elevationFt * M_PER_FT, 6)),
    textElement('name', name),
    textElement('desc', note),
    textElement('sym', 'Airport'),
    extensions && `<extensions>${extensions}</extensions>`,
    '</wpt>\n',
  ].join('')
}

export async function stripsGpx(strips, onProgress) {
  return {
    name: fileName(['strips'], 'gpx'),
    mimeType: 'application/gpx+xml',
    parts: [
      XML_DECLARATION,
      '<gpx version="1.1" creator="Lapwing" xmlns="http://www.topografix.com/GPX/1/1" xmlns:lapwing="urn:lapwing:strips:1">\n',
      ...(await mapBatches(strips, BATCH, (batch) => batch.map(waypoint).join(''), onProgress)),
      '</gpx>\n',
    ],
  }
}
