import * as fc from 'fast-check'
import { strToU8, zipSync } from 'fflate'
import { StripFileError } from '../../../formats/stripLimits.js'
import { holdsFor } from '../../support/seeded.js'
import { readContent, refusalOf, stripsIn } from '../../support/stripFiles.js'

const GPX = `<?xml version="1.0"?><gpx xmlns="http://www.topografix.com/GPX/1/1">
  <wpt lat="-33.912" lon="147.221"><ele>304.8</ele><name>Smith &amp; Sons</name><desc>Wires</desc></wpt>
  <wpt lon="2" lat="1"><name>No height</name></wpt>
  <rte><rtept lat="3" lon="4"><name>Route</name></rtept></rte>
  <trk><trkseg><trkpt lat="5" lon="6"/></trkseg></trk></gpx>`

const kml = (coordinates, mode = '') =>
  `<kml><Document><name>Strips</name><Folder><Placemark><name><![CDATA[Home]]></name>
  <description><![CDATA[<b>Wires</b><br>north]]></description>
  <Point>${mode}<coordinates>${coordinates}</coordinates></Point></Placemark></Folder></Document></kml>`
const KML = kml('147.221,-33.912,304.8')
const HOME = { name: 'Home', lat: -33.912, lon: 147.221, elevationFt: 1000, note: 'Wires\nnorth' }

test('GPX waypoints are strips, with heights in metres, and route and track points are not', async () => {
  expect(await stripsIn(GPX)).toMatchObject([
    { ...HOME, name: 'Smith & Sons', note: 'Wires' },
    { lat: 1, lon: 2, elevationFt: null },
  ])
})

test.each([
  ['plain', KML],
  ['with spaces after its commas', kml('\n 147.221, -33.912, 304.8 ')],
  ['with a mark and a blank line first', `\ufeff\n<?xml version="1.0"?>${KML}`],
  ['with prefixed tags', KML.replace(/<(\/?)(kml|Placemark|Point|name|coord)/g, '<$1k:$2')],
  [
    'in a KMZ from a Mac',
    zipSync({ '__MACOSX/._doc.kml': Uint8Array.of(0, 255), 'doc.kml': strToU8(KML) }),
  ],
])('a KML %s', async (_, content) => {
  expect(await stripsIn(content)).toMatchObject([HOME])
})

test.each([
  kml('1,2'),
  kml('1,2,0'),
  kml('1,2,50', '<altitudeMode>relativeToGround</altitudeMode>'),
])('a KML height that is absent, 0 or relative is unknown (%#)', async (content) => {
  expect(await stripsIn(content)).toMatchObject([{ elevationFt: null }])
})

test.each([
  [/cut short/, GPX.slice(0, 220)],
  [/neither GPX nor KML/, '<html></html>'],
  [/holds no strips/, '<gpx><trk/></gpx>'],
  [/holds no KML/, zipSync({ 'xl/workbook.xml': strToU8('<a/>') })],
  [/over 20 MB/, zipSync({ 'doc.kml': new Uint8Array(21 * 2 ** 20) }, { level: 1 })],
])('a file is refused as %s', async (cause, content) => {
  expect(await refusalOf(content)).toMatch(cause)
})

test.each([
  ['CSV', 'name,lat,lon,heading,elev\nHome,-33.912,147.221,90,860\n"Away",S33 54,E147 13,,\n'],
  ['GPX', GPX],
  ['KML', KML],
  ['KMZ', zipSync({ 'doc.kml': strToU8(KML) }, { mtime: '2027-01-07' })],
])('a damaged %s gives sound strips or a worded refusal', async (_, content) => {
  const edit = fc.tuple(
    fc.noBias(fc.nat(content.length)),
    fc.nat(4),
    fc.string({ unit: fc.constantFrom(...'09e-.,;"<>/&\n °'), maxLength: 4 })
  )
  const damage = (bytes, [at, length, text]) =>
    Buffer.concat([bytes.subarray(0, at), Buffer.from(text), bytes.subarray(at + length)])

  await holdsFor(
    fc.asyncProperty(fc.array(edit, { minLength: 1, maxLength: 3 }), async (edits) => {
      const result = await readContent(edits.reduce(damage, Buffer.from(content))).catch(
        (error) => error
      )
      if (!result.strips) return void expect(result).toBeInstanceOf(StripFileError)
      for (const strip of result.strips) {
        expect(strip.name).toMatch(/^.{1,40}$/u)
        expect(Math.abs(strip.lat)).toBeLessThanOrEqual(90)
        expect(Math.abs(strip.lon)).toBeLessThanOrEqual(180)
        expect(strip.runwayHeadingDeg ?? 0).toBeLessThan(360)
        expect(strip.elevationFt ?? 0).toBeLessThanOrEqual(20000)
      }
    })
  )
})
