import { memo, useMemo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useShallow } from 'zustand/react/shallow'
import { TILE_SIZE } from './camera.js'
import { coveragePaths, touches } from './coveragePaths.js'
import TileDrawing from './TileDrawing.js'

const styles = StyleSheet.create({
  tile: { position: 'absolute', width: TILE_SIZE, height: TILE_SIZE },
  grid: { flex: 1, borderTopWidth: 1, borderLeftWidth: 1, borderColor: 'rgba(161, 161, 170, 0.2)' },
})

/** One square of ground. The run that is growing has a drawing of its own, above the finished ones. */
export default memo(function Tile({ tile, left, top, shapes, openRun, drawSwaths, drawBoundary }) {
  const keepSame = useShallow((runs) => runs)
  const runs = keepSame(
    useMemo(
      () => shapes.filter((shape) => touches(tile, shape)).map(({ run }) => run),
      [tile, shapes]
    )
  )
  const coverage = useMemo(() => coveragePaths(tile, runs), [tile, runs])
  const swaths = useMemo(() => drawSwaths?.(tile), [tile, drawSwaths])
  const boundary = useMemo(() => drawBoundary?.(tile), [tile, drawBoundary])
  return (
    <View style={[styles.tile, { left, top }]}>
      <View style={styles.grid} />
      <TileDrawing coverage={coverage} swaths={swaths} boundary={boundary} />
      {openRun && <TileDrawing coverage={coveragePaths(tile, [openRun], true)} />}
    </View>
  )
})
