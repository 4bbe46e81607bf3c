import { useTranslation } from 'react-i18next'
import { useLive, useSelect } from '../stores/hooks.js'
import { liveFix } from '../stores/live.js'

/** Why the aircraft's position cannot be used now, or null when it can. */
export default function useWhyNoFix() {
  const { t } = useTranslation('connection')
  const phase = useSelect('connection', (link) => link.phase)
  return useLive((live) => liveFix(live) !== null) ? null : t(`whyNoFix.${phase}`)
}
