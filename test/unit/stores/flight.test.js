import * as fc from 'fast-check'
import { fieldPoint, JOB, straightRun, tel } from '../../../dev/driver/telemetry.js'
import { startApp, startFlying } from '../../support/startApp.js'
import { settle, UNIT } from '../../support/testServices.js'

test('each sample with a fix is answered by one guide and one target while a job is in flight', async () => {
  const { app, unit, feed } = await startFlying()
  await feed(1, tel(fieldPoint(100, 3.2)))
  await feed(1, tel({ fix: 'none' }))
  app.flight.end()
  await feed(1, tel())
  app.settings.change({ ledBrightness: 3 })
  await settle()
  expect(unit.heard).toEqual([
    { type: 'config', brightness: 7, mPerLed: 1 },
    { type: 'guide', xte: -3.2, turn: 'L' },
    { type: 'target', lpm: 222.24 },
    { type: 'config', brightness: 3, mPerLed: 1 },
  ])
})

test('a job goes from draft to active by flying, and completing it ends the flight', async () => {
  const { app } = await startApp()
  const job = app.jobs.save(JOB)
  expect(job.status).toBe('draft')
  await app.flight.fly(job)
  expect(app.jobs.find(job.id).status).toBe('active')
  app.jobs.save({ id: job.id, status: 'complete' })
  expect(app.flight.getState().job).toBe(null)
})

test('shifting left is to the pilot’s left in both directions', async () => {
  const { app, feed, live } = await startFlying()
  for (const hdg of [90, 270]) {
    app.flight.moveLine({ lineShiftM: 0 })
    await feed(1, tel({ hdg }))
    app.flight.shiftLine(-2)
    expect(live().reading.xteM).toBeCloseTo(-2, 6)
  }
})

test('a pass keeps the rate and width that it was flown with', async () => {
  const { app, job, feed } = await startFlying()
  const next = straightRun()
  await feed(51, () => next({ spray: true, flow: 222.24 }))
  app.jobs.save({ id: job.id, targetRateLph: 60, swathWidthM: 25 })
  await feed(50, () => next({ spray: true, flow: 222.24 }))
  const { passes } = await app.records.report(job.id, 'real')
  expect(passes).toMatchObject([
    { targetRateLph: 30, swathWidthM: 20, deviationPct: expect.closeTo(0) },
    { targetRateLph: 60, swathWidthM: 25, deviationPct: expect.closeTo(-60) },
  ])
})

test('a duplicate has the plan and none of the record, and a delete takes all of it', async () => {
  const { app, job, feed, db } = await startFlying()
  const next = straightRun()
  await feed(12, () => next({ spray: true, flow: 222 }))
  app.snapshots.take()
  const copy = app.jobs.duplicate(job)
  await app.jobs.remove(job.id)
  await feed(5, () => next({ spray: true, flow: 222 }))

  expect(copy).toMatchObject({ ...JOB, name: 'Copy of North paddock', status: 'draft' })
  expect(db.all('SELECT id FROM jobs')).toEqual([{ id: copy.id }])
  for (const table of ['progress', 'coverage', 'passes', 'snapshots', 'logs', 'logSamples']) {
    expect(db.all(`SELECT * FROM ${table}`)).toEqual([])
  }
  expect(app.notices.getState().saveFault).toBe(null)
})

test('a restart dials the last unit, unless the pilot disconnected', async () => {
  const second = await (await startFlying()).restart()
  expect(second.app.connection.getState().unit).toEqual(UNIT)
  second.app.connection.disconnect()
  await settle()
  expect((await second.restart()).unit.dials).toBe(0)
})

test('an alert vibrates and sounds until it is silenced, and is one error in diagnostics', async () => {
  const { app, services, feed } = await startFlying()
  const blocked = tel({ spray: true, flow: 0 })
  const counts = () => Object.values(services.alarm).map(({ mock }) => mock.calls.length)
  await feed(20, blocked)
  expect(counts()).toEqual([1, 1])
  app.settings.change({ alertSound: false })
  await feed(25, blocked)
  expect(counts()).toEqual([2, 1])
  app.alerts.silence()
  await feed(50, tel({ spray: true, flow: 100 }))
  expect(counts()).toEqual([2, 1])
  const errors = app.diagnostics.getState().messages.filter(({ level }) => level === 'error')
  expect(errors.map(({ code }) => code)).toEqual(['NO_FLOW'])

  await feed(20, tel())
  await feed(20, blocked)
  expect(counts()).toEqual([3, 1])
})

test('bad lines do not flood diagnostics, whose buffer is capped', async () => {
  const { app, unit, feed, wait } = await startFlying()
  const messages = () => app.diagnostics.getState().messages
  await feed(20, tel({ lat: 999 }))
  await wait(2)
  expect(messages().map(({ text }) => text)).toEqual([
    expect.stringMatching('impossible “lat”'),
    'Dropped 19 more bad lines.',
  ])
  for (let n = 1; n <= 2500; n++) unit.say({ type: 'diag', lvl: 'info', code: 'N', msg: `${n}` })
  expect([messages().length, messages().at(-1).text]).toEqual([2000, '2500'])
})

test('no stream of odd samples puts NaN in the state or stops a save', async () => {
  const { app, unit, clock, live } = await startFlying()
  const odd = (...values) => fc.constantFrom(...values)
  const fields = fc.record(
    {
      ...{ lat: odd(90, -90, 0, 33.912, null), lon: odd(180, -180, -32.779, 'x') },
      ...{ spd: odd(0, 40, 40.001, 500), hdg: odd(0, 360), alt: odd(-2000, 60000) },
      ...{ flow: odd(5e-324, 20000, 1e999), fix: odd('none', 'gps'), spray: odd(false) },
    },
    { requiredKeys: [] }
  )
  const stream = fc.sample(fc.tuple(fields, odd(0, 0, 200, 2999, 3000)), { seed: 7, numRuns: 1500 })
  const notFinite = []
  app.hopper.refill(1000)
  for (const [changes, gapMs] of stream) {
    clock.advance(gapMs)
    await settle()
    unit.say(tel({ spray: true, ...changes }))
    JSON.stringify([live(), app.hopper.getState()], (key, value) => {
      if (typeof value === 'number' && !Number.isFinite(value)) notFinite.push(key)
      return value
    })
  }
  await app.storage.save()
  expect(live().progress.passCount).toBeGreaterThan(10)
  expect([notFinite, app.notices.getState().saveFault]).toEqual([[], null])
})
