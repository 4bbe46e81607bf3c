import CommunitySlider from '@react-native-community/slider'
import palette from './palette.json'

export default function Slider({ label, min, max, value, onChange }) {
  // The library takes a value of 0 for none at all, so its scale starts at 1.
  const offset = 1 - min
  return (
    <CommunitySlider
      aria-label={label}
      style={{ height: 44 }}
      minimumValue={1}
      maximumValue={max + offset}
      step={1}
      value={value + offset}
      onValueChange={(next) => next - offset !== value && onChange(next - offset)}
      minimumTrackTintColor={palette.white}
      maximumTrackTintColor={palette.stale}
      thumbTintColor={palette.white}
    />
  )
}
