import orderBy from 'lodash/orderBy.js'
import { useTranslation } from 'react-i18next'
import { FlatList, Pressable, View } from 'react-native'
import Button from '../components/Button.js'
import StatusCard from '../components/connection/StatusCard.js'
import EmptyState from '../components/EmptyState.js'
import Icon from '../components/Icon.js'
import JobCard from '../components/jobs/JobCard.js'
import useJobActions from '../components/jobs/useJobActions.js'
import { COLUMN } from '../components/Page.js'
import Screen from '../components/Screen.js'
import Text from '../components/Text.js'
import useDialog from '../components/useDialog.js'
import { useApp, useSelect } from '../stores/hooks.js'

const PLACES = [
  ['Strips', 'flag', 'strips:title'],
  ['Logs', 'document-text', 'logs:title'],
  ['Diagnostics', 'terminal', 'diagnostics:title'],
  ['Settings', 'settings', 'settings:title'],
]

export default function JobsScreen({ navigation }) {
  const { t } = useTranslation('jobs')
  const { simulator } = useApp().services
  const jobs = useSelect('jobs', (state) => state.jobs)
  const dialog = useDialog()
  const actions = useJobActions(dialog)

  function flyDemo() {
    simulator.flyDemo()
    navigation.navigate('Fly')
  }

  const create = (
    <Button
      kind='primary'
      icon='add'
      title={t('create')}
      onPress={() => navigation.navigate('JobEditor')}
    />
  )
  const header = (
    <View className='gap-3'>
      <Pressable
        role='button'
        aria-label={t('connection:title')}
        onPress={() => navigation.navigate('Connection')}
        className='active:opacity-60'
      >
        <StatusCard>
          <Icon name='chevron-forward' />
        </StatusCard>
      </Pressable>
      {jobs.length > 0 && (
        <View className='flex-row items-center justify-between'>
          <Text variant='title' role='heading'>
            {t('title')}
          </Text>
          {create}
        </View>
      )}
    </View>
  )
  const empty = (
    <EmptyState icon='map-outline' title={t('empty')} text={t('emptyHint')}>
      {create}
      {simulator && (
        <Button kind='simulator' icon='airplane' title={t('simulator:demo')} onPress={flyDemo} />
      )}
    </EmptyState>
  )
  const wordmark = (
    <Text
      variant='figure'
      role='heading'
      allowFontScaling={false}
      className='flex-1 pl-3.5 text-[24px] tracking-[3px]'
    >
      {t('common:appName')}
    </Text>
  )
  const footer = PLACES.map(([screen, icon, title]) => (
    <Button
      key={screen}
      className='grow basis-[45%] min-[560px]:basis-[20%]'
      kind='quiet'
      icon={icon}
      title={t(title)}
      onPress={() => navigation.navigate(screen)}
    />
  ))

  return (
    <Screen masthead={wordmark} footer={footer}>
      <FlatList
        {...COLUMN}
        data={orderBy(jobs, 'updatedAt', 'desc')}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        renderItem={({ item }) => <JobCard job={item} actions={actions} />}
      />
      {dialog.element}
    </Screen>
  )
}
