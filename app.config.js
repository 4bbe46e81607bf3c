const { version } = require('./package.json')

const androidMapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY
const iosMapsKey = process.env.GOOGLE_MAPS_IOS_KEY
// The training build has its own name and identifier, so that it installs beside the release.
const isTraining = process.env.LAPWING_BUILD === 'training'
const slug = isTraining ? 'lapwing-training' : 'lapwing'
const identifier = isTraining ? 'app.lapwing.training' : 'app.lapwing.companion'

module.exports = {
  name: isTraining ? 'Lapwing Training' : 'Lapwing',
  slug,
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: '#000000',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: identifier,
    buildNumber: '1',
    supportsTablet: true,
    infoPlist: {
      ITSAppUsesNonExemptEncryption: false,
      NSLocalNetworkUsageDescription: 'Lapwing talks to your lightbar unit over its Wi-Fi.',
    },
  },
  android: {
    package: identifier,
    versionCode: 1,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#18181b' },
    permissions: ['android.permission.INTERNET', 'android.permission.VIBRATE'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  extra: {
    hasMapsKey: { android: Boolean(androidMapsKey), ios: Boolean(iosMapsKey) },
  },
  plugins: [
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-build-properties', { android: { buildArchs: ['armeabi-v7a', 'arm64-v8a', 'x86_64'] } }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 200, backgroundColor: '#000000' },
    ],
    [
      'react-native-ble-plx',
      {
        neverForLocation: true,
        bluetoothAlwaysPermission: 'Lapwing talks to your lightbar unit over Bluetooth.',
      },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: androidMapsKey,
        iosGoogleMapsApiKey: iosMapsKey,
      },
    ],
  ],
}
