import times from 'lodash/times.js'
import { readFileSync } from 'node:fs'
import { tel } from '../../dev/driver/telemetry.js'
import { csvRecords } from '../support/outsideReaders.js'
import { download, expect, expectFigures, restart, sprayPass, test } from './fixtures.js'

const MINUTE = { seconds: 60, flow: 210 }

test.beforeEach(async ({ pilot, unit }) => {
  await pilot.flyWith(unit)
  await pilot.tap('Refilled', 'Refilled to 1000 L')
  unit.stream(tel())
  await expectFigures(pilot, { speed: '120' })
})

test('a pass drains the load, shows in the turn, and is reported and exported', async ({
  page,
  pilot,
  unit,
}) => {
  sprayPass(unit, MINUTE)
  await expectFigures(pilot, { area: '7.41', 'load-left': '790', 'last-pass': '−6' })
  await expect(pilot.part('load-left')).toContainText('covers 26.3 ha')
  await expect(pilot.part('turn-result')).toHaveText('last pass−6 %')

  await pilot.tap('Refilled')
  await expectFigures(pilot, { 'load-left': '1000' })
  await pilot.tap('Undo')
  await expectFigures(pilot, { 'load-left': '790' })
  await pilot.tap('Refilled', 'Flow report')
  for (const part of ['job-total', 'load-total', 'pass']) {
    await expect(pilot.part(part)).toContainText(
      '1m 00sArea7.41 haApplied210 LMean rate28.3 L/haDeviation−5.5 %In tolerance100 %Mean speed120 kn'
    )
  }
  await pilot.type({ 'Really used from this load': '200,0' })
  await pilot.tap('Check the meter')
  await expect(pilot.part('meter-result')).toContainText(/Meter error \+5\.\d % · factor 0\.95\d/)
  const rows = csvRecords(readFileSync(await download(page, pilot, 'Export CSV')))
  expect(rows[0]).toMatchObject({ Row: 'pass', 'Area (ha)': '7.408', 'Applied (L)': '210' })
})

test('a part load warns when it would not last another pass, after a restart too', async ({
  page,
  pilot,
  unit,
}) => {
  sprayPass(unit, MINUTE)
  await pilot.tap('Part load', ...times(12, () => 'Decrease This load'), 'Close')
  await expect(pilot.text('Load low: 190 L')).toBeVisible()
  await restart(page)
  await expect(pilot.text('Load low: 190 L')).toBeVisible()
})

test('after a signal loss with spray on, the load is “at most” and the totals incomplete', async ({
  pilot,
  unit,
}) => {
  sprayPass(unit, { ...MINUTE, cutOff: true })
  await expect(pilot.part('load-left')).toContainText('LOAD AT MOST790L')
  await expect(pilot.part('area')).toContainText('7.41haincomplete')
  await pilot.tap('Flow report')
  await expect(pilot.part('job-total')).toContainText('Incomplete')
})
