import { nativeApplicationVersion } from 'expo-application'
import Constants from 'expo-constants'
import { unlockAsync } from 'expo-screen-orientation'
import { Linking, Platform } from 'react-native'
import { WIFI_ADDRESS } from '../link/assumptions.js'
import { systemClock } from '../utils/clock.js'
import { alarm } from './alarm.js'
import { openDatabase } from './database.js'
import { files } from './files.js'
import GoogleImagery from './GoogleImagery.js'
import { createPhoneLinks } from './links.js'

const ANDROID_SETTINGS = {
  bluetoothOff: 'android.settings.BLUETOOTH_SETTINGS',
  locationOff: 'android.settings.LOCATION_SOURCE_SETTINGS',
}

/** Opens the page that mends an obstacle. iOS lets an app open only its own page. */
const openSystemSettings = (obstacle) =>
  Platform.OS === 'android' && ANDROID_SETTINGS[obstacle]
    ? Linking.sendIntent(ANDROID_SETTINGS[obstacle])
    : Linking.openSettings()

export function createPhoneServices() {
  // A device that cannot turn keeps the way up that it has.
  unlockAsync().catch(() => {})
  return {
    clock: systemClock,
    openDatabase,
    links: createPhoneLinks(systemClock),
    defaultAddresses: [WIFI_ADDRESS],
    // Without a key, Android crashes as soon as a Google map is mounted.
    Imagery: Constants.expoConfig.extra.hasMapsKey[Platform.OS] ? GoogleImagery : null,
    files,
    alarm,
    version: nativeApplicationVersion,
    openSystemSettings,
  }
}
