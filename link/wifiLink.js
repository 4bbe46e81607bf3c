import { wifiUnit } from './address.js'
import { createLineLink } from './lineLink.js'
import LinkError from './LinkError.js'

export const CONNECT_TIMEOUT_MS = 4000

/**
 * The link over TCP. `dial({ host, port })` gives a socket in the manner of Node's, and
 * `isRefusal(error, elapsedMs)` tells a denied local network from a unit that is not there.
 */
export function createWifiLink({ dial, clock, isRefusal = () => false }) {
  let stopScan = () => {}

  function open(unit, { onOpen, onBytes, onEnd }) {
    const [host, port] = unit.id.split(':')
    const startMs = clock.now()
    const socket = dial({ host, port: Number(port) })
    const timer = clock.setTimeout(() => onEnd(new LinkError('timeout')), CONNECT_TIMEOUT_MS)
    let phase = 'dialling'

    socket.on('connect', () => {
      if (phase === 'closed') return
      phase = 'open'
      clock.clearTimeout(timer)
      socket.setNoDelay(true)
      onOpen({ answerMs: clock.now() - startMs })
    })
    socket.on('data', onBytes)
    // A phone may give any one of these three alone, so the first is final.
    socket.on('error', (error) => {
      const refused = phase === 'dialling' && isRefusal(error, clock.now() - startMs)
      onEnd(new LinkError(refused ? 'networkDenied' : 'unreachable', error.message))
    })
    socket.on('end', () => onEnd(new LinkError('closed')))
    socket.on('close', () => onEnd(new LinkError('closed')))

    return {
      write: (bytes) =>
        new Promise((resolve, reject) => {
          socket.write(bytes, undefined, (error) => (error ? reject(error) : resolve()))
        }),
      close() {
        phase = 'closed'
        clock.clearTimeout(timer)
        socket.destroy()
      },
    }
  }

  // One address at a time: Android has two threads for all connecting and closing.
  async function scan({ addresses = [], onFound = () => {} } = {}) {
    const probe = createLineLink({ open })
    const found = []
    stopScan()
    stopScan = probe.disconnect
    for (const unit of addresses.map(wifiUnit)) {
      try {
        found.push({ ...unit, ...(await probe.connect(unit)) })
        probe.disconnect()
        onFound(found.at(-1))
      } catch (error) {
        if (error.kind === 'cancelled') break
        if (error.kind === 'networkDenied') throw error
      }
    }
    return found
  }

  return createLineLink({
    scan,
    open(unit, events) {
      stopScan()
      return open(unit, events)
    },
  })
}
