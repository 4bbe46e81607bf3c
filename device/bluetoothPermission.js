const ANDROID_12 = 31

/**
 * Whether the system lets us scan and connect. react-native-ble-plx never asks. iOS asks by itself
 * when the manager is made, and gives its answer as the radio's state.
 */
export async function askBluetoothPermission(platform, permissions) {
  if (platform.OS !== 'android') return true
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } = permissions.PERMISSIONS
  const needed =
    platform.Version >= ANDROID_12 ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT] : [ACCESS_FINE_LOCATION]
  const answers = await permissions.requestMultiple(needed)
  return needed.every((name) => answers[name] === permissions.RESULTS.GRANTED)
}
