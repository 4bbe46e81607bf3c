import { test as base, expect } from '@playwright/test'
import times from 'lodash/times.js'
import { createPilot } from '../../dev/driver/pilot.js'
import { startScriptedUnit } from '../../dev/driver/scriptedUnit.js'
import { serveSite } from '../../dev/driver/site.js'
import { straightRun } from '../../dev/driver/telemetry.js'

export { expect }

export const RED = 'rgb(220, 38, 38)'

const closing = (start) =>
  async function ({ browserName }, provide) {
    const server = await start()
    await provide(server)
    server.close()
  }

/** Each test gets a fresh install of the production build, and fails on any console error. */
export const test = base.extend({
  site: [closing(serveSite), { scope: 'worker' }],
  unit: closing(startScriptedUnit),
  async pilot({ page, site, unit }, provide) {
    const errors = []
    page.on('console', (message) => message.type() === 'error' && errors.push(message.text()))
    page.on('pageerror', (error) => errors.push(error.message))
    await page.goto(site.url)
    await provide(createPilot(page))
    expect(errors).toEqual([])
  },
})

/** Waits for each named readout to show its figure. */
export async function expectFigures(pilot, figures) {
  for (const [name, text] of Object.entries(figures)) {
    await expect(pilot.figure(name), name).toHaveText(text)
  }
}

export const numberIn = async (pilot, name) =>
  Number((await pilot.figure(name).textContent()).replace('−', '-'))

/** Taps the buttons, and gives the path of the file that comes of it. */
export async function download(page, pilot, ...buttons) {
  const started = page.waitForEvent('download')
  await pilot.tap(...buttons)
  return (await started).path()
}

/** Reloads after the second within which everything is saved. */
export async function restart(page) {
  await page.waitForTimeout(1000)
  await page.reload()
}

/** Sends a whole pass in one burst. The aircraft then flies on with spray off, unless it is `cutOff`. */
export function sprayPass(unit, { seconds, flow, cutOff, ...line }) {
  const next = straightRun(line)
  const pass = [next(), ...times(seconds * 5 + 1, () => next({ spray: true, flow }))]
  unit.stop()
  unit.send(...pass, ...(cutOff ? [] : [next()]))
  if (!cutOff) unit.stream(() => next())
}
