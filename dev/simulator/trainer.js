import { swathOffsetM } from '../../flight/plan.js'
import { watch } from '../../stores/store.js'
import { DEMO_JOB, DEMO_LOAD_L, DEMO_STRIPS } from './demo.js'
import { createSimulator } from './simulator.js'
import { createSimulatorLink, SIMULATOR_UNIT } from './simulatorLink.js'

/** The simulator joined to the app: it lines up on the open job, and can work it like a pilot. */
export function createTrainer(clock) {
  const engine = createSimulator({ clock, onSwathDone })
  const { controls } = engine
  let app
  let pressingNext = false

  function onSwathDone() {
    const { order } = app.flight.getState().plan
    if (app.live.getState().progress.currentSwath === order.at(-1)) {
      controls.setState({ working: false })
      if (app.destination.goHome()) engine.flyTo(app.destination.getState().target.place)
      return
    }
    pressingNext = true
    app.flight.stepSwath(1)
    pressingNext = false
  }

  function lineUp() {
    const { plan } = app.flight.getState()
    const { progress } = app.live.getState()
    engine.lineUp(plan, plan && swathOffsetM(plan, progress.currentSwath, progress.lineShiftM))
    controls.setState({ working: false })
  }

  function attach(attached) {
    app = attached
    watch(app.flight, 'plan', lineUp)
    watch(app.connection, 'source', () => controls.setState({ feedOn: true, sprayOn: false }))
    watch(app.live, 'progress', (now, before) => {
      const byUser = !pressingNext && now?.currentSwath !== before?.currentSwath
      if (byUser && controls.getState().working) controls.setState({ working: false })
    })
  }

  function flyDemo() {
    app.connection.connect(SIMULATOR_UNIT)
    const { strips, home } = app.strips.getState()
    app.strips.addAll(DEMO_STRIPS.filter(({ id }) => !strips.some((strip) => strip.id === id)))
    if (!home) app.strips.makeHome(DEMO_STRIPS[0])
    app.destination.stop()
    app.flight.fly(app.jobs.save(DEMO_JOB))
    app.hopper.refill(DEMO_LOAD_L)
    controls.setState({ working: true })
  }

  return { engine, attach, flyDemo, unit: SIMULATOR_UNIT, link: createSimulatorLink(engine) }
}
