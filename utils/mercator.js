import clamp from 'lodash/clamp.js'
import { RAD, wrap180 } from './angles.js'
import { degreeLengths } from './nearby.js'

// Web Mercator, with the world as the square from (0, 0) in the north-west to (1, 1).
const LAT_LIMIT = 85.05

export const toWorld = (lat, lon) => ({
  x: lon / 360 + 0.5,
  y: 0.5 - Math.atanh(Math.sin(clamp(lat, -LAT_LIMIT, LAT_LIMIT) * RAD)) / (2 * Math.PI),
})

export const fromWorld = ({ x, y }) => ({
  lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RAD,
  lon: wrap180((x - 0.5) * 360),
})

/** How far east `x` is of `fromX`, the short way round the world. */
export const eastOf = (fromX, x) => x - fromX - Math.round(x - fromX)

/** The world's width in metres, at the scale of a latitude. */
export const worldWidthM = (lat) => degreeLengths(lat).lonM * 360
