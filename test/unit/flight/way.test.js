import * as fc from 'fast-check'
import sortBy from 'lodash/sortBy.js'
import { A, travel, WGS84 } from '../../../dev/driver/telemetry.js'
import { daylightWarning } from '../../../flight/daylight.js'
import { indexStrips, nearestStrips, searchStrips } from '../../../flight/stripRules.js'
import { wayTo } from '../../../flight/way.js'
import { between, holdsFor } from '../../support/seeded.js'

const FIX = { ...A, altFt: 1350, speedKn: 120, headingDeg: 350, t: '2027-01-07T02:00:00.000Z' }

test('182 km at 272 km/h is 40 minutes', () => {
  const way = wayTo({ ...FIX, speedKn: 272 / 1.852 }, travel(A, 57, 182000))
  expect(way.secondsToGo).toBeCloseTo((182 / 272) * 3600, 3)
  expect(new Date(way.etaMs).toISOString()).toMatch('T02:40:08')
})

test('the turn is the short way round, through north too', () => {
  expect(wayTo(FIX, travel(A, 13, 5000)).turnDeg).toBeCloseTo(23, 4)
  expect(wayTo(FIX, travel(A, 200, 5000)).turnDeg).toBeCloseTo(-150, 4)
})

test('there is no time to go below 5 kn', () => {
  const at = (speedKn) => wayTo({ ...FIX, speedKn }, travel(A, 0, 1852))
  expect(at(4.9)).toMatchObject({ secondsToGo: null, etaMs: null })
  expect(at(5).secondsToGo).toBeCloseTo(720, 3)
})

test('within 50 m there is no bearing', () => {
  expect(wayTo(FIX, travel(A, 80, 49))).toMatchObject({ arrived: true, bearingDeg: null })
  expect(wayTo(FIX, travel(A, 80, 50)).bearingDeg).toBeCloseTo(80, 4)
})

test('an unknown elevation is not sea level', () => {
  const above = (elevationFt) => wayTo(FIX, { ...A, elevationFt }).aboveFt
  expect([859, 0, null].map(above)).toEqual([491, 1350, null])
})

// Sunset in Sydney on 7 January is at 20:10 local, 09:10 UTC, and sunrise at 05:52.
test.each([
  ['2027-01-07T02:00Z', undefined],
  ['2027-01-07T08:50Z', undefined],
  ['2027-01-07T09:00Z', 'sunset'],
  ['2027-01-07T09:20Z', 'dark'],
  ['2027-01-07T15:00Z', 'dark'],
  ['2027-01-07T19:10Z', undefined],
])('an ETA in Sydney at %s warns of %s', (time, kind) => {
  expect(daylightWarning({ lat: -33.87, lon: 151.21 }, Date.parse(time))?.kind).toBe(kind)
})

test('polar night is dark and polar day is not', () => {
  const noon = Date.parse('2027-01-07T12:00Z')
  expect(daylightWarning({ lat: 80, lon: 0 }, noon)).toEqual({ kind: 'dark' })
  expect(daylightWarning({ lat: -80, lon: 180 }, noon)).toBe(null)
})

test('the nearest strips come in GeographicLib’s order, across 180° too', () => {
  const here = { lat: -17, lon: 179.9 }
  const strip = fc.tuple(between(0, 360), between(100, 3e5)).map((way) => travel(here, ...way))
  const distanceM = ({ lat, lon }) => WGS84.Inverse(here.lat, here.lon, lat, lon).s12
  holdsFor(
    fc.property(fc.array(strip, { maxLength: 40, size: 'max' }), (strips) => {
      expect(nearestStrips(strips, here, 10)).toEqual(sortBy(strips, distanceM).slice(0, 10))
    }),
    50
  )
})

test('search ignores case and accents, looks in notes, and sorts by name', () => {
  const index = indexStrips([
    { name: 'Tūrangi', note: '' },
    { name: 'creek road', note: 'Wires to the north' },
    { name: 'North block', note: '' },
  ])
  const found = (query) => searchStrips(index, query).map((strip) => strip.name)
  expect(found('TURA')).toEqual(['Tūrangi'])
  expect(found(' north ')).toEqual(['creek road', 'North block'])
  expect(found('wires creek')).toEqual(['creek road'])
})
