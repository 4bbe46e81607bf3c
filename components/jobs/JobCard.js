import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { useFormat, useSelect } from '../../stores/hooks.js'
import Button from '../Button.js'
import Tag from '../Tag.js'
import Text from '../Text.js'
import useJobRecord from './useJobRecord.js'

const TAGS = { draft: 'plain', active: 'good', complete: 'done' }

export default function JobCard({ job, actions }) {
  const { t } = useTranslation('jobs')
  const format = useFormat()
  const { source, area } = useJobRecord(job.id)
  const inFlight = useSelect('flight', (flight) => flight.job?.id === job.id)
  const figures = [
    format.chosen('rate', job.targetRateLph),
    format.chosen('length', job.swathWidthM),
    area && t(`applied.${source}`, { area }),
  ]
  return (
    <View testID='job' className='flex-row items-center rounded-xl bg-zinc-700/60'>
      <Pressable
        role='button'
        onPress={() => actions.edit(job)}
        className='flex-1 gap-0.5 py-3 pl-3.5 pr-2 active:opacity-60'
      >
        <View className='flex-row flex-wrap items-center gap-x-2 gap-y-0.5'>
          <Text variant='heading' numberOfLines={2} className='max-w-full'>
            {job.name}
          </Text>
          <Tag kind={TAGS[job.status]} text={t(`status.${job.status}`)} />
        </View>
        <Text variant='caption'>{figures.filter(Boolean).join(' · ')}</Text>
        <Text variant='caption'>
          {inFlight
            ? t('inFlight', { when: format.moment(job.updatedAt) })
            : format.moment(job.updatedAt)}
        </Text>
      </Pressable>
      <Button
        kind={inFlight ? 'primary' : 'plain'}
        title={t('fly')}
        label={t('flyNamed', { name: job.name })}
        onPress={() => actions.fly(job)}
      />
      <Button
        kind='bare'
        icon='ellipsis-horizontal'
        label={t('menu', { name: job.name })}
        onPress={() => actions.openMenu(job)}
      />
    </View>
  )
}
