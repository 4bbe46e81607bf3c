import { parseArgs } from 'node:util'
import { planJob, swathOffsetM } from '../../flight/plan.js'
import { WIFI_PORT } from '../../link/assumptions.js'
import { systemClock } from '../../utils/clock.js'
import { degreesText } from '../../utils/coordinates.js'
import { DEMO_JOB } from '../simulator/demo.js'
import { createSimulator } from '../simulator/simulator.js'
import { runCommand } from './command.js'
import { readJobFile } from './jobFile.js'
import { serveUnit } from './unitServer.js'

runCommand(async () => {
  const { values } = parseArgs({
    options: {
      host: { type: 'string', default: '127.0.0.1' },
      port: { type: 'string', default: String(WIFI_PORT) },
      job: { type: 'string' },
    },
  })
  const plan = planJob(values.job ? await readJobFile(values.job) : DEMO_JOB)
  const simulator = createSimulator({ clock: systemClock })
  simulator.lineUp(plan, swathOffsetM(plan, plan.order[0], 0))
  simulator.controls.setState({ working: true })

  const server = await serveUnit(simulator, { host: values.host, port: Number(values.port) })
  const point = ({ lat, lon }) => `${degreesText(lat)}, ${degreesText(lon)}`
  console.log(`Simulated unit at ${values.host}:${server.address().port}`)
  console.log(`It sprays along the line from A ${point(plan.a)} to B ${point(plan.b)}`)
})
