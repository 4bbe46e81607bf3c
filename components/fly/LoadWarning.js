import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Icon from '../Icon.js'
import useLoadLeft from '../panel/useLoadLeft.js'
import Text from '../Text.js'

export default function LoadWarning() {
  const { t } = useTranslation('panel')
  const left = useLoadLeft()
  if (!left?.short) return null
  return (
    <View
      role='alert'
      className='flex-row items-center gap-1.5 self-start rounded-lg bg-caution px-2.5 py-1.5'
    >
      <Icon name='water' size={18} tone='black' />
      <Text variant='heading' tone='black' allowFontScaling={false} className='shrink'>
        {t('load.warning', left)}
      </Text>
    </View>
  )
}
