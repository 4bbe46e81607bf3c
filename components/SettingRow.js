import { View } from 'react-native'
import Hint from './Hint.js'
import Text from './Text.js'

/** A label on the left and its control on the right, or beneath when there is no room. */
export default function SettingRow({ label, hint, children }) {
  return (
    <View className='min-h-12 flex-row flex-wrap items-center justify-end gap-2'>
      <View className={`flex-1 ${hint ? 'min-w-24' : 'min-w-[72px]'}`}>
        <Text variant='strong'>{label}</Text>
        <Hint text={hint} />
      </View>
      <View className='max-w-full'>{children}</View>
    </View>
  )
}
