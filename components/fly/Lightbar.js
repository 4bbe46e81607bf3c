import range from 'lodash/range.js'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { LEDS_PER_SIDE } from '../../flight/guidance.js'
import { useLive, useSelect } from '../../stores/hooks.js'
import palette from '../palette.json'

const PLACES = range(-LEDS_PER_SIDE, LEDS_PER_SIDE + 1)
const led = (backgroundColor, height = 16) => ({
  flex: 1,
  height,
  borderRadius: 3,
  backgroundColor,
})
const LEDS = StyleSheet.create({
  off: led(palette.card),
  lit: led(palette.caution),
  middle: led(palette.white, 24),
  middleOff: led(palette.control, 24),
})

const Led = memo(function Led({ look }) {
  return <View style={LEDS[look]} />
})

/** The unit's lightbar, repeated. On the way to a strip it dims, so that only one cue steers. */
export default function Lightbar({ className = '' }) {
  const { t } = useTranslation('fly')
  const hasTarget = useSelect('destination', ({ target }) => target !== null)
  const { turn, count, dimmed } = useLive(({ reading, sample, lost }) => ({
    turn: lost ? null : reading?.turn,
    count: reading?.leds,
    dimmed: hasTarget && !sample?.sprayOn,
  }))
  const isLit = (place) => turn === (place < 0 ? 'L' : 'R') && Math.abs(place) <= count
  const look = (place) => (place ? (isLit(place) ? 'lit' : 'off') : turn ? 'middle' : 'middleOff')
  return (
    <View
      testID='lightbar'
      role='img'
      aria-label={t(`lightbar.${turn ? (count ? turn : 'onLine') : 'off'}`, { count })}
      className={`h-8 flex-row items-center gap-0.5 px-2 ${className}`}
      style={{ opacity: dimmed ? 0.25 : 1 }}
    >
      {PLACES.map((place) => (
        <Led key={place} look={look(place)} />
      ))}
    </View>
  )
}
