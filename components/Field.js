import { TextInput, View } from 'react-native'
import Hint from './Hint.js'
import palette from './palette.json'
import Text from './Text.js'

export default function Field({
  label,
  unit,
  error,
  hint,
  invalid = error,
  className = '',
  ...input
}) {
  return (
    <View className={`gap-1 ${className}`}>
      <Text variant='caption'>{label}</Text>
      <View
        className={`flex-row items-center rounded-lg border bg-ground ${invalid ? 'border-faultText' : 'border-zinc-500'}`}
      >
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(invalid)}
          autoCorrect={false}
          keyboardAppearance='dark'
          maxFontSizeMultiplier={1.4}
          placeholderTextColor={palette.stale}
          className='min-h-12 min-w-0 flex-1 rounded-lg px-3 py-2 font-medium text-[17px] text-white'
          {...input}
        />
        {unit ? (
          <Text variant='caption' className='px-3'>
            {unit}
          </Text>
        ) : null}
      </View>
      <Hint error={error} text={hint} />
    </View>
  )
}
