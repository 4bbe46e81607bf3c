import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { daylightWarning } from '../../flight/daylight.js'
import { wayTo } from '../../flight/way.js'
import { useFormat, useLive } from '../../stores/hooks.js'
import { liveFix } from '../../stores/live.js'
import { DASH, timeOfDay } from '../../utils/figures.js'
import Icon from '../Icon.js'
import { columns } from '../panel/columns.js'
import Readout, { StaleContext } from '../panel/Readout.js'
import Text from '../Text.js'
import useAge from '../useAge.js'
import TurnArrow from './TurnArrow.js'
import { turnText } from './wayText.js'

const GAP = 5

function Caution({ icon, text }) {
  return (
    <View role='alert' className='flex-row items-center gap-1.5 rounded bg-caution px-2 py-0.5'>
      <Icon name={icon} size={16} tone='black' />
      <Text variant='strong' tone='black' allowFontScaling={false} className='shrink'>
        {text}
      </Text>
    </View>
  )
}

/**
 * The way to a `place` of some `kind`, from the last fix. Figures that are old are dimmed.
 * `children` are buttons: under a strip's main figures, or beside a point's lesser ones.
 */
export default function WayFigures({ kind, place, width, children }) {
  const { t } = useTranslation('strips')
  const format = useFormat()
  const { fix, stale } = useLive((live) => ({ fix: live.lastFix, stale: !liveFix(live) }))
  const age = useAge(fix && stale ? fix.rxMs : null)
  const way = fix ? wayTo(fix, place) : {}
  const isStrip = kind === 'strip'
  const light = isStrip && way.etaMs && !way.landed ? daylightWarning(place, way.etaMs) : null

  const size = Math.min(56, Math.max(36, Math.round(width / 9.5)))
  const [arrow, ...main] = columns(width, [15, 26, 28, 31])
  const lesser = columns(width, isStrip ? [27, 33, 40] : [25, 38, 37]).map((column) => ({
    size: size * 0.65,
    width: column,
  }))
  const tone = stale ? 'stale' : 'way'
  const orUnknown = (isKnown, figure, unit) =>
    isKnown ? { figure, unit } : { figure: DASH, unit: t('unknown') }
  const runway = isStrip && format.runway(place)

  return (
    <StaleContext value={stale}>
      <View className='flex-row justify-between'>
        <View className='items-center justify-end pr-1' style={{ width: arrow }}>
          <TurnArrow turnDeg={way.turnDeg} size={size} tone={tone} />
          <Text
            testID='turn'
            variant='strong'
            tone={tone}
            numberOfLines={1}
            allowFontScaling={false}
            style={{ fontSize: Math.floor(arrow * 0.3) }}
          >
            {turnText(t, way.turnDeg)}
          </Text>
        </View>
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
      {stale && <Caution icon='time' text={age ? t('way.old', { age }) : t('way.noPosition')} />}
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
