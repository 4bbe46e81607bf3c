import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import Loaded from '../components/Loaded.js'
import Player from '../components/logs/Player.js'
import Screen from '../components/Screen.js'
import useLoaded from '../components/useLoaded.js'
import { useApp } from '../stores/hooks.js'

export default function ReplayScreen({ route }) {
  const { logId } = route.params
  const { t } = useTranslation('logs')
  const { records } = useApp()
  const loaded = useLoaded(useCallback(() => records.log(logId), [records, logId]))
  const title = loaded.data ? t('replayOf', { name: loaded.data.job.name }) : t('replay')
  return (
    <Screen title={title} simulated={loaded.data?.source === 'sim'}>
      <Loaded from={loaded}>{(log) => <Player log={log} />}</Loaded>
    </Screen>
  )
}
