import { View } from 'react-native'
import Icon from '../Icon.js'
import Text from '../Text.js'

export default function Caution({ icon, text }) {
  return (
    <View role='alert' className='flex-row items-center gap-1 self-start rounded bg-caution px-1.5'>
      <Icon name={icon} size={14} tone='black' />
      <Text
        variant='strong'
        tone='black'
        allowFontScaling={false}
        className='shrink'
        style={{ fontSize: 15 }}
      >
        {text}
      </Text>
    </View>
  )
}
