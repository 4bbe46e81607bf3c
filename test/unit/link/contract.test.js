import range from 'lodash/range.js'
import { tel } from '../../../dev/driver/telemetry.js'
import { createSupervisor } from '../../../link/supervisor.js'
import { createFakeClock } from '../../support/fakeClock.js'
import { settle } from '../../support/testServices.js'
import phoneBle from '../../support/units/phoneBle.js'
import phoneTcp from '../../support/units/phoneTcp.js'
import realTcp from '../../support/units/realTcp.js'
import simulated from '../../support/units/simulated.js'
import { until } from '../../support/until.js'

const RADIOS = [
  ['Wi-Fi on a real TCP server', realTcp],
  ['Wi-Fi on the phone’s socket', phoneTcp],
  ['BLE', phoneBle],
]
const line = (message) => `${JSON.stringify(message)}\n`
const TEL = line(tel())

let clock, rig, messages
const say = (text) => rig.emit(Buffer.from(text))
const types = () => messages.map((message) => message.type)

function runOn(createRig) {
  beforeEach(async () => {
    clock = createFakeClock()
    rig = await createRig(clock)
    messages = []
    rig.link.onMessage((message) => messages.push(message))
  })
  afterEach(() => {
    rig.link.disconnect()
    rig.close()
  })
}

function supervise() {
  const names = ['phase', 'opened', 'failed', 'sample', 'message']
  const on = Object.fromEntries(names.map((name) => [name, jest.fn()]))
  const supervisor = createSupervisor({ links: { [rig.unit.transport]: rig.link }, clock, on })
  supervisor.connect(rig.unit)
  return { supervisor, on, opened: (count) => until(() => on.opened.mock.calls.length === count) }
}

describe.each([...RADIOS, ['the simulator', simulated]])('%s', (_, createRig) => {
  runOn(createRig)

  test('has the five calls', () => {
    expect(Object.keys(rig.link).sort().join()).toBe('connect,disconnect,onMessage,scan,send')
  })

  test('a message split at any byte arrives whole', async () => {
    const bytes = Buffer.from(line({ type: 'diag', lvl: 'warn', code: 'HOT', msg: '85 °C ✈ 🛩' }))
    await rig.link.connect(rig.unit)
    for (const at of range(1, bytes.length)) {
      await rig.emit(bytes.subarray(0, at))
      await rig.emit(bytes.subarray(at))
    }
    expect(messages.map(({ text }) => text)).toEqual(Array(bytes.length - 1).fill('85 °C ✈ 🛩'))
  })

  test('several messages in one chunk arrive in order, with CRLF too', async () => {
    await rig.link.connect(rig.unit)
    await say([1, 2, 3].map((flow) => `${JSON.stringify(tel({ flow }))}\r\n`).join('\r\n'))
    expect(messages.map(({ telemetry }) => telemetry.flowLpm)).toEqual([1, 2, 3])
  })

  test('garbage costs only its own line', async () => {
    await rig.link.connect(rig.unit)
    await rig.emit(Buffer.from([0xff, 0x00, 0xc3, 0x7b, 0x0a]))
    await say(TEL)
    expect(types()).toEqual(['bad', 'tel'])
  })

  test('a line with no end is reported once and dropped', async () => {
    await rig.link.connect(rig.unit)
    await say('x'.repeat(100000))
    expect(messages).toMatchObject([{ type: 'bad', reason: 'tooLong' }])
    await say(TEL + TEL)
    expect(types()).toEqual(['bad', 'tel'])
  })

  test('writes are whole lines, and a late one gives way to the newer', async () => {
    const guide = (xte) => ({ type: 'guide', xte, turn: 'L' })
    const target = { type: 'target', lpm: 222.24 }
    rig.link.send(guide(-9))
    await rig.link.connect(rig.unit)
    for (const message of [guide(-1), guide(-2), target, guide(-3)]) rig.link.send(message)
    await until(() => rig.received().endsWith(line(target)))
    expect(rig.received()).toBe([guide(-1), guide(-3), target].map(line).join(''))
  })

  test('a disconnect at any moment of connecting leaves nothing open', async () => {
    for (const ticks of range(40)) {
      const outcome = rig.link.connect(rig.unit).then(
        () => 'open',
        (error) => error.kind
      )
      for (let tick = 0; tick < ticks; tick++) await null
      rig.link.disconnect()
      expect(await outcome).toMatch(ticks ? /open|cancelled/ : /cancelled/)
      await settle()
      await until(() => !rig.sockets())
      expect([rig.subscriptions(), clock.timerCount(), messages.length]).toEqual([0, 0, 0])
    }
  })

  test('a silent connection is lost after 3 s and dialled again at 5 s', async () => {
    const { on, opened } = supervise()
    await opened(1)
    await say(TEL)
    clock.advance(2999)
    await say(`${line({ type: 'diag', lvl: 'info', code: 'UP', msg: '' })}garbage\n`)
    expect(on.phase).toHaveBeenLastCalledWith('live')
    clock.advance(1)
    expect(on.phase).toHaveBeenLastCalledWith('lost')
    clock.advance(2000)
    await opened(2)
    await say(TEL)
    expect(on.phase).toHaveBeenLastCalledWith('live')
  })

  test('200 reconnects leave one socket, one subscription and one timer', async () => {
    const { on, opened } = supervise()
    for (const count of range(1, 201)) {
      await opened(count)
      await say(TEL)
      if (count % 2) await rig.drop?.()
      clock.advance(5000)
    }
    await opened(201)
    await say(TEL)
    await until(() => rig.sockets() === 1)
    expect([rig.subscriptions(), clock.timerCount()]).toEqual([1, 1])
    expect(on.sample).toHaveBeenCalledTimes(201)
  })
})

// The simulator can neither refuse nor drop a connection.
describe.each(RADIOS)('%s, when the unit fails', (_, createRig) => {
  runOn(createRig)

  test('a refusal is tried again every 5 s', async () => {
    rig.refuse()
    const { on, opened } = supervise()
    await until(() => on.failed.mock.calls.length)
    expect(on.failed.mock.calls[0][0].kind).toBe('unreachable')
    await rig.accept()
    clock.advance(4999)
    await settle()
    expect(rig.sockets()).toBe(0)
    clock.advance(1)
    await opened(1)
  })

  test('the pilot’s Disconnect stops the retries', async () => {
    rig.refuse()
    const { supervisor, on } = supervise()
    await until(() => on.failed.mock.calls.length)
    supervisor.disconnect()
    expect(on.phase).toHaveBeenLastCalledWith('idle')
    expect(clock.timerCount()).toBe(0)
  })

  test('half a line before a drop never joins the next connection', async () => {
    await rig.link.connect(rig.unit)
    await say(TEL.slice(0, 40))
    await rig.drop()
    await until(() => types().includes('closed'))
    rig.link.send({ type: 'target', lpm: 1 })
    await rig.link.connect(rig.unit)
    await say(TEL)
    expect(types()).toEqual(['closed', 'tel'])
    expect(rig.received()).toBe('')
  })
})
