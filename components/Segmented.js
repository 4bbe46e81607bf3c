import { Pressable, View } from 'react-native'
import Text from './Text.js'

/** One choice of a few. `titleOf` gives each option's text. */
export default function Segmented({ label, options, titleOf, value, onChange }) {
  return (
    <View
      role='radiogroup'
      aria-label={label}
      className='flex-row flex-wrap rounded-lg bg-ground p-0.5'
    >
      {options.map((option) => (
        <Pressable
          key={option}
          role='radio'
          aria-checked={option === value}
          onPress={() => onChange(option)}
          className={`min-h-12 min-w-14 grow items-center justify-center rounded-md px-2 active:opacity-60 ${option === value ? 'bg-white' : ''}`}
        >
          <Text variant='strong' tone={option === value ? 'black' : 'caption'}>
            {titleOf(option)}
          </Text>
        </Pressable>
      ))}
    </View>
  )
}
