import { View } from 'react-native'
import Banners from '../Banners.js'
import PhonePanel from '../panel/PhonePanel.js'
import HomeChip from '../strips/HomeChip.js'
import WayCard from '../strips/WayCard.js'
import touch from '../touch.js'
import FlyMap from './FlyMap.js'
import Lightbar from './Lightbar.js'
import LineChip from './LineChip.js'
import LoadWarning from './LoadWarning.js'
import MapButtons from './MapButtons.js'
import PhoneTopBar from './PhoneTopBar.js'
import Rail from './Rail.js'

// On a shorter screen the map holds one thing at a time.
const ROOMY_HEIGHT = 700

export default function UprightPhone({ width, height, actions, map, panel, hasTarget }) {
  const roomy = height >= ROOMY_HEIGHT
  const showCues = !panel.expanded && !(map.drawer && (hasTarget || !roomy))
  return (
    <View className='flex-1'>
      <PhoneTopBar actions={actions} width={width} />
      <Lightbar className='-mt-1' />
      <View className='min-h-[84px] flex-1'>
        <FlyMap {...map}>
          {showCues && hasTarget && (
            <WayCard width={width - 16} actions={actions} viewpoint={map.viewpoint} />
          )}
          {showCues && !hasTarget && (
            <View className='flex-row gap-2' style={touch.childrenOnly}>
              {actions.snapshot && <LineChip />}
              <MapButtons actions={actions} />
            </View>
          )}
          <Banners />
          {showCues && !hasTarget && <LoadWarning />}
          {showCues && !hasTarget && roomy && !map.drawer && (
            <HomeChip onPress={actions.goToStrip} />
          )}
        </FlyMap>
      </View>
      <View className='flex-row py-0.5'>
        <Rail actions={actions} />
      </View>
      <PhonePanel width={width} actions={actions} {...panel} />
    </View>
  )
}
