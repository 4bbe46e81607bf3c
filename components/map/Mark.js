import { View } from 'react-native'
import Text from '../Text.js'
import { isInView, toScreen } from './camera.js'

const BOX = 140

/** Centres its children on a place, turned to a true `headingDeg` if given, with a name beneath. */
export default function Mark({
  camera,
  place,
  headingDeg = camera.bearingDeg,
  name,
  testID,
  children,
}) {
  const at = toScreen(camera, place)
  if (!isInView(camera, at, BOX / 2)) return null
  const transform = [{ translateX: at.x - BOX / 2 }, { translateY: at.y - BOX / 2 }]
  return (
    <View
      className='absolute items-center justify-center'
      style={{ width: BOX, height: BOX, transform }}
    >
      <View
        testID={testID}
        style={{ transform: [{ rotate: `${(headingDeg - camera.bearingDeg).toFixed(1)}deg` }] }}
      >
        {children}
      </View>
      {name ? (
        <View className='absolute top-[88px] max-w-full rounded bg-black/80 px-1.5'>
          <Text variant='caption' tone='white' numberOfLines={1} maxFontSizeMultiplier={1}>
            {name}
          </Text>
        </View>
      ) : null}
    </View>
  )
}
