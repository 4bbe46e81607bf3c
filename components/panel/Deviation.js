import { useContext } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { MIN_SPRAY_SPEED_KN } from '../../flight/flow.js'
import { useFormat, useLive } from '../../stores/hooks.js'
import { DASH, deviation } from '../../utils/figures.js'
import Text from '../Text.js'
import Readout, { StaleContext } from './Readout.js'
import useLastPass from './useLastPass.js'

const FILLS = { low: 'bg-fault', high: 'bg-fault', leak: 'bg-fault', onTarget: 'bg-action' }

function verdictOf({ reading, alarm }) {
  if (!reading) return 'waiting'
  if (reading.hiddenBy === 'sprayOff' && alarm.alert === 'leak') return 'leak'
  if (reading.outOfTolerance) return reading.deviationPct < 0 ? 'low' : 'high'
  return reading.hiddenBy ?? 'onTarget'
}

/** Red out of tolerance and green within it. With no figure it says why, and how the last pass went. */
export default function Deviation({ width, ...cell }) {
  const { t } = useTranslation('panel')
  const format = useFormat()
  const stale = useContext(StaleContext)
  const lastPass = useLastPass()
  const { verdict, figure } = useLive((live) => ({
    verdict: verdictOf(live),
    figure: deviation(live.reading?.deviationPct),
  }))
  const fill = !stale && FILLS[verdict]
  const padding = cell.size < 44 ? 6 : 10
  return (
    <View
      testID='deviation-tile'
      className={`-my-1 rounded-lg py-1 ${fill || (stale ? 'bg-ground' : 'bg-zinc-700')}`}
      style={{ width, paddingHorizontal: padding }}
    >
      <Readout
        testID='deviation'
        label={t(`verdict.${verdict}`, { speed: format.amount('speed', MIN_SPRAY_SPEED_KN) })}
        figure={figure}
        unit={figure !== DASH ? t('units:percent') : ''}
        tone={fill ? 'white' : undefined}
        width={width - 2 * padding}
        {...cell}
      />
      {verdict === 'sprayOff' && lastPass && !stale && (
        <View
          testID='turn-result'
          className='absolute bottom-1 items-end'
          style={{ right: padding }}
        >
          <Text variant='caption' allowFontScaling={false} style={{ fontSize: 12 }}>
            {t('lastPassBrief')}
          </Text>
          <Text variant='heading' tone={lastPass.tone} allowFontScaling={false}>
            {lastPass.figure} {t('units:percent')}
          </Text>
        </View>
      )}
    </View>
  )
}
