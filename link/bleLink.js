import { fromByteArray, toByteArray } from 'base64-js'
import { DEVICE_INFORMATION, UART } from './assumptions.js'
import { awaitRadio, toLinkError } from './bleRadio.js'
import { createLineLink } from './lineLink.js'
import LinkError from './LinkError.js'

const SCAN_MS = 6000
// Covers discovery and the first reads too, which the library's own time-out does not.
const BLE_CONNECT_TIMEOUT_MS = 12000
const LOW_LATENCY_SCAN = 2
const DEFAULT_MTU = 23
const WANTED_MTU = 185
const ATT_HEADER_BYTES = 3
const MAX_WRITE_BYTES = 512

const ignore = () => null

/**
 * The link over Bluetooth Low Energy. `getManager()` gives react-native-ble-plx's manager, and
 * `askPermission()` resolves to whether the system lets us use it.
 */
export function createBleLink({ getManager, askPermission, clock }) {
  let stopScan = () => {}
  // The last connection's teardown, which a new one to the same unit must not overtake.
  let released = Promise.resolve()

  async function radio() {
    if (!(await askPermission())) throw new LinkError('bluetoothDenied')
    await awaitRadio(getManager())
    return getManager()
  }

  function open({ id }, { onOpen, onBytes, onEnd }) {
    const subscriptions = []
    const fail = (error) => onEnd(toLinkError(error))
    let manager, timer, pieceBytes
    let closed = false

    // Each step takes the manager from here, so that none starts after a close.
    function ble() {
      if (closed) throw new LinkError('cancelled')
      return manager
    }

    async function establish() {
      await released
      if (closed) return
      manager = await radio()
      const connecting = ble().connectToDevice(id, { timeout: BLE_CONNECT_TIMEOUT_MS })
      timer = clock.setTimeout(() => fail(new LinkError('timeout')), BLE_CONNECT_TIMEOUT_MS)
      await connecting
      subscriptions.push(ble().onDeviceDisconnected(id, () => fail(new LinkError('closed'))))
      const device = await ble().requestMTUForDevice(id, WANTED_MTU).catch(ignore)
      pieceBytes = Math.min((device?.mtu ?? DEFAULT_MTU) - ATT_HEADER_BYTES, MAX_WRITE_BYTES)
      await ble().discoverAllServicesAndCharacteristicsForDevice(id)
      const { service, firmware } = DEVICE_INFORMATION
      const version = await ble().readCharacteristicForDevice(id, service, firmware).catch(ignore)
      subscriptions.push(
        ble().monitorCharacteristicForDevice(id, UART.service, UART.notify, (error, packet) =>
          error ? fail(error) : onBytes(toByteArray(packet.value ?? ''))
        )
      )
      clock.clearTimeout(timer)
      const text = new TextDecoder().decode(toByteArray(version?.value ?? ''))
      onOpen({ firmware: text.replace(/\0/g, '').trim() || undefined })
    }

    stopScan()
    establish().catch(fail)

    return {
      async write(bytes) {
        for (let at = 0; at < bytes.length; at += pieceBytes) {
          const piece = fromByteArray(bytes.subarray(at, at + pieceBytes))
          await ble().writeCharacteristicWithResponseForDevice(id, UART.service, UART.write, piece)
        }
      },
      close() {
        closed = true
        clock.clearTimeout(timer)
        subscriptions.forEach((subscription) => subscription.remove())
        if (manager) released = manager.cancelDeviceConnection(id).catch(ignore)
      },
    }
  }

  async function scan({ onFound = () => {} } = {}) {
    const manager = await radio()
    const found = new Map()
    stopScan()
    await new Promise((resolve, reject) => {
      const timer = clock.setTimeout(() => stopScan(), SCAN_MS)
      stopScan = () => {
        stopScan = () => {}
        clock.clearTimeout(timer)
        manager.stopDeviceScan().catch(ignore)
        resolve()
      }
      const onSeen = (error, device) => {
        if (error) {
          reject(toLinkError(error))
          return stopScan()
        }
        const { id, name, localName, rssi } = device
        const isNew = !found.has(id)
        found.set(id, { id, transport: 'ble', name: name ?? localName ?? id, rssi })
        if (isNew) onFound(found.get(id))
      }
      manager.startDeviceScan([UART.service], { scanMode: LOW_LATENCY_SCAN }, onSeen).catch(onSeen)
    })
    return [...found.values()]
  }

  return createLineLink({ open, scan })
}
