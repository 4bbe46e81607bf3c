import { act, fireEvent, screen } from '@testing-library/react-native'
import { fieldPoint, tel, WGS84 } from '../../dev/driver/telemetry.js'
import BlankTiles from '../support/BlankTiles.js'
import { showApp, tap } from '../support/showApp.js'
import { startFlying } from '../support/startApp.js'

// No frame is drawn here, so the ground's tiles never mount.
jest.spyOn(global, 'requestAnimationFrame').mockReturnValue(0)

const tiles = () => screen.queryByTestId('blank-tiles')

async function openFly(Imagery = BlankTiles) {
  const bytes = (await startFlying()).db.fileBytes()
  const rig = await showApp((services) => ({ ...services, Imagery }), { bytes })
  fireEvent(screen.getByTestId('map'), 'layout', {
    nativeEvent: { layout: { width: 400, height: 500 } },
  })
  await rig.feed(1, tel())
  return rig
}

async function expectGuidanceWithoutImagery({ feed, unit }) {
  await feed(1, tel(fieldPoint(100, 3.2)))
  expect(tiles()).toBe(null)
  expect(screen.getByTestId('current-swath')).toBeOnTheScreen()
  expect(screen.getByLabelText('Lightbar: 3 left')).toBeOnTheScreen()
  expect(unit.heard.at(-2)).toEqual({ type: 'guide', xte: -3.2, turn: 'L' })
}

test('the provider follows the camera', async () => {
  const { feed } = await openFly()
  for (const [alongM, hdg] of [
    [500, 90],
    [900, 215],
  ]) {
    const aircraft = fieldPoint(alongM, 0)
    await feed(1, tel({ ...aircraft, hdg }))
    const { lat, lon, zoom, bearingDeg } = tiles().props.camera
    const { s12, azi1 } = WGS84.Inverse(aircraft.lat, aircraft.lon, lat, lon)
    // The aircraft is drawn 90 pt below the middle, and Google's world is 256 × 2^zoom pt wide.
    const metresPerPoint = (40075017 * Math.cos((lat * Math.PI) / 180)) / 256 / 2 ** zoom
    expect(s12 / metresPerPoint).toBeCloseTo(90, 0)
    expect((azi1 + 360) % 360).toBeCloseTo(hdg, 0)
    expect(bearingDeg).toBe(hdg)
  }
})

test('a provider that reports a failure is taken away', async () => {
  const rig = await openFly()
  act(() => tiles().props.onFailure(new Error('Tiles refused')))
  await expectGuidanceWithoutImagery(rig)
})

test('a provider that throws is taken away', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {})
  const rig = await openFly(() => {
    throw new Error('No map module')
  })
  logged.mockRestore()
  await expectGuidanceWithoutImagery(rig)
})

test('Settings switches imagery off', async () => {
  const rig = await openFly()
  expect(tiles()).toBeOnTheScreen()
  await tap('More')
  await tap('Settings')
  fireEvent.press(screen.getByRole('switch', { name: 'Satellite imagery' }))
  await tap('Back')
  await expectGuidanceWithoutImagery(rig)
})
