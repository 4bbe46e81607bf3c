import { compass, deviation, fixed, threeFigures } from '../../../utils/figures.js'
import { quantityText, readQuantity } from '../../../utils/formEntry.js'
import { readNumber } from '../../../utils/numberEntry.js'
import { formatterFor } from '../../support/formatterFor.js'

const metric = formatterFor()
const imperial = formatterFor({ units: 'imperial' })

describe('figures', () => {
  test.each([NaN, Infinity, null, undefined])('%s is a dash', (value) => {
    for (const quantity of ['flow', 'rate', 'volume', 'area', 'speed', 'height', 'distance']) {
      expect(metric.figure(quantity, value)).toBe('–')
    }
    expect([compass(value), metric.duration(value)]).toEqual(['–', '–'])
  })

  test('nothing reads −0', () => {
    expect([fixed(-0), fixed(-0.04, 1), deviation(-0.4)]).toEqual(['0', '0.0', '0'])
  })

  test('a heading has three digits, and 359.6° is 000', () => {
    expect([359.6, 359.4, 5, 92.4].map((deg) => compass(deg))).toEqual(['000', '359', '005', '092'])
  })

  test('flow keeps three significant figures', () => {
    const shown = [0.30867, 0.08154, 9.996, 41.6, 222.24, 4444.8].map((lpm) => threeFigures(lpm))
    expect(shown).toEqual(['0.309', '0.0815', '10.0', '41.6', '222', '4445'])
  })

  test('a duration names its units', () => {
    const shown = [42, 59.6, 162, 3599.6, 3900].map(metric.duration)
    expect(shown).toEqual(['42s', '1m 00s', '2m 42s', '1h 00m', '1h 05m'])
  })
})

describe('units', () => {
  test.each([
    ['flow', 222.24, '222 L/min', '58.7 gal/min'],
    ['rate', 0.5, '0.500 L/ha', '0.0535 gal/ac'],
    ['rate', 200, '200 L/ha', '21.4 gal/ac'],
    ['area', 7.408, '7.41 ha', '18.3 ac'],
    ['length', 20, '20.0 m', '65.6 ft'],
    ['distance', 10000, '10.0 km', '6.2 mi'],
    ['height', 872, '872 ft', '872 ft'],
  ])('%s %d', (quantity, value, ...expected) => {
    expect([metric, imperial].map((format) => format.amount(quantity, value))).toEqual(expected)
  })

  test('speed and distance are each chosen alone', () => {
    expect(formatterFor({ speedUnit: 'mph' }).amount('speed', 120)).toBe('138 mph')
    expect(formatterFor({ speedUnit: 'kmh' }).amount('speed', 120)).toBe('222 km/h')
    expect(formatterFor({ distanceUnit: 'nm' }).amount('distance', 18520)).toBe('10.0 NM')
  })

  test('005°T is 353°M where the variation is 12° east', () => {
    const waggaWagga = { lat: -35.16, lon: 147.47 }
    const magnetic = formatterFor({ headings: 'magnetic' })
    expect(magnetic.direction(5, waggaWagga) + magnetic.north).toBe('353°M')
    expect(metric.direction(5, waggaWagga) + metric.north).toBe('005°T')
  })
})

describe('typed numbers', () => {
  const rate = (format, stored) => ({
    format,
    quantity: 'rate',
    limits: { min: 0.5, max: 200 },
    stored,
  })

  test.each([
    ['12,5', 12.5],
    [' 12.5 ', 12.5],
    [',5', 0.5],
    ['1 250,5', 1250.5],
    ['1,250.5', 1250.5],
    ['−20', -20],
  ])('“%s” is %d', (text, value) => {
    expect(readNumber(text)).toEqual({ value })
  })

  test.each([
    ['', 'numberEmpty'],
    ['3O', 'notNumber'],
    ['1e2', 'notNumber'],
    ['1,250', 'numberAmbiguous'],
    ['0.4', 'numberRange'],
    ['200.1', 'numberRange'],
  ])('a rate of “%s” is refused as %s', (text, code) => {
    expect(readQuantity(text, rate(metric)).error.code).toBe(code)
  })

  test('a field left as it was shown in other units keeps its stored value', () => {
    const text = quantityText(imperial, 'rate', 30)
    expect(text).toBe('3.21')
    expect(readQuantity(text, rate(imperial, 30))).toEqual({ value: 30 })
    expect(readQuantity('2', rate(imperial, 30)).value).toBeCloseTo(18.708, 3)
  })
})
