import CommunitySlider from '@react-native-community/slider'
import palette from './palette.json'

export default function Slider({ label, min, max, step = 1, value, onChange }) {
  return (
    <CommunitySlider
      aria-label={label}
      style={{ height: 44 }}
      minimumValue={min}
      maximumValue={max}
      step={step}
      value={value}
      onValueChange={(next) => next !== value && onChange(next)}
      minimumTrackTintColor={palette.white}
      maximumTrackTintColor={palette.stale}
      thumbTintColor={palette.white}
    />
  )
}
