import { magvar } from 'magvar'

const CELLS_PER_DEGREE = 50
const DAY_MS = 86400000
let last = null

/** Magnetic declination in degrees, east positive, worked out once per 2 km cell and day. */
export function declinationAt(place, timeMs) {
  const [lat, lon] = [place.lat, place.lon].map(
    (degrees) => Math.round(degrees * CELLS_PER_DEGREE) / CELLS_PER_DEGREE
  )
  const day = Math.floor(timeMs / DAY_MS)
  if (last?.lat !== lat || last.lon !== lon || last.day !== day) {
    last = { lat, lon, day, declinationDeg: magvar(lat, lon, 0, new Date(day * DAY_MS)) }
  }
  return last.declinationDeg
}
