import { View } from 'react-native'
import Text from './Text.js'

const FILLS = {
  plain: 'bg-control',
  good: 'bg-action',
  done: 'bg-white',
  simulator: 'bg-simulator',
}

export default function Tag({ text, kind = 'plain' }) {
  const tone = kind === 'simulator' || kind === 'done' ? 'black' : 'white'
  return (
    <View className={`rounded px-1.5 py-0.5 ${FILLS[kind]}`}>
      <Text variant='tag' tone={tone} maxFontSizeMultiplier={1.1}>
        {text}
      </Text>
    </View>
  )
}
