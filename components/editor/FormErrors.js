import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Hint from '../Hint.js'

/** Stands by the Save button, since the field at fault may be scrolled out of view. */
export default function FormErrors() {
  const { t } = useTranslation()
  return (
    <View className='w-full'>
      <Hint error={t('formErrors')} />
    </View>
  )
}
