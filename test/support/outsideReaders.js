import { execFileSync } from 'node:child_process'

// Programs that are not ours. Each throws for a file that it cannot read.

const run = (command, args, input) => execFileSync(command, args, { input, encoding: 'utf8' })

const READ_CSV = `import csv, io, json, sys
text = io.TextIOWrapper(sys.stdin.buffer, encoding='utf-8-sig', newline='')
print(json.dumps(list(csv.DictReader(text, strict=True))))`

export const csvRecords = (content) => JSON.parse(run('python3', ['-c', READ_CSV], content))

/** An XPath's value, where `{name}` stands for an element in any namespace. */
export const xmlValue = (content, path) =>
  run(
    'xmllint',
    ['--nonet', '--xpath', path.replace(/\{(\w+)\}/g, '*[local-name()="$1"]'), '-'],
    content
  ).trim()

export const zipEntry = (path, name) => run('unzip', ['-p', path, name])
