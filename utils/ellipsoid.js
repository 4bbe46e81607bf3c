// WGS84
export const EQUATOR_RADIUS_M = 6378137
export const FLATTENING = 1 / 298.257223563
export const POLAR_RADIUS_M = EQUATOR_RADIUS_M * (1 - FLATTENING)
export const ECCENTRICITY_SQ = FLATTENING * (2 - FLATTENING)

/** The radius of curvature across the meridian. */
export const primeRadiusM = (sinLat) =>
  EQUATOR_RADIUS_M / Math.sqrt(1 - ECCENTRICITY_SQ * sinLat * sinLat)
