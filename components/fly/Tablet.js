import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelect } from '../../stores/hooks.js'
import Banners from '../Banners.js'
import Button from '../Button.js'
import TabletPanel from '../panel/TabletPanel.js'
import RailButton from '../RailButton.js'
import SimulatorBadge from '../SimulatorBadge.js'
import HomeChip from '../strips/HomeChip.js'
import WayCard from '../strips/WayCard.js'
import Text from '../Text.js'
import touch from '../touch.js'
import FlyMap from './FlyMap.js'
import Lightbar from './Lightbar.js'
import LinkStatus from './LinkStatus.js'
import LoadWarning from './LoadWarning.js'
import MapButtons from './MapButtons.js'
import Rail from './Rail.js'

const RAIL_WIDTH = 88
const CARD_WIDTH = 420
// From this width the lightbar fits in the top bar, and the way to a strip beside the map.
const WIDE = 860
const TALL = 720

export default function Tablet({ width, height, actions, map, hasTarget }) {
  const { t } = useTranslation()
  const jobName = useSelect('flight', ({ job }) => job?.name)
  const inner = width - RAIL_WIDTH
  const wide = inner >= WIDE
  const card = { actions, viewpoint: map.viewpoint }
  return (
    <View className='flex-1 flex-row'>
      <View style={{ width: RAIL_WIDTH }}>
        <Button kind='bare' icon='chevron-back' label={t('back')} onPress={actions.back} />
        <Rail actions={actions} />
        <RailButton icon='ellipsis-horizontal' title={t('more')} onPress={actions.openMenu} />
      </View>
      <View className='flex-1'>
        <View className='h-14 flex-row items-center gap-3 px-3'>
          <Text
            variant='heading'
            role='heading'
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            className='flex-1'
          >
            {jobName ?? t('fly:noJob')}
          </Text>
          {wide && <Lightbar className='w-[44%]' />}
          <View className={`flex-row items-center justify-end gap-2 ${wide ? 'flex-1' : ''}`}>
            <LinkStatus className='shrink' />
            <SimulatorBadge />
          </View>
        </View>
        {!wide && <Lightbar className='mb-1' />}
        <View className='flex-1 flex-row gap-2'>
          {hasTarget && wide && (
            <WayCard width={CARD_WIDTH} room={height >= TALL ? 'tall' : 'usual'} {...card} />
          )}
          <FlyMap {...map}>
            {hasTarget && !wide && !map.drawer && <WayCard width={inner - 16} {...card} />}
            <View className='flex-row gap-2' style={touch.childrenOnly}>
              {!hasTarget && <HomeChip onPress={actions.goToStrip} />}
              <MapButtons actions={actions} named={inner >= 720} withRefill />
            </View>
            <Banners />
            <LoadWarning />
          </FlyMap>
        </View>
        <TabletPanel width={inner - 8} actions={actions} />
      </View>
    </View>
  )
}
