import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useApp, useFormat, useSelect } from '../../stores/hooks.js'
import Button from '../Button.js'
import LoadStepper, { offeredLoadL } from '../LoadStepper.js'
import useLoadLeft from '../panel/useLoadLeft.js'

function FirstRefill({ litresNow, onRefill }) {
  const { t } = useTranslation('panel', { keyPrefix: 'load' })
  const { settings } = useApp()
  const format = useFormat()
  const [litres, setLitres] = useState(litresNow ?? offeredLoadL(format))
  function refill() {
    settings.change({ usualLoadL: litres })
    onRefill()
  }
  return (
    <>
      <LoadStepper label={t('usual')} hint={t('askUsual')} litres={litres} onChange={setLitres} />
      <Button
        kind='primary'
        icon='water'
        title={t('refilledTo', { amount: format.amount('volume', litres) })}
        onPress={refill}
      />
    </>
  )
}

export default function LoadControls({ actions }) {
  const { t } = useTranslation('panel', { keyPrefix: 'load' })
  const { hopper } = useApp()
  const format = useFormat()
  const left = useLoadLeft()
  const usualLoadL = useSelect('settings', (settings) => settings.usualLoadL)
  const { litres, canUndo } = useSelect('hopper', ({ load, replaced }) => ({
    litres: load?.litres,
    canUndo: replaced !== null,
  }))
  if (usualLoadL === null) return <FirstRefill litresNow={litres} onRefill={actions.refill} />
  return (
    <>
      {left && (
        <LoadStepper
          label={t('thisLoad')}
          hint={t('remaining', left)}
          litres={litres}
          onChange={hopper.resize}
        />
      )}
      <Button
        kind='primary'
        icon='water'
        title={t('refilledTo', { amount: format.amount('volume', usualLoadL) })}
        onPress={actions.refill}
      />
      {canUndo && <Button icon='arrow-undo' title={t('undo')} onPress={hopper.undoRefill} />}
      {left && <Button icon='checkmark' title={t('finish')} onPress={hopper.finish} />}
    </>
  )
}
