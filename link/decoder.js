import { badLine, readLine } from './protocol.js'

const MAX_LINE_BYTES = 4096
const NEWLINE = 0x0a
const RETURN = 0x0d

/**
 * Takes bytes in any chunking and calls `onMessage` for each line that says something. Lines are
 * framed as bytes, so a character that is split between chunks arrives whole.
 */
export function createDecoder(onMessage, read = readLine) {
  const utf8 = new TextDecoder()
  // One more than the limit, for the return before a newline.
  const line = new Uint8Array(MAX_LINE_BYTES + 1)
  let length = 0
  let skipping = false

  function gather(bytes) {
    if (skipping || !bytes.length) return
    line.set(bytes.subarray(0, line.length - length), length)
    length += bytes.length
    skipping = length - (bytes[bytes.length - 1] === RETURN ? 1 : 0) > MAX_LINE_BYTES
    if (skipping) onMessage(badLine('tooLong', utf8.decode(line)))
  }

  return function push(chunk) {
    let start = 0
    for (let end; (end = chunk.indexOf(NEWLINE, start)) >= 0; start = end + 1) {
      gather(chunk.subarray(start, end))
      const message = skipping ? null : read(utf8.decode(line.subarray(0, length)))
      length = 0
      skipping = false
      if (message) onMessage(message)
    }
    gather(chunk.subarray(start))
  }
}
