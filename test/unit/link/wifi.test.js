import { readFileSync } from 'node:fs'
import { isNetworkRefusal } from '../../../device/networkRefusal.js'
import { readAddress } from '../../../link/address.js'
import { createFakeClock } from '../../support/fakeClock.js'
import phoneTcp from '../../support/units/phoneTcp.js'
import realTcp from '../../support/units/realTcp.js'
import { until } from '../../support/until.js'

const clock = createFakeClock()

test('a scan finds the addresses that answer, and leaves none open', async () => {
  const [rig, gone] = [await realTcp(clock), await realTcp(clock)]
  gone.close()
  const found = await rig.link.scan({ addresses: [gone.unit.id, rig.unit.id] })
  expect(found).toMatchObject([rig.unit])
  await until(() => !rig.sockets())
  rig.close()
})

test('a connect that hangs times out and is closed', async () => {
  const rig = phoneTcp(clock)
  rig.refuse('silence')
  const connecting = rig.link.connect(rig.unit)
  clock.advance(4000)
  await expect(connecting).rejects.toMatchObject({ kind: 'timeout' })
  expect(rig.sockets()).toBe(0)
})

test.each([
  ['ios', 'No route to host', 10, true],
  ['ios', 'No route to host', 3000, false],
  ['ios', 'Connection refused', 10, false],
  ['android', 'socket failed: EPERM (Operation not permitted)', 10, true],
  ['android', 'Interface wifi unreachable', 10, false],
])('on %s, “%s” after %d ms is a denied network: %s', (os, message, elapsedMs, isDenied) => {
  expect(isNetworkRefusal(os, { message }, elapsedMs)).toBe(isDenied)
})

test.each([
  [' 127.0.0.1 ', { value: '127.0.0.1:9000' }],
  ['127,0,0,010:23', { value: '127.0.0.10:23' }],
  ['tcp://Unit.local:9001/', { value: 'unit.local:9001' }],
  ['127.0.0.256', { error: { code: 'notAddress' } }],
  ['', { error: { code: 'notAddress' } }],
  ['127.0.0.1:70000', { error: { code: 'portRange' } }],
])('the address “%s”', (text, expected) => {
  expect(readAddress(text)).toEqual(expected)
})

test('the socket library is patched not to bind the process or leak a scheduler', () => {
  const source = readFileSync(
    'node_modules/react-native-tcp-socket/android/src/main/java/com/asterinet/react/tcpsocket/TcpSocketModule.java',
    'utf8'
  )
  expect(source).toMatch('requestNetwork(')
  expect(source).not.toMatch(
    /bindProcessToNetwork\(|setProcessDefaultNetwork\(|new ScheduledThreadPoolExecutor/
  )
})
