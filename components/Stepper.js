import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from './Button.js'
import Text from './Text.js'

const SAME = 1e-6

/** Steps through `steps`, which ascend. `value` need not be one of them. */
export default function Stepper({ label, steps, value, text, onChange }) {
  const { t } = useTranslation()
  const button = (icon, key, next) => (
    <Button
      icon={icon}
      label={t(key, { label })}
      disabled={next === undefined}
      onPress={() => onChange(next)}
    />
  )
  return (
    <View className='flex-row items-center justify-between'>
      {button(
        'remove',
        'decrease',
        steps.findLast((step) => step < value - SAME)
      )}
      <Text variant='heading' aria-live='polite' className='min-w-20 px-1 text-center'>
        {text}
      </Text>
      {button(
        'add',
        'increase',
        steps.find((step) => step > value + SAME)
      )}
    </View>
  )
}
