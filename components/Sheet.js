import { useTranslation } from 'react-i18next'
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import Drawer from './Drawer.js'

const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape']

/** A drawer over the whole screen: at the bottom of a phone, and in the middle of a tablet. */
export default function Sheet(props) {
  const { t } = useTranslation()
  const { top, bottom } = useSafeAreaInsets()
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      onRequestClose={props.onClose}
    >
      <KeyboardAvoidingView behavior='padding' style={{ flex: 1 }}>
        <View
          className='flex-1 items-center justify-end bg-black/60 px-2 sm:justify-center'
          style={{ paddingTop: top + 8, paddingBottom: bottom + 8 }}
        >
          <Pressable
            aria-label={t('dismiss')}
            style={StyleSheet.absoluteFill}
            onPress={props.onClose}
          />
          <Drawer className='w-full max-w-lg' {...props} />
        </View>
      </KeyboardAvoidingView>
    </Modal>
  )
}
