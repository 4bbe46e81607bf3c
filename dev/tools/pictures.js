// Retakes the pictures in docs/pictures, by flying the demo on a clock that we wind on.
import { chromium } from '@playwright/test'
import { launchOptions } from '../driver/chromium.js'
import { createPilot, PHONE, TABLET } from '../driver/pilot.js'
import { serveSite } from '../driver/site.js'
import { runCommand } from './command.js'

async function takePictures(page) {
  const pilot = createPilot(page)
  const fly = (seconds) => page.clock.runFor(seconds * 1000)

  async function flyUntil(name, isReached) {
    while (!isReached(Number(await pilot.figure(name).textContent()))) await fly(1)
  }

  async function take(name, size) {
    await page.setViewportSize(size)
    await page.waitForTimeout(1200)
    await page.screenshot({ path: `docs/pictures/${name}.png` })
  }

  await pilot.tap('Fly a demo job')
  await flyUntil('area', (areaHa) => areaHa > 12.3)
  await take('fly-tablet', TABLET)
  await take('fly-phone', PHONE)
  await pilot.tap('Simulator')
  await pilot.type({ 'Hold the flow at': 191 })
  await pilot.tap('Expand the panel')
  await take('panel', PHONE)

  await fly(8)
  await pilot.tap('Snapshot', 'Go to strip')
  await pilot.part('link-status').click()
  await pilot.tap('Fly to the destination', 'Close', 'Fit aircraft and destination in view')
  await fly(10)
  await take('home', PHONE)
  await pilot.tap('More', 'Strips')
  await take('strips', PHONE)
  await pilot.tap('Back', 'Expand the panel', 'Flow report')
  await take('report', PHONE)
  await pilot.tap('Back', 'More', 'Edit job')
  await take('editor', TABLET)
}

runCommand(async () => {
  const [browser, site] = [await chromium.launch(launchOptions()), await serveSite()]
  try {
    const page = await browser.newPage({ viewport: TABLET, timezoneId: 'Australia/Sydney' })
    await page.clock.install({ time: '2027-01-07T09:30+11:00' })
    await page.goto(site.url)
    await takePictures(page)
  } finally {
    await browser.close()
    site.close()
  }
})
