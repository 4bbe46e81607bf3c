import deburr from 'lodash/deburr.js'

// The names that a column goes by, the likeliest first, without spaces, marks or units.
const NAMES = {
  name: 'name stripname airstripname airfieldname airportname strip airstrip landingstrip airfield airport aerodrome sitename site waypointname waypoint wptname title label place location ident icao code id',
  lat: 'latitude lat gpslatitude gpslat y',
  lon: 'longitude lon long lng gpslongitude gpslon gpslong x',
  position:
    'coordinates coords coordinate position latlon latlong latlng latitudelongitude gps location',
  elevation: 'elevation elev ele fieldelevation stripelevation altitude alt height',
  heading:
    'runwayheading rwyheading runwayhdg rwyhdg heading hdg runwaydirection rwydir rwdir direction bearing course',
  runway: 'runway rwy runways',
  note: 'note notes comment comments remarks remark description desc',
  type: 'type',
  status: 'status',
  simulated: 'simulated',
}
const METRES = /^(m|metres?|meters?|masl|mamsl)$/
const MAGNETIC = /^(m|mag|magnetic)$/
const UNIT_WORDS =
  /^(in|ft|feet|deg|degs|degrees?|dec|decimal|dd|ddm|dms|wgs|84|wgs84|a?msl|asl|t|true|n|s|e|w|north|south|east|west)$/

function describe(header, index) {
  const words = deburr(header)
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .split(/[^a-z0-9]+/)
  const has = (pattern) => words.some((word) => pattern.test(word))
  const isUnit = (word) => [UNIT_WORDS, METRES, MAGNETIC].some((pattern) => pattern.test(word))
  return {
    index,
    key: words.filter((word) => !isUnit(word)).join(''),
    metres: has(METRES),
    magnetic: has(MAGNETIC),
    // "Latitude (S)" gives the hemisphere of the bare numbers under it, and "Lat N/S" does not.
    negative: has(/^(s|south|w|west)$/) && !has(/^(n|north|e|east)$/),
  }
}

/** The columns of a header row, by what they hold, or null when the row names no position. */
export function findColumns(row) {
  const headers = row.map(describe)
  const find = (role, taken) =>
    NAMES[role]
      .split(' ')
      .map((key) => headers.find((header) => header.key === key && header !== taken))
      .find(Boolean)
  const columns = Object.fromEntries(Object.keys(NAMES).map((role) => [role, find(role)]))
  if (columns.lat && columns.lon) return { ...columns, position: undefined, count: row.length }
  const name = find('name', columns.position)
  return columns.position && name ? { ...columns, name, count: row.length } : null
}
