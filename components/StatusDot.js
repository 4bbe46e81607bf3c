import { View } from 'react-native'

const FILLS = { live: 'bg-good', connecting: 'bg-caution', lost: 'bg-red-500', idle: 'bg-red-500' }

export default function StatusDot({ phase }) {
  return <View className={`h-3 w-3 rounded-full ${FILLS[phase]}`} />
}
