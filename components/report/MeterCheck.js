import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { checkMeter, LOAD_LITRES, whyNoMeterCheck } from '../../flight/load.js'
import { describeError } from '../../localization/describeError.js'
import { useApp, useFormat } from '../../stores/hooks.js'
import { fixed, signed } from '../../utils/figures.js'
import { quantityText, readQuantity } from '../../utils/formEntry.js'
import Button from '../Button.js'
import Field from '../Field.js'
import Hint from '../Hint.js'
import Text from '../Text.js'

function Result({ load }) {
  const { t } = useTranslation('report', { keyPrefix: 'meter' })
  const { errorPct, factor } = checkMeter(load)
  const error = signed(errorPct, 1)
  const verdict = error === '0.0' ? 'right' : errorPct > 0 ? 'high' : 'low'
  return (
    <View testID='meter-result' className='gap-0.5 rounded-lg bg-ground p-3'>
      <Text variant='heading'>{t('result', { error, factor: fixed(factor, 3) })}</Text>
      <Hint text={t(verdict)} />
    </View>
  )
}

/** The meter's count for a whole load against what the pilot knows went out. */
export default function MeterCheck({ load }) {
  const { t } = useTranslation('report', { keyPrefix: 'meter' })
  const { hopper } = useApp()
  const format = useFormat()
  const [text, setText] = useState(quantityText(format, 'volume', load.actualLitres))
  const [{ value: actualLitres, error }, setRead] = useState({ value: load.actualLitres })
  const whyNot = whyNoMeterCheck(load)
  if (whyNot) return <Hint text={t(whyNot)} />

  function check() {
    const read = readQuantity(text, {
      format,
      quantity: 'volume',
      limits: LOAD_LITRES,
      stored: actualLitres,
    })
    setRead(read)
    if (read.value) hopper.checkMeter(load, read.value)
  }

  return (
    <View className='gap-2 border-t border-control pt-3'>
      <Field
        label={t('actual')}
        hint={t('metered', { amount: format.amount('volume', load.meteredLitres) })}
        error={describeError(error)}
        unit={format.unit('volume')}
        keyboardType='decimal-pad'
        value={text}
        onChangeText={setText}
        onSubmitEditing={check}
      />
      <Button icon='speedometer' title={t('check')} onPress={check} />
      {actualLitres ? <Result load={{ ...load, actualLitres }} /> : null}
    </View>
  )
}
