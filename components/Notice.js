import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useApp } from '../stores/hooks.js'
import Button from './Button.js'
import Text from './Text.js'

export default function Notice({ text, actions, stays }) {
  const { t } = useTranslation()
  const { notices } = useApp()
  return (
    <View className='min-h-11 flex-row flex-wrap content-center items-center justify-end gap-1 rounded-lg border border-line bg-panel p-1'>
      <Text
        variant='strong'
        role='status'
        maxFontSizeMultiplier={1.2}
        className='min-w-24 flex-1 px-2'
      >
        {text}
      </Text>
      {actions?.map(({ title, run }) => (
        <Button
          key={title}
          title={title}
          onPress={() => {
            notices.dismiss()
            run()
          }}
        />
      ))}
      {stays && <Button title={t('ok')} onPress={notices.dismiss} />}
    </View>
  )
}
