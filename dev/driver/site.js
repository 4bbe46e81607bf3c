import { once } from 'node:events'
import { createServer } from 'node:http'
import sirv from 'sirv'

/** Serves the production build that `npm run build:web` made, on a free port of loopback. */
export async function serveSite() {
  const server = createServer(sirv('dev/dist'))
  await once(server.listen(0, '127.0.0.1'), 'listening')
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close() {
      server.close()
      server.closeAllConnections()
    },
  }
}
