import once from 'lodash/once.js'
import { PermissionsAndroid, Platform } from 'react-native'
import { BleManager } from 'react-native-ble-plx'
import TcpSocket from 'react-native-tcp-socket'
import { createBleLink } from '../link/bleLink.js'
import { CONNECT_TIMEOUT_MS, createWifiLink } from '../link/wifiLink.js'
import { askBluetoothPermission } from './bluetoothPermission.js'
import { isNetworkRefusal } from './networkRefusal.js'

// Without it, Android sends the socket over mobile data when the unit's Wi-Fi has no internet.
const ON_WIFI = Platform.OS === 'android' ? { interface: 'wifi' } : {}

export const createPhoneLinks = (clock) => ({
  ble: createBleLink({
    clock,
    // Making the manager raises iOS's prompt, so it waits for the first use of Bluetooth.
    getManager: once(() => new BleManager()),
    askPermission: () => askBluetoothPermission(Platform, PermissionsAndroid),
  }),
  wifi: createWifiLink({
    clock,
    dial: (address) =>
      TcpSocket.createConnection({ ...address, ...ON_WIFI, connectTimeout: CONNECT_TIMEOUT_MS }),
    isRefusal: (error, elapsedMs) => isNetworkRefusal(Platform.OS, error, elapsedMs),
  }),
})
