import { runExpo } from '../support/expo.js'

function introspect(env) {
  const config = JSON.parse(runExpo(['config', '--type', 'introspect', '--json'], env))
  const { android, ios } = config._internal.modResults
  return {
    config,
    manifest: android.manifest.manifest,

    plist: ios.infoPlist,
  }
}

const release = introspect()

test('Android asks for only what it needs, and for location only up to Android 11', () => {
  const { manifest } = release
  const asked = [...manifest['uses-permission'], ...manifest['uses-permission-sdk-23']]
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => [
      $['android:name'].split('.').at(-1),
      $['android:maxSdkVersion'] ?? $['android:usesPermissionFlags'] ?? '',
    ])
  expect(Object.fromEntries(asked)).toEqual({
    INTERNET: '',
    VIBRATE: '',
    MODIFY_AUDIO_SETTINGS: '',
    BLUETOOTH: '',
    BLUETOOTH_ADMIN: '',
    BLUETOOTH_CONNECT: '',
    BLUETOOTH_SCAN: 'neverForLocation',
    ACCESS_COARSE_LOCATION: '30',
    ACCESS_FINE_LOCATION: '30',
  })
})

test('iOS asks for Bluetooth and the local network, and has no background mode', () => {
  const keys = Object.keys(release.plist).filter((key) =>
    /UsageDescription|BackgroundModes/.test(key)
  )
  expect(keys.sort()).toEqual([
    'NSBluetoothAlwaysUsageDescription',
    'NSLocalNetworkUsageDescription',
  ])
})

test('the app turns freely', () => {
  const [activity] = release.manifest.application[0].activity
  expect(activity.$['android:screenOrientation']).toBe('unspecified')
  expect(release.plist.UISupportedInterfaceOrientations).toHaveLength(4)
})

test('the training build installs beside the release', () => {
  const { config } = introspect({ LAPWING_BUILD: 'training' })
  expect([release.config.name, config.name]).toEqual(['Lapwing', 'Lapwing Training'])
  expect(config.ios.bundleIdentifier).not.toBe(release.config.ios.bundleIdentifier)
  expect(config.android.package).not.toBe(release.config.android.package)
})

test('a map key comes from the environment, and a platform without one mounts no Google map', () => {
  const { config, manifest } = introspect({ GOOGLE_MAPS_ANDROID_KEY: 'not-a-key' })
  expect(manifest.application[0]['meta-data']).toContainEqual({
    $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'not-a-key' },
  })
  expect(config.extra.hasMapsKey).toEqual({ android: true, ios: false })
  expect(release.config.extra.hasMapsKey).toEqual({ android: false, ios: false })
})
