import omit from 'lodash/omit.js'
import { execFileSync } from 'node:child_process'

/** Runs one of the project's Expo scripts as a developer would, outside Jest's environment. */
export function runScript(script, args, env) {
  const outside = omit(process.env, 'NODE_ENV', 'JEST_WORKER_ID')
  return execFileSync('npm', ['run', '-s', script, '--', ...args], {
    encoding: 'utf8',
    env: { ...outside, GOOGLE_MAPS_ANDROID_KEY: '', GOOGLE_MAPS_IOS_KEY: '', ...env },
  })
}
