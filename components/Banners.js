import { useIsFocused } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useApp, useLive, useSelect } from '../stores/hooks.js'
import Banner from './Banner.js'
import Notice from './Notice.js'
import useAge from './useAge.js'

/** The most urgent thing to say about the flight, as a Banner's props. */
function useFlightBanner() {
  const { t } = useTranslation('fly', { keyPrefix: 'banner' })
  const { alerts } = useApp()
  const isLost = useSelect('connection', ({ phase }) => phase === 'lost')
  const silenced = useSelect('alerts', (state) => state.silenced)
  const { lostSinceMs, noFix, alert, unrecordedBy } = useLive(({ sample, alarm, reading }) => ({
    lostSinceMs: isLost && sample ? sample.rxMs : null,
    noFix: sample?.fixQuality === 'none',
    alert: alarm.alert,
    unrecordedBy: reading?.unrecordedBy,
  }))
  const age = useAge(lostSinceMs)
  const onPress = alert && !silenced ? alerts.silence : undefined
  const silencing = t(silenced ? 'silenced' : 'tapToSilence')

  if (isLost) return { icon: 'cloud-offline', title: t('lost'), detail: t('lostDetail', { age }) }
  if (noFix) {
    const outranked = alert ? ` ${t(`alert.${alert}`)}. ${silencing}` : ''
    const detail = t(unrecordedBy ? 'noFixSpraying' : 'noFixDetail') + outranked
    return { icon: 'locate', title: t('noFix'), detail, onPress }
  }
  if (alert) {
    const icon = silenced ? 'volume-mute' : 'warning'
    return { icon, title: t(`alert.${alert}`), detail: silencing, onPress }
  }
  if (!unrecordedBy) return null
  return { icon: 'water', title: t('unrecorded'), detail: t(unrecordedBy), caution: true }
}

/** What every screen must tell the pilot. It takes no room when there is nothing to tell. */
export default function Banners({ className = '' }) {
  const { t } = useTranslation()
  const flightBanner = useFlightBanner()
  const { notice, saveFault } = useSelect('notices', (state) => state)
  if (!useIsFocused() || !(flightBanner || saveFault || notice)) return null

  const isFull = /full|quota|space/i.test(saveFault?.message)
  return (
    <View className={`gap-2 ${className}`}>
      {flightBanner && <Banner {...flightBanner} />}
      {saveFault && (
        <Banner
          icon='save'
          title={t(isFull ? 'storageFull' : 'notSaved')}
          detail={t('notSavedDetail')}
        />
      )}
      {notice && <Notice {...notice} />}
    </View>
  )
}
