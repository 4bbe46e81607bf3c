import { useTranslation } from 'react-i18next'
import { useFormat, useLive } from '../../stores/hooks.js'
import Readout from './Readout.js'

const FAR_M = 1000
const POINT_DEG = { L: -90, R: 90 }

export default function CrossTrack(cell) {
  const { t } = useTranslation('panel')
  const format = useFormat()
  const { turn, ...shown } = useLive(({ reading }) => {
    const sizeM = Math.abs(reading?.xteM ?? NaN)
    const quantity = sizeM >= FAR_M ? 'distance' : 'length'
    const figure = format.figure(quantity, sizeM)
    return { figure, unit: format.unit(quantity), turn: Number(figure) ? reading.turn : null }
  })
  return (
    <Readout
      testID='cross-track'
      label={t('crossTrack')}
      pointDeg={POINT_DEG[turn]}
      pointLabel={turn && t(`steer.${turn}`)}
      {...shown}
      {...cell}
    />
  )
}
