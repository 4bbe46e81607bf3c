import { createBleLink } from '../../../link/bleLink.js'

const ID = 'AA:BB:CC:00:11:22'
const uart = (part) => `6e40000${part}-b5a3-f393-e0a9-e50e24dcca9e`
const bleError = (errorCode) => Object.assign(new Error('BleError'), { errorCode, reason: null })

function subscribe(listeners, listener, onRemove = () => {}) {
  listeners.add(listener)
  return { remove: () => listeners.delete(listener) && onRemove() }
}

/**
 * The BLE link on a manager as strict as react-native-ble-plx's on Android: values are base64, a
 * write must fit the MTU and wait its turn, services are forgotten at each disconnect, a scan fails
 * only through its listener, and a monitor is called once more after it is removed.
 */
export default function phoneBle(clock, { allowed = true, ...changes } = {}) {
  const radio = { state: 'PoweredOn', grantsMtu: 23, scanError: null, allowed, ...changes }
  const [monitors, disconnects, states] = [new Set(), new Set(), new Set()]
  const writes = []
  let device = null
  let refusal = null
  let scans = 0

  function need(what, service = uart(1)) {
    if (!device) throw bleError(205)
    if (what === 'services' && (!device.discovered || service !== uart(1))) throw bleError(302)
  }

  function lose() {
    device = null
    for (const monitor of [...monitors]) monitor(bleError(201), null)
    for (const listener of [...disconnects]) listener(null, { id: ID })
  }

  const manager = {
    onStateChange(listener, withCurrent) {
      if (withCurrent) queueMicrotask(() => states.has(listener) && listener(radio.state))
      return subscribe(states, listener)
    },
    async startDeviceScan(services, options, listener) {
      scans++
      await null
      if (radio.scanError) return listener(bleError(radio.scanError), null)
      if (!services.includes(uart(1))) return
      for (const rssi of [-58, -61])
        listener(null, { id: ID, name: null, localName: 'Lightbar', rssi })
    },
    stopDeviceScan: async () => scans--,
    async connectToDevice() {
      await (refusal === 'silence' && new Promise(() => {}))
      if (refusal) throw bleError(201)
      device = { mtu: 23 }
    },
    onDeviceDisconnected: (id, listener) => subscribe(disconnects, listener),
    async requestMTUForDevice(id, mtu) {
      need('connection')
      if (!radio.grantsMtu) throw bleError(206)
      device.mtu = Math.min(mtu, radio.grantsMtu)
      return { mtu: device.mtu }
    },
    async discoverAllServicesAndCharacteristicsForDevice() {
      need('connection')
      device.discovered = true
    },
    async readCharacteristicForDevice(id, service, characteristic) {
      need('services')
      if (!radio.firmware || !/^0000180a.*00002a26/.test(service + characteristic))
        throw bleError(404)
      return { value: btoa(radio.firmware) }
    },
    monitorCharacteristicForDevice(id, service, characteristic, listener) {
      need('services', service)
      if (characteristic !== uart(3)) throw bleError(404)
      return subscribe(monitors, listener, () => queueMicrotask(() => listener(bleError(2), null)))
    },
    async writeCharacteristicWithResponseForDevice(id, service, characteristic, value) {
      need('services', service)
      const [connection, bytes] = [device, Buffer.from(value, 'base64')]
      if (characteristic !== uart(2) || bytes.length > device.mtu - 3 || device.busy)
        throw bleError(401)
      connection.busy = true
      await null
      connection.busy = false
      writes.push(bytes)
    },
    async cancelDeviceConnection() {
      await null
      need('connection')
      lose()
    },
  }

  return {
    link: createBleLink({
      clock,
      getManager: () => manager,
      askPermission: async () => radio.allowed,
    }),
    unit: { id: ID, transport: 'ble', name: 'Lightbar' },
    emit(bytes) {
      const size = device.mtu - 3
      for (let at = 0; at < bytes.length; at += size) {
        const value = Buffer.from(bytes.subarray(at, at + size)).toString('base64')
        monitors.forEach((monitor) => monitor(null, { value }))
      }
    },
    received: () => String(Buffer.concat(writes)),
    sockets: () => (device ? 1 : 0),
    subscriptions: () => Math.max(monitors.size, disconnects.size) + states.size,
    refuse: (how = true) => (refusal = how),
    accept: () => (refusal = null),
    drop: lose,
    close() {},
    ...{ radio, writes, scans: () => scans },
    setState(state) {
      radio.state = state
      for (const listener of [...states]) listener(state)
    },
  }
}
