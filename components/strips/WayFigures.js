import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { daylightWarning } from '../../flight/daylight.js'
import { wayTo } from '../../flight/way.js'
import { useFormat, useLive } from '../../stores/hooks.js'
import { liveFix } from '../../stores/live.js'
import { DASH, timeOfDay } from '../../utils/figures.js'
import { columns } from '../panel/columns.js'
import Readout, { StaleContext } from '../panel/Readout.js'
import Text from '../Text.js'
import Caution from './Caution.js'
import TurnCue from './TurnCue.js'

const GAP = 5
const TALL_SIZE = 68

/**
 * The way to a `place` of some `kind`, from the last fix. Figures that are old are dimmed, and
 * the main ones take two rows when there is room to be `tall`.
 * `children` are buttons: under a strip's main figures, or beside a point's lesser ones.
 */
export default function WayFigures({ kind, place, width, tall, children }) {
  const { t } = useTranslation('strips')
  const format = useFormat()
  const { fix, stale } = useLive((live) => ({ fix: live.lastFix, stale: !liveFix(live) }))
  const way = fix ? wayTo(fix, place) : {}
  const isStrip = kind === 'strip'
  const light = isStrip && way.etaMs && !way.landed ? daylightWarning(place, way.etaMs) : null

  const rowSize = Math.min(56, Math.max(36, Math.round(width / 9.5)))
  const size = tall ? TALL_SIZE : rowSize
  const [arrow, ...main] = tall
    ? columns(2 * width, [1, 1, 1, 1])
    : columns(width, [15, 26, 28, 31])
  const lesser = columns(width, isStrip ? [27, 33, 40] : [25, 38, 37]).map((column) => ({
    size: rowSize * (tall ? 0.76 : 0.65),
    width: column,
  }))
  const orUnknown = (isKnown, figure, unit) =>
    isKnown ? { figure, unit } : { figure: DASH, unit: t('unknown') }
  const runway = isStrip && format.runway(place)

  return (
    <StaleContext value={stale}>
      <View className='flex-row flex-wrap justify-between gap-y-2'>
        <TurnCue turnDeg={way.turnDeg} size={size} width={arrow} />
        <Readout
          testID='bearing'
          label={t('way.bearing')}
          {...(way.arrived
            ? { figure: t(`way.arrived.${kind}`) }
            : { figure: format.direction(way.bearingDeg, fix), unit: format.north })}
          size={size}
          width={main[0] - GAP}
        />
        <Readout
          testID='distance'
          label={t('way.distance')}
          figure={format.figure('distance', way.distanceM)}
          unit={format.unit('distance')}
          size={size}
          width={main[1] - GAP}
        />
        <Readout
          testID='to-go'
          label={t('way.toGo')}
          parts={format.durationParts(way.secondsToGo)}
          size={size}
          width={main[2]}
        />
      </View>
      {light && (
        <Caution
          icon={light.kind === 'dark' ? 'moon' : 'partly-sunny'}
          text={t(`way.${light.kind}`, { time: timeOfDay(light.sunsetMs) })}
        />
      )}
      {isStrip && children}
      <View className='flex-row'>
        <Readout testID='eta' label={t('way.eta')} figure={timeOfDay(way.etaMs)} {...lesser[0]} />
        {isStrip ? (
          <>
            <Readout
              testID='above-strip'
              label={t('way.above')}
              {...orUnknown(
                place.elevationFt !== null,
                format.figure('height', way.aboveFt),
                format.unit('height')
              )}
              {...lesser[1]}
            />
            <Readout
              testID='runway-directions'
              label={t('way.runway')}
              {...orUnknown(runway, runway, format.north)}
              {...lesser[2]}
            />
          </>
        ) : (
          <>
            <Readout
              testID='pass-direction'
              label={t(`way.direction.${kind}`)}
              figure={format.direction(place.headingDeg, place)}
              unit={format.north}
              {...lesser[1]}
            />
            {children}
          </>
        )}
      </View>
      {place.note ? (
        <Text variant='caption' tone='white' numberOfLines={3} maxFontSizeMultiplier={1.2}>
          {place.note}
        </Text>
      ) : null}
    </StaleContext>
  )
}
