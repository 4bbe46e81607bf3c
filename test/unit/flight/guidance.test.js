import * as fc from 'fast-check'
import range from 'lodash/range.js'
import { A, fieldPoint, JOB, tel, travel } from '../../../dev/driver/telemetry.js'
import { boundaryFault, fieldAreaHa, lineFault } from '../../../flight/jobRules.js'
import { patternOrder, PATTERNS } from '../../../flight/patterns.js'
import { neighbourSwath, planJob } from '../../../flight/plan.js'
import { flyMessages, readingOf } from '../../support/pureFlight.js'
import { between, holdsFor } from '../../support/seeded.js'

const boundaryOf = (...corners) => corners.map((corner) => Object.values(fieldPoint(...corner)))
const block = (leftM, rightM) => boundaryOf([0, leftM], [1000, leftM], [1000, rightM], [0, rightM])

describe('cross-track error', () => {
  test('is within 1 cm of GeographicLib, 5 km either side and 10 km along, both ways', () => {
    const flight = fc.record({
      a: fc.record({
        lat: fc.oneof(between(-70, 70), fc.constantFrom(-70, 70)),
        lon: fc.oneof(between(-180, 180), between(179.95, 180)),
      }),
      courseDeg: between(0, 360),
      currentSwath: fc.integer({ min: -250, max: 250 }),
      lineShiftM: between(-10, 10),
      alongM: between(-10000, 10000),
      rightOfLineM: between(-40, 40),
      direction: fc.constantFrom(1, -1),
    })
    holdsFor(
      fc.property(flight, ({ a, courseDeg, alongM, rightOfLineM, direction, ...line }) => {
        const b = travel(a, courseDeg, 800)
        const acrossM = line.currentSwath * 20 + line.lineShiftM + rightOfLineM
        const hdg = (courseDeg + (direction > 0 ? 0 : 180)) % 360
        const { xteM } = readingOf(tel({ ...fieldPoint(alongM, acrossM, a, courseDeg), hdg }), {
          job: { aLat: a.lat, aLon: a.lon, bLat: b.lat, bLon: b.lon },
          line,
        })
        expect(Math.abs(xteM + rightOfLineM * direction)).toBeLessThan(0.01)
      }),
      2000
    )
  })

  test.each([
    [3.2, 90, 1, 'L', 3],
    [3.2, 270, 1, 'R', 3],
    [-0.9, 90, 1, 'R', 0],
    [3, 90, 0.5, 'L', 6],
    [-80, 90, 1, 'R', 15],
  ])('%d m right on %d° at %d m an LED is %s %d', (acrossM, hdg, ledMetersPerStep, turn, leds) => {
    const message = tel({ ...fieldPoint(200, acrossM), hdg })
    expect(readingOf(message, { settings: { ledMetersPerStep } })).toMatchObject({ turn, leds })
  })

  test('does not chatter while the aircraft crosses the lines', () => {
    const headings = [90, 178, 182, 177, 184, 270, 182, 177]
    const states = flyMessages(headings.map((hdg) => tel({ ...fieldPoint(0, 5), hdg })))
    expect(states.map(({ reading }) => reading.turn).join('')).toBe('LLLLLRRR')
  })

  test('is absent with no fix', () => {
    expect(readingOf(tel({ fix: 'none' }))).toMatchObject({ xteM: null, turn: null, leds: null })
  })
})

describe('patterns', () => {
  test.each([
    ['backforth', 8, '01234567'],
    ['racetrack', 8, '04152637'],
    ['racetrack', 7, '0415263'],
    ['squeeze', 8, '07162534'],
    ['squeeze', 7, '0615243'],
  ])('%s over %d swaths', (pattern, count, order) => {
    expect(patternOrder(pattern, count).join('')).toBe(order)
  })

  test.each(PATTERNS)('%s flies every swath once', (pattern) => {
    for (const count of range(1, 40)) {
      expect(patternOrder(pattern, count).sort((a, b) => a - b)).toEqual(range(count))
    }
  })

  test('only back-and-forth goes on past its ends', () => {
    const ends = (pattern, last) => {
      const plan = planJob({ ...JOB, pattern, swathCount: 8 })
      return [neighbourSwath(plan, 0, -1), neighbourSwath(plan, last, 1)]
    }
    expect(ends('backforth', 7)).toEqual([-1, 8])
    expect(ends('squeeze', 4)).toEqual([null, null])
  })

  test.each([
    [-10, 70, [0, 1, 2, 3]],
    [35, 75, [2, 3, 4]],
    [-65, 15, [1, 0, -1, -2, -3]],
  ])('a field from %d m to %d m starts at the edge nearer AB', (leftM, rightM, order) => {
    expect(planJob({ ...JOB, boundary: block(leftM, rightM) }).order).toEqual(order)
  })
})

describe('a job’s rules', () => {
  test('A and B are 100 m to 50 km apart', () => {
    const faults = [50, 99.9, 100, 500, 50001].map((m) => lineFault(A, fieldPoint(m, 0)))
    expect(faults).toEqual(['lineShort', 'lineShort', null, null, 'lineLong'])
  })

  test.each([
    ['a block', null, block(0, 400)],
    ['a closed ring', null, [...block(0, 400), block(0, 400)[0]]],
    ['two corners', 'boundaryFew', boundaryOf([0, 0], [100, 0])],
    ['a bow tie', 'boundaryCrosses', boundaryOf([0, 0], [500, 400], [500, 0], [0, 400])],
    ['a line', 'boundaryEmpty', boundaryOf([0, 0], [100, 0], [200, 0])],
    ['a far corner', 'boundaryFar', boundaryOf([0, 0], [100, 0], [0, 60000])],
  ])('%s as a boundary: %s', (_, fault, boundary) => {
    expect(boundaryFault(boundary, A)).toBe(fault)
  })

  test('1,000 m by 400 m is 40 ha', () => {
    expect(fieldAreaHa(block(0, 400))).toBeCloseTo(40, 4)
  })
})
