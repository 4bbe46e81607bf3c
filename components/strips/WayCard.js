import { useTranslation } from 'react-i18next'
import { Pressable, ScrollView, View } from 'react-native'
import { wayTo } from '../../flight/way.js'
import { useApp, useLive, useSelect } from '../../stores/hooks.js'
import { fixed } from '../../utils/figures.js'
import Button from '../Button.js'
import Icon from '../Icon.js'
import Text from '../Text.js'
import FixAge from './FixAge.js'
import WayFigures from './WayFigures.js'

const PADDING = 10
const ROOMS = {
  tight: { header: '', gap: 2, button: { style: { minHeight: 40 }, hitSlop: { bottom: 16 } } },
  usual: { header: '-mb-1.5', gap: 6 },
  tall: { header: '', gap: 12 },
}
const ICONS = { strip: 'flag', snapshot: 'bookmark', lastFlow: 'water' }

/** Refilled and Resume on the ground at a strip, or the choice between a snapshot's two points. */
function Offers({ target: { kind, place, snapshot }, actions }) {
  const { t } = useTranslation('strips')
  const { destination, snapshots } = useApp()
  const landed = useLive(
    ({ lastFix }) => kind === 'strip' && lastFix !== null && wayTo(lastFix, place).landed
  )
  if (landed) {
    return (
      <View className='flex-row gap-2'>
        <Button
          className='flex-1'
          icon='water'
          title={t('panel:load.refilled')}
          onPress={actions.refill}
        />
        {actions.snapshot && (
          <Button
            className='flex-1'
            kind='primary'
            icon='play'
            title={t('fly:snapshots.resume')}
            onPress={snapshots.resumeLatest}
          />
        )}
      </View>
    )
  }
  if (!snapshot?.lastFlow || snapshot.lat === null) return null
  const other = kind === 'snapshot' ? 'lastFlow' : 'snapshot'
  return (
    <Button
      className='flex-1'
      title={t(`way.leadTo.${other}`)}
      onPress={() => destination.goTo(other, snapshot.id)}
    />
  )
}

/** `room` is the height that it has: 'tight', 'usual' or 'tall'. */
export default function WayCard({ width, room = 'usual', actions, viewpoint }) {
  const { t } = useTranslation('strips')
  const { destination } = useApp()
  const target = useSelect('destination', (state) => state.target)
  const homeId = useSelect('strips', ({ home }) => home?.id)
  if (!target) return null

  const { kind, place } = target
  const { header, gap, button } = ROOMS[room]
  const title = place.name ?? t(`way.title.${kind}`, { swath: fixed(place.swathIndex) })
  return (
    <View
      testID='way-card'
      className='shrink overflow-hidden rounded-xl bg-panel'
      style={{ width }}
    >
      <View className={`z-10 flex-row ${header}`}>
        <Pressable
          role='button'
          aria-label={t('way.choose', { title })}
          onPress={actions.chooseStrip}
          className='flex-1 justify-center pl-3 active:opacity-60'
        >
          <View className='flex-row items-center gap-2'>
            <Icon
              name={kind === 'strip' && place.id === homeId ? 'home' : ICONS[kind]}
              tone='way'
            />
            <Text variant='heading' numberOfLines={1} allowFontScaling={false} className='shrink'>
              {title}
            </Text>
            <Icon name='chevron-down' size={18} />
          </View>
          <FixAge />
        </Pressable>
        <Button
          kind='bare'
          icon='scan'
          label={t('way.fit')}
          onPress={viewpoint.frame}
          {...button}
        />
        <Button
          kind='bare'
          icon='close'
          label={t('way.stop')}
          onPress={destination.stop}
          {...button}
        />
      </View>
      <ScrollView contentContainerStyle={{ paddingHorizontal: PADDING, paddingBottom: gap, gap }}>
        <WayFigures kind={kind} place={place} width={width - 2 * PADDING} tall={room === 'tall'}>
          <Offers target={target} actions={actions} />
        </WayFigures>
      </ScrollView>
    </View>
  )
}
