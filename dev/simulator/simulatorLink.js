import { createLineLink } from '../../link/lineLink.js'

export const SIMULATOR_UNIT = { id: 'simulator', transport: 'sim', name: 'Simulator' }

/** The link to a simulator in the same process. Its bytes go through the same decoder as a unit's. */
export const createSimulatorLink = (simulator) =>
  createLineLink({
    scan: async () => [SIMULATOR_UNIT],
    open(unit, { onOpen, onBytes }) {
      let connection = null
      let closed = false
      Promise.resolve().then(() => {
        if (closed) return
        connection = simulator.connect(onBytes)
        onOpen({})
      })
      return {
        write: async (bytes) => connection.receive(bytes),
        close() {
          closed = true
          connection?.close()
        },
      }
    },
  })
