import clamp from 'lodash/clamp.js'
import range from 'lodash/range.js'
import { memo, useContext } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormat, useLive } from '../../stores/hooks.js'
import { wrap180, wrap360 } from '../../utils/angles.js'
import { compass } from '../../utils/figures.js'
import Arrow from '../svg/Arrow.js'
import Text from '../Text.js'
import { StaleContext } from './Readout.js'

const POINTS_PER_DEG = 4.4
const LABEL_DEG = 10
const LABEL_WIDTH = 24
const MARKER = 16

const Scale = memo(function Scale({ middleDeg, width, tone }) {
  const reachDeg = Math.ceil(width / 2 / POINTS_PER_DEG / LABEL_DEG) * LABEL_DEG
  // A label that the edge could cut is left off, since "220" would read as "20".
  const labelledDeg = (width - LABEL_WIDTH) / 2 / POINTS_PER_DEG - LABEL_DEG / 2
  return range(middleDeg - reachDeg, middleDeg + reachDeg + 1, LABEL_DEG).map((deg) => (
    <View
      key={wrap360(deg)}
      className='absolute w-10 items-center'
      style={{ left: (deg - middleDeg) * POINTS_PER_DEG - 20 }}
    >
      <View className='mt-2 h-2.5 w-0.5 bg-line' />
      {Math.abs(deg - middleDeg) <= labelledDeg && (
        <Text variant='label' tone={tone} allowFontScaling={false}>
          {compass(deg)}
        </Text>
      )}
    </View>
  ))
})

/** The scale slides under a fixed mark. The blue marker is the swath's course. */
export default function HeadingTape({ width }) {
  const { t } = useTranslation('panel')
  const format = useFormat()
  const stale = useContext(StaleContext)
  const { headingDeg, offCourseDeg, course } = useLive(({ sample, reading }) => {
    if (!Number.isFinite(sample?.headingDeg)) return {}
    return {
      headingDeg: format.fromTrue(sample.headingDeg, sample),
      offCourseDeg: wrap180(reading.courseDeg - sample.headingDeg),
      course: reading.courseDeg === null ? null : format.direction(reading.courseDeg, sample),
    }
  })
  const middleDeg = Math.round(headingDeg / LABEL_DEG) * LABEL_DEG
  const edge = (width - MARKER) / 2
  const markerX = clamp(offCourseDeg * POINTS_PER_DEG, -edge, edge)

  return (
    <View testID='heading-tape' className='h-9 overflow-hidden rounded bg-ground' style={{ width }}>
      {headingDeg !== undefined && (
        <View
          aria-hidden
          style={{
            transform: [{ translateX: width / 2 + (middleDeg - headingDeg) * POINTS_PER_DEG }],
          }}
        >
          <Scale middleDeg={middleDeg} width={width} tone={stale ? 'stale' : 'caption'} />
        </View>
      )}
      {course ? (
        <View className='absolute' style={{ transform: [{ translateX: edge + markerX }] }}>
          <Arrow
            shape='triangle'
            size={MARKER}
            tone={stale ? 'stale' : 'swath'}
            turnDeg={Math.abs(markerX) < edge ? 180 : 90 * Math.sign(markerX)}
            label={t('course', { course: course + format.north })}
          />
        </View>
      ) : null}
      <View className='absolute h-[19px] w-0.5 bg-white' style={{ left: width / 2 - 1 }} />
    </View>
  )
}
