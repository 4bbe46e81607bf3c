import { memo } from 'react'
import Svg, { Path } from 'react-native-svg'
import palette from '../palette.json'

const OUTLINE =
  'M24 4c2 0 3 4 3 8v4l18 1c2 0 2 7 0 7l-18 2-1.5 11 7.5 1v4l-9 1-9-1v-4l7.5-1L21 26 3 24c-2 0-2-7 0-7l18-1v-4c0-4 1-8 3-8Z'

export default memo(function Aeroplane({ size, tone }) {
  return (
    <Svg width={size} height={size} viewBox='0 -3 48 48'>
      <Path
        d={OUTLINE}
        fill={palette[tone]}
        stroke={palette.black}
        strokeWidth={2}
        strokeLinejoin='round'
      />
    </Svg>
  )
})
