import { useTranslation } from 'react-i18next'
import { useLive } from '../../stores/hooks.js'
import LiveReadout from './LiveReadout.js'
import TrendArrow from './TrendArrow.js'

export default function Speed(cell) {
  const { t } = useTranslation('panel')
  const change = useLive(({ motion, lost }) => (lost ? 0 : Math.sign(motion.accelerationKnPerS)))
  return (
    <LiveReadout
      testID='speed'
      label={t('speed')}
      caption={t(cell.stacked ? 'speedCaptionShort' : 'speedCaption')}
      quantity='speed'
      select={({ sample }) => sample?.speedKn}
      trend={
        change ? <TrendArrow up={change > 0} label={t(change > 0 ? 'faster' : 'slower')} /> : null
      }
      {...cell}
    />
  )
}
