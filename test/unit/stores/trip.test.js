import { A, fieldPoint, straightRun, tel, travel } from '../../../dev/driver/telemetry.js'
import { startFlying } from '../../support/startApp.js'
import { settle } from '../../support/testServices.js'

const strip = (name, distanceM) => ({ name, ...travel(A, 0, distanceM), note: '' })
const targetOf = (app) => app.destination.getState().target
const ON = { spray: true, flow: 222 }

test('Go to strip leads home, or to the nearest with no home', async () => {
  const { app, feed } = await startFlying()
  await feed(1, tel())
  expect(app.destination.goHome()).toBe(false)
  const far = app.strips.save(strip('Far', 9000))
  app.strips.save(strip('Near', 2000))
  app.destination.goHome()
  expect(targetOf(app).place.name).toBe('Near')
  app.strips.makeHome(far)
  app.destination.goHome()
  expect(targetOf(app).place.name).toBe('Far')
})

test('the destination survives a restart, and deleting it touches no job', async () => {
  const first = await startFlying()
  const { id } = first.app.strips.save(strip('Home', 9000))
  await first.app.destination.goTo('strip', id)
  const { app } = await first.restart()
  const { jobs } = app.jobs.getState()
  expect(targetOf(app).place.name).toBe('Home')
  app.strips.remove(id)
  expect(targetOf(app)).toBe(null)
  expect(app.jobs.getState().jobs).toBe(jobs)
  expect(app.flight.getState().job.id).toBe(first.job.id)
})

test('a snapshot after pulling up keeps where liquid last flowed, and Resume restores the line', async () => {
  const { app, feed, live } = await startFlying()
  const next = straightRun({ acrossM: 142 })
  app.flight.moveLine({ currentSwath: 7, lineShiftM: 2 })
  await feed(31, () => next(ON))
  await feed(20, () => next({ hdg: 45 }))
  const snapshot = app.snapshots.take()
  expect(snapshot).toMatchObject({
    headingDeg: 45,
    lastFlow: { lon: expect.closeTo(fieldPoint(370.4, 142).lon, 7), headingDeg: 90 },
  })

  app.flight.moveLine({ currentSwath: 12, lineShiftM: 0 })
  app.snapshots.resume(snapshot)
  expect(live().progress).toMatchObject({
    currentSwath: 7,
    lineShiftM: 2,
    appliedAreaHa: expect.closeTo(0.7408, 5),
  })
  expect(targetOf(app).place).toBe(snapshot)
  await feed(1, () => next(ON))
  expect(targetOf(app)).toBe(null)
})

test('Resume at the strip never goes back to a snapshot that later work has passed', async () => {
  const { app, feed, live } = await startFlying()
  const next = straightRun()
  await feed(5, () => next(ON))
  await feed(10, () => next())
  app.snapshots.take()
  app.flight.moveLine({ currentSwath: 5 })
  await feed(5, () => next(ON))
  app.snapshots.resumeLatest()
  await settle()
  expect([live().progress.currentSwath, targetOf(app).kind]).toEqual([5, 'lastFlow'])
})
