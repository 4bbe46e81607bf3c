import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { KeyboardAvoidingView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Banners from './Banners.js'
import Button from './Button.js'
import SimulatorBadge from './SimulatorBadge.js'
import Text from './Text.js'

/** The frame of every screen but Fly. `masthead` takes the place of the back button and title. */
export default function Screen({ title, masthead, simulated, footer, children }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { top, bottom, left, right } = useSafeAreaInsets()
  const sides = { paddingLeft: left, paddingRight: right }
  return (
    <KeyboardAvoidingView behavior='padding' style={{ flex: 1 }}>
      <View className='bg-black' style={{ ...sides, paddingTop: top }}>
        <View className='h-14 flex-row items-center gap-1 pr-3'>
          {masthead ?? (
            <>
              <Button
                kind='bare'
                icon='chevron-back'
                label={t('back')}
                onPress={navigation.goBack}
              />
              <Text variant='title' role='heading' numberOfLines={1} className='flex-1'>
                {title}
              </Text>
            </>
          )}
          <SimulatorBadge simulated={simulated} />
        </View>
      </View>
      <View className='flex-1 bg-ground' style={{ ...sides, paddingBottom: bottom }}>
        <Banners className='w-full max-w-3xl self-center px-3 pt-2' />
        <View className='flex-1'>{children}</View>
        {footer ? (
          <View className='w-full max-w-3xl flex-row flex-wrap gap-2 self-center px-3 py-2'>
            {footer}
          </View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  )
}
