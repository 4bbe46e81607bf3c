import { useTranslation } from 'react-i18next'
import { neighbourSwath } from '../../flight/plan.js'
import { useApp, useLive, useSelect } from '../../stores/hooks.js'
import RailButton from '../RailButton.js'

/** Fly's five actions, for a row or a column to hold. */
export default function Rail({ actions }) {
  const { t } = useTranslation('fly')
  const { flight } = useApp()
  const { plan } = useSelect('flight', (state) => ({ plan: state.plan }))
  const [hasPrevious, hasNext] = useLive(({ progress }) =>
    [-1, 1].map(
      (step) =>
        Boolean(plan && progress) && neighbourSwath(plan, progress.currentSwath, step) !== null
    )
  )
  const stepper = (isOpen, step) => (isOpen ? () => flight.stepSwath(step) : undefined)
  return (
    <>
      <RailButton icon='home' title={t('goToStrip')} onPress={actions.goToStrip} />
      <RailButton icon='bookmark' title={t('snapshot')} onPress={actions.snapshot} />
      <RailButton icon='swap-horizontal' title={t('shift.title')} onPress={actions.toggleShift} />
      <RailButton
        icon='play-skip-back'
        title={t('previous')}
        label={t('previousSwath')}
        onPress={stepper(hasPrevious, -1)}
      />
      <RailButton
        icon='play-skip-forward'
        title={t('next')}
        label={t('nextSwath')}
        onPress={stepper(hasNext, 1)}
      />
    </>
  )
}
