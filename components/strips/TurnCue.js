import { useContext } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { StaleContext } from '../panel/Readout.js'
import Text from '../Text.js'
import TurnArrow from './TurnArrow.js'
import { turnText } from './wayText.js'

/** The turn to make as an arrow, with its degrees beside it if there is room, or else beneath. */
export default function TurnCue({ turnDeg, size, width }) {
  const { t } = useTranslation()
  const tone = useContext(StaleContext) ? 'stale' : 'way'
  const beside = width > 2.5 * size
  return (
    <View
      className={`items-center ${beside ? 'flex-row gap-1' : 'justify-end pr-1'}`}
      style={{ width }}
    >
      <TurnArrow turnDeg={turnDeg} size={size} tone={tone} />
      <Text
        testID='turn'
        variant='strong'
        tone={tone}
        numberOfLines={1}
        allowFontScaling={false}
        style={{ fontSize: Math.floor(beside ? size * 0.55 : Math.min(width * 0.3, 24)) }}
      >
        {turnText(t, turnDeg)}
      </Text>
    </View>
  )
}
