import common from './common.js'
import connection from './connection.js'
import diagnostics from './diagnostics.js'
import editor from './editor.js'
import entry from './entry.js'
import fly from './fly.js'
import jobs from './jobs.js'
import logs from './logs.js'
import map from './map.js'
import panel from './panel.js'
import report from './report.js'
import settings from './settings.js'
import stripFiles from './stripFiles.js'
import strips from './strips.js'
import units from './units.js'

export default {
  common,
  connection,
  diagnostics,
  editor,
  entry,
  fly,
  jobs,
  logs,
  map,
  panel,
  report,
  settings,
  stripFiles,
  strips,
  units,
}
