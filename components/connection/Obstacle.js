import { useTranslation } from 'react-i18next'
import { useApp } from '../../stores/hooks.js'
import Button from '../Button.js'
import Card from '../Card.js'
import Text from '../Text.js'

/** What on this device stops a link, and the way to mend it. */
export default function Obstacle({ kind }) {
  const { t } = useTranslation('connection')
  const { openSystemSettings } = useApp().services
  return (
    <Card role='alert' title={t(`failure.${kind}`)} className='border border-caution'>
      <Text>{t(`advice.${kind}`)}</Text>
      {openSystemSettings && kind !== 'bluetoothMissing' && (
        <Button
          icon='settings'
          title={t('openSettings')}
          onPress={() => openSystemSettings(kind)}
        />
      )}
    </Card>
  )
}
