import groupBy from 'lodash/groupBy.js'
import orderBy from 'lodash/orderBy.js'
import { useTranslation } from 'react-i18next'
import { SectionList, View } from 'react-native'
import Button from '../components/Button.js'
import Card from '../components/Card.js'
import EmptyState from '../components/EmptyState.js'
import Loaded from '../components/Loaded.js'
import { COLUMN } from '../components/Page.js'
import Screen from '../components/Screen.js'
import Tag from '../components/Tag.js'
import Text from '../components/Text.js'
import useDialog from '../components/useDialog.js'
import useExport from '../components/useExport.js'
import useLoaded from '../components/useLoaded.js'
import { logCsv, logKml } from '../formats/writeLog.js'
import { useApp, useFormat } from '../stores/hooks.js'

export default function LogsScreen({ navigation }) {
  const { t } = useTranslation('logs')
  const { jobs, records } = useApp()
  const format = useFormat()
  const dialog = useDialog()
  const exporter = useExport()
  const loaded = useLoaded(records.logs)

  const byJob = (logs) =>
    Object.entries(groupBy(orderBy(logs, 'startedAt', 'desc'), 'jobId'))
      .map(([jobId, data]) => ({ key: jobId, job: jobs.find(jobId), data }))
      .filter((section) => section.job)

  function chooseExport(log) {
    const exportAs = (title, write) => ({
      icon: 'share-outline',
      title: t(title),
      run: () => exporter.run(async (onProgress) => write(await records.log(log.id), onProgress)),
    })
    dialog.open({
      title: format.moment(log.startedAt),
      actions: [exportAs('csv', logCsv), exportAs('asKml', logKml)],
    })
  }

  const renderLog = ({ item: log }) => (
    <Card testID='log' className='flex-row items-center'>
      <View className='flex-1 items-start gap-0.5'>
        <Text variant='strong'>{format.moment(log.startedAt)}</Text>
        <Text variant='caption'>
          {[
            format.duration(log.durationS),
            format.amount('area', log.areaHa),
            log.open && t('open'),
          ]
            .filter(Boolean)
            .join(' · ')}
        </Text>
        {log.source === 'sim' && <Tag kind='simulator' text={t('common:simulated')} />}
      </View>
      <Button
        icon='play'
        title={t('replay')}
        onPress={() => navigation.navigate('Replay', { logId: log.id })}
      />
      <Button
        icon='share-outline'
        label={t('export')}
        disabled={exporter.busy}
        onPress={() => chooseExport(log)}
      />
    </Card>
  )

  return (
    <Screen title={t('title')} footer={exporter.progress}>
      <Loaded from={loaded}>
        {(logs) => (
          <SectionList
            {...COLUMN}
            sections={byJob(logs)}
            stickySectionHeadersEnabled={false}
            ListEmptyComponent={
              <EmptyState icon='document-text-outline' title={t('empty')} text={t('emptyHint')} />
            }
            renderSectionHeader={({ section }) => (
              <Text variant='heading' role='heading'>
                {section.job.name}
              </Text>
            )}
            renderItem={renderLog}
          />
        )}
      </Loaded>
      {dialog.element}
    </Screen>
  )
}
