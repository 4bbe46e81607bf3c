import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormat, useLive, useSelect } from '../../stores/hooks.js'
import StatusDot from '../StatusDot.js'
import Text from '../Text.js'

/** The link in one line and its detail in another. `children` stand at the right. */
export default function StatusCard({ children }) {
  const { t } = useTranslation('connection')
  const format = useFormat()
  const { unit, phase, failure } = useSelect('connection', (link) => link)
  const { fix, speed } = useLive(({ sample }) => ({
    fix: sample?.fixQuality,
    speed: format.amount('speed', sample?.speedKn),
  }))
  const detail = phase === 'live' && fix ? t(`fixDetail.${fix}`, { speed }) : t(`detail.${phase}`)
  return (
    <View
      testID='status-card'
      className='min-h-16 flex-row items-center gap-3 rounded-xl bg-zinc-700/60 px-3.5 py-2'
    >
      <StatusDot phase={phase} />
      <View className='flex-1'>
        <Text variant='heading' numberOfLines={1}>
          {unit?.name ?? t('phase.idle')}
        </Text>
        <Text variant='caption'>{[failure?.text, detail].filter(Boolean).join(' ')}</Text>
      </View>
      {children}
    </View>
  )
}
