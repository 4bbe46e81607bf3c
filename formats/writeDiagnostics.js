import { BYTE_ORDER_MARK, csvRows } from './csv.js'
import { fileName, fileTime } from './fileName.js'

const FIELDS = ['t', 'level', 'code', 'text', 'simulated']

/** What goes into the zip for a service technician: the messages, and what they came from. */
export const diagnosticsZip = (messages, about) => ({
  name: fileName(['diagnostics', fileTime(about.exportedAt)], 'zip'),
  files: {
    'diagnostics.csv':
      BYTE_ORDER_MARK +
      csvRows([FIELDS, ...messages.map((message) => FIELDS.map((field) => message[field]))]),
    'about.json': `${JSON.stringify(about, null, 2)}\n`,
  },
})
