import { createDecoder } from './decoder.js'
import LinkError from './LinkError.js'
import { encodeLine } from './protocol.js'

/**
 * The link interface, `connect`, `onMessage`, `send`, `disconnect` and `scan`, over any stream of
 * bytes. A transport gives `scan`, and `open(unit, { onOpen, onBytes, onEnd })`, which returns
 * `{ write, close }` before it calls any of the three.
 *
 * Listeners get `tel`, `diag` and `bad` messages, and `closed` when an open connection ends by itself.
 */
export function createLineLink({ open, scan }) {
  const listeners = new Set()
  let current = null

  const emit = (message) => listeners.forEach((listener) => listener(message))

  function end(connection, error) {
    if (connection !== current) return
    current = null
    connection.stream.close()
    connection.reject(error)
    if (connection.isOpen && error.kind !== 'cancelled') emit({ type: 'closed', error })
  }

  // One message at a time, so that the pieces of two never mix.
  async function drain(connection) {
    connection.isWriting = true
    try {
      for (const [type, message] of connection.waiting) {
        if (connection !== current) return
        connection.waiting.delete(type)
        await connection.stream.write(encodeLine(message))
      }
    } catch (error) {
      end(connection, new LinkError('closed', error.message))
    }
    connection.isWriting = false
  }

  function disconnect() {
    if (current) end(current, new LinkError('cancelled'))
  }

  function connect(unit) {
    disconnect()
    return new Promise((resolve, reject) => {
      const connection = { reject, waiting: new Map(), isOpen: false, isWriting: false }
      connection.stream = open(unit, {
        onOpen(details) {
          connection.isOpen = true
          resolve(details)
        },
        onBytes: createDecoder((message) => connection === current && emit(message)),
        onEnd: (error) => end(connection, error),
      })
      current = connection
    })
  }

  /** A message that is still waiting is replaced by a newer one of its type, never queued. */
  function send(message) {
    if (!current?.isOpen) return
    current.waiting.set(message.type, message)
    if (!current.isWriting) drain(current)
  }

  function onMessage(listener) {
    listeners.add(listener)
    return () => listeners.delete(listener)
  }

  return { connect, onMessage, send, disconnect, scan }
}
