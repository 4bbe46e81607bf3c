import { readFileSync } from 'node:fs'
import { A, JOB } from '../../../dev/driver/telemetry.js'
import { startApp } from '../../support/startApp.js'

// Release 1.0.0 wrote this file after a 15 s pass at 120 kn and 210 L/min. Never write it again.
test('a version 1 database opens whole', async () => {
  const { app, live } = await startApp({ bytes: readFileSync('test/fixtures/version-1.sqlite') })
  const { job, runs } = app.flight.getState()
  const areaHa = expect.closeTo(1.852, 6)
  const [{ id: logId }] = await app.records.logs()

  expect(job).toMatchObject({ ...JOB, status: 'active', boundary: job.boundary })
  expect(job.boundary).toHaveLength(4)
  expect(live().progress).toMatchObject({ currentSwath: 7, lineShiftM: 2, appliedAreaHa: areaHa })
  expect(runs.map(({ points }) => points.length / 2 - 1)).toEqual([64, 11])
  expect(await app.records.report(job.id, 'real')).toMatchObject({
    passes: [{ swathIndex: 7, areaHa, litres: expect.closeTo(52.5, 4) }],
    loads: [{ load: { litres: 1000 } }],
  })
  expect((await app.records.log(logId)).samples).toHaveLength(21)
  expect(app.snapshots.getState().snapshots).toMatchObject([{ swathIndex: 7, lineShiftM: 2 }])
  expect(app.settings.getState()).toMatchObject({ units: 'imperial', tolerancePct: 8 })
  expect(app.connection.getState().unit.name).toBe('Test unit')
  for (const strip of [app.strips.getState().home, app.destination.getState().target.place]) {
    expect(strip).toMatchObject({
      name: 'Home strip',
      ...A,
      runwayHeadingDeg: 90,
      elevationFt: 860,
    })
  }
})
