import { View } from 'react-native'
import Text from './Text.js'

export default function Card({ title, className = '', children, ...props }) {
  return (
    <View className={`gap-3 rounded-xl bg-zinc-700/60 p-3.5 ${className}`} {...props}>
      {title ? (
        <Text variant='heading' role='heading'>
          {title}
        </Text>
      ) : null}
      {children}
    </View>
  )
}
