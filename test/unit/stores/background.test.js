import { straightRun } from '../../../dev/driver/telemetry.js'
import { startFlying } from '../../support/startApp.js'

async function startSpraying() {
  const rig = await startFlying()
  const run = straightRun()
  const next = () => run({ spray: true, flow: 222 })
  await rig.feed(31, next)
  await rig.app.leave()
  return { ...rig, next }
}

test('leaving saves everything', async () => {
  const { db } = await startSpraying()
  expect(db.all('SELECT * FROM progress')[0].appliedAreaHa).toBeCloseTo(0.7408, 6)
})

test.each(['before', 'after'])(
  'a backlog that arrives %s the return is not taken as live',
  async (when) => {
    const { app, clock, unit, next, live } = await startSpraying()
    const { say } = unit
    const { sample } = live()
    clock.skip(42000)
    if (when === 'after') app.comeBack()
    for (let count = 0; count < 210; count++) say(next())
    if (when === 'before') app.comeBack()

    expect(live().sample).toBe(sample)
    expect(live().progress).toMatchObject({
      appliedAreaHa: expect.closeTo(0.7408, 6),
      incomplete: true,
    })
    expect(app.connection.getState().phase).toBe('lost')
    expect(app.notices.getState().notice.text).toMatch(/^42s went unrecorded/)
  }
)

test('nothing is said when samples kept coming in the background', async () => {
  const { app, feed, next, live } = await startSpraying()
  await feed(30, next)
  app.comeBack()
  expect(live().progress.appliedAreaHa).toBeCloseTo(2 * 0.7408, 6)
  expect(app.notices.getState().notice).toBe(null)
})
