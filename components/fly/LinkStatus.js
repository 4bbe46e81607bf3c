import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useLive, useSelect } from '../../stores/hooks.js'
import StatusDot from '../StatusDot.js'
import Text from '../Text.js'

export default function LinkStatus({ className = '' }) {
  const { t } = useTranslation('connection')
  const { phase, source } = useSelect('connection', (link) => link)
  const fix = useLive(({ sample, lost }) => (lost ? null : sample?.fixQuality))
  return (
    <View testID='link-status' className={`flex-row items-center gap-1.5 ${className}`}>
      <StatusDot phase={phase} />
      <View className='shrink flex-row flex-wrap items-baseline gap-x-1.5'>
        <Text variant='strong' allowFontScaling={false} style={{ fontSize: 15 }}>
          {t(phase === 'live' ? `live.${source}` : `phase.${phase}`)}
        </Text>
        {fix ? (
          <Text
            variant='caption'
            tone={fix === 'none' ? 'faultText' : 'caption'}
            allowFontScaling={false}
          >
            {t(`fix.${fix}`)}
          </Text>
        ) : null}
      </View>
    </View>
  )
}
