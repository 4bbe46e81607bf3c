import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { describeError } from '../localization/describeError.js'
import { positionFields, positionText, readPositionFields } from '../utils/coordinates.js'
import Field from './Field.js'
import Hint from './Hint.js'

/**
 * Latitude and longitude as `value`, `{ lat, lon }` in text, with what was understood beneath. An
 * error waits until the pilot has left the fields, or the form is `checked`.
 */
export default function PositionFields({ name, value, onChange, checked }) {
  const { t } = useTranslation()
  const [typing, setTyping] = useState(false)
  const read = readPositionFields(value)
  const showError = read.error && (checked || (!typing && value[read.field] !== ''))

  function leave() {
    setTyping(false)
    if (read.pasted && read.value) onChange(positionFields(read.value))
  }

  return (
    <View className='gap-1'>
      <View className='flex-row gap-2'>
        {['lat', 'lon'].map((axis) => (
          <Field
            key={axis}
            className='flex-1'
            label={t(`position.${axis}`, { name, context: name && 'named' })}
            value={value[axis]}
            invalid={showError && read.field === axis}
            autoCapitalize='characters'
            keyboardType='numbers-and-punctuation'
            onChangeText={(text) => onChange({ ...value, [axis]: text })}
            onFocus={() => setTyping(true)}
            onBlur={leave}
          />
        ))}
      </View>
      <Hint
        error={showError && describeError(read.error)}
        text={
          read.value
            ? t('position.understood', { position: positionText(read.value) })
            : t('position.hint')
        }
      />
    </View>
  )
}
