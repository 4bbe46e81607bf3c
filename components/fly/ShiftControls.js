import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useApp, useFormat, useLive } from '../../stores/hooks.js'
import Button from '../Button.js'
import Text from '../Text.js'

const STEPS = { m: 1, ft: 3 }

/** Left and right are the pilot's own, whichever way the aircraft is flying the line. */
export default function ShiftControls() {
  const { t } = useTranslation('fly', { keyPrefix: 'shift' })
  const { flight } = useApp()
  const format = useFormat()
  const rightM = useLive(
    ({ progress, direction }) => (progress?.lineShiftM ?? 0) * (direction || 1)
  )
  const stepM = format.toStored('length', STEPS[format.unitId('length')])
  const step = format.chosen('length', stepM)
  const side = rightM < 0 ? 'isLeft' : 'isRight'
  return (
    <>
      <View className='flex-row gap-2'>
        <Button
          className='flex-1'
          icon='arrow-back'
          title={t('left', { step })}
          onPress={() => flight.shiftLine(-stepM)}
        />
        <Button
          className='flex-1'
          icon='arrow-forward'
          title={t('right', { step })}
          onPress={() => flight.shiftLine(stepM)}
        />
      </View>
      <View className='flex-row items-center gap-2'>
        <Text variant='heading' aria-live='polite' className='flex-1'>
          {rightM ? t(side, { length: format.chosen('length', Math.abs(rightM)) }) : t('none')}
        </Text>
        <Button
          title={t('reset')}
          disabled={!rightM}
          onPress={() => flight.moveLine({ lineShiftM: 0 })}
        />
      </View>
    </>
  )
}
