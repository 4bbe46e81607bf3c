import { describeRefusal, readStrips } from '../../formats/readStrips.js'

export function readContent(content) {
  const bytes = Buffer.from(content)
  return readStrips(
    { size: bytes.length, bytes: async () => bytes },
    { nowMs: Date.parse('2027-01-07') }
  )
}

export const stripsIn = async (content) => (await readContent(content)).strips

export const refusalOf = (content) =>
  readContent(content).then(() => 'It was read.', describeRefusal)
