import times from 'lodash/times.js'
import { describeSkip, readStrips } from '../../../formats/readStrips.js'
import { readContent, refusalOf, stripsIn } from '../../support/stripFiles.js'

const HOME = {
  name: 'Home',
  lat: expect.closeTo(-33.912, 6),
  lon: expect.closeTo(147.221, 6),
  elevationFt: 1000,
}

test.each([
  ['plain', 'name,lat,lon,elevation\nHome,-33.912,147.221,1000\n'],
  ['in another order and case', 'ELEV,Longitude,Latitude,Strip Name\n1000,147.221,-33.912,Home'],
  ['from Excel', '\ufeffName,Lat,Long,Elevation (ft)\r\nHome,-33.912,147.221,"1,000"\r\n,,,\r\n'],
  ['with decimal commas', 'Name;Lat;Lon;Elevation (m)\nHome;-33,912;147,221;304,8\n'],
  ['with a point for thousands', 'Name;Lat;Lon;Elevation\nHome;-33,912;147,221;1.000\n'],
  ['with tabs', 'name\tlat\tlng\talt\nHome\t-33.912\t147.221\t304.8 m\n'],
  ['under a title', 'Our strips, 2027\n\n\nname,lat,lon,elev\n\n Home , -33.912 ,147.221,1000ft\n'],
  ['with exponents', 'name,lat,lon,elev,hdg\nHome,-3.3912E+01,1.47221e+02,1.00E+03,9.0E+01\n'],
  ['in minutes', "name,lat,lon,elev\nHome,S33 54.72,147°13.26'E,1000\n"],
  ['in seconds', `name,lat,lon,elev\nHome,33°54'43.2"S,147°13'15.6"E,1000\n`],
  ['with a pair in one cell', 'name,coordinates,elev\nHome,"-33.912, 147.221",1000\n'],
  ['with the hemisphere in the header', 'name,Lat (S),Lon (E),elev\nHome,33.912,147.221,1000\n'],
])('a CSV %s', async (_, text) => {
  expect(await readContent(text)).toMatchObject({ strips: [HOME], skipped: [] })
})

test('OurAirports’ columns, without what is no strip', async () => {
  const { strips, skipped } = await readContent(
    [
      'id,ident,type,name,latitude_deg,longitude_deg,elevation_ft',
      '#meta +id,#meta +code,#loc +type,#loc +name,#geo +lat,#geo +lon,#geo +elevation',
      '1,XA,small_airport,High,-40,175,',
      '2,XB,medium_airport,Shore,-41,175,0',
      '3,XC,closed,Old,-42,175,5',
      '4,XD,heliport,Roof,-43,175,5',
      '5,XE,seaplane_base,Lake,-44,175,5',
    ].join('\n')
  )
  expect(strips).toMatchObject([
    { name: 'High', elevationFt: null, runwayHeadingDeg: null },
    { name: 'Shore', elevationFt: 0 },
  ])
  expect(skipped.map(({ error }) => error.code)).toEqual([
    'tagRow',
    'closed',
    'heliport',
    'seaplane',
  ])
})

test('a heading of 360 is 0, and runway numbers are not taken for degrees', async () => {
  const strips = await stripsIn('name,lat,lon,runway\nA,1,1,360\nB,1,1,090/270\nC,1,1,09/27')
  expect(strips).toMatchObject([
    { runwayHeadingDeg: 0 },
    { runwayHeadingDeg: 90 },
    { runwayHeadingDeg: null, note: 'RWY 09/27' },
  ])
})

test.each([
  ['Swapped,147.2,-33.9,1', /swapped/],
  ['Comma,-33.9,147.2,1,000', /more cells than the header/],
  ['Accounts,(33.9),147.2,1', /Brackets may or may not mean a negative/],
  ['Words,-33.9,147.2,high', /“high” is not a number/],
  ['Orbit,-33.9,147.2,99999', /outside/],
  [',-33.9,147.2,1', /no name/],
  ['Half,-33.9,,1', /longitude is missing/],
])('the row “%s” is skipped with its place and cause', async (row, cause) => {
  const { strips, skipped } = await readContent(`name,lat,lon,elev\nGood,1,2,3\n${row}\n`)
  expect(strips).toHaveLength(1)
  expect(skipped.map(describeSkip)).toEqual([
    { where: expect.stringMatching(/^Row 3/), why: expect.stringMatching(cause) },
  ])
})

test('a long name is shortened, and kept whole in the note', async () => {
  const name = 'The long paddock behind the shearing shed on Creek Road'
  const [strip] = await stripsIn(`name,lat,lon,note\n${name},1,2,Wires`)
  expect(strip).toMatchObject({ name: `${name.slice(0, 39)}…`, note: `${name}\nWires` })
})

test.each([
  ['', /empty/],
  ['Home,-33.9,147.2\n', /No header row/],
  ['lat,lon\n1,2\n', /no name column/],
  ['name,lat,lon\n"Home,1,2\nAway,3,4\n', /Row 2 has a quotation mark/],
  [Buffer.from('name,lat,lon\nHöhe,1,2\n', 'latin1'), /not UTF-8/],
])('%j is refused with its cause', async (content, cause) => {
  expect(await refusalOf(content)).toMatch(cause)
})

test('20,000 strips are read, and one more is refused', async () => {
  const text = `name,lat,lon\n${times(20000, (at) => `"Strip\n${at}",1,2\n`).join('')}`
  expect((await stripsIn(text)).map(({ name }) => name)).toEqual(
    times(20000, (at) => `Strip ${at}`)
  )
  expect(await refusalOf(`${text}Last,1,2`)).toMatch('more than 20,000')
})

test('a file over 20 MB is refused unread', async () => {
  const file = { size: 20 * 2 ** 20 + 1, bytes: jest.fn() }
  await expect(readStrips(file, {})).rejects.toMatchObject({ code: 'tooLarge' })
  expect(file.bytes).not.toHaveBeenCalled()
})
