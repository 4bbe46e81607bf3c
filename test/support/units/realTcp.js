import { once } from 'node:events'
import { createConnection, createServer } from 'node:net'
import { wifiUnit } from '../../../link/address.js'
import { createWifiLink } from '../../../link/wifiLink.js'
import { until } from '../until.js'

/** The Wi-Fi link on Node's sockets, against a server on loopback. */
export default async function realTcp(clock) {
  const peers = new Set()
  const dialled = []
  let received = ''
  const server = createServer({ noDelay: true }, (peer) => {
    peers.add(peer)
    peer.on('data', (bytes) => (received += bytes))
    peer.on('close', () => peers.delete(peer))
    peer.on('error', () => {})
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  const { port } = server.address()

  function dial(address) {
    dialled.push(createConnection(address))
    return dialled.at(-1)
  }
  const peer = () =>
    until(() => [...peers].find((one) => one.remotePort === dialled.at(-1).localPort))

  return {
    link: createWifiLink({ clock, dial }),
    unit: wifiUnit(`127.0.0.1:${port}`),
    async emit(bytes) {
      const socket = dialled.at(-1)
      const sender = await peer()
      const total = socket.bytesRead + bytes.length
      sender.write(bytes)
      await until(() => socket.bytesRead >= total)
    },
    received: () => received,
    sockets: () => Math.max(peers.size, dialled.filter((socket) => !socket.destroyed).length),
    subscriptions: () => dialled.filter((socket) => socket.readable).length,
    refuse: () => server.close(),
    accept: () => once(server.listen(port, '127.0.0.1'), 'listening'),
    drop: async () => (await peer()).resetAndDestroy(),
    close: () => server.close(),
  }
}
