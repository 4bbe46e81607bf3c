import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import Button from '../Button.js'
import SimulatorBadge from '../SimulatorBadge.js'
import LinkStatus from './LinkStatus.js'

// Narrower than this, the badge goes under the status and More is the way back.
const ONE_ROW = 320

export default function PhoneTopBar({ width, actions }) {
  const { t } = useTranslation()
  const oneRow = width >= ONE_ROW
  return (
    <View className='h-14 flex-row'>
      {oneRow && (
        <Button kind='bare' icon='chevron-back' label={t('back')} onPress={actions.back} />
      )}
      <Pressable
        role='button'
        accessibilityHint={t(actions.toggleSimulator ? 'fly:controls' : 'connection:title')}
        onPress={actions.toggleSimulator ?? actions.openConnection}
        className={`flex-1 gap-x-1 active:opacity-60 ${oneRow ? 'flex-row items-center justify-between' : 'items-start justify-center pl-2'}`}
      >
        <LinkStatus className='shrink' />
        <SimulatorBadge />
      </Pressable>
      <Button kind='bare' icon='ellipsis-horizontal' label={t('more')} onPress={actions.openMenu} />
    </View>
  )
}
