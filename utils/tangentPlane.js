import { RAD, wrap180 } from './angles.js'
import { earthCentred, ECCENTRICITY_SQ, primeRadiusM } from './ellipsoid.js'

const { atan2, cos, hypot, sin } = Math

/**
 * The plane that touches the ellipsoid at `origin`, in metres: `alongM` runs on the true course
 * `courseDeg`, and `acrossM` to its right.
 */
export function tangentPlane(origin, courseDeg = 0) {
  const sinLat0 = sin(origin.lat * RAD)
  const cosLat0 = cos(origin.lat * RAD)
  const sinCourse = sin(courseDeg * RAD)
  const cosCourse = cos(courseDeg * RAD)
  const radius0 = primeRadiusM(sinLat0)
  // Longitudes are taken from the origin's meridian, which makes y point east.
  const { x: x0, z: z0 } = earthCentred(origin.lat, 0)

  return {
    project(lat, lon) {
      const { x, y: east, z } = earthCentred(lat, lon - origin.lon)
      const north = (z - z0) * cosLat0 - (x - x0) * sinLat0
      return {
        alongM: east * sinCourse + north * cosCourse,
        acrossM: east * cosCourse - north * sinCourse,
      }
    },

    unproject(alongM, acrossM) {
      const east = alongM * sinCourse + acrossM * cosCourse
      const north = alongM * cosCourse - acrossM * sinCourse
      const up = -(east * east + north * north) / (2 * radius0)
      const x = x0 - north * sinLat0 + up * cosLat0
      const z = z0 + north * cosLat0 + up * sinLat0
      return {
        lat: atan2(z, hypot(x, east) * (1 - ECCENTRICITY_SQ)) / RAD,
        lon: wrap180(origin.lon + atan2(east, x) / RAD),
      }
    },
  }
}
