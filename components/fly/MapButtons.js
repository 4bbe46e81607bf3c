import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelect } from '../../stores/hooks.js'
import Button from '../Button.js'
import touch from '../touch.js'

/** The buttons at the top of the map. Only those that are `named` have room for their names. */
export default function MapButtons({ actions, named, withRefill }) {
  const { t } = useTranslation('fly')
  const count = useSelect('snapshots', ({ snapshots }) => snapshots.length)
  const text = (label) => ({ label, title: named ? label : undefined })
  return (
    <View className='ml-auto flex-row gap-2 self-start' style={touch.childrenOnly}>
      {actions.openSnapshots && (
        <Button
          kind='overlay'
          icon='bookmarks'
          label={t('snapshots.counted', { count })}
          title={named ? t('snapshots.counted', { count }) : String(count)}
          onPress={actions.openSnapshots}
        />
      )}
      {withRefill && (
        <Button
          kind='overlay'
          icon='water'
          {...text(t('panel:load.refilled'))}
          onPress={actions.refill}
        />
      )}
      {actions.toggleSimulator && (
        <Button
          kind='simulator'
          icon='airplane'
          {...text(t('connection:simulator'))}
          onPress={actions.toggleSimulator}
        />
      )}
    </View>
  )
}
