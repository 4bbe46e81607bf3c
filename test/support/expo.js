import omit from 'lodash/omit.js'
import { execFileSync } from 'node:child_process'

const ENVIRONMENT = {
  ...omit(
    process.env,
    'NODE_ENV',
    'JEST_WORKER_ID',
    'GOOGLE_MAPS_ANDROID_KEY',
    'GOOGLE_MAPS_IOS_KEY'
  ),
  ...{ EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
}

/** Runs Expo's command line in a project's folder, offline and outside Jest's environment. */
export const runExpo = (args, env, cwd = '.') =>
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd,
    encoding: 'utf8',
    env: { ...ENVIRONMENT, ...env },
  })
