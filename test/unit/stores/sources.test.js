import { A, straightRun } from '../../../dev/driver/telemetry.js'
import { startApp, startFlying } from '../../support/startApp.js'
import { settle, UNIT } from '../../support/testServices.js'

const onView = (app) => ({
  swath: app.live.getState().progress.currentSwath,
  areaHa: app.live.getState().progress.appliedAreaHa,
  runs: app.flight.getState().runs.length,
  snapshots: app.snapshots.getState().snapshots.length,
  load: app.hopper.getState().load,
  home: app.strips.getState().home?.name,
  strips: app.strips.getState().strips.map((strip) => strip.name),
})

test('the simulator never touches the real record', async () => {
  const { app, trainer, feed, wait, db } = await startFlying()
  const next = straightRun()
  app.hopper.refill(800)
  app.strips.makeHome(app.strips.save({ name: 'Real', ...A, note: '' }))
  await feed(41, (at) => next({ spray: at <= 30, flow: 222 }))
  app.snapshots.take()
  const real = onView(app)
  expect(real).toMatchObject({ areaHa: expect.closeTo(0.7408, 5), runs: 1, snapshots: 1 })

  app.connection.connect(trainer.unit)
  await settle()
  expect(onView(app)).toEqual({
    swath: 0,
    areaHa: 0,
    runs: 0,
    snapshots: 0,
    load: null,
    strips: ['Real'],
  })
  app.hopper.refill(1500)
  app.strips.makeHome(app.strips.save({ name: 'Practice', ...A, note: '', simulated: true }))
  trainer.engine.controls.setState({ sprayOn: true })
  await wait(10)
  app.flight.stepSwath(1)
  app.snapshots.take()
  expect(onView(app).areaHa).toBeGreaterThan(1)

  app.connection.connect(UNIT)
  await settle()
  expect(onView(app)).toEqual(real)
  expect(db.all('SELECT source FROM logs ORDER BY id')).toEqual([
    { source: 'real' },
    { source: 'sim' },
  ])
})

test('with no link, a job that was only simulated shows that record', async () => {
  const { app, trainer, wait, live } = await startApp()
  trainer.flyDemo()
  await wait(10)
  app.connection.disconnect()
  expect(app.flight.getState().source).toBe('sim')
  expect(live().progress.appliedAreaHa).toBeGreaterThan(0.5)
  expect(live().sample).toBe(null)
})
