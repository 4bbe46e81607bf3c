import { alarm } from '../../device/alarm.js'
import { openDatabase } from '../../device/database.js'
import { createWifiLink } from '../../link/wifiLink.js'
import { version } from '../../package.json'
import { systemClock } from '../../utils/clock.js'
import { dialWebSocket } from './dialWebSocket.js'
import { files } from './files.js'

// A browser refuses sound and vibration until the page has been touched.
const onceTouched = (act) => async () => navigator.userActivation.hasBeenActive && act()

export const createBrowserServices = () => ({
  clock: systemClock,
  openDatabase,
  links: { wifi: createWifiLink({ clock: systemClock, dial: dialWebSocket }) },
  defaultAddresses: [],
  Imagery: null,
  files,
  alarm: { vibrate: onceTouched(alarm.vibrate), playTone: onceTouched(alarm.playTone) },
  version,
  // SQLite cannot open again in a tab where it has once failed.
  restart: () => window.location.reload(),
})
