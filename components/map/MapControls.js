import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Button from '../Button.js'
import touch from '../touch.js'
import { CONTROL_GAP, CONTROL_PITCH, controlColumns } from './controlColumns.js'
import ScaleBar, { SCALE_WIDTH } from './ScaleBar.js'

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
  const buttons = {
    follow: followButton,
    fit: { icon: 'scan', label: t('fit'), onPress: viewpoint.frame },
    zoomIn: { icon: 'add', label: t('zoomIn'), onPress: () => viewpoint.zoomBy(1) },
    zoomOut: { icon: 'remove', label: t('zoomOut'), onPress: () => viewpoint.zoomBy(-1) },
  }
  const columns = controlColumns(room, canFollow)
  if (!columns.length) return null

  return (
    <View className='absolute bottom-0 w-full flex-row items-end gap-2' style={touch.childrenOnly}>
      <View className='flex-1 items-start' style={touch.none}>
        {room.width - columns.length * CONTROL_PITCH > SCALE_WIDTH + CONTROL_GAP && (
          <ScaleBar metresPerPoint={metresPerPoint} />
        )}
      </View>
      {columns.map((column, index) => (
        <View key={index} className='gap-2'>
          {column.map((name) => (
            <Button key={name} kind='overlay' {...buttons[name]} />
          ))}
        </View>
      ))}
    </View>
  )
})
