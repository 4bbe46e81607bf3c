import { useTranslation } from 'react-i18next'
import { useSelect } from '../stores/hooks.js'
import Tag from './Tag.js'

/** Shows while the simulated record is in use, and where `simulated` says that it is on view. */
export default function SimulatorBadge({ simulated }) {
  const { t } = useTranslation()
  const inUse = useSelect('flight', ({ source }) => source === 'sim')
  return inUse || simulated ? <Tag kind='simulator' text={t('simulatorBadge')} /> : null
}
