const LOOPBACK = /^(localhost|127(\.\d+){3})$/

/** A WebSocket with the few calls of a TCP socket that the Wi-Fi link uses. It dials loopback only. */
export function dialWebSocket({ host, port }) {
  const listeners = {}
  const fail = (message) => listeners.error(new Error(message))
  let socket = null

  if (LOOPBACK.test(host)) {
    socket = new WebSocket(`ws://${host}:${port}`)
    socket.binaryType = 'arraybuffer'
    socket.onopen = () => listeners.connect()
    socket.onmessage = ({ data }) =>
      listeners.data(
        typeof data === 'string' ? new TextEncoder().encode(data) : new Uint8Array(data)
      )
    socket.onerror = () => fail('')
    socket.onclose = () => listeners.close()
  } else {
    queueMicrotask(() => fail('The browser build dials only this computer (127.0.0.1).'))
  }

  return {
    on: (event, listener) => (listeners[event] = listener),
    setNoDelay() {},
    write(bytes, encoding, done) {
      socket.send(new TextDecoder().decode(bytes))
      done()
    },
    destroy: () => socket?.close(),
  }
}
