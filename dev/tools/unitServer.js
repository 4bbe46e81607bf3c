import { once } from 'node:events'
import { createServer } from 'node:net'

/** Serves a simulator over TCP, as a unit serves its telemetry. */
export async function serveUnit(simulator, { host, port }) {
  const server = createServer({ noDelay: true }, (socket) => {
    const connection = simulator.connect((bytes) => socket.writable && socket.write(bytes))
    socket.on('data', connection.receive)
    socket.on('close', connection.close)
    socket.on('error', () => socket.destroy())
  })
  await once(server.listen(port, host), 'listening')
  return server
}
