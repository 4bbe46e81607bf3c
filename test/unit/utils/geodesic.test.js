import * as fc from 'fast-check'
import { travel, WGS84 } from '../../../dev/driver/telemetry.js'
import { geodesic } from '../../../utils/geodesic.js'
import { stepLengthM } from '../../../utils/nearby.js'
import { between, holdsFor } from '../../support/seeded.js'

const place = fc.record({
  lat: fc.oneof(between(-80, 80), between(-0.01, 0.01)),
  lon: fc.oneof(between(-180, 180), between(179.99, 180)),
})
const degreesApart = (a, b) => Math.abs(((a - b + 540) % 360) - 180)

test('distance is within 1 mm and bearing within 0.0001° from 50 m to 2,000 km', () => {
  const distances = between(Math.log(50), Math.log(2e6)).map(Math.exp)
  holdsFor(
    fc.property(place, between(0, 360), distances, (from, bearingDeg, distanceM) => {
      const way = geodesic(from, travel(from, bearingDeg, distanceM))
      expect(Math.abs(way.distanceM - distanceM)).toBeLessThan(0.001)
      expect(degreesApart(way.bearingDeg, bearingDeg)).toBeLessThan(0.0001)
    }),
    3000
  )
})

test.each([0, 90, 180, 270])('2,000 km on %d° from where 180° meets the equator', (bearingDeg) => {
  const from = { lat: 0, lon: 180 }
  const way = geodesic(from, travel(from, bearingDeg, 2e6))
  expect(way.distanceM).toBeCloseTo(2e6, 3)
  expect(degreesApart(way.bearingDeg, bearingDeg)).toBeLessThan(0.0001)
})

test.each([
  [-33.912, 147.221, 33.912, -32.779],
  [0, 0, 0, 180],
  [0, 0, 0.5, 179.7],
  [90, 0, -90, 0],
])('the far side of the Earth is finite and near: %d, %d to %d, %d', (...ends) => {
  const way = geodesic({ lat: ends[0], lon: ends[1] }, { lat: ends[2], lon: ends[3] })
  expect(Math.abs(way.distanceM / WGS84.Inverse(...ends).s12 - 1)).toBeLessThan(0.0051)
  expect(way.bearingDeg).toBeGreaterThanOrEqual(0)
  expect(way.bearingDeg).toBeLessThan(360)
})

test('a step between samples is within 1 mm', () => {
  holdsFor(
    fc.property(place, between(0, 360), between(0, 500), (from, bearingDeg, distanceM) => {
      const lengthM = stepLengthM(from, travel(from, bearingDeg, distanceM))
      expect(Math.abs(lengthM - distanceM)).toBeLessThan(0.001)
    })
  )
})
