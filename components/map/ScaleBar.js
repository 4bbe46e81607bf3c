import { memo } from 'react'
import { View } from 'react-native'
import { useFormat } from '../../stores/hooks.js'
import Text from '../Text.js'
import touch from '../touch.js'

export const SCALE_WIDTH = 100

export default memo(function ScaleBar({ metresPerPoint }) {
  const format = useFormat()
  const longestM = SCALE_WIDTH * metresPerPoint
  const quantity = format.toShown('distance', longestM) >= 1 ? 'distance' : 'length'
  const longest = format.toShown(quantity, longestM)
  const decade = 10 ** Math.floor(Math.log10(longest))
  const lengthM = format.toStored(
    quantity,
    decade * ([5, 2].find((n) => n * decade <= longest) ?? 1)
  )
  return (
    <View
      testID='map-scale'
      className='items-start rounded bg-black/70 px-1.5 pb-1.5'
      style={touch.none}
    >
      <Text variant='caption' tone='white' maxFontSizeMultiplier={1}>
        {format.chosen(quantity, lengthM)}
      </Text>
      <View
        className='h-1.5 border-2 border-t-0 border-white'
        style={{ width: lengthM / metresPerPoint }}
      />
    </View>
  )
})
