import times from 'lodash/times.js'
import { PHONE } from '../../dev/driver/pilot.js'
import { fieldPoint, tel } from '../../dev/driver/telemetry.js'
import { expect, expectFigures, numberIn, RED, test } from './fixtures.js'

async function spraySimulator(pilot, job) {
  await pilot.flySimulator(job)
  await pilot.tap('Simulator')
  await pilot.toggle('Spray')
  await expect.poll(() => numberIn(pilot, 'area')).toBeGreaterThan(0.1)
}

test('check 1: a fresh install has no jobs and offers to create one', async ({ pilot }) => {
  await expect(pilot.text('No jobs yet')).toBeVisible()
  await expect(pilot.button('Create job')).toBeEnabled()
})

test('check 2: A and B 50 m apart are refused, and 500 m apart save as a draft', async ({
  pilot,
}) => {
  await pilot.createJob({ bLon: fieldPoint(50, 0).lon })
  await expect(pilot.text('A and B must be at least 100 m apart. They are 50.0 m')).toBeInViewport()
  await pilot.type({ 'B longitude': fieldPoint(500, 0).lon })
  await expect(pilot.text('A to B is 500 m.')).toBeVisible()
  await pilot.tap('Save')
  await expect(pilot.part('job')).toHaveText([/North paddockDraft/])
})

test('check 3: the simulator flies at 120 kn, and the readouts follow it', async ({ pilot }) => {
  await pilot.flySimulator()
  await expectFigures(pilot, { speed: '120', heading: /0[89]\d/, altitude: /8\d\d/ })
  await pilot.tap('Simulator')
  await pilot.choose('Climb')
  await pilot.toggle('Hold a heading')
  await pilot.role('slider', 'Heading').click({ position: { x: 260, y: 20 } })
  await pilot.role('slider', 'Speed').click({ position: { x: 20, y: 20 } })

  const onView = () =>
    Promise.all([
      ...['speed', 'heading', 'altitude'].map((name) => pilot.figure(name).textContent()),
      pilot.part('map').getByTestId('map-ground').last().getAttribute('style'),
    ])
  for (let second = 0; second < 3; second++) {
    const before = await onView()
    await new Promise((resolve) => setTimeout(resolve, 1000))
    expect((await onView()).filter((now, at) => now === before[at])).toEqual([])
  }
})

test('check 4: spray draws green behind the aircraft, and the area grows', async ({ pilot }) => {
  await spraySimulator(pilot)
  const areaHa = await numberIn(pilot, 'area')
  await expect.poll(() => numberIn(pilot, 'area')).toBeGreaterThan(areaHa + 0.1)
  await expect(pilot.part('coverage').first()).toHaveAttribute('stroke', '#22c55e')
  const aircraft = await pilot.middleOf('aircraft')
  const tops = await pilot
    .part('coverage')
    .evaluateAll((paths) => paths.map((path) => path.getBoundingClientRect().top))
  expect(Math.abs(Math.min(...tops) - aircraft.y)).toBeLessThan(30)
})

for (const [targetRateLph, target, deviation] of [
  [30, '222', '−60'],
  [15, '111', '−19'],
]) {
  test(`check 5: ${targetRateLph} L/ha needs ${target} L/min, and 90 is ${deviation} % in red`, async ({
    pilot,
  }) => {
    await spraySimulator(pilot, { targetRateLph })
    await pilot.type({ 'Hold the flow at': 90 })
    await expectFigures(pilot, { flow: '90.0', target, deviation })
    await expect(pilot.part('deviation-tile')).toHaveCSS('background-color', RED)
  })
}

test('check 6: Next swath moves the blue line by one swath width', async ({ pilot, unit }) => {
  await pilot.flyWith(unit)
  unit.stream(tel(fieldPoint(500, 0)))
  await expectFigures(pilot, { swath: '0', 'cross-track': '0.0' })
  const before = await pilot.middleOf('current-swath')
  await pilot.tap('Next swath')
  await expectFigures(pilot, { swath: '1', 'cross-track': '20.0' })
  // At zoom 17 and 33.9°S, a point is 0.988 m from north to south.
  expect((await pilot.middleOf('current-swath')).x - before.x).toBeCloseTo(20 / 0.988, 0)
  await expect(pilot.part('current-swath')).toHaveCSS('background-color', 'rgb(59, 130, 246)')
})

test('check 7: Resume returns from swath 12 to 7 with the coverage unchanged', async ({
  pilot,
}) => {
  const next = (count) => pilot.tap(...times(count, () => 'Next swath'))
  await spraySimulator(pilot)
  await pilot.toggle('Spray')
  await expect(pilot.part('deviation')).toContainText('SPRAY OFF')
  const area = await pilot.figure('area').textContent()
  await next(7)
  await pilot.tap('Snapshot')
  await next(5)
  await expectFigures(pilot, { swath: '12' })
  await pilot.tap('Snapshots · 1')
  await expect(pilot.part('snapshot')).toContainText(/Swath 7\w+ \d\d:\d\d/)
  await pilot.tap('Resume')
  await expectFigures(pilot, { swath: '7', area, bearing: /\d{3}/ })
  await pilot.tap('Stop guiding there', 'Fit in view')
  await expect(pilot.part('coverage').first()).toBeVisible()
})

test('check 8: a strip added here is about 10 km away after flying 10 km', async ({ pilot }) => {
  await pilot.flySimulator()
  await expectFigures(pilot, { speed: '120' })
  await pilot.tap('Simulator')
  await pilot.toggle('Hold a heading')
  await pilot.tap('More', 'Strips', 'Add here', 'Save', 'Back', 'Skip ahead 10 km', 'Go to strip')
  await expectFigures(pilot, { distance: /^10\.\d$/, bearing: /^2(69|70|71)$/ })
  await expect(pilot.part('to-go')).toHaveText(/2m[45]\ds/)
})

test('check 9: a stopped feed shows Signal lost, and coverage stops', async ({ pilot }) => {
  await spraySimulator(pilot)
  await pilot.toggle('Feed')
  await expect(pilot.text('Signal lost')).toBeVisible()
  const area = await pilot.figure('area').textContent()
  await expect(pilot.text(/Figures are [34]s old/)).toBeVisible()
  await expect(pilot.text(/Figures are [6-9]s old/)).toBeVisible()
  await expectFigures(pilot, { area })
})

test('check 10: the warn filter shows only the simulator’s warning', async ({ pilot }) => {
  await pilot.tap('Connection', 'Start simulator', 'Send info', 'Send warn', 'Send error')
  await pilot.tap('Back', 'Diagnostics')
  await expect(pilot.part('message')).toHaveCount(5)
  await pilot.choose('Warn')
  await expect(pilot.part('message')).toHaveText([/\d\d:\d\d:\d\dWARN · FLOW_LOWPulse count low/])
})

test('check 11: a phone’s panel has two rows and expands with a swipe', async ({ page, pilot }) => {
  await page.setViewportSize(PHONE)
  await pilot.flySimulator()
  await expect(pilot.part('panel-row')).toHaveCount(2)
  await expect(pilot.part('area')).toBeHidden()
  await pilot.drag(await pilot.middleOf('altitude'), 0, -150)
  await expect(pilot.part('area')).toBeInViewport()
  await pilot.drag(await pilot.middleOf('altitude'), 0, 150)
  await expect(pilot.part('area')).toBeHidden()
})

test('check 12: deleting a job takes its snapshots and logs with it', async ({ page, pilot }) => {
  await spraySimulator(pilot)
  await pilot.tap('Snapshot', 'Snapshots · 1', 'Resume', 'Back', 'More for North paddock', 'Delete')
  await expect(pilot.text('Delete “North paddock”?')).toBeVisible()
  await pilot.tap('Delete', 'Logs')
  await expect(pilot.text('No logs yet')).toBeVisible()
  await page.reload()
  await expect(pilot.text('No jobs yet')).toBeVisible()
  await pilot.createJob({}, 'Fly')
  await pilot.tap('Snapshots · 0')
  await expect(pilot.text('No snapshots yet')).toBeVisible()
  await expect(pilot.part('way-card')).toBeHidden()
})
