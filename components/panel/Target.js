import { useTranslation } from 'react-i18next'
import { useFormat, useSelect } from '../../stores/hooks.js'
import LiveReadout from './LiveReadout.js'

const LABEL_POINTS_PER_LETTER = 7

export default function Target(cell) {
  const { t } = useTranslation('panel')
  const format = useFormat()
  const rate = useSelect('flight', ({ job }) =>
    job ? format.chosen('rate', job.targetRateLph) : ''
  )
  const label = t('target', { rate })
  return (
    <LiveReadout
      testID='target'
      label={
        label.length * LABEL_POINTS_PER_LETTER > cell.width ? t('targetShort', { rate }) : label
      }
      quantity='flow'
      select={({ reading }) => reading?.targetLpm}
      {...cell}
    />
  )
}
