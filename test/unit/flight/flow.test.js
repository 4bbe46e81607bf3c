import range from 'lodash/range.js'
import times from 'lodash/times.js'
import { tel } from '../../../dev/driver/telemetry.js'
import { followMotion, STEADY } from '../../../flight/motion.js'
import { extendTrend, trendStretches } from '../../../flight/trend.js'
import { readingOf } from '../../support/pureFlight.js'
import { randomNumbers } from '../../support/seeded.js'

const spraying = (fields, options) => readingOf(tel({ spray: true, ...fields }), options)

test.each([
  [30, 222.24, -59.5],
  [15, 111.12, -19.0],
])('%d L/ha at 20 m and 120 kn needs %d L/min, and 90 is %d %%', (targetRateLph, lpm, pct) => {
  expect(spraying({ flow: 90 }, { job: { targetRateLph } })).toMatchObject({
    targetLpm: expect.closeTo(lpm, 6),
    deviationPct: expect.closeTo(pct, 1),
    appliedRateLph: expect.closeTo(90 / 7.408, 6),
    outOfTolerance: true,
  })
})

test('exactly at the tolerance is not red at any speed, and a hair past it is', () => {
  for (const spd of range(40, 181)) {
    // 30 L/ha at 20 m needs 1.852 L/min for each knot.
    const isRed = (share) =>
      spraying({ spd, flow: Number((1.852 * spd * share).toFixed(7)) }).outOfTolerance
    expect([0.8999, 0.9, 1.1, 1.1001].map(isRed)).toEqual([true, false, false, true])
  }
})

test('the tolerance is the pilot’s setting', () => {
  const isRed = (tolerancePct) =>
    spraying({ flow: 206 }, { settings: { tolerancePct } }).outOfTolerance
  expect([5, 10].map(isRed)).toEqual([true, false])
})

test.each([
  [{ spd: 39.9 }, 'slow'],
  [{ spd: 0 }, 'slow'],
  [{ fix: 'none' }, 'noFix'],
  [{ spray: false }, 'sprayOff'],
])('%o hides the deviation as %s', (fields, hiddenBy) => {
  expect(spraying({ flow: 10, ...fields })).toMatchObject({
    hiddenBy,
    deviationPct: null,
    outOfTolerance: false,
  })
})

test('the deviation shows at exactly 40 kn', () => {
  expect(spraying({ spd: 40, flow: 37.04 }).deviationPct).toBeCloseTo(-50, 6)
})

describe('arrows', () => {
  const motionOf = (fieldsAt) =>
    times(40, (index) => ({
      rxMs: index * 200,
      altFt: 872,
      speedKn: 120,
      ...fieldsAt(index),
    })).reduce(followMotion, STEADY)

  test('give the climb rate and the change of speed', () => {
    expect(motionOf((index) => ({ altFt: 2 * index, speedKn: 120 - index }))).toMatchObject({
      climbFpm: expect.closeTo(600),
      accelerationKnPerS: expect.closeTo(-5),
    })
  })

  test('stay away for a receiver’s noise', () => {
    const noise = randomNumbers(40, -1, 1)
    const motion = motionOf((at) => ({ altFt: 872 + 2 * noise[at], speedKn: 120 + noise[at] / 2 }))
    expect(motion).toMatchObject({ climbFpm: 0, accelerationKnPerS: 0 })
  })
})

test('the trend keeps 60 s, and breaks where there is no deviation or no signal', () => {
  const seconds = [0, 20, 21, 22, 23, 70]
  const trend = [1, 2, 3, null, 5, 6].reduce(
    (kept, pct, at) => extendTrend(kept, seconds[at] * 1000, pct),
    []
  )
  const stretches = trendStretches(trend).map((points) => points.map((point) => point.deviationPct))
  expect(stretches).toEqual([[2, 3], [5], [6]])
})
