import i18n from '../../localization/i18n.js'
import { DEFAULT_SETTINGS } from '../../stores/settings.js'
import { createFormatter } from '../../utils/formatter.js'
import { createFakeClock } from './fakeClock.js'

export const formatterFor = (settings) =>
  createFormatter({ ...DEFAULT_SETTINGS, ...settings }, i18n.t, createFakeClock())
