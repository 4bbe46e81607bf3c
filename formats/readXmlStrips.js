import { readPositionFields } from '../utils/coordinates.js'
import { readNumber } from '../utils/numberEntry.js'
import { M_PER_FT } from '../utils/units.js'
import { UNKNOWN } from './stripCollector.js'
import { StripFileError } from './stripLimits.js'
import { htmlToText, readElements } from './xml.js'

function readFigure(text, code) {
  if (!text) return UNKNOWN
  const number = readNumber(text, { decimal: '.' })
  return number.error ? { error: { code, text } } : number
}

function readMetres(text) {
  const metres = readFigure(text, 'notElevation')
  return metres.value ? { value: metres.value / M_PER_FT } : metres
}

function gpxWaypoint(text, { lat = '', lon = '' }) {
  return {
    name: text(/^name$/),
    position: readPositionFields({ lat, lon }),
    elevationFt: readMetres(text(/^ele$/)),
    headingDeg: readFigure(text(/^extensions\/runwayheadingdeg$/), 'notHeading'),
    note: text(/^desc$/) || text(/^cmt$/),
    simulated: text(/^extensions\/simulated$/) === 'true',
  }
}

function kmlPosition(coordinates) {
  if (!coordinates) return { position: { error: { code: 'notPoint' } } }
  const parts = coordinates.split(',').map((part) => part.trim())
  const [lon, lat, height] = parts
  if (parts.length < 2 || parts.length > 3 || parts.some((part) => /\s/.test(part))) {
    return { position: { error: { code: 'notKmlPoint', text: coordinates.slice(0, 60) } } }
  }
  return { position: readPositionFields({ lat, lon }), height }
}

function kmlPlacemark(text) {
  const { position, height } = kmlPosition(text(/(^|\/)point\/coordinates$/))
  const elevationFt = readMetres(height)
  const isRelative = /^relative/i.test(text(/(^|\/)point\/altitudemode$/))
  return {
    name: text(/^name$/),
    position,
    elevationFt: isRelative || elevationFt.value === 0 ? UNKNOWN : elevationFt,
    note: htmlToText(text(/^description$/)),
  }
}

const KINDS = {
  gpx: { element: 'wpt', toStrip: gpxWaypoint },
  kml: { element: 'placemark', toStrip: kmlPlacemark },
}

/** Reads GPX waypoints or KML points. Routes, tracks, lines and areas are not strips. */
export function readXmlStrips(xml, { found, pace }) {
  let point = 0
  function readerFor(root) {
    if (!Object.hasOwn(KINDS, root)) throw new StripFileError('unknownKind')
    const { element, toStrip } = KINDS[root]
    return {
      element,
      read({ attributes, texts }) {
        const text = (pattern) => texts.find(([path]) => pattern.test(path))?.[1] ?? ''
        found.add({ point: ++point }, toStrip(text, attributes))
      },
    }
  }
  return readElements(xml, readerFor, pace)
}
