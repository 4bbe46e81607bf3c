import { act, screen } from '@testing-library/react-native'
import { withSimulator } from '../../dev/simulator/withSimulator.js'
import { isNetworkRefusal } from '../../device/networkRefusal.js'
import { createFakeClock } from '../support/fakeClock.js'
import { showApp, tap } from '../support/showApp.js'
import phoneBle from '../support/units/phoneBle.js'
import phoneTcp from '../support/units/phoneTcp.js'

async function openConnection({ radio, wifiError, training = true }) {
  const clock = createFakeClock()
  const ble = phoneBle(clock, radio)
  const wifi = phoneTcp(clock, { isRefusal: (...fault) => isNetworkRefusal('ios', ...fault) })
  const openSystemSettings = jest.fn()
  if (wifiError) wifi.refuse(wifiError)
  const phone = {
    links: { ble: ble.link, wifi: wifi.link },
    defaultAddresses: [wifi.unit.id],
    openSystemSettings,
  }
  await showApp((services) => (training ? withSimulator : Object)({ ...services, ...phone }), {
    clock,
  })
  await tap('Connection')
  await act(async () => clock.advance(6000))
  return { ble, wifi, clock, openSystemSettings }
}

const connectButtons = () => screen.queryAllByRole('button', { name: /^(Add and c|C)onnect$/ })

test.each([
  ['Bluetooth access is denied.', { radio: { allowed: false } }],
  ['Bluetooth access is denied.', { radio: { state: 'Unauthorized' } }],
  ['Local network access is denied.', { wifiError: 'No route to host' }],
])('“%s” leaves only the Simulator on offer: %j', async (title, state) => {
  const { openSystemSettings } = await openConnection(state)
  expect(screen.getByText(title)).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Start simulator' })).toBeEnabled()
  expect(connectButtons()).toHaveLength(0)
  await tap('Open system settings')
  expect(openSystemSettings).toHaveBeenCalledTimes(1)
})

test('the release points to the training build, and offers units again once allowed', async () => {
  const { ble, clock } = await openConnection({ radio: { allowed: false }, training: false })
  expect(screen.getByText(/Lapwing Training app/)).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Start simulator' })).toBe(null)
  ble.radio.allowed = true
  await tap('Check again')
  await act(async () => clock.advance(6000))
  expect(connectButtons()).toHaveLength(3)
})

test('Bluetooth off is explained, and Wi-Fi stays on offer', async () => {
  const { openSystemSettings } = await openConnection({ radio: { state: 'PoweredOff' } })
  expect(screen.getByText('Bluetooth is off.')).toBeOnTheScreen()
  expect(connectButtons()).toHaveLength(2)
  await tap('Open system settings')
  expect(openSystemSettings).toHaveBeenCalledWith('bluetoothOff')
})

test('a unit that cannot be reached is no refusal', async () => {
  await openConnection({ wifiError: 'Connection refused' })
  expect(screen.queryByText(/denied/)).toBe(null)
  expect(connectButtons()).toHaveLength(3)
})

test('units from both radios show signal and firmware, and one link is active at a time', async () => {
  const { ble, wifi } = await openConnection({ radio: { firmware: '2.4.1' } })
  const rows = () => screen.getAllByTestId('unit')
  expect(rows()[1]).toHaveTextContent(/unit.test:9000.*answered in 0 ms.*Last seen/)
  expect(rows()[2]).toHaveTextContent(/Lightbar.*Signal strong \(−58 dBm\).*Not reported/)

  await tap('Connect', rows()[2])
  expect(rows()[2]).toHaveTextContent(/Firmware: 2.4.1/)
  expect([ble.sockets(), wifi.sockets()]).toEqual([1, 0])
  await tap('Connect', rows()[1])
  expect([ble.sockets(), wifi.sockets()]).toEqual([0, 1])
  await tap('Disconnect')
  expect([ble.sockets(), wifi.sockets()]).toEqual([0, 0])
})
