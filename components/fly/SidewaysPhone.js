import clamp from 'lodash/clamp.js'
import { View } from 'react-native'
import Banners from '../Banners.js'
import Gauge from '../panel/Gauge.js'
import PhonePanel from '../panel/PhonePanel.js'
import Trend from '../panel/Trend.js'
import HomeChip from '../strips/HomeChip.js'
import WayCard from '../strips/WayCard.js'
import FlyMap from './FlyMap.js'
import Lightbar from './Lightbar.js'
import LineChip from './LineChip.js'
import LoadWarning from './LoadWarning.js'
import MapButtons from './MapButtons.js'
import PhoneTopBar from './PhoneTopBar.js'
import Rail from './Rail.js'

const RAIL_WIDTH = 72
const ROOMY_HEIGHT = 356

/** The panel keeps its two rows and stands beside the map, which keeps the screen's height. */
export default function SidewaysPhone({ width, height, actions, map, panel, hasTarget }) {
  const sideWidth = Math.round(clamp(width * 0.45, 316, 390))
  const roomy = height >= ROOMY_HEIGHT
  return (
    <View className='flex-1 flex-row'>
      <View style={{ width: RAIL_WIDTH }}>
        <Rail actions={actions} />
      </View>
      <View className='flex-1'>
        <PhoneTopBar actions={actions} width={width - RAIL_WIDTH - sideWidth} />
        <Lightbar className='-mt-1' />
        <FlyMap {...map}>
          <Banners />
          {!map.drawer && <LoadWarning />}
          {roomy && !hasTarget && !map.drawer && <HomeChip onPress={actions.goToStrip} />}
        </FlyMap>
      </View>
      <View style={{ width: sideWidth }}>
        <View className={`flex-1 px-1 ${roomy ? 'py-1' : 'pb-px'}`}>
          {!panel.expanded && hasTarget && (
            <WayCard
              room={roomy ? 'usual' : 'tight'}
              width={sideWidth - 8}
              actions={actions}
              viewpoint={map.viewpoint}
            />
          )}
          {!panel.expanded && !hasTarget && (
            <View className='flex-1 justify-evenly px-1'>
              <View className='flex-row gap-2'>
                {actions.snapshot && <LineChip />}
                <MapButtons actions={actions} />
              </View>
              <Gauge width={sideWidth - 16} />
              {roomy && <Trend width={sideWidth - 16} height={56} />}
            </View>
          )}
        </View>
        <PhonePanel width={sideWidth} actions={actions} {...panel} />
      </View>
    </View>
  )
}
