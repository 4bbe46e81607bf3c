import range from 'lodash/range.js'
import { A, JOB, WGS84 } from '../../../dev/driver/telemetry.js'
import { startApp } from '../../support/startApp.js'

const apartM = (a, b) => WGS84.Inverse(a.lat, a.lon, b.lat, b.lon).s12

async function startSimulating(controls) {
  const rig = await startApp()
  rig.app.connection.connect(rig.trainer.unit)
  await rig.app.flight.fly(rig.app.jobs.save(JOB))
  rig.trainer.engine.controls.setState(controls)
  return rig
}

test('it starts lined up on the job with spray off', async () => {
  const { wait, live } = await startSimulating({})
  await wait(1)
  expect(live().sample).toMatchObject({ sprayOn: false, speedKn: 120, fixQuality: 'sbas' })
  expect(apartM(live().sample, A)).toBeLessThan(150)
  expect(Math.abs(live().reading.xteM)).toBeLessThan(1)
})

test('the demo seeds nothing until asked, works the whole field with no alert, and lands', async () => {
  const { app, trainer, wait, live, db, services } = await startApp()
  expect(db.all('SELECT id FROM jobs UNION SELECT id FROM strips')).toEqual([])
  trainer.flyDemo()
  await wait(4)
  expect(live().sample.sprayOn).toBe(true)
  await wait(20 * 60)

  const report = await app.records.report(app.flight.getState().job.id, 'sim')
  expect(report.passes.map((pass) => pass.swathIndex)).toEqual(range(20))
  // A trapezium of 1,000 m and 910 m by 400 m.
  expect(Math.abs(report.job.areaHa / 38.2 - 1)).toBeLessThan(0.03)
  expect(services.alarm.vibrate).not.toHaveBeenCalled()
  expect(live().sample.speedKn).toBe(0)
  expect(apartM(live().sample, app.strips.getState().home)).toBeLessThan(50)
})

test('the demo’s pilot leaves the work to a user who presses Next', async () => {
  const { app, trainer, wait, live } = await startApp()
  trainer.flyDemo()
  await wait(4)
  app.flight.stepSwath(1)
  await wait(90)
  expect(live().progress.currentSwath).toBe(1)
})

test.each([
  [{ sprayOn: true, boom: 'blocked' }, 'noFlow'],
  [{ sprayOn: true, flowErrorPct: -20 }, 'low'],
  [{ sprayOn: true, heldFlowLpm: 300 }, 'high'],
  [{ boom: 'leaking' }, 'leak'],
])('%o shows a trainee the %s alert', async (controls, alert) => {
  const { wait, live } = await startSimulating(controls)
  await wait(8)
  expect(live().alarm.alert).toBe(alert)
})

test.each([1, -1])('it climbs or descends (%d)', async (climb) => {
  const { wait, live } = await startSimulating({ climb })
  await wait(6)
  expect(live().motion.climbFpm * climb).toBeGreaterThan(400)
})

test('wind pushes it off the line, and it steers to the next swath by the lightbar', async () => {
  const { app, trainer, wait, live } = await startSimulating({ windKn: 20 })
  await wait(6)
  expect(Math.abs(live().reading.xteM)).toBeGreaterThan(3)
  trainer.engine.controls.setState({ windKn: 0 })
  app.flight.stepSwath(1)
  await wait(10)
  expect(Math.abs(live().reading.xteM)).toBeLessThan(2)
})

test('a stopped feed stays stopped through the retries', async () => {
  const { app, trainer, wait } = await startSimulating({})
  await wait(1)
  trainer.engine.controls.setState({ feedOn: false })
  await wait(20)
  expect(app.connection.getState().phase).toBe('lost')
  trainer.engine.controls.setState({ feedOn: true })
  await wait(1)
  expect(app.connection.getState().phase).toBe('live')
})
