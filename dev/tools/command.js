import { resolve } from 'node:path'

/** npm runs a script from the project's root, and a path means where the user stood. */
export const userPath = (path) => resolve(process.env.INIT_CWD ?? '.', path)

export const printLine = (value) => process.stdout.write(`${JSON.stringify(value)}\n`)

/** Runs a tool. A failure is one line on standard error and exit code 1. */
export function runCommand(main) {
  // A reader such as `head` may stop early.
  process.stdout.on('error', (error) => process.exit(error.code === 'EPIPE' ? 0 : 1))
  main().catch((error) => {
    console.error(error.message)
    process.exitCode = 1
  })
}
