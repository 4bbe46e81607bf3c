import { JOB } from '../../dev/driver/telemetry.js'
import { createTrainer } from '../../dev/simulator/trainer.js'
import { createApp } from '../../stores/createApp.js'
import { createFakeClock } from './fakeClock.js'
import { createTestServices, settle, UNIT } from './testServices.js'

/** The whole app but its screens, with a unit in memory and the simulator. */
export async function startApp(options) {
  const rig = await createTestServices(options)
  const trainer = createTrainer(rig.clock)
  Object.assign(rig.services, {
    simulator: trainer,
    links: { ...rig.services.links, sim: trainer.link },
  })
  const app = await createApp(rig.services)
  await settle()

  /** Kills this app and starts another, five seconds later, on what had reached the disk. */
  const restart = (bytes = rig.db.fileBytes()) =>
    startApp({ bytes, clock: createFakeClock(new Date(rig.clock.wallMs() + 5000).toISOString()) })

  return { ...rig, app, trainer, restart, live: app.live.getState }
}

/** The same, connected to the unit with a job in flight. */
export async function startFlying(changes) {
  const rig = await startApp()
  rig.app.connection.connect(UNIT)
  const job = rig.app.jobs.save({ ...JOB, ...changes })
  await rig.app.flight.fly(job)
  await settle()
  return { ...rig, job }
}
