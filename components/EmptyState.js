import { View } from 'react-native'
import Icon from './Icon.js'
import Text from './Text.js'

export default function EmptyState({ icon, title, text, children }) {
  return (
    <View className='w-full max-w-sm grow items-center justify-center gap-2 self-center p-3'>
      <Icon name={icon} size={44} tone='line' />
      <Text variant='title' role='heading' className='text-center'>
        {title}
      </Text>
      <Text tone='caption' className='text-center'>
        {text}
      </Text>
      {children ? <View className='w-full gap-2 pt-2'>{children}</View> : null}
    </View>
  )
}
