import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import Field from '../../components/Field.js'
import { targetFlowLpm } from '../../flight/flow.js'
import { describeError } from '../../localization/describeError.js'
import { useFormat, useSelect } from '../../stores/hooks.js'
import { asChosen } from '../../utils/figures.js'
import { quantityText, readQuantity } from '../../utils/formEntry.js'
import { MPS_PER_KN } from '../../utils/units.js'

const LIMITS = { min: 0, max: 9000 }

/** A typed flow, beside the sum that gives the target. */
export default function HeldFlow({ flowLpm, speedKn, onChange }) {
  const { t } = useTranslation('simulator')
  const format = useFormat()
  const job = useSelect('flight', (flight) => flight.job)
  const [text, setText] = useState(quantityText(format, 'flow', flowLpm))
  const read = (typed) =>
    typed.trim()
      ? readQuantity(typed, { format, quantity: 'flow', limits: LIMITS })
      : { value: null }

  function type(typed) {
    setText(typed)
    const { value, error } = read(typed)
    if (!error) onChange(value)
  }

  const sum = job && {
    rate: asChosen(job.targetRateLph),
    width: asChosen(job.swathWidthM),
    speed: asChosen(speedKn * MPS_PER_KN),
    target: asChosen(targetFlowLpm(job, speedKn)),
  }
  return (
    <Field
      label={t('heldFlow')}
      unit={format.unit('flow')}
      placeholder={t('heldFlowPlaceholder')}
      hint={sum ? t('sum', sum) : t('noSum')}
      error={describeError(read(text).error)}
      keyboardType='decimal-pad'
      value={text}
      onChangeText={type}
    />
  )
}
