import { useTranslation } from 'react-i18next'
import { Pressable } from 'react-native'
import { DASH } from '../../utils/figures.js'
import Readout from './Readout.js'
import useLoadLeft from './useLoadLeft.js'

export default function LoadLeft({ onPress, ...cell }) {
  const { t } = useTranslation('panel')
  const left = useLoadLeft()
  return (
    <Pressable
      role='button'
      accessibilityHint={t('load.open')}
      onPress={onPress}
      className='active:opacity-60'
    >
      <Readout
        testID='load-left'
        label={t(left?.short ? 'load.short' : 'load.left', { context: left?.context })}
        figure={left?.figure ?? DASH}
        unit={left?.unit}
        caption={left ? left.area && t('load.covers', left) : t('load.notSet')}
        tone={left?.short ? 'caution' : undefined}
        {...cell}
      />
    </Pressable>
  )
}
