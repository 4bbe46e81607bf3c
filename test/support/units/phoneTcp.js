import { EventEmitter } from 'node:events'
import { wifiUnit } from '../../../link/address.js'
import { createWifiLink } from '../../../link/wifiLink.js'

/**
 * The Wi-Fi link on a socket as strict as react-native-tcp-socket's: errors have no code and no
 * `close` after them, a write throws unless it is connected, its callback must come third, and a
 * write after the unit has closed kills the app.
 */
export default function phoneTcp(clock, options) {
  const sockets = []
  let received = ''
  let refusal = null
  let crashes = 0

  function dial({ host, port }) {
    if (typeof host !== 'string' || typeof port !== 'number') throw new Error('Bad options')
    const socket = Object.assign(new EventEmitter(), {
      state: 'opening',
      setNoDelay: () => (crashes += socket.state === 'ended'),
      write(bytes, encoding, done) {
        if (['opening', 'destroyed'].includes(socket.state)) throw new Error('Socket is closed.')
        crashes += socket.state === 'ended'
        received += Buffer.from(bytes)
        queueMicrotask(() => done?.())
      },
      destroy() {
        socket.state = 'destroyed'
        queueMicrotask(() => socket.emit('close'))
      },
    })
    sockets.push(socket)
    queueMicrotask(() => {
      if (refusal === 'silence') return
      if (refusal) return socket.emit('error', new Error(refusal))
      // On Android, "connect" can still arrive after destroy().
      if (socket.state === 'opening') socket.state = 'open'
      socket.emit('connect')
    })
    return socket
  }
  const alive = () => sockets.filter(({ state }) => state !== 'destroyed')

  return {
    link: createWifiLink({ clock, dial, ...options }),
    unit: wifiUnit('unit.test:9000'),
    emit: (bytes) => sockets.at(-1).emit('data', Buffer.from(bytes)),
    received: () => received,
    sockets: () => alive().length,
    subscriptions: () => alive().reduce((sum, socket) => sum + socket.listenerCount('data'), 0),
    refuse: (message = 'Connection refused') => (refusal = message),
    accept: () => (refusal = null),
    drop() {
      sockets.at(-1).state = 'ended'
      sockets.at(-1).emit('end')
    },
    close: () => expect(crashes).toBe(0),
  }
}
