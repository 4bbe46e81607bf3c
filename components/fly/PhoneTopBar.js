import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import Button from '../Button.js'
import SimulatorBadge from '../SimulatorBadge.js'
import LinkStatus from './LinkStatus.js'

export default function PhoneTopBar({ actions }) {
  const { t } = useTranslation()
  return (
    <View className='h-14 flex-row items-center'>
      <Button kind='bare' icon='chevron-back' label={t('back')} onPress={actions.back} />
      <LinkStatus className='flex-1' />
      {actions.toggleSimulator ? (
        <Pressable
          role='button'
          aria-label={t('fly:controls')}
          onPress={actions.toggleSimulator}
          className='h-14 justify-center active:opacity-60'
        >
          <SimulatorBadge />
        </Pressable>
      ) : (
        <SimulatorBadge />
      )}
      <Button kind='bare' icon='ellipsis-horizontal' label={t('more')} onPress={actions.openMenu} />
    </View>
  )
}
