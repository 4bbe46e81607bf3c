import { useTranslation } from 'react-i18next'
import { useLive } from '../../stores/hooks.js'
import { fixed } from '../../utils/figures.js'
import Readout from './Readout.js'

export default function Swath(cell) {
  const { t } = useTranslation('panel')
  const figure = useLive(({ progress }) => fixed(progress?.currentSwath))
  return <Readout testID='swath' label={t('swath')} figure={figure} {...cell} />
}
