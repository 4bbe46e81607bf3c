import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, View } from 'react-native'
import Button from '../components/Button.js'
import Card from '../components/Card.js'
import EmptyState from '../components/EmptyState.js'
import useJobRecord from '../components/jobs/useJobRecord.js'
import Loaded from '../components/Loaded.js'
import { COLUMN } from '../components/Page.js'
import DeviationChart from '../components/report/DeviationChart.js'
import Figures from '../components/report/Figures.js'
import MeterCheck from '../components/report/MeterCheck.js'
import Screen from '../components/Screen.js'
import Text from '../components/Text.js'
import useExport from '../components/useExport.js'
import useLoaded from '../components/useLoaded.js'
import { reportCsv } from '../formats/writeReport.js'
import { useApp, useFormat, useSelect } from '../stores/hooks.js'
import { fixed } from '../utils/figures.js'

function Entry({ title, facts, summary, children, ...card }) {
  const format = useFormat()
  return (
    <Card {...card}>
      <View>
        <Text variant='heading'>{title}</Text>
        <Text variant='caption'>
          {[...facts, format.duration(summary.durationS)].filter(Boolean).join(' · ')}
        </Text>
      </View>
      <Figures summary={summary} />
      {children}
    </Card>
  )
}

function Report({ job, report }) {
  const { t } = useTranslation('report')
  const format = useFormat()
  const passCount = (summary) => t('passes', { count: summary.passCount })

  const loadEntry = ({ load, loadNumber, ...summary }) => (
    <Entry
      testID='load-total'
      title={
        load ? t('load', { loadNumber, amount: format.amount('volume', load.litres) }) : t('noLoad')
      }
      facts={[load && format.moment(load.filledAt), passCount(summary)]}
      summary={summary}
    >
      {load && <MeterCheck load={load} />}
    </Entry>
  )
  const passEntry = (pass) => (
    <Entry
      testID='pass'
      title={t('pass', { number: pass.seq + 1, swath: fixed(pass.swathIndex) })}
      facts={[
        format.moment(pass.startedAt),
        format.chosen('rate', pass.targetRateLph),
        format.chosen('length', pass.swathWidthM),
      ]}
      summary={pass}
    />
  )
  const header = (
    <View className='gap-2'>
      <Entry
        testID='job-total'
        title={job.name}
        facts={[passCount(report.job)]}
        summary={report.job}
      />
      <Card title={t('chart')}>
        <DeviationChart passes={report.passes} />
      </Card>
    </View>
  )
  const isPass = (entry) => 'seq' in entry
  return (
    <FlatList
      {...COLUMN}
      data={[...report.loads, ...report.passes]}
      windowSize={5}
      keyExtractor={(entry) => (isPass(entry) ? `pass ${entry.seq}` : `load ${entry.loadNumber}`)}
      ListHeaderComponent={header}
      renderItem={({ item }) => (isPass(item) ? passEntry(item) : loadEntry(item))}
    />
  )
}

export default function ReportScreen({
  route: {
    params: { jobId },
  },
}) {
  const { t } = useTranslation('report')
  const { jobs, records } = useApp()
  const format = useFormat()
  const { source } = useJobRecord(jobId)
  const exporter = useExport()
  const lastPass = useSelect('flight', (flight) => flight.lastPass)
  const loaded = useLoaded(
    useCallback(() => records.report(jobId, source), [records, jobId, source]),
    lastPass
  )
  const job = jobs.find(jobId)
  const hasPasses = loaded.data?.passes.length > 0

  const exportCsv = () => exporter.run(() => reportCsv(job, source, loaded.data, format))
  const footer = hasPasses && (
    <Button
      className='flex-1'
      icon='share-outline'
      title={t('export')}
      disabled={exporter.busy}
      onPress={exportCsv}
    />
  )
  return (
    <Screen title={t('title')} simulated={source === 'sim'} footer={footer}>
      <Loaded from={loaded}>
        {(report) =>
          hasPasses ? (
            <Report job={job} report={report} />
          ) : (
            <EmptyState icon='water-outline' title={t('empty')} text={t('emptyHint')} />
          )
        }
      </Loaded>
    </Screen>
  )
}
