import isEqual from 'lodash/isEqual.js'
import { memo } from 'react'
import { StyleSheet } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import palette from '../palette.json'
import { TILE_SIZE } from './camera.js'

// A dark casing lets a light line read over pale stubble as well as over dark crop.
const cased = (d, color, width, testID) =>
  d ? (
    <>
      <Path d={d} stroke={palette.black} strokeOpacity={0.55} strokeWidth={width + 2} />
      <Path testID={testID} d={d} stroke={color} strokeWidth={width} />
    </>
  ) : null

/** A phone repaints a whole Svg for any change in it, so this draws again only for new paths. */
export default memo(function TileDrawing({ coverage, swaths, boundary }) {
  if (!coverage.length && !swaths && !boundary) return null
  return (
    <Svg width={TILE_SIZE} height={TILE_SIZE} fill='none' style={StyleSheet.absoluteFill}>
      {cased(swaths, palette.stale, 1.25, 'swath-lines')}
      {coverage.map(({ key, d, width, dry }) => (
        <Path
          key={key}
          testID={dry ? 'dry-ground' : 'coverage'}
          d={d}
          stroke={dry ? palette.fault : palette.coverage}
          strokeOpacity={dry ? 0.8 : 0.58}
          strokeWidth={width}
          strokeLinejoin='bevel'
        />
      ))}
      {cased(boundary, palette.white, 2.5, 'boundary')}
    </Svg>
  )
}, isEqual)
