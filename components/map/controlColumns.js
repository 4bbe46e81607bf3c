import chunk from 'lodash/chunk.js'

export const CONTROL_GAP = 8
// A button and the gap after it.
export const CONTROL_PITCH = 56 + CONTROL_GAP

const BY_PRIORITY = [['fit', 'zoomIn', 'zoomOut'], ['zoomIn', 'zoomOut'], ['fit'], []]

/** The map's buttons that fit the right half of `room`, clear of the aircraft, column by column. */
export function controlColumns(room, canFollow) {
  const [mostColumns, rows] = [room.width / 2 - 2 * CONTROL_GAP, room.height].map((side) =>
    Math.floor((side + CONTROL_GAP) / CONTROL_PITCH)
  )
  const names = BY_PRIORITY.map((others) => (canFollow ? ['follow', ...others] : others)).find(
    ({ length }) => length <= rows * mostColumns
  )
  if (!names?.length) return []
  const height = Math.ceil(names.length / Math.ceil(names.length / rows))
  const short = names.length % height
  return [names.slice(0, short), ...chunk(names.slice(short), height)].filter(
    ({ length }) => length
  )
}
