import { TextInput, View } from 'react-native'
import Icon from './Icon.js'
import palette from './palette.json'

export default function SearchBox({ label, ...input }) {
  return (
    <View className='w-full max-w-3xl self-center px-3 pt-3'>
      <View className='flex-row items-center rounded-lg bg-panel pl-3'>
        <Icon name='search' size={20} tone='line' />
        <TextInput
          role='searchbox'
          aria-label={label}
          placeholder={label}
          placeholderTextColor={palette.line}
          autoCorrect={false}
          clearButtonMode='while-editing'
          keyboardAppearance='dark'
          returnKeyType='search'
          className='min-h-12 min-w-0 flex-1 rounded-lg px-2.5 font-medium text-[17px] text-white'
          {...input}
        />
      </View>
    </View>
  )
}
