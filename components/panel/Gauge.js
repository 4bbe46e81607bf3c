import { useContext } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useLive, useSelect } from '../../stores/hooks.js'
import { signed } from '../../utils/figures.js'
import Text from '../Text.js'
import { BAND_SHARE, onScale } from './deviationScale.js'
import { StaleContext } from './Readout.js'

const NEEDLE = 12

function Needle({ travel, tolerancePct }) {
  const stale = useContext(StaleContext)
  const { x, isOut } = useLive(({ reading }) => {
    if (!reading || reading.hiddenBy) return {}
    const share = (onScale(reading.deviationPct, tolerancePct) + 1) / 2
    return { x: Math.round(share * travel), isOut: reading.outOfTolerance }
  })
  if (x === undefined) return null
  const look = isOut ? 'border-white bg-fault' : 'border-black bg-white'
  return (
    <View
      testID='gauge-needle'
      className={`absolute left-0 h-9 rounded border-2 ${stale ? 'border-black bg-stale' : look}`}
      style={{ width: NEEDLE, transform: [{ translateX: x }] }}
    />
  )
}

export default function Gauge({ width }) {
  const { t } = useTranslation('panel')
  const stale = useContext(StaleContext)
  const tolerancePct = useSelect('settings', (settings) => settings.tolerancePct)
  const travel = width - NEEDLE
  const limit = (sign) => (
    <Text variant='label' tone='white' allowFontScaling={false} className='px-1.5'>
      {signed(sign * tolerancePct)}
    </Text>
  )
  return (
    <View
      role='img'
      aria-label={t('gauge', { tolerancePct })}
      className='h-9 justify-center'
      style={{ width }}
    >
      <View className='h-[18px] flex-row items-center justify-center rounded-full bg-control'>
        {limit(-1)}
        <View
          testID='gauge-band'
          className={`h-[18px] items-center ${stale ? 'bg-zinc-500' : 'bg-emerald-600'}`}
          style={{ width: travel * BAND_SHARE }}
        >
          <View className='h-[18px] w-0.5 bg-white' />
        </View>
        {limit(1)}
      </View>
      <Needle travel={travel} tolerancePct={tolerancePct} />
    </View>
  )
}
