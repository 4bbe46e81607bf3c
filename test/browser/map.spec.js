import { fieldPoint, tel } from '../../dev/driver/telemetry.js'
import { expect, expectFigures, sprayPass, test } from './fixtures.js'

test.use({ hasTouch: true })

test('the map turns, pans, follows again, and zooms by button and pinch', async ({
  page,
  pilot,
  unit,
}) => {
  await pilot.flyWith(unit)
  unit.stream(tel(fieldPoint(500, 0)))
  const isUpright = async () => {
    const { width, height } = await pilot.part('current-swath').boundingBox()
    return height > width
  }
  await expect.poll(isUpright).toBe(true)
  await pilot.tap('Turn the map north up')
  await expect.poll(isUpright).toBe(false)

  const start = await pilot.middleOf('aircraft')
  const movedBy = async () => (await pilot.middleOf('aircraft')).x - start.x
  await pilot.drag(start, -200, 0)
  await expect.poll(movedBy).toBeLessThan(-150)
  await pilot.tap('Follow the aircraft')
  await expect.poll(movedBy).toBeCloseTo(0)

  await expect(pilot.part('map-scale')).toHaveText('50 m')
  await pilot.tap('Zoom out')
  await expect(pilot.part('map-scale')).toHaveText('100 m')
  const touch = await page.context().newCDPSession(page)
  const fingers = (type, apart) =>
    touch.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: apart ? [-1, 1].map((side) => ({ x: start.x + side * apart, y: start.y })) : [],
    })
  await fingers('touchStart', 40)
  for (let apart = 50; apart <= 240; apart += 10) await fingers('touchMove', apart)
  await fingers('touchEnd')
  await expect(pilot.part('map-scale')).toHaveText(/^[25]0 m/)
})

test('a snapshot marks where flow stopped, until spraying goes on', async ({ pilot, unit }) => {
  await pilot.flyWith(unit)
  sprayPass(unit, { seconds: 6, flow: 222 })
  unit.stream(tel(fieldPoint(432.3, 0)))
  await expectFigures(pilot, { area: '0.74' })
  await pilot.tap('Snapshot')
  // Spray ends 6.2 s along at 120 kn, which is 382.7 m, and at this zoom a point is 0.992 m.
  await expect
    .poll(
      async () => (await pilot.middleOf('last-flow-mark')).y - (await pilot.middleOf('aircraft')).y
    )
    .toBeCloseTo(50, 0)
  sprayPass(unit, { seconds: 1, flow: 222, fromM: 370 })
  unit.stream(tel(fieldPoint(440, 0)))
  await expect(pilot.part('last-flow-mark')).toBeHidden()
})
