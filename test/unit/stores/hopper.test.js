import { straightRun } from '../../../dev/driver/telemetry.js'
import { checkMeter, loadLeft, whyNoMeterCheck } from '../../../flight/load.js'
import { startFlying } from '../../support/startApp.js'

async function startLoaded(litres) {
  const rig = await startFlying()
  const next = straightRun()
  rig.app.hopper.refill(litres)
  // 300 L/min is a litre for each 200 ms.
  const pass = (used) => rig.feed(used + 1, () => next({ spray: true, flow: 300 }))
  return { ...rig, next, pass }
}

function leftIn({ hopper, flight }) {
  const { plan, lastPass } = flight.getState()
  return loadLeft(hopper.getState().load, plan, lastPass)
}

test('spraying drains the load, and a leak does too', async () => {
  const { app, pass, feed, next } = await startLoaded(1000)
  await pass(100)
  expect(leftIn(app)).toMatchObject({ litres: expect.closeTo(900), coversHa: expect.closeTo(30) })
  await feed(50, () => next({ flow: 300 }))
  expect(leftIn(app)).toMatchObject({ litres: expect.closeTo(850), atMost: false })
})

test.each([
  [150, true],
  [250, false],
])('after a pass of 100 L from %d L, the load is short: %s', async (litres, short) => {
  const { app, pass, feed, next, restart } = await startLoaded(litres)
  await pass(100)
  await feed(10, () => next())
  // Half a litre goes out as the boom shuts.
  const expected = { litres: expect.closeTo(litres - 100.5), short, atMost: false }
  expect(leftIn(app)).toMatchObject(expected)
  expect(leftIn((await restart()).app)).toMatchObject(expected)
})

test('a signal loss with spray on leaves “at most”, and no meter check', async () => {
  const { app, job, pass, wait } = await startLoaded(1000)
  await pass(20)
  await wait(4)
  expect(leftIn(app)).toMatchObject({ litres: expect.closeTo(980), atMost: true })
  app.hopper.refill(1000)
  const report = await app.records.report(job.id, 'real')
  expect([leftIn(app).atMost, report.job.incomplete]).toEqual([false, true])
  expect(whyNoMeterCheck(report.loads[0].load)).toBe('incomplete')
})

test('undoing a refill charges what was sprayed since to the load before', async () => {
  const { app, job, pass, db } = await startLoaded(500)
  await pass(100)
  app.hopper.refill(1000)
  await pass(19)
  app.hopper.undoRefill()
  await app.storage.save()
  expect(leftIn(app).litres).toBeCloseTo(380)
  expect((await app.records.report(job.id, 'real')).loads).toMatchObject([
    { litres: expect.closeTo(120) },
  ])
  expect(db.all('SELECT litres, endedAt FROM loads')).toEqual([{ litres: 500, endedAt: null }])
})

test('a meter check gives the error and the factor, and changes no figure', async () => {
  const { app, job, pass } = await startLoaded(1000)
  const first = async () => (await app.records.report(job.id, 'real')).loads[0]
  await pass(105)
  expect(whyNoMeterCheck((await first()).load)).toBe('inUse')
  app.hopper.finish()
  await app.hopper.checkMeter((await first()).load, 100)
  const { load, litres } = await first()
  expect(checkMeter(load)).toEqual({
    errorPct: expect.closeTo(5),
    factor: expect.closeTo(0.9524, 4),
  })
  expect(litres).toBeCloseTo(105)
})
