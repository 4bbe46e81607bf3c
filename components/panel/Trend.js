import { memo, useContext, useDeferredValue } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { TREND_MS, trendStretches } from '../../flight/trend.js'
import { useLive, useSelect } from '../../stores/hooks.js'
import palette from '../palette.json'
import Text from '../Text.js'
import { BAND_SHARE, onScale } from './deviationScale.js'
import { StaleContext } from './Readout.js'

const STROKE = 2.5

// The trace moves a point or so for each sample, and a phone repaints all of it.
const REDRAW_MS = 600
const drawingOf = ({ trend, width, height }) =>
  [Math.floor(trend.at(-1)?.rxMs / REDRAW_MS), width, height].join()
const isSameDrawing = (before, now) => drawingOf(before) === drawingOf(now)

const Trace = memo(function Trace({ trend, width, height }) {
  const stale = useContext(StaleContext)
  const tolerancePct = useSelect('settings', (settings) => settings.tolerancePct)

  const point = ({ ageMs, deviationPct }) => {
    const x = (1 - ageMs / TREND_MS) * (width - STROKE)
    const y = height / 2 - onScale(deviationPct, tolerancePct) * (height / 2 - STROKE)
    return `${Math.round(x * 2) / 2} ${Math.round(y * 2) / 2}`
  }
  const d = trendStretches(trend)
    .map((stretch) => `M${stretch.map(point).join('L')}`)
    .join('')
  return (
    <Svg width={width} height={height}>
      <Path
        testID='trend-trace'
        d={d}
        fill='none'
        stroke={stale ? palette.stale : palette.white}
        strokeWidth={STROKE}
        strokeLinecap='round'
        strokeLinejoin='round'
      />
    </Svg>
  )
}, isSameDrawing)

/** The trace is history, so it waits until the sample's figures are on screen. */
function LiveTrace(size) {
  const { trend } = useLive((live) => ({ trend: live.trend }))
  return <Trace trend={useDeferredValue(trend)} {...size} />
}

/** The deviation over the last minute, across the tolerance band. Now is at the right. */
export default function Trend({ width, height }) {
  const { t } = useTranslation('panel')
  return (
    <View
      role='img'
      aria-label={t('trend')}
      className='justify-center overflow-hidden rounded bg-ground'
      style={{ width, height }}
    >
      <View
        className='absolute w-full bg-emerald-900'
        style={{ height: (height - 2 * STROKE) * BAND_SHARE }}
      />
      <Text
        variant='caption'
        allowFontScaling={false}
        className='absolute left-1 top-0'
        style={{ fontSize: 11 }}
      >
        {t('trendSpan')}
      </Text>
      <View>
        <LiveTrace width={width} height={height} />
      </View>
    </View>
  )
}
