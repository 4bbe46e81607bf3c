import { RAD } from './angles.js'

// WGS84
export const EQUATOR_RADIUS_M = 6378137
export const FLATTENING = 1 / 298.257223563
export const POLAR_RADIUS_M = EQUATOR_RADIUS_M * (1 - FLATTENING)
export const ECCENTRICITY_SQ = FLATTENING * (2 - FLATTENING)

/** The radius of curvature across the meridian. */
export const primeRadiusM = (sinLat) =>
  EQUATOR_RADIUS_M / Math.sqrt(1 - ECCENTRICITY_SQ * sinLat * sinLat)

/** A point of the ellipsoid in Earth-centred metres. */
export function earthCentred(lat, lon) {
  const sinLat = Math.sin(lat * RAD)
  const radius = primeRadiusM(sinLat)
  const fromAxis = radius * Math.cos(lat * RAD)
  return {
    x: fromAxis * Math.cos(lon * RAD),
    y: fromAxis * Math.sin(lon * RAD),
    z: radius * (1 - ECCENTRICITY_SQ) * sinLat,
  }
}

/** Gives the squared straight-line distance to a point: a quick way to rank by distance. */
export function chordsFrom(origin) {
  const from = earthCentred(origin.lat, origin.lon)
  return ({ lat, lon }) => {
    const { x, y, z } = earthCentred(lat, lon)
    return (x - from.x) ** 2 + (y - from.y) ** 2 + (z - from.z) ** 2
  }
}
