import * as fc from 'fast-check'
import { describeError } from '../../../localization/describeError.js'
import {
  positionText,
  readAngle,
  readPosition,
  readPositionFields,
} from '../../../utils/coordinates.js'
import { between, holdsFor } from '../../support/seeded.js'

const near = (lat, lon, digits = 6) => ({
  lat: expect.closeTo(lat, digits),
  lon: expect.closeTo(lon, digits),
})

test.each([
  '-33.912, 147.221',
  '-33.912,147.221',
  '-33.912 147.221',
  '-33,912 147,221',
  '-33,912; 147,221',
  '-33,912, 147,221',
  '−33.912\t147.221',
  '(-33.912, 147.221)',
  '33.912S 147.221E',
  '33.912° S, 147.221° E',
  's33.912 e147.221',
  '147.221E 33.912S',
  "33°54.72'S 147°13.26'E",
  'S33 54.72 E147 13.26',
  'S33 54,72 E147 13,26',
  `33°54'43.2"S 147°13'15.6"E`,
  '33°54′43.2″S, 147°13′15.6″E',
  '-33 54 43.2 147 13 15.6',
  '335443.2S 1471315.6E',
  '3354.72S/14713.26E',
  'Lat: -33.912 Lon: 147.221',
])('%s', (text) => {
  expect(readPosition(text)).toEqual({ value: near(-33.912, 147.221) })
})

test.each([
  ['-0 30.0, 36 10.0', -0.5, 36 + 1 / 6],
  ['-0.5, 36.1', -0.5, 36.1],
  ['-33.5, 147.3', -33.5, 147.3],
  ['33.54S 147.13E', -33.54, 147.13],
  ['-33, 147', -33, 147],
  ['40N 100W', 40, -100],
])('%s keeps its sign and its decimals', (text, lat, lon) => {
  expect(readPosition(text)).toEqual({ value: near(lat, lon) })
})

test.each([
  ['147.221, -33.912', /at most 90°.*swapped/],
  ['33.9, 190.5', /at most 180°/],
  ['33 61.0 S 147 0 E', /Minutes must be less than 60/],
  ['33 10 75 S 147 0 0 E', /Seconds must be less than 60/],
  ['-33.9N 147.2E', /sign or the letter N/],
  ['33.9N 47.2S', /longitude is E or W/],
  ['33.5 20 S 147 13 E', /Only the last/],
  ['(33.912), 147.221', /not a position/],
  ['33,147', /more than one way/],
  [`33°54'43.2"S`, /not a position/],
])('%s is refused with its cause', (text, cause) => {
  expect(describeError(readPosition(text).error)).toMatch(cause)
})

test('a pair pasted into either field fills both', () => {
  for (const fields of [
    { lat: '-33.912, 147.221', lon: '' },
    { lat: '(-33.912, 147.221)', lon: '' },
    { lat: '10', lon: 'S33 54.72 E147 13.26' },
  ]) {
    expect(readPositionFields(fields).value).toEqual(near(-33.912, 147.221))
  }
})

test('a slip in the minutes is an error beside its field, not a pair', () => {
  expect(readPositionFields({ lat: '33 61', lon: '147' })).toEqual({
    error: { code: 'minutesRange' },
    field: 'lat',
  })
})

test('what the field shows as understood reads back as the same place', () => {
  holdsFor(
    fc.property(between(-90, 90), between(-180, 180), (lat, lon) => {
      expect(readPosition(positionText({ lat, lon })).value).toEqual(near(lat, lon, 4))
    })
  )
})

test('any text gives a place on Earth or a worded error', () => {
  const likely = fc.string({ unit: fc.constantFrom(...`0123456789012345 .,;-°'"NSEWe`) })
  holdsFor(
    fc.property(fc.oneof(likely, fc.string({ unit: 'binary' })), (text) => {
      const [pair, lat] = [readPosition(text), readAngle(text, 'lat')]
      expect(Math.abs(pair.value?.lat ?? 0)).toBeLessThanOrEqual(90)
      expect(Math.abs(pair.value?.lon ?? 0)).toBeLessThanOrEqual(180)
      expect(Math.abs(lat.value ?? 0)).toBeLessThanOrEqual(90)
      for (const { error } of [pair, lat]) if (error) expect(describeError(error)).toMatch(/ /)
    }),
    3000
  )
})
