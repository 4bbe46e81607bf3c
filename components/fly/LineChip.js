import { View } from 'react-native'
import CrossTrack from '../panel/CrossTrack.js'
import Swath from '../panel/Swath.js'

/** Cross-track error and swath, which a phone's two rows have no room for. */
export default function LineChip() {
  return (
    <View className='h-14 flex-row items-center self-start rounded-lg bg-panel/95 pl-2'>
      <CrossTrack size={28} width={102} />
      <Swath size={28} width={52} />
    </View>
  )
}
