import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome', 'chrome.exe']

function findChromium() {
  const onPath = process.env.PATH.split(delimiter).flatMap((folder) =>
    NAMES.map((name) => join(folder, name))
  )
  const found = process.env.CHROMIUM_PATH ?? onPath.find((path) => existsSync(path))
  if (!found) throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to it.')
  return found
}

/** Playwright's options for the Chromium that is installed. */
export const launchOptions = () => ({ executablePath: findChromium() })
