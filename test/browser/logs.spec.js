import { readFileSync } from 'node:fs'
import { straightRun } from '../../dev/driver/telemetry.js'
import { csvRecords, xmlValue, zipEntry } from '../support/outsideReaders.js'
import { download, expect, numberIn, test } from './fixtures.js'

test('a log replays without touching the job or the unit, and exports', async ({
  page,
  pilot,
  unit,
}) => {
  const next = straightRun()
  await pilot.flyWith(unit)
  unit.stream(() => next({ spray: true, flow: 210 }))
  await expect.poll(() => numberIn(pilot, 'area')).toBeGreaterThan(0.6)
  await pilot.tap('More', 'End flight', 'End flight')
  const job = await pilot.part('job').textContent()
  await pilot.tap('Logs')
  await expect(pilot.part('log')).toContainText(`s · ${/[\d.]+ ha/.exec(job)}`)
  const steering = () => unit.heard.filter(({ type }) => type !== 'config').length
  const before = steering()

  await pilot.tap('Replay')
  await expect(pilot.part('replay-figures')).toHaveText('120 kn · 872 ft · 090°T · 210 L/min')
  await expect(page.getByTestId('coverage')).not.toHaveCount(0)
  await pilot.role('slider', 'Place in the log').click({ position: { x: 2, y: 20 } })
  await expect(page.getByTestId('coverage')).toHaveCount(0)
  await pilot.choose('1×')
  await pilot.tap('Play', 'Pause')
  await pilot.choose('16×')
  await pilot.tap('Play')
  await expect(pilot.part('replay-time')).toHaveText(/ ([4-9]|\d\d)s of /)
  await pilot.tap('Back')

  const exported = async (kind) => readFileSync(await download(page, pilot, 'Export', kind))
  expect(csvRecords(await exported('Samples as CSV'))[2]).toMatchObject({ flowLpm: '210' })
  expect(
    xmlValue(await exported('Track and coverage as KML'), 'boolean(//{Polygon} and //{LineString})')
  ).toBe('true')
  await pilot.tap('Back')
  await expect(pilot.part('job')).toHaveText(job)
  expect(steering()).toBe(before)
})

test('pausing diagnostics loses nothing, and the export is a real zip', async ({
  page,
  pilot,
  unit,
}) => {
  const warn = (msg) => unit.send({ type: 'diag', lvl: 'warn', code: 'TEST', msg })
  await pilot.connectTo(unit)
  unit.stream(straightRun())
  await pilot.tap('Diagnostics')
  await pilot.choose('Warn')
  warn('First')
  await expect(pilot.part('message')).toHaveCount(1)
  await pilot.tap('Pause')
  warn('=85 °C, "hot"')
  await expect(pilot.text('1 new message is waiting')).toBeVisible()
  await expect(pilot.part('message')).toHaveCount(1)
  await pilot.tap('Resume')
  await expect(pilot.part('message')).toHaveCount(2)

  const zip = await download(page, pilot, 'Export zip')
  expect(csvRecords(zipEntry(zip, 'diagnostics.csv')).at(-1).text).toBe(`'=85 °C, "hot"`)
  await pilot.tap('Clear')
  await expect(pilot.text('No messages')).toBeVisible()
})
