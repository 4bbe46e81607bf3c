import LinkError from './LinkError.js'

const STATE_FAULTS = {
  PoweredOff: 'bluetoothOff',
  Unauthorized: 'bluetoothDenied',
  Unsupported: 'bluetoothMissing',
}
// react-native-ble-plx's BleErrorCode. Its "cancelled" (2) can be a time-out, so it is not ours.
const ERROR_KINDS = {
  3: 'timeout',
  100: 'bluetoothMissing',
  101: 'bluetoothDenied',
  102: 'bluetoothOff',
  601: 'locationOff',
}

export const toLinkError = (error) =>
  error instanceof LinkError
    ? error
    : new LinkError(ERROR_KINDS[error.errorCode] ?? 'unreachable', error.reason ?? error.message)

/** Waits until the radio is on. iOS says Unknown for as long as its permission prompt is up. */
export function awaitRadio(manager) {
  return new Promise((resolve, reject) => {
    const subscription = manager.onStateChange((state) => {
      const fault = STATE_FAULTS[state]
      if (!fault && state !== 'PoweredOn') return
      subscription.remove()
      if (fault) reject(new LinkError(fault))
      else resolve()
    }, true)
  })
}
