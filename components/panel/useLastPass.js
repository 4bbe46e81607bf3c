import { exceeds } from '../../flight/flow.js'
import { summarise } from '../../flight/report.js'
import { useSelect } from '../../stores/hooks.js'
import { deviation } from '../../utils/figures.js'

/** The last finished pass's deviation as `{ figure, tone }`, or null. */
export default function useLastPass() {
  const tolerancePct = useSelect('settings', (settings) => settings.tolerancePct)
  return useSelect('flight', ({ lastPass }) => {
    if (!lastPass) return null
    const { deviationPct } = summarise([lastPass])
    return {
      figure: deviation(deviationPct),
      tone: exceeds(deviationPct, tolerancePct) ? 'faultText' : 'good',
    }
  })
}
