import { screen } from '@testing-library/react-native'
import { straightRun } from '../../dev/driver/telemetry.js'
import { showApp, tap } from '../support/showApp.js'
import { openSqlite } from '../support/sqlite.js'
import { startFlying } from '../support/startApp.js'

test('data from a newer release gets a screen of its own', async () => {
  const db = await openSqlite()
  await db.execAsync('PRAGMA user_version = 99')
  await showApp((services) => services, { bytes: db.fileBytes() })
  expect(screen.getByText('This data is from a newer Lapwing')).toBeOnTheScreen()
})

test('a database that cannot be opened can be tried again', async () => {
  await showApp((services) => ({
    ...services,
    openDatabase: jest.fn(services.openDatabase).mockRejectedValueOnce(new Error('locked')),
  }))
  expect(screen.getByText('Lapwing cannot open its data')).toBeOnTheScreen()
  await tap('Try again')
  expect(screen.getByText('No jobs yet')).toBeOnTheScreen()
})

test('a full disk shows on Fly until there is room', async () => {
  const bytes = (await startFlying()).db.fileBytes()
  const { db, feed } = await showApp((services) => services, { bytes })
  const next = straightRun()
  db.fillDisk()
  await feed(301, () => next({ spray: true, flow: 222 }))
  expect(screen.getByText('Storage is full')).toBeOnTheScreen()
  expect(screen.getByTestId('area-figure')).toHaveTextContent('7.41')
  db.freeDisk()
  await feed(11, () => next())
  expect(screen.queryByText('Storage is full')).toBe(null)
})
