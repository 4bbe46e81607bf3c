import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { wayTo } from '../../flight/way.js'
import { useFormat } from '../../stores/hooks.js'
import Icon from '../Icon.js'
import Tag from '../Tag.js'
import Text from '../Text.js'
import TurnArrow from './TurnArrow.js'
import { bearingAndTime, runwayAndElevation } from './wayText.js'

export default function StripRow({ strip, fix, isHome, onPress }) {
  const { t } = useTranslation()
  const format = useFormat()
  const way = fix && wayTo(fix, strip)
  return (
    <Pressable
      testID='strip-row'
      role='button'
      onPress={() => onPress(strip)}
      className='min-h-16 flex-row items-center gap-3 rounded-xl bg-zinc-700/60 px-3 py-2 active:opacity-60'
    >
      <TurnArrow turnDeg={way?.turnDeg} size={26} tone={isHome ? 'way' : 'white'} />
      <View className='flex-1 items-start gap-0.5'>
        <View className='max-w-full flex-row items-center gap-1.5'>
          <Text variant='heading' numberOfLines={2} className='shrink'>
            {strip.name}
          </Text>
          {isHome && <Icon name='home' size={17} tone='way' />}
        </View>
        <Text variant='caption'>{runwayAndElevation(t, format, strip)}</Text>
        {strip.simulated && <Tag kind='simulator' text={t('simulated')} />}
      </View>
      {way && (
        <View className='items-end'>
          <Text variant='figure' style={{ fontSize: 24 }}>
            {format.figure('distance', way.distanceM)}
            <Text variant='caption'> {format.unit('distance')}</Text>
          </Text>
          <Text variant='caption'>{bearingAndTime(t, format, way, fix)}</Text>
        </View>
      )}
    </Pressable>
  )
}
