import { straightRun } from '../../dev/driver/telemetry.js'
import { expect, test } from './fixtures.js'

test.beforeEach(({ pilot, unit }) => pilot.flyWith(unit))

for (const [title, code, fields] of [
  ['Low flow', 'LOW_FLOW', { spray: true, flow: 150 }],
  ['High flow', 'HIGH_FLOW', { spray: true, flow: 300 }],
  ['No flow', 'NO_FLOW', { spray: true, flow: 0 }],
  ['Leak', 'LEAK', { spray: false, flow: 20 }],
]) {
  test(`${title}: a banner that a tap silences, and one error in diagnostics`, async ({
    page,
    pilot,
    unit,
  }) => {
    const next = straightRun()
    unit.stream(() => next(fields))
    await expect(page.getByRole('alert')).toContainText(`${title}Tap to silence`)
    await page.getByRole('alert').click()
    await expect(page.getByRole('alert')).toContainText(`${title}Silenced until it clears`)
    await pilot.tap('More', 'Diagnostics')
    await pilot.choose('Error')
    await expect(pilot.part('message')).toContainText([code])
    unit.stream(() => next({ spray: true, flow: 222 }))
    await expect(page.getByRole('alert')).toBeHidden()
    await expect(pilot.part('message')).toHaveCount(1)
  })
}

test('no fix and signal lost outrank an alert, and dry ground is red and in the report', async ({
  page,
  pilot,
  unit,
}) => {
  const next = straightRun()
  unit.stream(() => next({ spray: true }))
  await expect(page.getByRole('alert')).toContainText('No flow')
  await expect(pilot.part('dry-ground').first()).toHaveAttribute('stroke', '#dc2626')
  unit.stream(() => next({ spray: true, fix: 'none' }))
  await expect(page.getByRole('alert')).toContainText('No position fix')
  unit.stop()
  await expect(page.getByRole('alert')).toContainText('Signal lost')
  await pilot.tap('Flow report')
  await expect(pilot.part('job-total')).toContainText(
    'on swath 0 had no flow and still needs spraying'
  )
})

test('spray on while too slow says that nothing is recorded', async ({ page, unit }) => {
  const next = straightRun()
  unit.stream(() => next({ spray: true, flow: 60, spd: 35 }))
  await expect(page.getByRole('alert')).toContainText('Spray on, not recordingToo slow')
})
