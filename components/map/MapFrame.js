import { createContext, memo, useContext } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import touch from '../touch.js'
import MapControls from './MapControls.js'
import useMapGestures from './useMapGestures.js'

/** All that moves with the camera. It comes by context so that a sample does not render the frame. */
export const SceneContext = createContext(null)

const Scene = () => useContext(SceneContext)

/** The parts of the map that stand still: its gestures, its overlays and its buttons. */
export default memo(function MapFrame(props) {
  const { onTap, onLayout, onRoomLayout, paddingBottom, drawer, children, ...controls } = props
  const { t } = useTranslation('map')
  const gestures = useMapGestures(controls.viewpoint, onTap)

  return (
    <View testID='map' className='flex-1 overflow-hidden bg-ground' onLayout={onLayout}>
      <GestureDetector gesture={gestures}>
        <View
          role='img'
          aria-label={t('label')}
          collapsable={false}
          style={StyleSheet.absoluteFill}
        >
          <View style={[StyleSheet.absoluteFill, touch.none]}>
            <Scene />
          </View>
        </View>
      </GestureDetector>
      <View className='absolute inset-0 gap-2 p-2' style={[touch.childrenOnly, { paddingBottom }]}>
        {children}
        <View
          className='flex-1 items-end justify-end'
          style={touch.childrenOnly}
          onLayout={onRoomLayout}
        >
          {drawer || <MapControls {...controls} />}
        </View>
      </View>
    </View>
  )
})
