import range from 'lodash/range.js'
import { View } from 'react-native'
import SettingRow from './SettingRow.js'
import Slider from './Slider.js'
import Stepper from './Stepper.js'

/** A slider for a quick change, with a stepper for an exact one. */
export default function SliderRow({ min, max, text, ...control }) {
  return (
    <View>
      <SettingRow label={control.label}>
        <Stepper steps={range(min, max + 1)} text={text} {...control} />
      </SettingRow>
      <Slider min={min} max={max} {...control} />
    </View>
  )
}
