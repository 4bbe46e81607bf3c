import * as fc from 'fast-check'
import { tel } from '../../../dev/driver/telemetry.js'
import { createDecoder } from '../../../link/decoder.js'
import { readLine } from '../../../link/protocol.js'
import { holdsFor } from '../../support/seeded.js'

function decode(...chunks) {
  const messages = []
  const push = createDecoder((message) => messages.push(message))
  chunks.forEach((chunk) => push(Buffer.from(chunk)))
  return messages
}
const read = (message) => readLine(JSON.stringify(message))

test('reads the protocol’s telemetry, whatever else it carries', () => {
  const line =
    '{"type":"tel","lat":-33.912,"lon":147.221,"alt":320,"spd":118,"hdg":92.4,"fix":"sbas","flow":41.6,"spray":true,"sats":14}'
  expect(readLine(line).telemetry).toEqual({
    ...{ lat: -33.912, lon: 147.221, altFt: 320, speedKn: 118, headingDeg: 92.4 },
    ...{ fixQuality: 'sbas', flowLpm: 41.6, sprayOn: true },
  })
})

test('with no fix only flow and spray are needed, and a position is not believed', () => {
  const { telemetry } = read({ type: 'tel', fix: 'none', flow: 5, spray: true, lat: 0 })
  expect(telemetry).toMatchObject({ lat: null, speedKn: null, flowLpm: 5 })
})

test.each([
  [{ lat: undefined }, 'missing'],
  [{ flow: undefined }, 'missing'],
  [{ lat: 91 }, 'impossible'],
  [{ lon: null }, 'impossible'],
  [{ spd: -1 }, 'impossible'],
  [{ flow: '41.6' }, 'impossible'],
  [{ spray: 1 }, 'impossible'],
  [{ fix: 'maybe' }, 'impossible'],
])('%o is dropped as %s', (fields, reason) => {
  expect(read(tel(fields))).toMatchObject({ type: 'bad', reason, field: Object.keys(fields)[0] })
})

test('an unknown type is passed over', () => {
  expect(read({ type: 'battery', volts: 24 })).toBe(null)
})

test('a line may have 4,096 bytes and no more', () => {
  const padded = (length) => `${JSON.stringify(tel()).padEnd(length)}\r\n`
  expect(decode(padded(4096), padded(4097)).map(({ type }) => type)).toEqual(['tel', 'bad'])
})

test('after any bytes in any chunks, the next whole line is read', () => {
  holdsFor(
    fc.property(fc.array(fc.uint8Array({ maxLength: 3000, size: 'max' })), (chunks) => {
      const messages = decode(...chunks, `\n${JSON.stringify(tel({ flow: 7 }))}\n`)
      expect(messages.at(-1).telemetry.flowLpm).toBe(7)
    }),
    100
  )
})
