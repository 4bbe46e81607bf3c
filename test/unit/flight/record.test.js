import times from 'lodash/times.js'
import { fieldPoint, straightRun, tel } from '../../../dev/driver/telemetry.js'
import { segmentRectangle } from '../../../flight/coverageShape.js'
import { summarise } from '../../../flight/report.js'
import { flyMessages, TARGET_LPM } from '../../support/pureFlight.js'
import { randomNumbers } from '../../support/seeded.js'

// 0.2 s at 120 kn, 20 m wide.
const STEP_HA = 7.408 / 300
const ON = { spray: true, flow: TARGET_LPM }

/** Flies straight on, through stretches of `[samples, fields]`. */
function flyStretches(...stretches) {
  const next = straightRun()
  return flyMessages(stretches.flatMap(([count, fields]) => times(count, () => next(fields))))
}

const delaysMs = randomNumbers(100, 0, 150)
const ARRIVALS = {
  'at 5 Hz': [0.2, (index) => index * 200],
  'at 1 Hz': [1, (index) => index * 1000],
  'in uneven bursts': [0.2, (index) => Math.ceil((index + 1) / 4) * 800 + delaysMs[index >> 2]],
}

describe.each(Object.entries(ARRIVALS))('a pass %s', (_, [stepS, arrivalMs]) => {
  test.each([60, 10])('of %d s is within 0.1 %% in area, litres and rate', (seconds) => {
    const next = straightRun({ stepS })
    const messages = times(seconds / stepS + 1, (at) =>
      next({ spray: true, flow: 210, rx: arrivalMs(at) })
    )
    const { pass, progress } = flyMessages(messages).at(-1)
    const { areaHa, litres, meanRateLph, meanSpeedKn, deviationPct } = summarise([pass])
    const minutes = seconds / 60

    for (const share of [areaHa / 7.408 / minutes, litres / 210 / minutes, meanRateLph / 28.35]) {
      expect(Math.abs(share - 1)).toBeLessThan(0.001)
    }
    expect(meanSpeedKn).toBeCloseTo(120, 3)
    expect(deviationPct).toBeCloseTo(-5.508, 2)
    expect(progress).toMatchObject({ appliedAreaHa: areaHa, appliedLitres: litres })
  })
})

test.each([
  ['with spray off', { spray: false }],
  ['at exactly 40 kn', { ...ON, spd: 40 }],
  ['with no fix', { ...ON, fix: 'none' }],
])('nothing is painted %s', (_, fields) => {
  expect(flyStretches([20, fields]).at(-1).progress.appliedAreaHa).toBe(0)
})

test('litres count by the clock where nothing is painted, and give no mean rate', () => {
  const { pass } = flyStretches([31, { spray: true, flow: 100, fix: 'none' }]).at(-1)
  expect(summarise([pass])).toMatchObject({ litres: expect.closeTo(10, 6), meanRateLph: null })
})

test('a wild fix is not painted', () => {
  const states = flyStretches([11, ON], [1, { ...ON, ...fieldPoint(0, 900) }], [11, ON])
  expect(states.at(-1).progress.appliedAreaHa).toBeCloseTo(20 * STEP_HA, 6)
})

test('a gap of 3 s is neither painted nor counted, and marks the totals incomplete', () => {
  const at = (rx) => tel({ ...ON, ...fieldPoint((rx / 1000) * (1852 / 30), 0), rx })
  const { progress } = flyMessages([0, 200, 3200, 3400].map(at)).at(-1)
  expect(progress).toMatchObject({
    appliedAreaHa: expect.closeTo(2 * STEP_HA, 6),
    appliedLitres: expect.closeTo(2 * STEP_HA * 30, 4),
    incomplete: true,
  })
})

test.each([
  [4, 1],
  [6, 2],
])('spray off for %d samples leaves %d pass(es)', (count, passCount) => {
  const states = flyStretches([10, ON], [count, { spray: false }], [10, ON])
  expect(states.at(-1).progress).toMatchObject({
    passCount,
    appliedAreaHa: expect.closeTo(18 * STEP_HA, 6),
  })
})

test('ground flown with no flow is kept apart, and the last flow is where it stopped', () => {
  const { pass, run, progress } = flyStretches([11, ON], [10, { spray: true, flow: 0 }]).at(-1)
  expect(run.dry).toBe(true)
  expect(summarise([pass])).toMatchObject({
    dryAreaHa: expect.closeTo(9 * STEP_HA, 6),
    drySwaths: [0],
    inTolerancePct: expect.closeTo((10.5 / 20) * 100, 3),
  })
  expect(progress.lastFlow.lon).toBeCloseTo(fieldPoint(1852 / 15, 0).lon, 8)
})

test('a segment is a rectangle of the swath’s width along the track', () => {
  const corner = (alongM, acrossM) => Object.values(fieldPoint(alongM, acrossM, undefined, 37))
  const rectangle = segmentRectangle({ widthM: 20, points: [...corner(0, 0), ...corner(12, 0)] }, 0)
  const expected = [corner(0, 10), corner(12, 10), corner(12, -10), corner(0, -10)]
  expect(rectangle.flat()).toEqual(expected.flat().map((degrees) => expect.closeTo(degrees, 8)))
})
