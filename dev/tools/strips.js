import { readFile, stat } from 'node:fs/promises'
import omit from 'lodash/omit.js'
import { describeRefusal, describeSkip, readStrips } from '../../formats/readStrips.js'
import { printLine, runCommand, userPath } from './command.js'

async function read(path) {
  const file = { size: (await stat(path)).size, bytes: () => readFile(path) }
  return readStrips(file, { nowMs: Date.now() })
}

runCommand(async () => {
  if (process.argv.length !== 3) throw new Error('Usage: npm run -s strips -- FILE')
  const { strips, skipped } = await read(userPath(process.argv[2])).catch((error) => {
    throw new Error(describeRefusal(error))
  })
  for (const strip of strips) printLine(omit(strip, 'simulated'))
  for (const { where, why } of skipped.map(describeSkip)) console.error(`${where}: ${why}`)
  if (!strips.length) throw new Error('No strip could be read from the file.')
})
