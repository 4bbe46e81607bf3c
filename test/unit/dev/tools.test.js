import { spawn, spawnSync } from 'node:child_process'
import { once } from 'node:events'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { createConnection } from 'node:net'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { A, fieldPoint, JOB, straightRun, tel, travel } from '../../../dev/driver/telemetry.js'
import { wifiUnit } from '../../../link/address.js'
import { createWifiLink } from '../../../link/wifiLink.js'
import { systemClock } from '../../../utils/clock.js'
import { until } from '../../support/until.js'

const folder = mkdtempSync(join(tmpdir(), 'lapwing-'))
afterAll(() => rmSync(folder, { recursive: true }))

function file(name, ...lines) {
  const text = lines.map((line) => (typeof line === 'string' ? line : JSON.stringify(line)))
  writeFileSync(join(folder, name), text.join('\n'))
  return join(folder, name)
}

function npmRun(script, ...args) {
  const { status, stdout, stderr } = spawnSync('npm', ['run', '-s', script, '--', ...args], {
    encoding: 'utf8',
  })
  return {
    status,
    stderr,
    lines: stdout
      .split('\n')
      .filter(Boolean)
      .map((line) => JSON.parse(line)),
  }
}

test('replay prints a line for each valid tel, with null for a dash', () => {
  const next = straightRun({ acrossM: 43.2, stepS: 1 })
  const spraying = (rx) => next({ spray: true, flow: 90, rx })
  const stream = file('a.ndjson', spraying(0), 'garbage', spraying(1000), tel({ fix: 'none' }))
  const job = file('job.json', { ...JOB, currentSwath: 2 })
  const { status, lines, stderr } = npmRun('replay', '--job', job, stream)

  expect([status, lines.length]).toEqual([0, 3])
  expect(stderr).toBe('Dropped a line that is not JSON: garbage\n')
  expect(lines[1]).toEqual({
    targetLpm: expect.closeTo(222.24, 6),
    deviationPct: expect.closeTo(-59.503, 3),
    outOfTolerance: true,
    xteM: expect.closeTo(-3.2, 3),
    turn: 'L',
    leds: 3,
    appliedAreaHa: expect.closeTo(7.408 / 60, 6),
    appliedLitres: expect.closeTo(1.5, 6),
    alert: null,
  })
  expect(lines[2]).toMatchObject({ targetLpm: null, deviationPct: null, xteM: null })
})

test('replay gives the way to a strip', () => {
  const { lat, lon } = travel(A, 57, 10000)
  const args = ['--job', file('job.json', JOB), `--strip=${lat},${lon}`, file('a.ndjson', tel())]
  expect(npmRun('replay', ...args).lines[0]).toMatchObject({
    bearingDeg: expect.closeTo(57, 4),
    distanceM: expect.closeTo(10000, 3),
    secondsToGo: expect.closeTo(161.987, 3),
  })
})

test('replay refuses a job that the editor would', () => {
  const job = file('job.json', { ...JOB, bLon: fieldPoint(50, 0).lon })
  expect(npmRun('replay', '--job', job, file('a.ndjson', tel()))).toEqual({
    status: 1,
    lines: [],
    stderr: expect.stringMatching('at least 100 m apart'),
  })
})

test('strips prints what it read, and what it skipped on standard error', () => {
  expect(npmRun('strips', file('a.csv', 'name,lat,lon', 'Home,-33.9,147.2', 'Bad,,1'))).toEqual({
    status: 0,
    lines: [
      { name: 'Home', lat: -33.9, lon: 147.2, runwayHeadingDeg: null, elevationFt: null, note: '' },
    ],
    stderr: 'Row 3 · Bad: The latitude is missing.\n',
  })
  expect(npmRun('strips', file('a.csv', ''))).toMatchObject({
    status: 1,
    stderr: 'The file is empty.\n',
  })
})

test('unit serves the simulator over TCP on loopback', async () => {
  const server = spawn(process.execPath, ['dev/tools/unit.js', '--port', '0'])
  const link = createWifiLink({ clock: systemClock, dial: createConnection })
  const messages = []
  link.onMessage((message) => messages.push(message))
  try {
    const [address] = /127\.0\.0\.1:\d+/.exec(await once(server.stdout, 'data'))
    await link.connect(wifiUnit(address))
    await until(() => messages.length >= 2)
    expect(messages.slice(0, 2)).toMatchObject([
      { code: 'FIRMWARE' },
      { telemetry: { speedKn: 120 } },
    ])
  } finally {
    link.disconnect()
    server.kill()
  }
})
