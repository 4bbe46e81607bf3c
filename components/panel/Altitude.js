import { useTranslation } from 'react-i18next'
import { useFormat, useLive } from '../../stores/hooks.js'
import LiveReadout from './LiveReadout.js'
import TrendArrow from './TrendArrow.js'

const ROOM_FOR_BOTH = 160

export default function Altitude(cell) {
  const { t } = useTranslation('panel')
  const format = useFormat()
  const climb = useLive(({ motion: { climbFpm }, lost }) =>
    climbFpm && !lost
      ? { up: climbFpm > 0, text: format.amount('climb', Math.abs(climbFpm)) }
      : null
  )
  return (
    <LiveReadout
      testID='altitude'
      label={t(climb && cell.width < ROOM_FOR_BOTH ? 'altitudeShort' : 'altitude')}
      caption={t('altitudeCaption')}
      quantity='height'
      select={({ sample }) => sample?.altFt}
      trend={climb && <TrendArrow {...climb} label={t(climb.up ? 'climbing' : 'descending')} />}
      {...cell}
    />
  )
}
