import { readFileSync } from 'node:fs'
import { A, fieldPoint, tel, travel } from '../../dev/driver/telemetry.js'
import { download, expect, expectFigures, restart, sprayPass, test } from './fixtures.js'

const HOME = travel(A, 57, 10000)
const CSV = [
  'name,lat,lon,heading,elevation,note',
  `Loader,${HOME.lat},${HOME.lon},90,859,Wires to the north`,
  `Zulu,${travel(A, 0, 2000).lat},${A.lon},,,`,
  `Alpha,${travel(A, 0, 30000).lat},${A.lon},,,`,
].join('\n')

async function importStrips(pilot) {
  await pilot.tap('Strips')
  await pilot.importFile('strips.csv', CSV)
  await pilot.tap('Add 3 strips')
}

async function chooseFor(pilot, name, action) {
  await pilot.part('strip-row').filter({ hasText: name }).click()
  await pilot.tap(action)
}

test('the card gives the way exactly with no job open, and ages without a fix', async ({
  page,
  pilot,
  unit,
}) => {
  await pilot.connectTo(unit)
  unit.stream(tel({ hdg: 34, alt: 1350 }))
  await importStrips(pilot)
  await chooseFor(pilot, 'Loader', 'Go to this strip')
  await page.clock.setFixedTime('2027-01-07T14:32:30+11:00')
  await expectFigures(pilot, {
    ...{ bearing: '057', distance: '10.0', 'to-go': ['2', '42'], eta: '14:35' },
    ...{ 'above-strip': '491', 'runway-directions': '090 / 270' },
  })
  await expect(pilot.part('turn')).toHaveText('23° R')
  await expect(pilot.part('way-card')).toContainText('Wires to the north')
  await expect(pilot.part('lightbar')).toHaveCSS('opacity', '0.25')
  await pilot.tap('Fit aircraft and destination in view')
  for (const part of ['aircraft', 'way-line', 'runway', 'centreline']) {
    await expect(pilot.part(part)).toBeInViewport()
  }

  await page.clock.setFixedTime('2027-01-07T20:15+11:00')
  await expect(pilot.text(/ETA is close to sunset at 20:2\d/)).toBeVisible()
  await page.clock.setFixedTime('2027-01-07T21:00+11:00')
  await expect(pilot.text('ETA is in the dark')).toBeVisible()
  unit.stream(tel({ spd: 4.9 }))
  await expectFigures(pilot, { 'to-go': '–', eta: '–' })
  unit.stream(tel({ fix: 'none' }))
  await expect(pilot.part('way-card')).toContainText(/Figures are [2-9]s old/)
  await expectFigures(pilot, { bearing: '057', distance: '10.0' })
})

test('the list is by name with no fix, and home then nearest with one', async ({ pilot, unit }) => {
  await pilot.connectTo(unit)
  unit.stream(tel({ fix: 'none' }))
  await importStrips(pilot)
  await expect(pilot.part('strip-row')).toContainText([
    'AlphaRunway and elevation unknown',
    'Loader',
    'Zulu',
  ])
  await expect(pilot.button('Add here')).toBeDisabled()
  await expect(pilot.text('Add here is off: the unit has no position fix.')).toBeVisible()
  unit.stream(tel())
  await expect(pilot.part('strip-row')).toContainText(['Zulu', '10.0 km057°T · 2m 42s', 'Alpha'])
  await chooseFor(pilot, 'Alpha', 'Make home')
  await expect(pilot.part('strip-row')).toContainText(['Alpha', 'Zulu', 'Loader'])
  await pilot.role('searchbox', 'Search strips').fill('wires')
  await expect(pilot.part('strip-row')).toHaveText([/Loader/])
})

test('Add here needs no typing, and takes the elevation only on the ground', async ({
  pilot,
  unit,
}) => {
  await pilot.flyWith(unit)
  for (const [spd, elevation, finish] of [
    [120, '', 'Back'],
    [0, '872', 'Save'],
  ]) {
    unit.stream(tel({ spd }))
    await expectFigures(pilot, { speed: String(spd) })
    await pilot.tap('Go to strip', 'Add here')
    await expect(pilot.field('Elevation')).toHaveValue(elevation)
    await expect(pilot.role('switch', 'Home strip')).toBeChecked()
    await pilot.tap(finish)
  }
  await expect(pilot.part('home-chip')).toContainText('At strip')
})

test('a strip is typed, tapped on the map, edited and deleted', async ({ page, pilot, unit }) => {
  await pilot.flyWith(unit)
  unit.stream(tel(travel(A, 270, 150)))
  await pilot.tap('Go to strip', 'Add on map')
  await pilot.type({ Name: 'x'.repeat(41), Latitude: 'S33 61', 'Runway heading': 361 })
  await pilot.tap('Save')
  await expect(page.getByRole('alert')).toContainText(['at most 40', 'Minutes must be', '0 to 360'])
  await pilot.type({ Name: 'Creek', Latitude: '-33,912 147,221', 'Runway heading': 360 })
  await expect(pilot.text(`Read as 33°54.720'S 147°13.260'E`)).toBeVisible()
  await pilot.tap('Save')

  await expectFigures(pilot, { speed: '120' })
  await page.mouse.click(...Object.values(await pilot.middleOf('strip-mark')))
  await expectFigures(pilot, { distance: '0.15', 'runway-directions': '000 / 180' })
  await expect(pilot.part('above-strip')).toContainText('unknown')
  await pilot.tap('Edit')
  await pilot.type({ Elevation: '1,000' })
  await pilot.tap('Save', 'Go to strip')
  await expectFigures(pilot, { 'above-strip': '−128' })

  await pilot.tap('More', 'Strips')
  await chooseFor(pilot, 'Creek', 'Delete')
  await pilot.tap('Delete', 'Back')
  await expectFigures(pilot, { swath: '0' })
  await expect(pilot.part('way-card')).toBeHidden()
})

test('an import shows what is new, there already and skipped, or why it is refused', async ({
  page,
  pilot,
}) => {
  await importStrips(pilot)
  await pilot.importFile('more.csv', `${CSV}\nNew,1,2,,,\nBad,95,2,,,`)
  await expect(page.getByRole('radio')).toHaveText(['New 1', 'Already here 3', 'Skipped 1'])
  await pilot.choose('Skipped 1')
  await expect(pilot.text('A latitude is at most 90°')).toBeVisible()
  await pilot.tap('Back')
  await pilot.importFile(
    'ours.gpx',
    readFileSync(await download(page, pilot, 'Import and export', 'Export GPX'))
  )
  await expect(page.getByRole('radio')).toHaveText(['New 0', 'Already here 3', 'Skipped 0'])
  await pilot.tap('Back')
  await pilot.importFile('notes.txt', 'Nothing of use')
  await expect(pilot.text('No header row names the latitude and longitude')).toBeVisible()
})

test('the whole trip: spray, snapshot, go home, refill, restart, resume, spray', async ({
  page,
  pilot,
  unit,
}) => {
  const sprayHalfMinute = (fromM) => sprayPass(unit, { seconds: 30, flow: 222, acrossM: 21, fromM })
  await importStrips(pilot)
  await chooseFor(pilot, 'Loader', 'Make home')
  await pilot.tap('Back')
  await pilot.flyWith(unit)
  unit.stream(tel())
  await pilot.tap(
    'Refilled',
    'Refilled to 1000 L',
    'Next swath',
    'Shift line',
    'Right 1 m',
    'Close'
  )
  await expectFigures(pilot, { speed: '120' })
  sprayHalfMinute(0)
  await expectFigures(pilot, {
    area: '3.70',
    'load-left': '889',
    'cross-track': '0.0',
    'last-pass': '0',
  })
  await pilot.tap('Snapshot', 'Go to strip', 'Next swath', 'Shift line', 'Reset', 'Close')

  unit.stream(tel({ ...HOME, spd: 0 }))
  await expectFigures(pilot, { bearing: 'At strip' })
  await pilot.part('way-card').getByRole('button', { name: 'Refilled' }).click()
  await restart(page)
  await expectFigures(pilot, { bearing: 'At strip', area: '3.70', 'load-left': '1000', swath: '2' })
  await pilot.tap('Resume', 'Lead to the last flow')

  unit.stream(tel(fieldPoint(864, 21)))
  await expectFigures(pilot, {
    swath: '1',
    'cross-track': '0.0',
    bearing: '090',
    distance: '1.0',
    'pass-direction': '090',
  })
  sprayHalfMinute(1852)
  await expectFigures(pilot, { area: '7.41', 'load-left': '889' })
  await expect(pilot.part('way-card')).toBeHidden()
})
