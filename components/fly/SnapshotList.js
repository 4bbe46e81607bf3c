import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useApp, useFormat, useSelect } from '../../stores/hooks.js'
import { fixed } from '../../utils/figures.js'
import Button from '../Button.js'
import Card from '../Card.js'
import EmptyState from '../EmptyState.js'
import Text from '../Text.js'

export default function SnapshotList({ onResumed }) {
  const { t } = useTranslation('fly', { keyPrefix: 'snapshots' })
  const { snapshots: store } = useApp()
  const format = useFormat()
  const snapshots = useSelect('snapshots', (state) => state.snapshots)
  if (!snapshots.length)
    return <EmptyState icon='bookmark-outline' title={t('empty')} text={t('emptyHint')} />

  return snapshots.map((snapshot) => (
    <Card key={snapshot.id} testID='snapshot' className='flex-row items-center'>
      <View className='flex-1'>
        <Text variant='heading'>{t('swath', { swath: fixed(snapshot.swathIndex) })}</Text>
        <Text variant='caption'>
          {format.moment(snapshot.takenAt)} · {format.amount('area', snapshot.appliedAreaHa)}
        </Text>
      </View>
      <Button
        kind='primary'
        title={t('resume')}
        onPress={() => {
          store.resume(snapshot)
          onResumed()
        }}
      />
    </Card>
  ))
}
