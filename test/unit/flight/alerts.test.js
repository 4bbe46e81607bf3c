import range from 'lodash/range.js'
import times from 'lodash/times.js'
import { straightRun } from '../../../dev/driver/telemetry.js'
import { flyMessages, TARGET_LPM } from '../../support/pureFlight.js'
import { randomNumbers } from '../../support/seeded.js'

const on = (share, fields) => ({ spray: true, flow: TARGET_LPM * share, ...fields })
const off = (share = 0, fields) => ({ ...on(share, fields), spray: false })
const forSeconds = (seconds, fields) =>
  times(Math.round(seconds * 5), (at) => (typeof fields === 'function' ? fields(at / 5) : fields))

function alertsOver(...stretches) {
  const states = flyMessages(stretches.flat().map(straightRun()))
  const alerts = states.map((state) => state.alarm.alert)
  const raised = range(alerts.length).filter((at) => alerts[at] && !alerts[at - 1])
  return { raisedAtS: raised.map((at) => at / 5), last: alerts.at(-1) }
}

test('20 healthy passes that each take 2.5 s to settle raise none', () => {
  const pass = [
    forSeconds(30, (s) => on(Math.min(1, s / 2.5))),
    forSeconds(20, (s) => off(Math.max(0, 1 - s / 2.5))),
  ].flat()
  expect(alertsOver(...times(20, () => pass)).raisedAtS).toEqual([])
})

test.each([
  ['noFlow', on(0)],
  ['noFlow', on(0.02)],
  ['noFlow', on(0, { fix: 'none' })],
  ['noFlow', on(0, { spd: 20 })],
  ['low', on(0.5)],
  ['high', on(1.2)],
])('%s rises 3 to 3.5 s into %o in mid-pass', (kind, fault) => {
  const { raisedAtS, last } = alertsOver(forSeconds(10, on(1)), forSeconds(10, fault))
  expect(last).toBe(kind)
  expect(raisedAtS).toHaveLength(1)
  expect(raisedAtS[0]).toBeGreaterThanOrEqual(13)
  expect(raisedAtS[0]).toBeLessThanOrEqual(13.5)
})

test('low flow waits for the controller to settle, and no flow does not', () => {
  expect(alertsOver(forSeconds(10, on(0.5))).raisedAtS).toEqual([6])
  expect(alertsOver(forSeconds(10, on(0))).raisedAtS).toEqual([3])
})

test('a leak needs spray off for 3 s and 40 kn', () => {
  expect(alertsOver(forSeconds(10, off(0.05)))).toEqual({ raisedAtS: [6], last: 'leak' })
  expect(alertsOver(forSeconds(10, off(0.02))).last).toBe(null)
  expect(alertsOver(forSeconds(10, off(0.05, { spd: 39.9 }))).last).toBe(null)
})

test.each(range(10))('a noisy −15 %% raises just one (seed %d)', (seed) => {
  const noisy = randomNumbers(300, 0.77, 0.93, seed).map((share) => on(share))
  expect(alertsOver(noisy).raisedAtS).toHaveLength(1)
})

test('a hunting valve raises just one', () => {
  const hunting = forSeconds(60, (s) => on(1 + 0.3 * Math.sin(s * 2)))
  expect(alertsOver(hunting).raisedAtS).toHaveLength(1)
})

test('a flicker of the switch does not restart settling', () => {
  const flickering = forSeconds(20, (s) => (s % 2 === 1 ? off(0.5) : on(0.5)))
  expect(alertsOver(flickering).last).toBe('low')
})

test('an alert clears after 3 s of good flow, and holds while nothing can be told', () => {
  const fault = forSeconds(10, on(0.5))
  expect(alertsOver(fault, forSeconds(2.6, on(1))).last).toBe('low')
  expect(alertsOver(fault, forSeconds(3.4, on(1))).last).toBe(null)
  expect(alertsOver(fault, forSeconds(10, on(1, { fix: 'none' }))).last).toBe('low')
})
