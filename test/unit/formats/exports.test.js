import * as fc from 'fast-check'
import { straightRun, WGS84 } from '../../../dev/driver/telemetry.js'
import { logCsv, logKml } from '../../../formats/writeLog.js'
import { reportCsv } from '../../../formats/writeReport.js'
import { stripsCsv, stripsGpx } from '../../../formats/writeStrips.js'
import { formatterFor } from '../../support/formatterFor.js'
import { csvRecords, xmlValue } from '../../support/outsideReaders.js'
import { between, holdsFor } from '../../support/seeded.js'
import { startFlying } from '../../support/startApp.js'
import { stripsIn } from '../../support/stripFiles.js'

const AWKWARD = [
  '=SUM(A1)',
  '+61 strip',
  '-',
  '@home',
  "'=quoted",
  'A & <B>',
  '"Top", 2; x',
  'Tūī 🛩',
  '#1',
]
const contentOf = async (file) => (await file).parts.join('')

describe('strips', () => {
  const strip = fc.record({
    name: fc.constantFrom(...AWKWARD),
    lat: fc.oneof(between(-90, 90), fc.constantFrom(0, 1e-7)),
    lon: between(-180, 180),
    runwayHeadingDeg: fc.option(fc.nat(359)),
    elevationFt: fc.option(fc.integer({ min: -150000, max: 2000000 }).map((n) => n / 100)),
    note: fc.constantFrom('', 'Two\nlines', ...AWKWARD),
    simulated: fc.boolean(),
  })

  test.each([
    ['CSV', stripsCsv],
    ['GPX', stripsGpx],
  ])('%s imports again unchanged', async (_, write) => {
    await holdsFor(
      fc.asyncProperty(fc.array(strip, { minLength: 1 }), async (strips) => {
        expect(await stripsIn(await contentOf(write(strips)))).toEqual(strips)
      })
    )
  })

  test('a name stays text for other readers, and a negative number stays a number', async () => {
    const strips = [{ ...fc.sample(strip, { seed: 1 })[0], name: '=A1 & <B>', lat: -33.9 }]
    expect(csvRecords(await contentOf(stripsCsv(strips)))).toMatchObject([
      { name: "'=A1 & <B>", latitude: '-33.9' },
    ])
    expect(xmlValue(await contentOf(stripsGpx(strips)), 'string(//{wpt}/{name})')).toBe('=A1 & <B>')
  })
})

describe('a minute’s pass at 210 L/min', () => {
  const name = '=../Smith & <Sons>'
  let job, log, report

  beforeAll(async () => {
    const rig = await startFlying({ name })
    const next = straightRun()
    await rig.feed(301, () => next({ spray: true, flow: 210 }))
    await rig.feed(10, () => next({ fix: 'none' }))
    await rig.feed(10, () => next())
    const { records } = rig.app
    job = rig.job
    log = await records.log((await records.logs())[0].id)
    report = await records.report(job.id, 'real')
  })

  test('the log’s CSV has a sample a second, and no position without a fix', async () => {
    const rows = csvRecords(await contentOf(logCsv(log)))
    expect(rows).toHaveLength(65)
    expect(rows[0]).toMatchObject({
      lat: '-33.912',
      speedKn: '120',
      flowLpm: '210',
      source: 'real',
    })
    expect(rows[61]).toMatchObject({ t: '2027-01-07T02:01:01.200Z', lat: '', fixQuality: 'none' })
  })

  test('the KML’s polygons cover 7.408 ha, and its track breaks where the fix did', async () => {
    const kml = await contentOf(logKml(log))
    const areasM2 = xmlValue(kml, '//{LinearRing}/{coordinates}/text()')
      .split('\n')
      .map((ring) => {
        const polygon = WGS84.Polygon()
        for (const point of ring.split(' '))
          polygon.AddPoint(...point.split(',').reverse().map(Number))
        return polygon.Compute(false, true).area
      })
    expect(areasM2.reduce((sum, area) => sum + area) / 1e4).toBeCloseTo(7.408, 2)
    expect(xmlValue(kml, 'count(//{LineString})')).toBe('2')
    expect(xmlValue(kml, 'string(//{Document}/{name})')).toMatch(name)
  })

  test('the report’s CSV is in the pilot’s units', async () => {
    const rowsIn = async (units) =>
      csvRecords(await contentOf(reportCsv(job, 'real', report, formatterFor({ units }))))
    expect(await rowsIn('metric')).toMatchObject([
      { Job: `'${name}`, Row: 'pass', 'Area (ha)': '7.408', 'Applied (L)': '210' },
      { Row: 'load total', 'Deviation (%)': '-5.51' },
      { Row: 'job total', 'Mean rate (L/ha)': '28.3477', Complete: 'yes' },
    ])
    expect((await rowsIn('imperial'))[0]).toMatchObject({
      'Area (ac)': '18.3056',
      'Applied (gal)': '55.476',
    })
  })

  test('a simulated export says so inside the file, and a file name is plain', async () => {
    const simulated = { ...log, source: 'sim' }
    for (const file of [
      logCsv(simulated),
      logKml(simulated),
      reportCsv(job, 'sim', report, formatterFor()),
    ]) {
      expect(await contentOf(file)).toMatch(/simulated/i)
      expect((await file).name).toMatch(/^lapwing-smith-sons-[a-z0-9-]+\.(csv|kml)$/)
    }
  })
})
