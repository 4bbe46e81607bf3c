import { once } from 'node:events'
import { WebSocketServer } from 'ws'

/** A unit on loopback that says exactly what it is told to, and keeps what it hears. */
export async function startScriptedUnit() {
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 })
  await once(server, 'listening')
  const heard = []
  let timer
  server.on('connection', (socket) => socket.on('message', (line) => heard.push(JSON.parse(line))))

  const sendText = (text) => server.clients.forEach((socket) => socket.send(text))
  const send = (...messages) =>
    sendText(messages.map((message) => `${JSON.stringify(message)}\n`).join(''))
  const stop = () => clearInterval(timer)

  return {
    ...{ heard, send, sendText, stop },
    address: `127.0.0.1:${server.address().port}`,
    connected: async () => server.clients.size || once(server, 'connection'),
    /** Sends a message, or whatever a function gives each time, at 5 Hz until told otherwise. */
    stream(next) {
      const tick = () => send(typeof next === 'function' ? next() : next)
      stop()
      timer = setInterval(tick, 200)
      tick()
    },
    close() {
      stop()
      server.clients.forEach((socket) => socket.terminate())
      server.close()
    },
  }
}
