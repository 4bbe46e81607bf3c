import { askBluetoothPermission } from '../../../device/bluetoothPermission.js'
import { createFakeClock } from '../../support/fakeClock.js'
import { settle } from '../../support/testServices.js'
import phoneBle from '../../support/units/phoneBle.js'

const clock = createFakeClock()

test('a scan lists each unit once with its signal strength, and stops', async () => {
  const rig = phoneBle(clock)
  const scan = rig.link.scan()
  await settle()
  clock.advance(6000)
  expect(await scan).toEqual([{ ...rig.unit, rssi: -61 }])
  expect(rig.scans()).toBe(0)
})

test.each([
  [{ allowed: false }, 'bluetoothDenied'],
  [{ state: 'Unauthorized' }, 'bluetoothDenied'],
  [{ scanError: 101 }, 'bluetoothDenied'],
  [{ state: 'PoweredOff' }, 'bluetoothOff'],
  [{ state: 'Unsupported' }, 'bluetoothMissing'],
  [{ scanError: 601 }, 'locationOff'],
])('%o is %s', async (radio, kind) => {
  const rig = phoneBle(clock, radio)
  await expect(rig.link.scan()).rejects.toMatchObject({ kind })
  expect([rig.scans(), rig.subscriptions()]).toEqual([0, 0])
})

test('it waits while iOS shows its prompt, then reads the firmware version', async () => {
  const rig = phoneBle(clock, { state: 'Unknown', firmware: '2.4.1\0' })
  const connecting = rig.link.connect(rig.unit)
  await settle()
  clock.advance(60000)
  expect(rig.sockets()).toBe(0)
  rig.setState('PoweredOn')
  expect(await connecting).toEqual({ firmware: '2.4.1' })
})

test.each([
  [185, [39]],
  [23, [20, 19]],
  [null, [20, 19]],
])('with an MTU of %s, a 39-byte message goes as %j', async (grantsMtu, sizes) => {
  const rig = phoneBle(clock, { grantsMtu })
  await rig.link.connect(rig.unit)
  rig.link.send({ type: 'guide', xte: -3.2, turn: 'L' })
  await settle()
  expect(rig.writes.map((bytes) => bytes.length)).toEqual(sizes)
})

test('a connect that is called off does not go on to wait for the radio', async () => {
  const rig = phoneBle(clock, { state: 'Unknown' })
  const connecting = rig.link.connect(rig.unit)
  rig.link.disconnect()
  await expect(connecting).rejects.toMatchObject({ kind: 'cancelled' })
  await settle()
  expect(rig.subscriptions()).toBe(0)
})

test('a unit that never answers times out', async () => {
  const rig = phoneBle(clock)
  rig.refuse('silence')
  const connecting = rig.link.connect(rig.unit)
  await settle()
  clock.advance(12000)
  await expect(connecting).rejects.toMatchObject({ kind: 'timeout' })
})

test.each([
  ['android', 31, ['scan', 'connect']],
  ['android', 30, ['location']],
  ['ios', '18.0', []],
])('%s %s is asked for %j', async (OS, Version, expected) => {
  const asked = []
  const permissions = {
    PERMISSIONS: {
      BLUETOOTH_SCAN: 'scan',
      BLUETOOTH_CONNECT: 'connect',
      ACCESS_FINE_LOCATION: 'location',
    },
    RESULTS: { GRANTED: 'granted' },
    async requestMultiple(names) {
      asked.push(...names)
      return { scan: 'granted', connect: 'never_ask_again', location: 'granted' }
    },
  }
  expect(await askBluetoothPermission({ OS, Version }, permissions)).toBe(Version !== 31)
  expect(asked).toEqual(expected)
})
