import { fieldPoint, tel } from '../../dev/driver/telemetry.js'
import { expect, expectFigures, RED, test } from './fixtures.js'

const dashes = (...names) => Object.fromEntries(names.map((name) => [name, '–']))
const FROM_POSITION = dashes('speed', 'altitude', 'heading', 'target', 'deviation', 'cross-track')
const WHITE = 'rgb(255, 255, 255)'

test.beforeEach(({ pilot, unit }) => pilot.flyWith(unit))

test('dashes, then every value of a sample, and the unit gets its answers', async ({
  pilot,
  unit,
}) => {
  await expectFigures(pilot, { ...FROM_POSITION, flow: '–' })
  unit.stream(tel({ ...fieldPoint(100, 3.2), spd: 118, hdg: 92.4, flow: 188, spray: true }))
  await expectFigures(pilot, {
    ...{ speed: '118', altitude: '872', heading: '092', 'cross-track': '3.2', swath: '0' },
    ...{
      flow: '188',
      target: '219',
      deviation: '−14',
      'target-rate': '30.0',
      'applied-rate': '25.8',
    },
  })
  await expect(pilot.part('deviation')).toContainText('LOW')
  await expect(pilot.part('link-status')).toHaveText('LiveSBAS')
  await expect(pilot.part('lightbar')).toHaveAccessibleName('Lightbar: 3 left')
  await expect(pilot.role('img', 'Swath course 090°T')).toBeVisible()
  expect(unit.heard).toContainEqual({ type: 'guide', xte: -3.2, turn: 'L' })
  expect(unit.heard).toContainEqual({ type: 'target', lpm: 218.536 })
})

test('both forms of check 5, from exact telemetry', async ({ pilot, unit }) => {
  unit.stream(tel({ flow: 90, spray: true }))
  await expectFigures(pilot, { target: '222', deviation: '−60' })
  await pilot.tap('More', 'Edit job')
  await pilot.type({ 'Target rate': 15 })
  await pilot.tap('Save')
  await expectFigures(pilot, { target: '111', deviation: '−19' })
  await expect(pilot.part('deviation-tile')).toHaveCSS('background-color', RED)
})

test('the edges: exactly at the tolerance, 39.9 and 40 kn, and spray off', async ({
  pilot,
  unit,
}) => {
  for (const [fields, text, isRed] of [
    [{ flow: 244.464 }, 'ON TARGET+10%', false],
    [{ flow: 244.5 }, 'HIGH+10%', true],
    [{ flow: 200.016 }, 'ON TARGET−10%', false],
    [{ flow: 200 }, 'LOW−10%', true],
    [{ flow: 222 }, 'ON TARGET0%', false],
    [{ flow: 37.04, spd: 39.9 }, '< 40 kn–', false],
    [{ flow: 37.04, spd: 40 }, 'LOW−50%', true],
    [{ spray: false }, 'SPRAY OFF–', false],
  ]) {
    unit.stream(tel({ spray: true, ...fields }))
    await expect(pilot.part('deviation')).toHaveText(text)
    const fill = await pilot
      .part('deviation-tile')
      .evaluate((tile) => getComputedStyle(tile).backgroundColor)
    expect(fill === RED).toBe(isRed)
  }
})

test('with no fix, flow stays live and guidance goes grey', async ({ pilot, unit }) => {
  unit.send(tel())
  unit.stream({ type: 'tel', fix: 'none', flow: 41.6, spray: true })
  await expect(pilot.text('No position fix')).toBeVisible()
  await expect(pilot.text('coverage is not being recorded')).toBeVisible()
  await expectFigures(pilot, { ...FROM_POSITION, flow: '41.6' })
  await expect(pilot.part('lightbar')).toHaveAccessibleName('Lightbar: no guidance')
  await expect(pilot.part('current-swath')).toHaveCSS('background-color', 'rgb(146, 146, 155)')
})

test('with the signal lost, the last values stay, dimmed, until the unit is dialled again', async ({
  pilot,
  unit,
}) => {
  unit.send(tel({ spd: 118 }))
  await expect(pilot.text('Signal lost')).toBeVisible()
  await expect(pilot.part('link-status')).toHaveText('Disconnected')
  await expectFigures(pilot, { speed: '118' })
  await expect(pilot.figure('speed')).not.toHaveCSS('color', WHITE)
  await expect(pilot.text(/Figures are [6-9]s old/)).toBeVisible()
  unit.stream(tel())
  await expect(pilot.figure('speed')).toHaveCSS('color', WHITE)
  await expect(pilot.text('Signal lost')).toBeHidden()
})

test('arrows show only while speed or altitude is changing', async ({ pilot, unit }) => {
  let count = 0
  unit.stream(() => tel({ alt: 872 + 2 * ++count, spd: 160 - count }))
  await expect(pilot.role('img', 'Climbing')).toBeVisible()
  await expect(pilot.role('img', 'Slowing down')).toBeVisible()
  await expect(pilot.part('altitude')).toContainText('600 ft/min')
  unit.stream(tel())
  await expect(pilot.part('altitude')).toHaveText('ALTITUDE872ftabove sea level')
  await expect(pilot.part('speed').getByRole('img')).toHaveCount(0)
})

test('Settings changes units and north at once', async ({ page, pilot, unit }) => {
  await page.clock.setSystemTime('2027-01-07T02:00Z')
  unit.stream(tel({ hdg: 359.6 }))
  await expect(pilot.part('heading')).toHaveText('HEADING000°Ttrack')
  await pilot.tap('More', 'Settings')
  for (const choice of ['Imperial', 'mph', 'Magnetic']) await pilot.choose(choice)
  await pilot.tap('Back')
  // The variation at Wagga Wagga is 12° east.
  unit.stream(tel({ lat: -35.16, lon: 147.47, hdg: 5 }))
  await expect(pilot.part('heading')).toHaveText('HEADING353°Mtrack')
  await expect(pilot.part('speed')).toHaveText('SPEED138mphground speed')
  await expect(pilot.part('target')).toHaveText('TARGET 3.21 gal/ac58.7gal/min')
})
