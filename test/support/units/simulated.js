import { createSimulator } from '../../../dev/simulator/simulator.js'
import { createSimulatorLink, SIMULATOR_UNIT } from '../../../dev/simulator/simulatorLink.js'
import { createFakeClock } from '../fakeClock.js'

/** The simulator's link, on a simulator whose own clock stands still, with a tap on its bytes. */
export default function simulated() {
  const simulator = createSimulator({ clock: createFakeClock() })
  simulator.controls.setState({ feedOn: false })
  const senders = new Set()
  let received = ''

  function connect(send) {
    const connection = simulator.connect(send)
    senders.add(send)
    return {
      receive(bytes) {
        received += Buffer.from(bytes)
        connection.receive(bytes)
      },
      close() {
        senders.delete(send)
        connection.close()
      },
    }
  }

  return {
    link: createSimulatorLink({ connect }),
    unit: SIMULATOR_UNIT,
    emit: (bytes) => senders.forEach((send) => send(bytes)),
    received: () => received,
    sockets: () => senders.size,
    subscriptions: () => senders.size,
    close() {},
  }
}
