import { useTranslation } from 'react-i18next'
import { useFormat, useLive } from '../../stores/hooks.js'
import Readout from './Readout.js'

export default function Heading(cell) {
  const { t } = useTranslation('panel')
  const format = useFormat()
  const figure = useLive(({ sample }) => format.direction(sample?.headingDeg, sample))
  return (
    <Readout
      testID='heading'
      label={t('heading')}
      caption={t('headingCaption')}
      figure={figure}
      unit={format.north}
      {...cell}
    />
  )
}
