import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Svg, { Path, Rect } from 'react-native-svg'
import { exceeds } from '../../flight/flow.js'
import { useSelect } from '../../stores/hooks.js'
import { signed } from '../../utils/figures.js'
import palette from '../palette.json'
import { BAND_SHARE, onScale } from '../panel/deviationScale.js'
import Text from '../Text.js'
import useSize from '../useSize.js'

const HEIGHT = 132
const MIDDLE = HEIGHT / 2
const WIDEST_PITCH = 28
const TICKS = [1, BAND_SHARE, -BAND_SHARE, -1]

/** A bar for each pass, across the tolerance band. */
export default function DeviationChart({ passes }) {
  const { t } = useTranslation('report')
  const tolerancePct = useSelect('settings', (settings) => settings.tolerancePct)
  const [{ width }, onLayout] = useSize()
  const pitch = Math.min(WIDEST_PITCH, width / passes.length)

  const bars = (isOut) =>
    passes
      .map(({ deviationPct }, index) => {
        if (deviationPct === null || exceeds(deviationPct, tolerancePct) !== isOut) return ''
        const rise = onScale(deviationPct, tolerancePct) * MIDDLE
        return `M${((index + 0.5) * pitch).toFixed(1)} ${(MIDDLE - Math.max(rise, 0) - 1).toFixed(1)}v${(Math.abs(rise) + 2).toFixed(1)}`
      })
      .join('')
  const strokeWidth = Math.max(1, pitch * 0.7)

  return (
    <View role='img' aria-label={t('chart')} className='gap-2 pt-1'>
      <View className='flex-row'>
        <View className='w-11'>
          {TICKS.map((share) => (
            <Text
              key={share}
              variant='label'
              allowFontScaling={false}
              className='absolute'
              style={{ top: MIDDLE - share * MIDDLE - 8 }}
            >
              {signed((share / BAND_SHARE) * tolerancePct)}
              {t('units:percent')}
            </Text>
          ))}
        </View>
        <View
          className='flex-1 overflow-hidden rounded bg-ground'
          style={{ height: HEIGHT }}
          onLayout={onLayout}
        >
          <Svg width={width} height={HEIGHT}>
            <Rect
              y={MIDDLE * (1 - BAND_SHARE)}
              width={width}
              height={HEIGHT * BAND_SHARE}
              fill={palette.action}
              fillOpacity={0.35}
            />
            <Path d={`M0 ${MIDDLE}H${width}`} stroke={palette.line} />
            <Path
              testID='bars-within'
              d={bars(false)}
              stroke={palette.good}
              strokeWidth={strokeWidth}
            />
            <Path
              testID='bars-out'
              d={bars(true)}
              stroke={palette.fault}
              strokeWidth={strokeWidth}
            />
          </Svg>
        </View>
      </View>
      <Text variant='caption' className='pl-11'>
        {t('chartHint', { count: passes.length })}
      </Text>
    </View>
  )
}
