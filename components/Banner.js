import { Pressable, View } from 'react-native'
import Icon from './Icon.js'
import Text from './Text.js'

/** A fault in red, or a `caution` in orange. */
export default function Banner({ icon, title, detail, caution, onPress }) {
  const tone = caution ? 'black' : 'white'
  const banner = (
    <View
      role='alert'
      className={`min-h-14 flex-row items-center gap-2.5 rounded-lg px-3 py-1 ${caution ? 'bg-caution' : 'bg-fault'}`}
    >
      <Icon name={icon} size={26} tone={tone} />
      <View className='flex-1'>
        <Text variant='title' tone={tone} maxFontSizeMultiplier={1}>
          {title}
        </Text>
        <Text variant='caption' tone={tone} maxFontSizeMultiplier={1}>
          {detail}
        </Text>
      </View>
    </View>
  )
  if (!onPress) return banner
  return (
    <Pressable role='button' onPress={onPress} className='active:opacity-60'>
      {banner}
    </Pressable>
  )
}
