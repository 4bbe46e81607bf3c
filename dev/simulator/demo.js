import { tangentPlane } from '../../utils/tangentPlane.js'
import { GROUND_FT } from './simulator.js'

// Wheat country near West Wyalong, New South Wales. The field and the strips are made up.
const { unproject: at } = tangentPlane({ lat: -33.912, lon: 147.221 }, 92)
const [a, b] = [at(0, 0), at(1000, 0)]
const CORNERS = [at(0, -10), at(1000, -10), at(940, 390), at(30, 390)]

export const DEMO_LOAD_L = 1500

export const DEMO_JOB = {
  name: 'Demo paddock',
  targetRateLph: 30,
  swathWidthM: 20,
  pattern: 'backforth',
  swathCount: 20,
  ...{ aLat: a.lat, aLon: a.lon, bLat: b.lat, bLon: b.lon },
  boundary: CORNERS.map(({ lat, lon }) => [lat, lon]),
}

const strip = (name, place, runwayHeadingDeg, elevationFt, note = '') => ({
  id: `demo ${name}`,
  ...{ name, ...place, runwayHeadingDeg, elevationFt, note, simulated: true },
})

export const DEMO_STRIPS = [
  strip(
    'Home strip',
    at(-1500, -1100),
    90,
    GROUND_FT,
    'Loader at the east end. Wires to the north.'
  ),
  strip('Creek road', at(3800, 2900), 140, 810),
  strip('West boundary', at(-14000, 6000), null, null),
]
