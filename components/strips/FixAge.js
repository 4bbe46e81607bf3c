import { useTranslation } from 'react-i18next'
import { useLive } from '../../stores/hooks.js'
import { liveFix } from '../../stores/live.js'
import useAge from '../useAge.js'
import Caution from './Caution.js'

/** Says how old the last position is, when it is not live. */
export default function FixAge() {
  const { t } = useTranslation('strips')
  const { stale, sinceMs } = useLive((live) =>
    liveFix(live) ? {} : { stale: true, sinceMs: live.lastFix?.rxMs }
  )
  const age = useAge(sinceMs ?? null)
  if (!stale) return null
  return <Caution icon='time' text={age ? t('way.old', { age }) : t('way.noPosition')} />
}
