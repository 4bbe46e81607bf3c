import { View } from 'react-native'
import Icon from '../Icon.js'
import Arrow from '../svg/Arrow.js'

/** The turn to make. With none to tell, a mark that points nowhere keeps its place. */
export default function TurnArrow({ turnDeg, size, tone }) {
  return (
    <View
      testID='turn-arrow'
      className='items-center justify-center'
      style={{ width: size, height: size }}
    >
      {Number.isFinite(turnDeg) ? (
        <Arrow turnDeg={Math.round(turnDeg)} size={size} tone={tone} />
      ) : (
        <Icon name='radio-button-on' size={size * 0.7} tone={tone} />
      )}
    </View>
  )
}
