import chunk from 'lodash/chunk.js'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '../Button.js'
import touch from '../touch.js'
import ScaleBar, { SCALE_WIDTH } from './ScaleBar.js'

// A button and the gap after it.
export const CONTROL_PITCH = 64
const GAP = 8

/** The scale and the map's buttons, in as few columns as the `room` that is left for them allows. */
export default memo(function MapControls(props) {
  const { viewpoint, mode, canFollow, trackUp, onTrackUp, metresPerPoint, room } = props
  const { t } = useTranslation('map')
  const followButton =
    mode === 'follow' && onTrackUp
      ? {
          icon: trackUp ? 'navigate' : 'compass',
          label: t(trackUp ? 'northUp' : 'trackUp'),
          onPress: () => onTrackUp(!trackUp),
        }
      : {
          icon: 'locate',
          label: t('follow'),
          onPress: viewpoint.follow,
          kind: mode === 'follow' ? 'overlay' : 'primary',
        }
  const follow = canFollow ? [followButton] : []
  const fit = { icon: 'scan', label: t('fit'), onPress: viewpoint.frame }
  const zoom = [
    { icon: 'add', label: t('zoomIn'), onPress: () => viewpoint.zoomBy(1) },
    { icon: 'remove', label: t('zoomOut'), onPress: () => viewpoint.zoomBy(-1) },
  ]

  // The buttons keep to the right half, clear of the aircraft.
  const [mostColumns, rows] = [room.width / 2 - 2 * GAP, room.height].map((side) =>
    Math.floor((side + GAP) / CONTROL_PITCH)
  )
  const shown = [[...follow, fit, ...zoom], [...follow, ...zoom], [...follow, fit], follow].find(
    (buttons) => buttons.length <= rows * mostColumns
  )
  if (!shown?.length) return null
  const columns = Math.ceil(shown.length / rows)
  return (
    <View className='absolute bottom-0 w-full flex-row items-end gap-2' style={touch.childrenOnly}>
      <View className='flex-1 items-start' style={touch.none}>
        {room.width - columns * CONTROL_PITCH > SCALE_WIDTH + GAP && (
          <ScaleBar metresPerPoint={metresPerPoint} />
        )}
      </View>
      {chunk(shown, Math.ceil(shown.length / columns)).map((column, index) => (
        <View key={index} className='gap-2'>
          {column.map((button, place) => (
            <Button key={place} kind='overlay' {...button} />
          ))}
        </View>
      ))}
    </View>
  )
})
