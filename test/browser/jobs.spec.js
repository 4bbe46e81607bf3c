import { fieldPoint, tel } from '../../dev/driver/telemetry.js'
import { expect, expectFigures, numberIn, restart, sprayPass, test } from './fixtures.js'

test('a newcomer flies the demo, and it is all still there after a reload', async ({
  page,
  pilot,
}) => {
  await pilot.tap('Fly a demo job')
  await expect.poll(() => numberIn(pilot, 'area')).toBeGreaterThan(0.2)
  const areaHa = await numberIn(pilot, 'area')
  await restart(page)
  await expect(pilot.part('link-status')).toHaveText('SimulatorSBAS')
  expect(await numberIn(pilot, 'area')).toBeGreaterThanOrEqual(areaHa)
  for (const part of ['coverage', 'current-swath', 'boundary', 'swath-lines']) {
    await expect(pilot.part(part).first()).toBeVisible()
  }
  await pilot.tap('Back')
  for (const screen of ['Connection', 'Create job', 'Strips', 'Logs', 'Diagnostics', 'Settings']) {
    await pilot.tap(screen)
    await expect(pilot.text(/^SIMULATOR$/)).toBeVisible()
    await pilot.tap('Back')
  }
})

test('a job is drawn on a map that was sent to typed coordinates', async ({ page, pilot }) => {
  await pilot.tap('Create job', 'Go to coordinates')
  await pilot.type({ Latitude: 'S33 54.72 E147 13.26' })
  await pilot.tap('Show on the map')
  const { x, y } = await pilot.middleOf('map')
  async function tapMap(...points) {
    for (const [right, down] of points) await page.mouse.click(x + right, y + down)
  }

  // At zoom 15 and 33.9°S, a point is 3.969 m east and 3.950 m south.
  await tapMap([0, 0], [200, 0])
  await expect(pilot.field('A longitude')).toHaveValue(/^147\.22(1|09|10)/)
  await expect(pilot.text('A to B is 794 m.')).toBeVisible()
  await pilot.type({ Name: 'Drawn', 'Target rate': '12,5', 'Swath width': 20 })
  await pilot.choose('Boundary')
  await tapMap([0, 0], [200, 0], [0, 100], [200, 100])
  await expect(pilot.text('The boundary crosses itself.')).toBeVisible()
  await pilot.tap('Undo the last corner', 'Undo the last corner')
  await tapMap([200, 100], [0, 100])
  await expect(pilot.part('field-totals')).toHaveText('31.4 ha · 392 L · 21 swaths')

  await pilot.choose('Racetrack')
  await pilot.tap('Swap A and B', 'Fly', 'Next swath')
  await expectFigures(pilot, { swath: '−11', 'target-rate': '12.5' })
})

test('errors stand beside their fields, and leaving with changes asks first', async ({
  page,
  pilot,
}) => {
  await pilot.createJob({ name: ' ', targetRateLph: 201, swathWidthM: 4 })
  await expect(page.getByRole('alert')).toContainText([
    'Enter a name.',
    'Enter 0.5 to 200 L/ha.',
    'Enter 5 to 60 m.',
  ])
  await pilot.tap('Back', 'Keep editing')
  await expect(pilot.field('Target rate')).toHaveValue('201')
  await pilot.tap('Back', 'Discard')
  await expect(pilot.text('No jobs yet')).toBeVisible()
})

test('a flown job asks before its line moves, and is completed, reopened and duplicated', async ({
  pilot,
  unit,
}) => {
  await pilot.flyWith(unit)
  sprayPass(unit, { seconds: 60, flow: 222 })
  unit.stream(tel(fieldPoint(300, 0)))
  await pilot.tap('More', 'End flight', 'End flight', 'More for North paddock', 'Edit')
  await pilot.tap('Set B at the aircraft', 'Save')
  await expect(pilot.text('A to B is 300 m.')).toBeVisible()
  await pilot.tap('Move the lines', 'More for North paddock', 'Mark complete')
  await expect(pilot.part('job')).toContainText('Complete30 L/ha · 20 m · 7.41 ha')
  await pilot.tap('More for North paddock', 'Reopen', 'More for North paddock', 'Duplicate')
  await expect(pilot.part('job')).toContainText([
    'Copy of North paddockDraft30 L/ha · 20 mToday',
    'Active',
  ])
})

test('saving a job in other units changes nothing', async ({ pilot, unit }) => {
  await pilot.flyWith(unit)
  await pilot.tap('More', 'Settings')
  await pilot.choose('Imperial')
  await pilot.tap('Back', 'More', 'Edit job')
  await expect(pilot.field('Swath width')).toHaveValue('65.62')
  await pilot.tap('Save')
  unit.stream(tel())
  await expect.poll(() => unit.heard.at(-1)).toEqual({ type: 'target', lpm: 222.24 })
})

test('the device stays awake on every screen until the flight ends', async ({ page, pilot }) => {
  await page.evaluate(() => {
    window.locks = 0
    navigator.wakeLock.request = async () => {
      window.locks++
      return { release: async () => window.locks-- }
    }
  })
  const locks = () => page.evaluate(() => window.locks)
  await pilot.flySimulator()
  await pilot.tap('Back', 'Settings')
  expect(await locks()).toBeGreaterThan(0)
  await pilot.tap('Back', 'More for North paddock', 'End flight')
  await expect.poll(locks).toBe(0)
})
