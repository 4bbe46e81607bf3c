import { A, fieldPoint, tel, travel } from '../../dev/driver/telemetry.js'
import { expect, expectFigures, test } from './fixtures.js'

const SIZES = [
  [320, 568],
  [360, 740],
  [390, 844],
  [600, 960],
  [820, 1180],
  [1024, 1366],
].flatMap(([short, long]) => [
  { width: short, height: long },
  { width: long, height: short },
])

/** Runs in the page. Lists text that is cut or overlaps other text, and buttons under a banner. */
function layoutFaults() {
  const faults = []
  const overlap = (a, b, slack) =>
    Math.min(a.right, b.right) - Math.max(a.left, b.left) > 1 &&
    Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) > slack

  /** An element's box within whatever scrolls it, or null when it is scrolled out of view. */
  function boxOnView(element) {
    let { left, right, top, bottom } = element.getBoundingClientRect()
    for (let outer = element.parentElement; outer; outer = outer.parentElement) {
      const { overflowY } = getComputedStyle(outer)
      if (overflowY === 'visible') continue
      const edge = outer.getBoundingClientRect()
      if (overflowY === 'auto')
        [top, bottom] = [Math.max(top, edge.top), Math.min(bottom, edge.bottom)]
      if (bottom <= top) return null
      const beyond = [edge.left - left, right - edge.right, edge.top - top, bottom - edge.bottom]
      if (Math.max(...beyond) > 1) faults.push(`Clipped: ${element.textContent}`)
    }
    return { left, right, top, bottom, text: element.textContent, element }
  }

  const boxes = (selector) =>
    [...document.querySelectorAll(selector)]
      .filter(
        (element) =>
          element.checkVisibility() && !element.closest('[aria-label=Map], [aria-hidden=true]')
      )
      .map(boxOnView)
      .filter(Boolean)

  const texts = boxes('div[dir=auto]')
  if (texts.length < 20) faults.push('The panel is missing')
  texts.forEach((box, at) => {
    const { element, text } = box
    if (element.scrollWidth > element.clientWidth) faults.push(`Cut short: ${text}`)
    for (const other of texts.slice(at + 1)) {
      if (overlap(box, other, 4)) faults.push(`${text} overlaps ${other.text}`)
    }
  })
  for (const banner of boxes('[role=alert]')) {
    for (const button of boxes('[role=button]')) {
      if (!button.element.contains(banner.element) && overlap(banner, button, 1))
        faults.push(`${banner.text} covers a button`)
    }
  }
  return [...new Set(faults)]
}

async function expectFitEverywhere(page, pilot, state) {
  const expectFit = (name) =>
    expect
      .configure({ soft: true })
      .poll(() => page.evaluate(layoutFaults), { message: name, timeout: 3000 })
      .toEqual([])
  for (const size of SIZES) {
    const name = `${state} at ${size.width}×${size.height}`
    await page.setViewportSize(size)
    await page.waitForTimeout(200)
    await expectFit(name)
    if (Math.min(size.width, size.height) >= 600) continue
    await pilot.tap('Expand the panel')
    await expectFit(`${name}, expanded`)
    await pilot.tap('Collapse the panel')
  }
}

for (const [choices, target] of [
  [['km/h'], '4445'],
  [['Imperial', 'mph', 'Magnetic'], '1174'],
]) {
  test(`Fly fits every size with the widest values: ${choices}`, async ({ page, pilot, unit }) => {
    test.slow()
    const far = travel(A, 262, 188000)
    await pilot.tap('Strips')
    await pilot.importFile(
      'a.csv',
      `name,lat,lon,heading,elevation\nFar,${far.lat},${far.lon},88,20`
    )
    await pilot.tap('Add 1 strip', 'Back')
    await pilot.flyWith(unit, { targetRateLph: 200, swathWidthM: 60 })
    await pilot.tap('More', 'Settings')
    for (const choice of choices) await pilot.choose(choice)
    await pilot.tap('Back')
    let count = 0
    unit.stream(() =>
      tel({ ...fieldPoint(0, 88.8), alt: 12500 + 5 * count++, flow: 8888, spray: true })
    )
    await expectFigures(pilot, { target, deviation: '+100' })
    await expect(pilot.text('High flow')).toBeVisible()

    await expectFitEverywhere(page, pilot, 'Spraying')
    await pilot.tap('Go to strip')
    await expectFitEverywhere(page, pilot, 'Going home')
    unit.stop()
    await expect(pilot.text('Signal lost')).toBeVisible()
    await expectFitEverywhere(page, pilot, 'Signal lost')
  })
}
