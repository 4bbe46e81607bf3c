import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { positionFields } from '../../utils/coordinates.js'
import Button from '../Button.js'
import Mark from '../map/Mark.js'
import Pin from '../map/Pin.js'
import Segmented from '../Segmented.js'
import EditorMap from './EditorMap.js'

const TOOLS = ['a', 'b', 'boundary']
const CORNERS_MARKED = 30

/** The swath preview, on which a tap sets A, B or the next corner of the boundary. */
export default function JobMap({ viewpoint, form, read, plan }) {
  const { t } = useTranslation('editor')
  // A stray tap must not move the line of a job that has one.
  const [tool, setTool] = useState(read.a.value ? null : 'a')
  const { boundary } = form.fields
  const corners = boundary.map(([lat, lon]) => ({ lat, lon }))
  const ends = ['a', 'b'].filter((name) => read[name].value)

  function onTap(position) {
    if (tool === 'boundary') form.set({ boundary: [...boundary, [position.lat, position.lon]] })
    else if (tool) form.set({ [tool]: positionFields(position) })
    if (tool === 'a' && !read.b.value) setTool('b')
  }

  const marks = (camera) => (
    <>
      {corners.slice(-CORNERS_MARKED).map((corner, index) => (
        <Mark key={index} camera={camera} place={corner}>
          <View className='h-3.5 w-3.5 rounded-full border-2 border-black bg-white' />
        </Mark>
      ))}
      {ends.map((name) => (
        <Mark key={name} testID={`point-${name}`} camera={camera} place={read[name].value}>
          <Pin letter={t(`point.${name}`)} />
        </Mark>
      ))}
    </>
  )

  return (
    <>
      <EditorMap
        {...{ viewpoint, onTap, marks }}
        places={[...ends.map((name) => read[name].value), ...corners]}
        hint={t(`tapHint.${tool ?? 'none'}`)}
        ground={{ plan, boundary, line: plan && { currentSwath: plan.order[0], lineShiftM: 0 } }}
      />
      <View className='flex-row items-center gap-1 bg-black p-1'>
        <View className='flex-1'>
          <Segmented
            label={t('tapSets')}
            options={TOOLS}
            titleOf={(name) => t(`tool.${name}`)}
            value={tool}
            onChange={setTool}
          />
        </View>
        <Button
          kind='quiet'
          icon='arrow-undo'
          label={t('undoCorner')}
          disabled={!boundary.length}
          onPress={() => form.set({ boundary: boundary.slice(0, -1) })}
        />
      </View>
    </>
  )
}
