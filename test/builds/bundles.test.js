import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { runExpo } from '../support/expo.js'

const BUNDLING_MS = 600000

/** For iOS and Android, the project's own files that the bundle holds. */
function bundledFiles(project) {
  const output = mkdtempSync(join(tmpdir(), 'lapwing-'))
  // Hermes's compiler is not built for Linux on Arm.
  const options = ['--source-maps', '--no-bytecode', '--no-minify', '--output-dir', output]
  runExpo(['export', ...options, '-p', 'ios', '-p', 'android'], {}, project)
  const lists = ['ios', 'android'].map((platform) => {
    const folder = join(output, '_expo/static/js', platform)
    const map = readdirSync(folder).find((name) => name.endsWith('.map'))
    const { sources } = JSON.parse(readFileSync(join(folder, map), 'utf8'))
    return sources.filter((path) => !path.includes('node_modules'))
  })
  rmSync(output, { recursive: true })
  return lists
}

test(
  'the release bundles for iOS and Android, with nothing from dev/ or test/',
  () => {
    for (const files of bundledFiles('.')) {
      expect(files).toEqual(expect.arrayContaining(['/App.js', '/device/links.js']))
      expect(files.filter((path) => /(^|\/)(dev|test)\//.test(path))).toEqual([])
    }
  },
  BUNDLING_MS
)

test(
  'the training entry bundles for both, with the simulator and the phone’s links',
  () => {
    for (const files of bundledFiles('dev/training')) {
      expect(files).toEqual(
        expect.arrayContaining(['/dev/simulator/simulator.js', '/device/links.js'])
      )
      expect(files.filter((path) => /(^|\/)(dev\/browser|test)\//.test(path))).toEqual([])
    }
  },
  BUNDLING_MS
)
