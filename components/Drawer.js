import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import Button from './Button.js'
import SimulatorBadge from './SimulatorBadge.js'
import Text from './Text.js'

const CONTENT = { paddingHorizontal: 12, paddingBottom: 12, gap: 8 }

export default function Drawer({ title, onClose, className = '', children }) {
  const { t } = useTranslation()
  return (
    <View className={`shrink overflow-hidden rounded-2xl bg-panel ${className}`}>
      <View className='flex-row items-center gap-1 pl-3.5'>
        <Text variant='heading' role='heading' numberOfLines={2} className='flex-1'>
          {title}
        </Text>
        <SimulatorBadge />
        <Button kind='bare' icon='close' label={t('close')} onPress={onClose} />
      </View>
      <ScrollView keyboardShouldPersistTaps='handled' contentContainerStyle={CONTENT}>
        {children}
      </ScrollView>
    </View>
  )
}
