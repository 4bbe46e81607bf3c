import { memo } from 'react'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import palette from '../palette.json'

const SHAPES = {
  arrow: 'M12 1 21 12H15.2V23H8.8V12H3Z',
  triangle: 'M12 2 23 21H1Z',
}

const Shape = memo(function Shape({ shape, size, tone }) {
  return (
    <Svg width={size} height={size} viewBox='0 0 24 24'>
      <Path d={SHAPES[shape]} fill={palette[tone]} />
    </Svg>
  )
})

/** Points `turnDeg` to the right of straight up. The view turns, so the drawing is never repainted. */
export default function Arrow({ turnDeg, shape = 'arrow', size, tone = 'white', label }) {
  return (
    <View
      role='img'
      aria-label={label}
      aria-hidden={!label}
      style={{ transform: [{ rotate: `${turnDeg}deg` }] }}
    >
      <Shape shape={shape} size={size} tone={tone} />
    </View>
  )
}
