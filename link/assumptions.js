// What we assume of the unit and have not confirmed on one. docs/protocol.md lists the same points.
// We also take `alt` as feet above sea level, `spd` as knots over the ground, `hdg` as true track and
// `flow` as L/min, time a sample by its arrival, and expect the LEDs to blank when `guide` stops.

export const UART = {
  service: '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
  write: '6e400002-b5a3-f393-e0a9-e50e24dcca9e',
  notify: '6e400003-b5a3-f393-e0a9-e50e24dcca9e',
}

export const DEVICE_INFORMATION = {
  service: '0000180a-0000-1000-8000-00805f9b34fb',
  firmware: '00002a26-0000-1000-8000-00805f9b34fb',
}

/** Over Wi-Fi, the text of a `diag` with this code is the firmware version. */
export const FIRMWARE_CODE = 'FIRMWARE'

export const WIFI_PORT = 9000
export const WIFI_ADDRESS = `192.168.4.1:${WIFI_PORT}`

export const configMessage = (settings) => ({
  type: 'config',
  brightness: settings.ledBrightness,
  mPerLed: settings.ledMetersPerStep,
})
