import { View } from 'react-native'
import Text from './Text.js'

export default function Progress({ label, share }) {
  const percent = Math.round(share * 100)
  return (
    <View className='w-full gap-2 py-2'>
      <Text variant='caption'>{label}</Text>
      <View
        role='progressbar'
        aria-label={label}
        aria-valuenow={percent}
        className='h-2 overflow-hidden rounded-full bg-control'
      >
        <View className='h-2 bg-white' style={{ width: `${percent}%` }} />
      </View>
    </View>
  )
}
