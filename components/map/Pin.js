import { memo } from 'react'
import { View } from 'react-native'
import Icon from '../Icon.js'
import Text from '../Text.js'

/** A round marker with an icon or a letter. It is magenta when it is the `way` to go. */
export default memo(function Pin({ icon, letter, way }) {
  return (
    <View
      className={`h-8 w-8 items-center justify-center rounded-full border-2 border-black ${way ? 'bg-way' : 'bg-white'}`}
    >
      {icon ? (
        <Icon name={icon} size={17} tone='black' />
      ) : (
        <Text variant='heading' tone='black' maxFontSizeMultiplier={1}>
          {letter}
        </Text>
      )}
    </View>
  )
})
