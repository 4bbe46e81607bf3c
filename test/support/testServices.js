import { createLineLink } from '../../link/lineLink.js'
import { encodeLine } from '../../link/protocol.js'
import { createFakeClock } from './fakeClock.js'
import { openSqlite } from './sqlite.js'

export const UNIT = { id: 'unit.test:9000', transport: 'wifi', name: 'Test unit' }

/** Lets every promise that is ready run. */
export const settle = () => new Promise((resolve) => setImmediate(resolve))

/** A unit in memory: `say` gives the app a message, and `heard` is what the app sent. */
function createMemoryUnit() {
  const unit = { heard: [], dials: 0, say() {} }
  unit.link = createLineLink({
    scan: async () => [],
    open(_, { onOpen, onBytes }) {
      unit.dials++
      unit.say = (message) => onBytes(encodeLine(message))
      Promise.resolve().then(() => onOpen({}))
      return {
        write: async (bytes) => unit.heard.push(JSON.parse(new TextDecoder().decode(bytes))),
        close() {},
      }
    },
  })
  return unit
}

/** Services on a fake clock and real SQLite, which opens `bytes` when they are given. */
export async function createTestServices({ bytes, clock = createFakeClock() } = {}) {
  const db = await openSqlite(bytes)
  const unit = createMemoryUnit()
  const services = {
    clock,
    openDatabase: async () => db,
    links: { wifi: unit.link },
    defaultAddresses: [],
    Imagery: null,
    files: {},
    alarm: { vibrate: jest.fn(), playTone: jest.fn(async () => {}) },
    version: '1.0.0',
  }

  /** Sends `count` messages, 200 ms apart, from a function or as copies of one. */
  async function feed(count, next) {
    for (let index = 0; index < count; index++) {
      clock.advance(200)
      unit.say(typeof next === 'function' ? next(index) : next)
      await settle()
    }
  }

  async function wait(seconds) {
    for (let step = 0; step < seconds * 5; step++) {
      clock.advance(200)
      await settle()
    }
  }

  return { services, clock, db, unit, feed, wait }
}
