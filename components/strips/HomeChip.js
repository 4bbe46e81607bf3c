import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { wayTo } from '../../flight/way.js'
import { useFormat, useLive, useSelect } from '../../stores/hooks.js'
import { liveFix } from '../../stores/live.js'
import Icon from '../Icon.js'
import Text from '../Text.js'
import TurnArrow from './TurnArrow.js'
import { bearingAndTime } from './wayText.js'

/** The way home at a glance, while spray is off. */
export default function HomeChip({ onPress }) {
  const { t } = useTranslation('strips')
  const format = useFormat()
  const home = useSelect('strips', (strips) => strips.home)
  const fix = useLive((live) => (home && !live.sample?.sprayOn ? liveFix(live) : null))
  if (!fix) return null
  const way = wayTo(fix, home)
  return (
    <Pressable
      testID='home-chip'
      role='button'
      onPress={onPress}
      className='h-14 flex-row items-center gap-2 self-start rounded-lg bg-panel/95 px-2.5 active:opacity-60'
    >
      <TurnArrow turnDeg={way.turnDeg} size={26} tone='way' />
      <View>
        <View className='flex-row items-center gap-1.5'>
          <Icon name='home' size={15} tone='way' />
          <Text variant='heading' allowFontScaling={false}>
            {t('homeChip', { distance: format.amount('distance', way.distanceM) })}
          </Text>
        </View>
        <Text variant='caption' allowFontScaling={false}>
          {bearingAndTime(t, format, way, fix)}
        </Text>
      </View>
    </Pressable>
  )
}
